import { AUDIT_KIND_LABELS, auditFiltersSchema, type AuditFilters } from '@porchlight/domain';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { CheckRow, Chips, Field, optionsOf, Text } from '../common';
import { Sheet } from '../modals';
import { DateRangeFields, FilterButtons, StaffFilter } from './FilterFields';

interface AuditFiltersSheetProps {
  filters: AuditFilters;
  onApply: (filters: AuditFilters) => void;
  onClose: () => void;
}

const BLANK = { kind: '' as const, actorId: '', studentId: '', from: '', to: '' };
const KINDS = optionsOf({ '': 'Everything', ...AUDIT_KIND_LABELS });

export function AuditFiltersSheet({ filters, onApply, onClose }: AuditFiltersSheetProps) {
  const form = useSchemaForm(auditFiltersSchema, { ...BLANK, ...filters }, onApply);
  const { studentId } = filters;
  return (
    <Sheet
      title="Filters"
      onClose={onClose}
      footer={<FilterButtons form={form} onClear={() => onApply({})} />}
    >
      <Field label="What">
        <Chips label="What" options={KINDS} {...form.field('kind')} />
      </Field>
      <StaffFilter label="Who" {...form.field('actorId')} />
      <DateRangeFields from={form.field('from')} to={form.field('to')} />
      {studentId ? (
        <CheckRow
          label="Only this student’s record"
          value={form.values.studentId !== ''}
          onChange={(only) => form.set({ studentId: only ? studentId : '' })}
        />
      ) : (
        <Text variant="caption" color="muted">
          For one student’s record, open the audit log from their page.
        </Text>
      )}
    </Sheet>
  );
}
