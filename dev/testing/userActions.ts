import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { advanceTime } from './startApp';

/** Presses the control with `role` and `name`, then lets the requests that this starts finish. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTime });
  await user.press(await screen.findByRole(role, { name }));
  await advanceTime(0);
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export function openTab(name: string): Promise<void> {
  return pressControl('tab', name);
}

/** Replaces the content of the field labelled `label`. */
export async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}
