import { act, fireEvent, screen } from 'expo-router/testing-library';
import { advanceTime } from './renderApp';

/** Presses twice in one act(), so that the second press arrives before the button is disabled. */
export async function doubleTapButton(name) {
  const button = screen.getByRole('button', { name });
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime();
}
