import { fireEvent, screen } from 'expo-router/testing-library';
import { advanceTime } from './renderApp';

/** Presses the control with `role` and the accessible `name`, and waits for the result. */
export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function openMenuItem(name) {
  await pressButton('Open menu');
  await pressControl('menuitem', name);
}
