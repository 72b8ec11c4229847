import { assignmentFiltersSchema, refuse } from '@porchlight/domain';
import type { AssignmentFilters } from '@porchlight/domain';
import { NO_SHEET_FILTERS, type ListSettings } from '../../hooks/assignments/useListView';
import { useSession } from '../../hooks/useClient';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { Box, Button, DateField, SelectField, SwitchRow } from '../common';
import { Sheet } from '../modals';
import { GRADE_OPTIONS, schoolOptions } from '../students/options';
import { AdvocateField } from './AdvocateField';

const schema = assignmentFiltersSchema.fork(['school', 'grade', 'advocateId'], (picked) =>
  picked.empty(null),
);

export function FiltersSheet({
  settings,
  onClose,
}: {
  settings: ListSettings;
  onClose: () => void;
}) {
  const { district, isCoordinator } = useSession();
  const { chosen, change, clear } = settings;
  const { school = null, grade = null, advocateId = null, dueFrom = '', dueTo = '' } = chosen;
  const { overdue = false, followUpDue = false, studentId } = chosen;

  function apply({ overdue, followUpDue, ...filters }: AssignmentFilters) {
    if (filters.dueFrom && filters.dueTo && filters.dueTo < filters.dueFrom) {
      throw refuse.invalid({ dueTo: 'Choose a day that is not before Due from.' });
    }
    onClose();
    change({
      ...NO_SHEET_FILTERS,
      ...filters,
      overdue: overdue || undefined,
      followUpDue: followUpDue || undefined,
    });
  }
  const form = useSchemaForm(
    schema,
    { school, grade, advocateId, studentId, dueFrom, dueTo, overdue, followUpDue },
    apply,
  );

  function clearAndClose() {
    onClose();
    clear();
  }
  return (
    <Sheet
      title="Filters"
      onClose={onClose}
      footer={
        <Box className="flex-row gap-3">
          <Button
            look="secondary"
            label="Clear filters"
            onPress={clearAndClose}
            className="flex-1"
          />
          <Button label="Apply filters" onPress={form.submit} className="flex-1" />
        </Box>
      }
    >
      <SelectField
        label="School"
        placeholder="All schools"
        options={schoolOptions(district.schools)}
        {...form.field('school')}
      />
      <SelectField
        label="Grade"
        placeholder="All grades"
        options={GRADE_OPTIONS}
        {...form.field('grade')}
      />
      {isCoordinator && (
        <AdvocateField anyone placeholder="All advocates" {...form.field('advocateId')} />
      )}
      <Box className="flex-row flex-wrap gap-3">
        <DateField
          clearable
          label="Due from"
          className="shrink grow basis-56"
          {...form.field('dueFrom')}
        />
        <DateField
          clearable
          label="Due to"
          className="shrink grow basis-56"
          {...form.field('dueTo')}
        />
      </Box>
      <Box>
        <SwitchRow label="Overdue only" {...form.field('overdue')} />
        <SwitchRow label="Follow-up due" {...form.field('followUpDue')} />
      </Box>
    </Sheet>
  );
}
