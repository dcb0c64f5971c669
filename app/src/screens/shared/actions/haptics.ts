import * as Haptics from 'expo-haptics';

const effects = {
  selection: () => Haptics.selectionAsync(),
  shutter: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  trialMet: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  trialNotMet: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  error: () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
  warning: () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export function playHaptic(effect: keyof typeof effects): void {
  effects[effect]().catch(() => {
    // Not every device can vibrate, and each effect has a visible counterpart.
  });
}
