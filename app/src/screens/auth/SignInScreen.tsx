import { signInSchema, type Credentials } from '@porchlight/domain';
import { Banner, Button, TextField } from '../../components/common';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { PageFrame, PageScroll } from '../../layouts';

export function SignInScreen({ onSignIn }: { onSignIn: (credentials: Credentials) => unknown }) {
  const form = useSchemaForm(signInSchema, { email: '', password: '' }, onSignIn);
  return (
    <PageFrame>
      <PageScroll>
        <TextField label="Email" {...form.field('email')} />
        <TextField label="Password" secureTextEntry {...form.field('password')} />
        <Banner message={form.failure} />
        <Button label="Sign in" busy={form.busy} onPress={form.submit} />
      </PageScroll>
    </PageFrame>
  );
}
