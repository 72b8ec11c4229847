// Every family name here is invented, and every phone number is in the range kept for fiction.
import type { AbsenceReason } from '@porchlight/domain';

const words = (text: string) => text.trim().split(/\s+/);

export const FIRST_NAMES = words(`
  Aaliyah Amir Ana Andrés Ava Bảo Caleb Camila Chloé Dante Diego Eli Elena Emma Farah Gabriel Grace
  Hana Imani Isaac Jada Javier Jonah José Kai Layla Leo Liam Linh Lucía Malik María Mateo Maya Minh
  Naomi Nia Noah Omar Owen Priya Rosa Ruby Samir Sofía Theo Thảo Valentina Wren Zoë`);

export const NAME_STARTS = words(`
  Acorn Amber Birch Bramble Brisa Cedar Cielo Clover Dew Ember Fern Finch Hazel Juniper Lark Luna
  Maple Meadow Moss Nube Pebble Piñon Plum Río Robin Sage Sol Thistle Willow Yarrow`);

export const NAME_ENDS = words(
  'bell bourne brook dale fall field glen hollow mar mere monte vale verde wick',
);

export const LANGUAGES = words('English English English Spanish Spanish Vietnamese Arabic');

export const REFERRAL_REASONS = [
  'Absent ten days in a row with no call from home.',
  'Has missed 18% of school days this term.',
  'Has not come back since the break.',
  'Misses most Mondays and Fridays.',
  'Letters home have been returned, and the teacher is worried.',
  'Late or absent on twelve of the last twenty days.',
];

export const CONTACT_NOTES: Record<AbsenceReason, string> = {
  illness: 'Asthma has flared up. The family will bring a care plan to the school nurse.',
  transportation: 'The car broke down and the stop is two miles away. Asked for a bus pass.',
  housing:
    'Staying with relatives after losing their apartment. Told them about the housing liaison.',
  family_care:
    'Has been minding a younger brother on early shifts. Shared before-school care options.',
  disengagement: 'Feels too far behind in math to go back. Agreed to meet the counselor this week.',
  other: 'The family was away for a funeral and did not know whom to tell.',
};
