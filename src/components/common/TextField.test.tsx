import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { TextField } from './TextField';

test('reads a new error to screen-reader users, once', () => {
  render(<TextField label="Username" hint="As on your server" />);

  screen.rerender(<TextField label="Username" error="Enter your username." />);
  screen.rerender(<TextField label="Username" error="Enter your username." />);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ['Enter your username.'],
  ]);
});
