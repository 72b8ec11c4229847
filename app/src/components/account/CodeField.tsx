import { CODE_LENGTH } from '@porchlight/domain';
import clsx from 'clsx';
import { useState } from 'react';
import { TextInput } from 'react-native';
import type { FieldBinding } from '../../hooks/useSchemaForm';
import { Box, Field, Text } from '../common';

const PLACES = Array.from({ length: CODE_LENGTH }, (_, place) => place);
// iOS sends no touches to a view that is wholly transparent, and pasting needs a long press.
const ALL_BUT_INVISIBLE = { opacity: 0.02 };

/** What is typed or pasted after a full code starts a new one. */
function digitsIn(text: string, before: string): string {
  const digits = text.replace(/\D/g, '');
  const startsAfresh = digits.length > CODE_LENGTH && digits.startsWith(before);
  return digits.slice(startsAfresh ? before.length : 0).slice(0, CODE_LENGTH);
}

/** Boxes under one real input, so that pasting, autofill and screen readers see a plain field. */
export function CodeField({ value, onChange, error }: FieldBinding<string>) {
  const [focused, setFocused] = useState(false);
  const next = Math.min(value.length, CODE_LENGTH - 1);
  return (
    <Field label="Code" error={error}>
      <Box className="relative">
        <Box aria-hidden className="flex-row justify-between gap-2">
          {PLACES.map((place) => (
            <Box
              key={place}
              className={clsx(
                'min-h-16 flex-1 items-center justify-center rounded-xl',
                focused && place === next
                  ? 'border-2 border-accent'
                  : ['border', error ? 'border-danger' : 'border-outline'],
              )}
            >
              <Text variant="name" maxFontSizeMultiplier={1.5}>
                {value[place]}
              </Text>
            </Box>
          ))}
        </Box>
        <TextInput
          aria-label="Code"
          aria-invalid={Boolean(error)}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          value={value}
          onChangeText={(text) => onChange(digitsIn(text, value))}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          className="absolute inset-0 text-[1rem] text-transparent"
          style={ALL_BUT_INVISIBLE}
        />
      </Box>
    </Field>
  );
}
