import { trigger } from 'react-native-haptic-feedback';

import { phoneHaptics } from './phoneHaptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test.each([
  ['light', 'impactLight'],
  ['success', 'notificationSuccess'],
] as const)('plays %s feedback as %s', (feedback, expectedType) => {
  phoneHaptics.playFeedback(feedback);

  expect(trigger).toHaveBeenLastCalledWith(expectedType);
});
