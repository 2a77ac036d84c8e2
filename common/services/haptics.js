import * as Haptics from 'expo-haptics';

// A device without a haptic engine rejects these calls, which needs no handling.

export function playTapHaptic() {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(() => null);
}

export function playSuccessHaptic() {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(() => null);
}
