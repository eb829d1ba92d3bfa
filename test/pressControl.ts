import { screen, userEvent } from '@testing-library/react-native';

/** Waits for the control with `role` and `name`, then presses it. */
export async function pressControl(role: string, name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name }));
}
