import { fireEvent, screen } from '@testing-library/react-native';

import { PASSWORD } from '../../dev/fakeApi/factories';
import { advanceTime } from './renderApp';

// Long enough for a request to the fake API and for a sheet's or a toast's animation.
const SETTLE_TIME_MS = 1_000;

export async function fillField(label, text) {
    fireEvent.changeText(screen.getByLabelText(label), text);
    await advanceTime(1);
}

/** Presses the last match, which is the sheet's when a sheet repeats the name of the button that opened it. */
export async function pressButton(name, role = 'button') {
    fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
    await advanceTime(SETTLE_TIME_MS);
}

export async function submitSignIn(email, password = PASSWORD) {
    await fillField('E-mail', email);
    await fillField('Password', password);
    await pressButton('Sign in');
}
