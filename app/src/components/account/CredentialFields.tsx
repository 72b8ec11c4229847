import type { ComponentProps } from 'react';
import { TextField } from '../common';

type TextFieldProps = ComponentProps<typeof TextField>;

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

export function EmailField(props: Omit<TextFieldProps, 'label'>) {
  return (
    <TextField
      label="Email"
      placeholder="name@district.org"
      inputMode="email"
      autoComplete="username"
      {...AS_TYPED}
      {...props}
    />
  );
}

export function PasswordField(props: TextFieldProps) {
  return <TextField secureTextEntry autoComplete="current-password" {...AS_TYPED} {...props} />;
}
