import { passwordAdvice } from '@porchlight/domain';
import clsx from 'clsx';
import { useRef, type Ref } from 'react';
import { type TextInput } from 'react-native';
import type { FieldBinding } from '../../hooks/useSchemaForm';
import { Box, Icon, Text } from '../common';
import { PasswordField } from './CredentialFields';

const BAR_CLASSES = ['bg-danger', 'bg-warning', 'bg-success'];

function Strength({ value, error }: FieldBinding<string>) {
  const advice = passwordAdvice(value);
  const met = advice.filter((step) => step.met).length;
  // However long it is, a password that the server refused is weak.
  const bars = error ? Math.min(met, 1) : met;
  return (
    <Box className="gap-1">
      <Box aria-hidden className="mb-2 flex-row gap-2">
        {advice.map(({ label }, index) => (
          <Box
            key={label}
            className={clsx(
              'h-1 flex-1 rounded-full',
              index < bars ? BAR_CLASSES[bars - 1] : 'bg-line',
            )}
          />
        ))}
      </Box>
      <Box role="list" className="gap-1">
        {advice.map((step) => (
          <Box
            key={step.label}
            accessible
            role="listitem"
            aria-label={`${step.label}: ${step.met ? 'yes' : 'not yet'}`}
            className="flex-row gap-2"
          >
            <Icon
              name={step.met ? 'checkmark-circle' : 'ellipse-outline'}
              size={18}
              color={step.met ? 'success' : 'muted'}
            />
            <Text variant="secondary" color={step.met ? 'ink' : 'muted'} className="flex-1">
              {step.label}
            </Text>
          </Box>
        ))}
      </Box>
    </Box>
  );
}

interface NewPasswordFieldsProps {
  password: FieldBinding<string>;
  repeated: FieldBinding<string>;
  onSubmit: () => void;
  ref?: Ref<TextInput>;
}

export function NewPasswordFields({ password, repeated, onSubmit, ref }: NewPasswordFieldsProps) {
  const second = useRef<TextInput>(null);
  return (
    <>
      <Box className="gap-3">
        <PasswordField
          ref={ref}
          label="New password"
          autoComplete="new-password"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => second.current?.focus()}
          {...password}
        />
        <Strength {...password} />
      </Box>
      <PasswordField
        ref={second}
        label="Confirm new password"
        autoComplete="new-password"
        returnKeyType="done"
        onSubmitEditing={onSubmit}
        {...repeated}
      />
    </>
  );
}
