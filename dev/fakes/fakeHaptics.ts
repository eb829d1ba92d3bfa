import type {
  HapticFeedback,
  Haptics,
} from '../../src/services/haptics/haptics';

interface FakeHaptics extends Haptics {
  playedFeedback: HapticFeedback[];
}

export function createFakeHaptics(): FakeHaptics {
  const playedFeedback: HapticFeedback[] = [];
  return {
    playedFeedback,
    playFeedback(feedback) {
      playedFeedback.push(feedback);
    },
  };
}
