import { createContext, use, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Box } from '../../platform/plain';
import { useWindowRoom } from '../../platform/useWindowRoom';

const MESSAGE_SHARE = 0.3;

export const IsPinned = createContext(false);

export function PinnedFooter(props: { className: string; children: ReactNode }) {
  return (
    <IsPinned value>
      <Box {...props} />
    </IsPinned>
  );
}

/** In a footer a long message scrolls, or with large text it would leave the form no room. */
export function FittedMessage({ children }: { children: ReactNode }) {
  const room = useWindowRoom(({ height, keyboardHeight }) => height - keyboardHeight);
  if (!use(IsPinned)) return children;
  return (
    <ScrollView
      tabIndex={0}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={{ maxHeight: room * MESSAGE_SHARE, flexGrow: 0 }}
    >
      {children}
    </ScrollView>
  );
}
