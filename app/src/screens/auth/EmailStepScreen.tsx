import { resetRequestSchema } from '@porchlight/domain';
import { AuthPage } from '../../components/account/AuthPage';
import { EmailField } from '../../components/account/CredentialFields';
import { Banner, Button, IconTile } from '../../components/common';
import { useSchemaForm } from '../../hooks/useSchemaForm';

const FORGOT = {
  icon: 'shield-checkmark-outline',
  title: 'Forgot your password?',
  lead: 'Enter your work email, and we will send you a code to choose a new one.',
  submitLabel: 'Send code',
} as const;

const INVITED = {
  icon: 'mail-open-outline',
  title: 'Accept your invitation',
  lead: 'Enter the email address that your invitation came to.',
  submitLabel: 'Continue',
} as const;

interface EmailStepScreenProps {
  invited: boolean;
  email: string;
  onSubmit: (email: string) => Promise<void>;
  onBack: () => void;
}

export function EmailStepScreen({ invited, email, onSubmit, onBack }: EmailStepScreenProps) {
  const form = useSchemaForm(resetRequestSchema, { email }, (valid) => onSubmit(valid.email));
  const { icon, submitLabel, ...words } = invited ? INVITED : FORGOT;
  return (
    <AuthPage picture={<IconTile name={icon} shape="hero" />} {...words} onBack={onBack}>
      <Banner message={form.failure} />
      <EmailField returnKeyType="go" onSubmitEditing={form.submit} {...form.field('email')} />
      <Button label={submitLabel} busy={form.busy} onPress={form.submit} />
    </AuthPage>
  );
}
