import * as Haptics from 'expo-haptics';

const effects = {
  selection: () => Haptics.selectionAsync(),
  shutter: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  warning: () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export function playHaptic(effect: keyof typeof effects): void {
  effects[effect]().catch(() => {
    // Not every device can vibrate, and each effect has a visible counterpart.
  });
}
