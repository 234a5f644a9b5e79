// Operates the rendered app's controls by role and name, once they appear.
import { fireEvent, screen, userEvent } from '@testing-library/react-native';

/** Sends the whole sequence of touch events. */
export async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

/** Waits until the control is enabled, and sends only its press event. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
