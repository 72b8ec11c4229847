import clsx from 'clsx';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { messageOf } from '../../hooks/useSchemaForm';
import { feel } from '../../platform/haptics';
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
          <View className={clsx('flex-row items-center gap-3 rounded-xl px-4 py-3', className)}>
            <Icon name={icon} size={18} color="on-solid" />
            <View className="flex-1">
              <Text variant="label" color="on-solid">
                {text1}
              </Text>
              {text2 ? (
                <Text variant="secondary" color="on-solid">
                  {text2}
                </Text>
              ) : null}
            </View>
          </View>
        )}
      </View>
    ),
  ]),
);

function show(type: keyof typeof KINDS, text1: string, text2?: string) {
  Toast.show({ type, text1, text2, visibilityTime: KINDS[type].visibleMs });
  AccessibilityInfo.announceForAccessibility([text1, text2].filter(Boolean).join('. '));
  if (type !== 'info') feel(type);
}

export const toast = {
  success: (title: string, detail?: string) => show('success', title, detail),
  info: (title: string, detail?: string) => show('info', title, detail),
  failure: (error: unknown) => show('error', messageOf(error)),
};

export function ToastHost() {
  return <Toast config={config} swipeable={false} topOffset={useSafeAreaInsets().top + 12} />;
}
