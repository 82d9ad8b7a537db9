import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import type { HapticPlayer } from '../haptics';

const FEEDBACK_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
};

export const playExpoHaptic: HapticPlayer = (pattern) => {
  // A missing vibrator must not fail the action that the vibration accompanies.
  notificationAsync(FEEDBACK_TYPES[pattern]).catch(() => undefined);
};
