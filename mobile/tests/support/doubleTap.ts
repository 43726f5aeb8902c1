import { act, fireEvent, screen } from 'expo-router/testing-library';
import { DOUBLE_TAP_INTERVAL_MS } from '@/components/layout/DoubleTapGuard';
import { pressButton } from './interactions';
import { advanceTime } from './renderApp';

/** Presses twice in one act(), so that the second press arrives before the button is disabled. */
export async function doubleTapButton(name) {
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  const button = screen.getByRole('button', { name });
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime();
}

/** The second press comes after the first has saved, but before the screen has closed. */
export async function pressButtonTwice(name) {
  const button = screen.getByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    await jest.advanceTimersByTimeAsync(50);
    fireEvent.press(button);
  });
  await advanceTime();
}

/** Presses a button inside a `DoubleTapGuard`, once the guard accepts touches. */
export async function pressGuardedButton(name) {
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  await pressButton(name);
}
