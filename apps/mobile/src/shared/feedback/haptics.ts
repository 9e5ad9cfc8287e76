import * as Haptics from 'expo-haptics';

const HAPTIC_EFFECTS = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export function playHaptic(effect: keyof typeof HAPTIC_EFFECTS): void {
  // A device without a haptic engine rejects; the action that triggered the effect still succeeded.
  HAPTIC_EFFECTS[effect]().catch(() => undefined);
}
