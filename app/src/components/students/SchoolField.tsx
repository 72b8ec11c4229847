import { useState } from 'react';
import { useSession } from '../../hooks/useClient';
import type { FieldBinding } from '../../hooks/useSchemaForm';
import { Button, SelectField, TextField } from '../common';
import { schoolOptions } from './options';

/** One of the district's schools, so that each keeps one spelling, or the name of a new one. */
export function SchoolField({ value, onChange, error }: FieldBinding<string>) {
  const { schools } = useSession().district;
  const [typing, setTyping] = useState(
    schools.length === 0 || (value !== '' && !schools.includes(value)),
  );
  function switchOver() {
    setTyping(!typing);
    onChange('');
  }
  const aside = schools.length > 0 && (
    <Button
      small
      look="link"
      className="-my-3"
      label={typing ? 'Choose from the list' : 'Add another'}
      onPress={switchOver}
    />
  );
  const field = { label: 'School', value, error, aside };
  return typing ? (
    <TextField {...field} autoCapitalize="words" onChange={onChange} />
  ) : (
    <SelectField
      {...field}
      options={schoolOptions(schools)}
      onChange={(school) => onChange(school ?? '')}
    />
  );
}
