import { newPasswordSchema, withPasswordRepeated } from '@porchlight/domain';
import { AuthPage } from '../../components/account/AuthPage';
import { NewPasswordFields } from '../../components/account/NewPasswordFields';
import { Banner, Button } from '../../components/common';
import { useSchemaForm } from '../../hooks/useSchemaForm';

const schema = withPasswordRepeated(newPasswordSchema);

interface PasswordStepScreenProps {
  email: string;
  onSubmit: (password: string) => Promise<void>;
  onBack: () => void;
}

export function PasswordStepScreen({ email, onSubmit, onBack }: PasswordStepScreenProps) {
  const form = useSchemaForm(schema, { password: '', repeated: '' }, ({ password }) =>
    onSubmit(password),
  );
  return (
    <AuthPage
      title="Choose a password"
      lead={`You will sign in with it as ${email}.`}
      onBack={onBack}
    >
      <NewPasswordFields
        password={form.field('password')}
        repeated={form.field('repeated')}
        onSubmit={form.submit}
      />
      <Banner message={form.failure} />
      <Button label="Save and sign in" busy={form.busy} onPress={form.submit} />
    </AuthPage>
  );
}
