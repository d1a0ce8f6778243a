import {
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { Haptics } from '../services';

export const deviceHaptics: Haptics = {
  playSelection: () => void selectionAsync(),
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
};
