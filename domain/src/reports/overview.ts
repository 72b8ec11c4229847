// A store adds up; this arranges its sums into the overview.
import type { User } from '../accounts';
import { TYPE_LABELS, type AssignmentType } from '../assignments';
import { ABSENCE_REASON_LABELS } from '../attempts';
import { byId, compareText, foldText, groupBy, unique } from '../common';
import { DAY_PARTS, fallsOn, WEEKDAYS, weeksOf, yearEarlier } from './calendar';
import type { DateRange, TimeSlot } from './calendar';
import { FEWEST_ATTEMPTS_FOR_A_RATE } from './figures';
import type { AnswerTime, AttemptTally, NamedTally, Overview, ReferralTally } from './figures';

/** The sum over the records that have one `key`: an advocate's id, a school or a reason. */
export type Grouped<By, Sum> = Sum & { by: By; key: string | null };

export type ReferralSum = Grouped<'all' | 'advocate' | 'school', ReferralTally>;
export type AttemptSum = Grouped<'advocate' | 'school' | 'reason', AttemptTally>;
export type SlotSum = AttemptTally & { method: AssignmentType; slot: TimeSlot };

export interface AttemptSums {
  groups: AttemptSum[];
  slots: SlotSum[];
  doors: number;
}

export interface OverviewSums extends AttemptSums {
  referrals: ReferralSum[];
  lastYearSlots: SlotSum[];
  answerSlots: SlotSum[];
  staff: Pick<User, 'id' | 'name'>[];
}

const NO_REFERRALS: ReferralTally = {
  assignments: 0,
  referred: 0,
  reached: 0,
  overdue: 0,
  daysToFirstContact: null,
};

function referralTallyOf(sum: ReferralSum | undefined): ReferralTally {
  if (!sum) return NO_REFERRALS;
  const { by, key, ...tally } = sum;
  return tally;
}

const addUp = (tallies: AttemptTally[] = []): AttemptTally => ({
  attempts: tallies.reduce((sum, { attempts }) => sum + attempts, 0),
  contacts: tallies.reduce((sum, { contacts }) => sum + contacts, 0),
});

function forEachKey<Key extends string, Value>(
  labels: Record<Key, string>,
  of: (key: Key) => Value,
) {
  const keys = Object.keys(labels) as Key[];
  return Object.fromEntries(keys.map((key) => [key, of(key)])) as Record<Key, Value>;
}

function weekTally(sums: SlotSum[], { from, to }: DateRange) {
  const { contacts } = addUp(sums.filter(({ slot }) => slot.date >= from && slot.date <= to));
  return { from, to, contacts };
}

function answerTimes(sums: SlotSum[]): AnswerTime[] {
  return [undefined, ...WEEKDAYS.keys()].flatMap((weekday) =>
    [...DAY_PARTS.keys()].map((dayPart) => {
      const time = { weekday, dayPart };
      const { attempts, contacts } = addUp(sums.filter(({ slot }) => fallsOn(slot, time)));
      const isTooFew = attempts < FEWEST_ATTEMPTS_FOR_A_RATE;
      return { ...time, attempts, contacts: isTooFew ? null : contacts };
    }),
  );
}

function tableBy(
  by: 'advocate' | 'school',
  sums: OverviewSums,
  nameOf: (id: string) => string,
): NamedTally[] {
  const byKey = <Sum extends ReferralSum | AttemptSum>(all: Sum[]) =>
    groupBy(
      all.filter((sum) => sum.by === by),
      ({ key }) => key ?? '',
    );
  const [referrals, attempts] = [byKey(sums.referrals), byKey(sums.groups)];
  return unique([...referrals.keys(), ...attempts.keys()])
    .map((id) => ({
      id,
      name: nameOf(id),
      ...referralTallyOf(referrals.get(id)?.[0]),
      ...addUp(attempts.get(id)),
    }))
    .sort((a, b) => compareText(foldText(a.name), foldText(b.name)) || compareText(a.id, b.id));
}

export function overviewOf({ from, to }: DateRange, sums: OverviewSums): Overview {
  const staff = byId(sums.staff);
  const madeAs = (method: AssignmentType) => (sum: SlotSum) => sum.method === method;
  return {
    from,
    to,
    ...referralTallyOf(sums.referrals.find(({ by }) => by === 'all')),
    ...addUp(sums.slots),
    doors: sums.doors,
    methods: forEachKey(TYPE_LABELS, (method) => addUp(sums.slots.filter(madeAs(method)))),
    reasons: forEachKey(
      ABSENCE_REASON_LABELS,
      (reason) =>
        sums.groups.find(({ by, key }) => by === 'reason' && key === reason)?.contacts ?? 0,
    ),
    weeks: weeksOf({ from, to }).map((week) => ({
      ...weekTally(sums.slots, week),
      lastYear: weekTally(sums.lastYearSlots, yearEarlier(week)),
    })),
    answerTimes: forEachKey(TYPE_LABELS, (method) =>
      answerTimes(sums.answerSlots.filter(madeAs(method))),
    ),
    advocates: tableBy('advocate', sums, (id) => staff.get(id)?.name ?? ''),
    schools: tableBy('school', sums, (school) => school),
  };
}
