import { render, screen, userEvent } from '@testing-library/react-native';

import { Button } from './Button';

test.each([
  ['idle', {}, 1],
  ['loading', { isLoading: true }, 0],
  ['disabled', { disabled: true }, 0],
])(
  'counts a press only while idle: %s',
  async (_state, props, expectedCount) => {
    const onPress = jest.fn();
    render(<Button label="Save" onPress={onPress} {...props} />);

    await userEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(onPress).toHaveBeenCalledTimes(expectedCount);
  },
);
