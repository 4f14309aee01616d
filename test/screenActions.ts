import { act, fireEvent, screen } from '@testing-library/react-native';

export async function pressControl(role: string, name: string | RegExp) {
  const control = await screen.findByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
  });
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function typeInto(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export async function submitSignInForm(password: string) {
  await typeInto('Congregation code', 'K7M2QD');
  await typeInto('E-mail', 'ruth@example.org');
  await typeInto('Password', password);
  await pressButton('Sign in');
}

export async function submitOpenReport() {
  await pressButton('Submit report');
  await pressButton('Confirm and submit');
}

export async function unsubmitOpenReport() {
  await pressButton('Unsubmit');
  await pressButton('Unsubmit report');
}

export async function signOutFromHome() {
  await pressButton('Settings');
  await pressButton('Sign out');
  await pressButton('Sign out and erase');
}
