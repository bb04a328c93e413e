import { fireEvent, screen } from '@testing-library/react-native';
import { flushEffects } from './renderApp.js';

/** Presses the one control with this role and accessible name, and lets the app react. */
export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushEffects();
}

export const pressButton = (name) => pressControl('button', name);

export const queryButton = (name) => screen.queryByRole('button', { name });
