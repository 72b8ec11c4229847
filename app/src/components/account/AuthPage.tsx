import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { PageFrame } from '../../layouts';
import { Box, IconButton, Text } from '../common';

interface AuthPageProps {
  picture?: ReactNode;
  title: string;
  lead: string;
  onBack?: () => void;
  children: ReactNode;
}

/** A centred column, for the pages before sign-in. */
export function AuthPage({ picture, title, lead, onBack, children }: AuthPageProps) {
  return (
    <PageFrame>
      {onBack && (
        <Box className="px-4 py-3">
          <IconButton icon="chevron-back" label="Back" onPress={onBack} />
        </Box>
      )}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="w-full max-w-md grow justify-center gap-5 self-center px-8 pb-16 pt-4"
      >
        <Box className="mb-2 items-center gap-2">
          {picture ? <Box className="mb-3">{picture}</Box> : null}
          <Text variant={picture ? 'name' : 'page'} heading={1} className="text-center">
            {title}
          </Text>
          <Text color="muted" className="max-w-full text-center">
            {lead}
          </Text>
        </Box>
        {children}
      </ScrollView>
    </PageFrame>
  );
}
