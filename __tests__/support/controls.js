// Operates the rendered app's controls by role and name, once they appear.
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

/** Sends the whole sequence of touch events. */
export async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

/** Finds the enabled control and presses it in one tick, so that a refetch cannot unmount it in between. */
export async function pressControl(name, role = 'button') {
  await waitFor(() => {
    // Not returned: `waitFor` would await the handler's promise, which a dialog can keep pending.
    fireEvent.press(screen.getByRole(role, { name, disabled: false }));
  });
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
