import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

/** Light for tabs and chips, medium for a done set, success for a finished pillar. */
export type HapticFeedback = 'light' | 'medium' | 'success';

export interface Haptics {
  playFeedback(feedback: HapticFeedback): void;
}

const FEEDBACK_PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  medium: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

export const deviceHaptics: Haptics = {
  playFeedback: (feedback) => void FEEDBACK_PLAYERS[feedback](),
};
