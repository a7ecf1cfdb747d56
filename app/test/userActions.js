import { fireEvent, screen } from 'expo-router/testing-library';

import { flushUpdates } from './renderApp';

/** Presses the button called `name` and waits for the updates that follow. */
export async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await flushUpdates();
}
