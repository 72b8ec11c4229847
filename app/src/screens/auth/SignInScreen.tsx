import { signInSchema, type Credentials } from '@porchlight/domain';
import { useRef } from 'react';
import { type TextInput } from 'react-native';
import { AuthPage } from '../../components/account/AuthPage';
import { EmailField, PasswordField } from '../../components/account/CredentialFields';
import { Banner, Box, Button, Logo, Text } from '../../components/common';
import { useSchemaForm } from '../../hooks/useSchemaForm';

const NOTICES = {
  signedOut: null,
  expired: 'Your session has ended. Sign in again, and any unsent work will be sent.',
  locked:
    'This device has been offline for a month. Sign in again, and any unsent work will be sent.',
  deactivated: 'Your account was deactivated. Ask a coordinator if that is a mistake.',
};

interface SignInScreenProps {
  /** Why the last session ended. */
  reason?: keyof typeof NOTICES;
  /** On a phone that was asked for its server. */
  server: { address: string; change: () => void } | null;
  onSignIn: (credentials: Credentials) => Promise<void>;
  /** Each is given what has been typed so far. */
  onForgot: (email: string) => void;
  onInvited: (email: string) => void;
}

export function SignInScreen({ reason, server, onSignIn, onForgot, onInvited }: SignInScreenProps) {
  const form = useSchemaForm(signInSchema, { email: '', password: '' }, onSignIn);
  const password = useRef<TextInput>(null);
  const { email } = form.values;
  return (
    <AuthPage
      picture={<Logo size={80} />}
      title="Welcome to Porchlight"
      lead="Sign in with your work email."
    >
      <Banner
        tone={form.failure ? 'danger' : 'accent'}
        message={form.failure ?? (reason && NOTICES[reason])}
      />
      <EmailField
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => password.current?.focus()}
        {...form.field('email')}
      />
      <PasswordField
        ref={password}
        label="Password"
        returnKeyType="go"
        onSubmitEditing={form.submit}
        aside={
          <Button
            small
            look="link"
            label="Forgot password?"
            className="-my-2"
            onPress={() => onForgot(email)}
          />
        }
        {...form.field('password')}
      />
      <Button label="Sign in" className="mt-2" busy={form.busy} onPress={form.submit} />
      <Button small look="link" label="I have an invitation" onPress={() => onInvited(email)} />
      {server && (
        <Box className="border-t border-line pt-4">
          <Text variant="secondary" color="muted" className="text-center">
            {server.address}
          </Text>
          <Button small look="link" label="Change server" onPress={server.change} />
        </Box>
      )}
    </AuthPage>
  );
}
