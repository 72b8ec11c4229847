import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

const FEEDBACK = {
  success: NotificationFeedbackType.Success,
  error: NotificationFeedbackType.Error,
};

/** Many devices cannot buzz, and nothing depends on it. */
export function feel(kind: keyof typeof FEEDBACK): void {
  notificationAsync(FEEDBACK[kind]).catch(() => {});
}
