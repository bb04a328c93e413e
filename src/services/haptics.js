import * as Haptics from 'expo-haptics';

export const createHaptics = () => ({
  playSelection: () => Haptics.selectionAsync(),
  playSuccess: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  playWarning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
});
