import { serverAddressSchema } from '@porchlight/domain';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PorchPicture } from '../../components/account/PorchPicture';
import { Banner, Box, Button, Text, TextField } from '../../components/common';
import { useSchemaForm } from '../../hooks/useSchemaForm';

interface WelcomeScreenProps {
  address: string;
  onConnect: (address: string) => Promise<void>;
  onCancel?: () => void;
}

export function WelcomeScreen({ address, onConnect, onCancel }: WelcomeScreenProps) {
  const form = useSchemaForm(serverAddressSchema, { address }, (valid) => onConnect(valid.address));
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
        {/* The picture gives up its room to the keyboard. */}
        <Box className="relative min-h-24 flex-1">
          <Box className="absolute inset-0">
            <PorchPicture />
          </Box>
        </Box>
        <Box
          className="w-full max-w-md gap-5 self-center px-8 pb-8"
          style={{ marginBottom: bottom }}
        >
          <Text variant="hero" heading={1} className="text-center">
            Welcome to{' '}
            <Text variant="hero" color="accent">
              Porchlight
            </Text>
          </Text>
          <Text color="muted" className="text-center">
            Connect to your district to get started.
          </Text>
          <TextField
            label="Server address"
            hint="It is in your invitation email."
            placeholder="porchlight.district.org"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="go"
            onSubmitEditing={form.submit}
            {...form.field('address')}
          />
          <Banner message={form.failure} />
          <Button label="Connect" busy={form.busy} onPress={form.submit} />
          {onCancel && <Button small look="link" label="Cancel" onPress={onCancel} />}
        </Box>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
