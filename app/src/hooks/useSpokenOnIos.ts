import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Android and browsers read out a live region when it appears. iOS has none. */
export function useSpokenOnIos(message: string | null | undefined): void {
  useEffect(() => {
    if (message && Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}
