import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

export const haptics = {
  signalResponse: () => impactAsync(ImpactFeedbackStyle.Light),
  signalFalseStart: () => notificationAsync(NotificationFeedbackType.Warning),
};
