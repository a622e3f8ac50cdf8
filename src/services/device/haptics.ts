import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export function triggerHapticPulse(): void {
  notificationAsync(NotificationFeedbackType.Warning).catch((error) =>
    console.warn('Haptics failed.', error),
  );
}
