import type { PlainDate } from '@porchlight/domain';
import { useAdvocates } from '../../hooks/team/useAdvocates';
import type { FieldBinding } from '../../hooks/useSchemaForm';
import { Banner, Box, Button, DateField, SelectField } from '../common';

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
export function StaffField({ label, ...binding }: FieldBinding<string> & { label: string }) {
  const { everyone = [] } = useAdvocates();
  const options = everyone.map(({ id, name, active }) => ({
    value: id,
    label: active ? name : `${name} (deactivated)`,
  }));
  return (
    <SelectField label={label} placeholder="Everyone" options={options} {...orBlank(binding)} />
  );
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
