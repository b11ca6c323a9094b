import * as ExpoHaptics from 'expo-haptics';

import type { Haptics } from '../types';

export const nativeHaptics: Haptics = {
  playSelection: () => void ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Light),
  playSuccess: () =>
    void ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
};
