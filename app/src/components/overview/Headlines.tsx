import { countOf, formatCount, formatShare } from '@porchlight/domain';
import type { AssignmentType, Overview, RecordFilters } from '@porchlight/domain';
import clsx from 'clsx';
import type { ComponentProps } from 'react';
import { useWindowDimensions } from 'react-native';
import { useIsWide } from '../../hooks/useIsWide';
import { Box, StatCard } from '../common';
import type { OverviewPartProps } from './types';

type Headline = ComponentProps<typeof StatCard> & { records: RecordFilters };

// In half a phone's width.
const CHARACTERS_THAT_FIT = 5;

function contactRate({ methods }: Overview, method: AssignmentType) {
  const { attempts, contacts } = methods[method];
  return {
    figure: formatShare(contacts, attempts),
    detail: `${formatCount(contacts)} of ${countOf(attempts, 'attempt')}`,
    records: { unit: 'attempt', method } as const,
  };
}

function headlinesOf(overview: Overview): Headline[] {
  const { assignments, referred, reached, overdue, daysToFirstContact: days } = overview;
  return [
    {
      icon: 'school-outline',
      caption: 'Students referred',
      figure: formatCount(referred),
      detail: `In ${countOf(assignments, 'assignment')}`,
      records: { unit: 'student' },
    },
    {
      icon: 'checkmark-circle-outline',
      tone: 'success',
      caption: 'Students reached',
      figure: formatCount(reached),
      detail: referred > 0 ? `${formatShare(reached, referred)} of referred` : 'None referred',
      records: { unit: 'student', reached: true },
    },
    {
      icon: 'time-outline',
      caption: 'Days to first contact',
      figure: days === null ? '–' : days.toFixed(1),
      detail: 'Median, from referral',
      records: { unit: 'assignment', reached: true },
    },
    {
      icon: 'alert-circle-outline',
      tone: overdue > 0 ? 'danger' : 'accent',
      caption: 'Overdue work',
      figure: formatCount(overdue),
      detail: 'Open and past due',
      records: { unit: 'assignment', overdue: true },
    },
    {
      icon: 'chatbubbles-outline',
      caption: 'Attempts',
      figure: formatCount(overview.attempts),
      detail: `${formatCount(overview.contacts)} made contact`,
      records: { unit: 'attempt' },
    },
    {
      icon: 'walk-outline',
      caption: 'Doors visited',
      figure: formatCount(overview.doors),
      detail: 'Siblings count once',
      records: { unit: 'door', method: 'home_visit' },
    },
    { icon: 'home-outline', caption: 'Visit contact rate', ...contactRate(overview, 'home_visit') },
    { icon: 'call-outline', caption: 'Call contact rate', ...contactRate(overview, 'phone_call') },
  ];
}

export function Headlines({ overview, onOpen }: OverviewPartProps) {
  const headlines = headlinesOf(overview);
  const { fontScale } = useWindowDimensions();
  const isCramped = headlines.some(({ figure }) => figure.length * fontScale > CHARACTERS_THAT_FIT);
  const width = clsx(useIsWide() ? 'basis-1/5' : 'basis-2/5', isCramped ? 'min-w-52' : 'min-w-36');
  return (
    <Box className="flex-row flex-wrap gap-3">
      {headlines.map(({ records, ...card }) => (
        <StatCard
          key={card.caption}
          {...card}
          className={clsx('grow justify-between', width)}
          onPress={() => onOpen(records)}
        />
      ))}
    </Box>
  );
}
