import { formatDate, gradeLabel, type AssignmentFilters } from '@porchlight/domain';
import type { ListSettings, SheetFilter } from '../../hooks/assignments/useListView';
import { useAdvocates } from '../../hooks/team/useAdvocates';
import { Box, Button, Icon, Text, Touchable } from '../common';

const LABELS: Record<Exclude<SheetFilter, 'advocateId'>, (filters: AssignmentFilters) => string> = {
  school: ({ school = '' }) => school,
  grade: ({ grade = 0 }) => gradeLabel(grade),
  studentId: () => 'One student',
  dueFrom: ({ dueFrom = '' }) => `Due from ${formatDate(dueFrom)}`,
  dueTo: ({ dueTo = '' }) => `Due to ${formatDate(dueTo)}`,
  overdue: () => 'Overdue only',
  followUpDue: () => 'Follow-up due',
};

function FilterChip({ label, onRemove }: { label: string; onRemove: () => void }) {
  return (
    <Touchable
      aria-label={`Remove filter: ${label}`}
      onPress={onRemove}
      className="min-h-11 max-w-full justify-center"
    >
      <Box className="flex-row items-center gap-1 rounded-full bg-accent-tint py-1.5 pl-3 pr-2">
        <Text variant="label" color="accent" className="shrink">
          {label}
        </Text>
        <Icon name="close" size={16} color="accent" />
      </Box>
    </Touchable>
  );
}

function AdvocateChip({ id, onRemove }: { id?: string; onRemove: () => void }) {
  const advocate = useAdvocates().everyone?.find((user) => user.id === id);
  return <FilterChip label={advocate?.name ?? 'One advocate'} onRemove={onRemove} />;
}

/** Says what the Filters sheet is hiding, and takes each filter off with a tap. */
export function ActiveFilters({ settings }: { settings: ListSettings }) {
  const { chosen, sheetFilters, change, clear } = settings;
  if (sheetFilters.length === 0) return null;
  return (
    <Box className="-my-1.5 flex-row flex-wrap items-center gap-x-2">
      {sheetFilters.map((name) => {
        const remove = () => change({ [name]: undefined });
        return name === 'advocateId' ? (
          <AdvocateChip key={name} id={chosen.advocateId} onRemove={remove} />
        ) : (
          <FilterChip key={name} label={LABELS[name](chosen)} onRemove={remove} />
        );
      })}
      <Button small look="link" label="Clear all" onPress={clear} />
    </Box>
  );
}
