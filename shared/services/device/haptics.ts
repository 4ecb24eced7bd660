import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { HapticKind, Haptics } from '../Haptics';

// Android maps Soft to Light and Rigid to Medium, so the breathing cues differ in pulse count too.
const EFFECTS: Record<HapticKind, () => Promise<void>> = {
  selection: () => selectionAsync(),
  press: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  breatheIn: () => impactAsync(ImpactFeedbackStyle.Heavy),
  breatheHold: () => notificationAsync(NotificationFeedbackType.Warning),
  breatheOut: () => impactAsync(ImpactFeedbackStyle.Soft),
};

export const deviceHaptics: Haptics = { playHaptic: (kind) => EFFECTS[kind]() };
