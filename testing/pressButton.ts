import { screen, userEvent } from '@testing-library/react-native';

/** Waits for the button with that accessible name, and presses it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}
