import { act, fireEvent, screen } from 'expo-router/testing-library';

import { COOLDOWN_MS } from '../src/shared/components/useCooldown';
import { flushUpdates } from './renderApp';

export function waitForCooldown() {
  return act(() => jest.advanceTimersByTimeAsync(COOLDOWN_MS));
}

/** Presses the button called `name`, even during its cooldown, as a double tap's second tap does. */
export async function pressButtonImmediately(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await flushUpdates();
}

/** Presses the button called `name` after its cooldown, and waits for the updates that follow. */
export async function pressButton(name) {
  if (screen.queryByRole('button', { name, disabled: true })) await waitForCooldown();
  await pressButtonImmediately(name);
}
