import * as Haptics from 'expo-haptics';

// Plenty of devices have no motor.
const ignore = (): void => {};

export const haptics = {
  choice: (): void => void Haptics.selectionAsync().catch(ignore),
  drop: (): void => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignore),
  success: (): void => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignore),
  warning: (): void => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning).catch(ignore),
};
