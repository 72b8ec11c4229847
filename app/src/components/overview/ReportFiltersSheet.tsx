import { academicYearOf, reportFiltersSchema, unique } from '@porchlight/domain';
import type { ReportFilters } from '@porchlight/domain';
import { useSession } from '../../hooks/useClient';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useToday } from '../../hooks/useToday';
import { Chips, Field, SelectField, Text } from '../common';
import { Sheet } from '../modals';
import { DateRangeFields, FilterButtons, orBlank, StaffFilter } from '../reports/FilterFields';
import { GRADE_OPTIONS } from '../students/options';

interface ReportFiltersSheetProps {
  filters: ReportFilters;
  onApply: (filters: ReportFilters) => void;
  onClose: () => void;
}

const BLANK = { year: '', from: '', to: '', school: '', grade: '' as const, advocateId: '' };

const asOption = (value: string) => ({ value, label: value });

export function ReportFiltersSheet({ filters, onApply, onClose }: ReportFiltersSheetProps) {
  const { district, isCoordinator } = useSession();
  const today = useToday();
  const thisYear = academicYearOf(today);
  const years = unique([...district.years, thisYear, filters.year ?? thisYear]).sort();
  const form = useSchemaForm(reportFiltersSchema, { ...BLANK, ...filters }, onApply);

  function choosePeriod(year: string) {
    const thisMonth = { from: `${today.slice(0, 7)}-01`, to: today };
    form.set({ year, ...(year ? { from: '', to: '' } : thisMonth) });
  }
  return (
    <Sheet
      title="Filters"
      onClose={onClose}
      footer={<FilterButtons form={form} onClear={() => onApply({})} />}
    >
      <Field label="Academic year or dates">
        <Chips
          label="Academic year or dates"
          options={[...years.reverse().map(asOption), { value: '', label: 'Date range' }]}
          value={form.values.year}
          onChange={choosePeriod}
        />
      </Field>
      {form.values.year === '' && (
        <>
          <DateRangeFields from={form.field('from')} to={form.field('to')} />
          <Text variant="caption" color="muted">
            Assignments count by their due date, and attempts by the day they were made.
          </Text>
        </>
      )}
      <SelectField
        label="School"
        placeholder="All schools"
        options={district.schools.map(asOption)}
        {...orBlank(form.field('school'))}
      />
      <SelectField<number | ''>
        label="Grade"
        placeholder="All grades"
        options={GRADE_OPTIONS}
        {...orBlank(form.field('grade'))}
      />
      {isCoordinator && <StaffFilter label="Advocate" {...form.field('advocateId')} />}
    </Sheet>
  );
}
