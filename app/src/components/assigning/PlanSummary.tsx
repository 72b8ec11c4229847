import { countOf, formatDate, groupBy, studentName, TYPE_LABELS } from '@porchlight/domain';
import type { Referral } from '@porchlight/domain';
import type { AssignmentPlan, PlanPreview } from '../../hooks/assigning/useAssignmentPlan';
import { useAdvocates } from '../../hooks/team/useAdvocates';
import { LongGroup } from '../assignments/LongGroup';
import { useShowMore } from '../assignments/useShowMore';
import { Avatar, Banner, Box, CheckRow, Pill, Section, Text } from '../common';
import { ProblemRows } from './ProblemRows';

const FIRST_SHARES = 12;

function rowOf({ student, type, dueDate }: Referral) {
  const where = type === 'home_visit' && (student.address || 'No address');
  const facts = [TYPE_LABELS[type], `Due ${formatDate(dueDate)}`, where];
  return { label: studentName(student), detail: facts.filter(Boolean).join(' · ') };
}

function Shares({ planned }: Pick<PlanPreview, 'planned'>) {
  const { everyone = [] } = useAdvocates();
  const shares = groupBy(planned, ({ advocateId }) => advocateId);
  const takers = everyone.filter(({ id }) => shares.has(id));
  const { shown, moreButton } = useShowMore(takers, FIRST_SHARES);
  return (
    <Section
      title={`${countOf(planned.length, 'assignment')} for ${countOf(shares.size, 'advocate')}`}
    >
      {shown.map(({ id, name, openCount }) => {
        const share = shares.get(id) ?? [];
        const header = (
          <Box className="flex-row items-center gap-3 py-3">
            <Avatar name={name} />
            <Box className="flex-1">
              <Text variant="title" heading={3}>
                {name}
              </Text>
              <Text variant="secondary" color="muted">
                {openCount} open now, {openCount + share.length} after
              </Text>
            </Box>
            <Box>
              <Pill tone="accent" label={`${share.length} new`} />
            </Box>
          </Box>
        );
        return <LongGroup key={id} header={header} rows={share.map(rowOf)} shownAtFirst={2} />;
      })}
      {moreButton}
    </Section>
  );
}

/** What will be made, under whatever needs a second look. */
export function PlanSummary({ plan, preview }: { plan: AssignmentPlan; preview: PlanPreview }) {
  const alreadyOpen = preview.referrals.filter(({ hasOpenWork }) => hasOpenWork);
  const restored = preview.referrals.filter(({ zerosRestored }) => zerosRestored).length;
  return (
    <>
      {alreadyOpen.length > 0 && (
        <Box className="gap-2">
          <Banner
            tone="warning"
            message={`${countOf(alreadyOpen.length, 'student already has', 'students already have')} open work of that type.`}
          />
          <LongGroup
            header={
              <CheckRow
                label="Assign them again anyway"
                value={plan.includesOpen}
                onChange={plan.setIncludesOpen}
              />
            }
            tone="warning"
            rows={alreadyOpen.map(({ student, type }) => ({
              label: studentName(student),
              detail: `Has an open ${TYPE_LABELS[type].toLowerCase()}`,
            }))}
            shownAtFirst={3}
          />
        </Box>
      )}
      <ProblemRows problems={preview.problems} />
      {restored > 0 && (
        <Banner
          tone="accent"
          message={`${countOf(restored, 'student number was', 'student numbers were')} matched by putting leading zeros back.`}
        />
      )}
      {preview.planned.length > 0 && <Shares planned={preview.planned} />}
    </>
  );
}
