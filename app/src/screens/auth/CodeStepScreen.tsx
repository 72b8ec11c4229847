import { CODE_LENGTH, resetCodeSchema } from '@porchlight/domain';
import { AuthPage } from '../../components/account/AuthPage';
import { CodeField } from '../../components/account/CodeField';
import { Banner, Box, Button, Text, toast } from '../../components/common';
import { useSchemaForm } from '../../hooks/useSchemaForm';

interface CodeStepScreenProps {
  invited: boolean;
  email: string;
  onSubmit: (code: string) => Promise<void>;
  onResend: () => Promise<unknown>;
  onBack: () => void;
}

export function CodeStepScreen({
  invited,
  email,
  onSubmit,
  onResend,
  onBack,
}: CodeStepScreenProps) {
  const form = useSchemaForm(resetCodeSchema, { email, code: '' }, ({ code }) => onSubmit(code));

  function type(code: string) {
    if (code === form.values.code) return;
    form.set({ code });
    if (code.length === CODE_LENGTH) void form.submit();
  }

  async function resend() {
    await onResend();
    form.set({ code: '' });
    toast.success('Check your email', 'Use the newest code. If none comes, try in half an hour.');
  }

  const lead = invited
    ? `It is in the invitation sent to ${email}.`
    : `If ${email} has an account, we have sent it a code.`;
  return (
    <AuthPage title="Enter your code" lead={lead} onBack={onBack}>
      <Banner message={form.failure} />
      <CodeField {...form.field('code')} onChange={type} />
      <Button label="Continue" busy={form.busy} onPress={form.submit} />
      <Box>
        <Text variant="secondary" color="muted" className="text-center">
          No email? Look in your spam folder.
        </Text>
        <Button small look="link" label="Send a new code" onPress={resend} />
      </Box>
    </AuthPage>
  );
}
