import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box, Icon, Text } from '../components/common';
import { useOnline, useSessionState } from '../hooks/useClient';

function OfflineBanner() {
  const isSignedIn = useSessionState().phase === 'signedIn';
  if (useOnline() || !isSignedIn) return null;
  return (
    <Box
      role="status"
      aria-live="polite"
      className="flex-row items-center justify-center gap-2 bg-warning-tint px-4 py-1.5"
    >
      <Icon name="cloud-offline-outline" size={16} color="warning" />
      <Text variant="caption" className="shrink">
        Offline. Outcomes and route changes will send later.
      </Text>
    </Box>
  );
}

/** Keeps a page clear of the status bar, the home bar and the keyboard. */
export function PageFrame({
  aboveTabBar,
  children,
}: {
  aboveTabBar?: boolean;
  children: ReactNode;
}) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <Box
      role="main"
      className="layout-root flex-1 bg-page"
      style={{
        paddingTop: top,
        paddingRight: right,
        paddingBottom: aboveTabBar ? 0 : bottom,
        paddingLeft: left,
      }}
    >
      {/* Android draws edge to edge, so it needs the padding as iOS does. */}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <OfflineBanner />
        {children}
      </KeyboardAvoidingView>
    </Box>
  );
}
