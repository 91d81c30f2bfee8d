import * as Haptics from 'expo-haptics';

export type Haptic = 'tap' | 'select' | 'success' | 'warning';

const effects: Record<Haptic, () => Promise<void>> = {
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  select: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export function playHaptic(haptic: Haptic): void {
  // A tablet may have no motor, and the action must go ahead without one.
  effects[haptic]().catch(() => undefined);
}
