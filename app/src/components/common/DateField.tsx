import {
  instantAt,
  isPlainDate,
  wallTimeIn,
  type Instant,
  type PlainDate,
} from '@porchlight/domain';
import { useState } from 'react';
import { useSession } from '../../hooks/useClient';
import { DateInput } from '../../platform/DateInput';
import { Box } from '../../platform/plain';
import { Field, InputBox, type FieldProps } from './Field';
import { IconButton } from './IconButton';

/** Each takes and gives an empty string for no value. */
interface DateFieldProps<Value> extends FieldProps {
  value: Value;
  onChange: (value: Value) => void;
}

export function DateField({
  value,
  onChange,
  clearable,
  ...field
}: DateFieldProps<PlainDate> & { clearable?: boolean }) {
  return (
    <Field {...field}>
      <InputBox invalid={Boolean(field.error)}>
        <DateInput label={field.label} mode="date" value={value} onChange={onChange} />
        {clearable && value !== '' && (
          <IconButton
            bare
            icon="close-circle"
            label={`Clear ${field.label}`}
            onPress={() => onChange('')}
          />
        )}
      </InputBox>
    </Field>
  );
}

/** Shows the district's time, as every other screen does. */
export function DateTimeField({ value, onChange, ...field }: DateFieldProps<Instant>) {
  const { timeZone } = useSession().district;
  // Half-typed, the parts make no instant, or an hour that the clocks skip. They stay as typed.
  const [typed, setTyped] = useState({ wallTime: 'T', instant: '' });
  const shown = value && value !== typed.instant ? wallTimeIn(timeZone, value) : typed.wallTime;
  const [date = '', time = ''] = shown.split('T');

  function change(newDate: string, newTime: string) {
    const wallTime = `${newDate}T${newTime}`;
    const instant = isPlainDate(newDate) && newTime ? instantAt(timeZone, wallTime) : '';
    setTyped({ wallTime, instant });
    onChange(instant);
  }
  return (
    <Field {...field}>
      <Box className="flex-row flex-wrap gap-3">
        <Box className="shrink grow basis-40">
          <InputBox invalid={Boolean(field.error)}>
            <DateInput
              label={`${field.label}: date`}
              mode="date"
              value={date}
              onChange={(picked) => change(picked, time)}
            />
          </InputBox>
        </Box>
        <Box className="shrink grow basis-36">
          <InputBox invalid={Boolean(field.error)}>
            <DateInput
              label={`${field.label}: time`}
              mode="time"
              value={time}
              onChange={(picked) => change(date, picked)}
            />
          </InputBox>
        </Box>
      </Box>
    </Field>
  );
}
