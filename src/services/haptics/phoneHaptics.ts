import { trigger } from 'react-native-haptic-feedback';

import type { Haptics } from './haptics';

export const phoneHaptics: Haptics = {
  playFeedback: feedback =>
    trigger(feedback === 'light' ? 'impactLight' : 'notificationSuccess'),
};
