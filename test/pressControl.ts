import {
  fireEventAsync,
  screen,
  userEvent,
} from '@testing-library/react-native';

/** Waits for the control with `role` and `name`, then presses it. */
export async function pressControl(role: string, name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

/** As `pressControl`, with the position that a finger's press reports. */
export async function tapControl(name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole('button', { name }), {
    nativeEvent: { pageX: 200, pageY: 400 },
  });
}
