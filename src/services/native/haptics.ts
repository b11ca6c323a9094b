import * as ExpoHaptics from 'expo-haptics';
import { Platform } from 'react-native';

import type { Haptics } from '../types';

const iosHaptics: Haptics = {
  playSelection: () => void ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Light),
  playSuccess: () =>
    void ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
};

// On Android the calls above run the vibration motor even with touch feedback switched off. These
// obey that setting, and their two effects exist in every supported Android version.
const androidHaptics: Haptics = {
  playSelection: () =>
    void ExpoHaptics.performAndroidHapticsAsync(ExpoHaptics.AndroidHaptics.Clock_Tick),
  playSuccess: () =>
    void ExpoHaptics.performAndroidHapticsAsync(ExpoHaptics.AndroidHaptics.Long_Press),
};

export const nativeHaptics = Platform.OS === 'ios' ? iosHaptics : androidHaptics;
