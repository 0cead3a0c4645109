import * as Haptics from 'expo-haptics';

export const haptics = {
  // A phone without a haptic engine rejects, which needs no handling.
  playTap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(() => {}),
};
