import clsx from 'clsx';
import { memo, useId, useLayoutEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastShowParams } from 'react-native-toast-message';
import { create } from 'zustand';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { messageOf } from '../../hooks/useSchemaForm';
import { feel } from '../../platform/haptics';
import { Box } from '../../platform/plain';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const KINDS = {
  success: { className: 'bg-success-solid', icon: 'checkmark-circle', visibleMs: 3000 },
  error: { className: 'bg-danger-solid', icon: 'alert-circle', visibleMs: 7000 },
  info: { className: 'bg-accent-solid', icon: 'notifications', visibleMs: 5000 },
} satisfies Record<string, { className: string; icon: IconName; visibleMs: number }>;

const config: ToastConfig = Object.fromEntries(
  Object.entries(KINDS).map(([kind, { className, icon }]): [string, ToastConfig[string]] => [
    kind,
    ({ text1, text2, isVisible }) => (
      <View pointerEvents="none" role="status" className="w-[90%] max-w-md">
        {isVisible && (
          <Box className={clsx('flex-row items-center gap-3 rounded-xl px-4 py-3', className)}>
            <Icon name={icon} size={18} color="on-solid" />
            <Box className="flex-1">
              <Text variant="label" color="on-solid">
                {text1}
              </Text>
              {text2 ? (
                <Text variant="secondary" color="on-solid">
                  {text2}
                </Text>
              ) : null}
            </Box>
          </Box>
        )}
      </View>
    ),
  ]),
);

const AT_ONCE = { type: 'timing', duration: 0 } as const;

// React draws a store's change at once. The library's own state would wait behind other work.
const useLatest = create<ToastShowParams & { until: number }>(() => ({ until: 0 }));

function show(type: keyof typeof KINDS, text1: string, text2?: string) {
  useLatest.setState({ type, text1, text2, until: performance.now() + KINDS[type].visibleMs });
  AccessibilityInfo.announceForAccessibility([text1, text2].filter(Boolean).join('. '));
  if (type !== 'info') feel(type);
}

export const toast = {
  success: (title: string, detail?: string) => show('success', title, detail),
  info: (title: string, detail?: string) => show('info', title, detail),
  failure: (error: unknown) => show('error', messageOf(error)),
};

const SteadyToast = memo(Toast);
const useHosts = create<string[]>(() => []);

/** A sheet covers the app's host, so it has one too. A toast moves to whichever is on top. */
export function ToastHost() {
  const id = useId();
  const isOnTop = useHosts((hosts) => hosts.at(-1) === id);
  const latest = useLatest();
  const topOffset = useSafeAreaInsets().top + 12;
  const motion = useReducedMotion() ? AT_ONCE : undefined;

  useLayoutEffect(() => {
    useHosts.setState((hosts) => [...hosts, id], true);
    return () => useHosts.setState((hosts) => hosts.filter((host) => host !== id), true);
  }, [id]);
  useLayoutEffect(() => {
    const visibilityTime = latest.until - performance.now();
    if (isOnTop && visibilityTime > 0) Toast.show({ ...latest, visibilityTime });
  }, [isOnTop, latest]);

  if (!isOnTop) return null;
  return (
    <SteadyToast config={config} swipeable={false} topOffset={topOffset} animationConfig={motion} />
  );
}
