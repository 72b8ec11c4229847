import type { PlainDate } from '@porchlight/domain';
import type { FieldBinding } from '../../hooks/useSchemaForm';
import { Banner, Box, Button, DateField } from '../common';
import { StaffField } from '../team/StaffField';

export function DateRangeFields({ from, to }: Record<'from' | 'to', FieldBinding<PlainDate>>) {
  return (
    <Box className="flex-row flex-wrap gap-3">
      <DateField label="From" clearable className="shrink grow basis-52" {...from} />
      <DateField label="To" clearable className="shrink grow basis-52" {...to} />
    </Box>
  );
}

/** A select's binding for a filter, whose schema takes "none" as an empty string. */
export function orBlank<Value>(binding: FieldBinding<Value | ''>) {
  return { ...binding, onChange: (value: Value | '' | null) => binding.onChange(value ?? '') };
}

/** Offers those who have left too, since their work stays in the record. */
export function StaffFilter({ label, ...binding }: FieldBinding<string> & { label: string }) {
  return <StaffField label={label} placeholder="Everyone" {...orBlank(binding)} />;
}

interface FilterButtonsProps {
  form: { failure?: string; submit: () => Promise<void> };
  onClear: () => void;
}

export function FilterButtons({ form, onClear }: FilterButtonsProps) {
  return (
    <>
      <Banner message={form.failure} />
      <Box className="flex-row flex-wrap gap-3">
        <Button look="secondary" label="Clear filters" className="grow" onPress={onClear} />
        <Button label="Apply" className="grow basis-32" onPress={form.submit} />
      </Box>
    </>
  );
}
