export type HapticFeedback = 'light' | 'success';

export interface Haptics {
  playFeedback(feedback: HapticFeedback): void;
}
