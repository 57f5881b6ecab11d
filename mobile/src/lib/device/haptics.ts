import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

export function playSelectionHaptic(): void {
  void selectionAsync();
}

export function playShutterHaptic(): void {
  void impactAsync(ImpactFeedbackStyle.Medium);
}

export function playSuccessHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Success);
}

export function playRefusalHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Error);
}
