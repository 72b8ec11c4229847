import { signInSchema, type Credentials } from '@porchlight/domain';
import { useRef } from 'react';
import { View, type TextInput } from 'react-native';
import { AuthPage } from '../../components/account/AuthPage';
import { EmailField, PasswordField } from '../../components/account/CredentialFields';
import { Banner, Button, Logo, Text } from '../../components/common';
import { useSchemaForm } from '../../hooks/useSchemaForm';

interface SignInScreenProps {
  /** On a phone that was asked for its server. */
  server: { address: string; change: () => void } | null;
  onSignIn: (credentials: Credentials) => Promise<void>;
  /** Each is given what has been typed so far. */
  onForgot: (email: string) => void;
  onInvited: (email: string) => void;
}

export function SignInScreen({ server, onSignIn, onForgot, onInvited }: SignInScreenProps) {
  const form = useSchemaForm(signInSchema, { email: '', password: '' }, onSignIn);
  const password = useRef<TextInput>(null);
  const { email } = form.values;
  return (
    <AuthPage
      picture={<Logo size={80} />}
      title="Welcome to Porchlight"
      lead="Sign in with your work email."
    >
      <Banner message={form.failure} />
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
        <View className="border-t border-line pt-4">
          <Text variant="secondary" color="muted" className="text-center">
            {server.address}
          </Text>
          <Button small look="link" label="Change server" onPress={server.change} />
        </View>
      )}
    </AuthPage>
  );
}
