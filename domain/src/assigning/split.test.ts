import fc from 'fast-check';
import { expect, test } from 'vitest';
import { groupBy } from '../common';
import { straightTable } from '../geo';
import { planStopOrder, tourLength } from '../ordering';
import { proposeSplit } from './split';

const teamWith = (...loads) =>
  loads.map((openCount, index) => ({ id: `advocate ${index}`, openCount }));
const visit = (id, address, lat = null, lng = null) => ({
  type: 'home_visit',
  student: { id, address, lat, lng },
});
const sharesOf = (planned) => [...groupBy(planned, ({ advocateId }) => advocateId).values()];
const loadsAfter = (team, planned) =>
  team.map(
    ({ id, openCount }) => openCount + planned.filter(({ advocateId }) => advocateId === id).length,
  );

const place = fc
  .noBias(fc.tuple(fc.nat(1000), fc.nat(1000)))
  .map(([y, x]) => [40 + y / 1e4, -75 + x / 1e4]);
const teams = fc
  .array(fc.nat(30), { minLength: 1, maxLength: 9 })
  .map((loads) => teamWith(...loads));
const referralsInHomesOf = (most) =>
  fc
    .array(
      fc.record({
        size: fc.integer({ min: 1, max: most }),
        at: fc.option(place),
        isCall: fc.boolean(),
      }),
      { maxLength: 60, size: 'max' },
    )
    .map((homes) =>
      homes.flatMap(({ size, at, isCall }, home) =>
        Array.from({ length: size }, (_, child) => ({
          ...visit(
            `${home}.${child}`,
            `${home} ${['Elm Street', 'ELM ST.', 'Elm St, Salem', 'Elm St, Salem, OR 97301'][child]}`,
            ...(at ?? []),
          ),
          ...(isCall && child === 0 && { type: 'phone_call' }),
        })),
      ),
    );

test('every referral goes to one of the team, and no household is divided', () => {
  fc.assert(
    fc.property(referralsInHomesOf(4), teams, (referrals, team) => {
      const planned = proposeSplit(referrals, team);
      expect(planned).toMatchObject(referrals);
      for (const family of groupBy(planned, ({ student }) => student.id.split('.')[0]).values()) {
        expect(sharesOf(family)).toHaveLength(1);
        expect(team.map(({ id }) => id)).toContain(family[0].advocateId);
      }
    }),
    { seed: 1 },
  );
});

test.each([
  { largestHousehold: 1, gap: 1 },
  { largestHousehold: 4, gap: 4 },
])(
  'with households of up to $largestHousehold, nobody given work ends more than $gap above the lightest caseload',
  ({ largestHousehold, gap }) => {
    fc.assert(
      fc.property(referralsInHomesOf(largestHousehold), teams, (referrals, team) => {
        const loads = loadsAfter(team, proposeSplit(referrals, team));
        const raised = loads.filter((load, index) => load > team[index].openCount);
        expect(Math.max(...raised)).toBeLessThanOrEqual(Math.min(...loads) + gap);
      }),
      { seed: 1, numRuns: 300 },
    );
  },
);

test('300 visits among 10 advocates take at most half the driving of dealing them in turn', () => {
  const visits = fc
    .sample(place, { seed: 1, numRuns: 300 })
    .map((at, index) => visit(`${index}`, `${index} Elm St`, ...at));
  const driving = (planned) =>
    sharesOf(planned)
      .map((share) => straightTable(share.map(({ student }) => student)))
      .reduce((sum, meters) => sum + tourLength(meters, planStopOrder(meters)), 0);
  const dealt = visits.map((one, index) => ({ ...one, advocateId: index % 10 }));
  expect(driving(proposeSplit(visits, teamWith(...Array(10).fill(0))))).toBeLessThan(
    driving(dealt) / 2,
  );
});

test('without pins, a street stays together', () => {
  const visits = ['1 Elm St', '2 Oak Ave', '30 Elm Street', '4 Oak Avenue'].map((address) =>
    visit(address, address),
  );
  const shares = sharesOf(proposeSplit(visits, teamWith(0, 0)));
  expect(shares.map((share) => share.map(({ student }) => student.address))).toEqual([
    ['1 Elm St', '30 Elm Street'],
    ['2 Oak Ave', '4 Oak Avenue'],
  ]);
});

test('students with no address are not one household', () => {
  expect(sharesOf(proposeSplit([visit('a', ''), visit('b', '')], teamWith(0, 0)))).toHaveLength(2);
});

test('a household follows the advocate that its referral names, or who already has it', () => {
  const [busy, idle] = teamWith(50, 0);
  const referrals = [
    { ...visit('a', '1 Elm St'), advocateId: busy.id },
    visit('b', '1 Elm St'),
    visit('c', '2 Elm St'),
    visit('d', '3 Elm St'),
  ];
  const held = [
    {
      student: { id: 'a sibling', address: `${referrals[2].student.address}, Salem` },
      advocateId: busy.id,
    },
    { student: referrals[3].student, advocateId: 'someone outside the split' },
  ];
  expect(proposeSplit(referrals, [busy, idle], held).map(({ advocateId }) => advocateId)).toEqual([
    busy.id,
    busy.id,
    busy.id,
    idle.id,
  ]);
});
