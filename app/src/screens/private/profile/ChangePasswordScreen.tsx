import {
  passwordChangeSchema,
  withPasswordRepeated,
  type PasswordChange,
} from '@porchlight/domain';
import { useRef } from 'react';
import type { TextInput } from 'react-native';
import { PasswordField } from '../../../components/account/CredentialFields';
import { NewPasswordFields } from '../../../components/account/NewPasswordFields';
import { Banner, Button, Text } from '../../../components/common';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { DetailPage, PageScroll } from '../../../layouts';

const schema = withPasswordRepeated(passwordChangeSchema);

interface ChangePasswordScreenProps {
  offlineReason?: string;
  onSave: (change: PasswordChange) => Promise<void>;
}

export function ChangePasswordScreen({ offlineReason, onSave }: ChangePasswordScreenProps) {
  const form = useSchemaForm(schema, { currentPassword: '', password: '', repeated: '' }, onSave);
  const newPassword = useRef<TextInput>(null);
  return (
    <DetailPage
      title="Change password"
      footer={
        <>
          <Banner message={form.failure} />
          <Button
            label="Save password"
            busy={form.busy}
            disabledBecause={offlineReason}
            onPress={form.submit}
          />
        </>
      }
    >
      <PageScroll>
        <Text color="muted">You stay signed in here. Your other devices will be signed out.</Text>
        <PasswordField
          label="Current password"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => newPassword.current?.focus()}
          {...form.field('currentPassword')}
        />
        <NewPasswordFields
          ref={newPassword}
          password={form.field('password')}
          repeated={form.field('repeated')}
          onSubmit={form.submit}
        />
      </PageScroll>
    </DetailPage>
  );
}
