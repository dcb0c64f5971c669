import { screen, waitFor } from '@testing-library/react-native';
import { createTeacher, waitForSignInMail } from '../../support/app/backend';
import {
  renderApp,
  renderSignedInApp,
  restartApp,
  setOnline,
} from '../../support/app/renderApp';
import {
  expectText,
  fillField,
  openDestination,
  pressRole,
} from '../../support/app/steps';

const NEW_PASSWORD = 'a brand new password';

async function renderSettings() {
  const context = await renderSignedInApp();
  await openDestination('Settings');
  return context;
}

async function saveNewPassword() {
  await fillField('New password', NEW_PASSWORD);
  await pressRole('button', 'Save');
}

async function expectNewPassword({ api, account }) {
  await expectText('Password saved');
  const { status } = await api.post('/auth/sign-in', {
    email: account.email,
    password: NEW_PASSWORD,
  });
  expect(status).toBe(200);
}

describe('the name', () => {
  test('is saved on the server and on the device', async () => {
    const { api } = await renderSettings();
    await pressRole('button', 'Edit your name');
    await fillField('Name', 'Inés Ruiz');
    await pressRole('button', 'Save');
    await expectText('Name saved');
    expect((await api.get('/account')).body.teacher.displayName).toBe(
      'Inés Ruiz',
    );

    await setOnline(false);
    await restartApp();
    await openDestination('Settings');
    await expectText('Inés Ruiz');
  });

  test('stays in the form when saving fails offline', async () => {
    await renderSettings();
    await setOnline(false);
    await pressRole('button', 'Edit your name');
    await fillField('Name', 'Inés Ruiz');
    await pressRole('button', 'Save');
    await expectText('No connection');
    expect(screen.getByDisplayValue('Inés Ruiz')).toBeOnTheScreen();
  });

  test('follows a change on another device', async () => {
    const { api } = await renderSignedInApp();
    await api.patch('/account', { displayName: 'Inés Ruiz' });
    await openDestination('Settings');
    await expectText('Inés Ruiz');
  });
});

describe('the password', () => {
  test('changes with the current one', async () => {
    const context = await renderSettings();
    await pressRole('button', 'Change password');
    await fillField('Current password', context.account.password);
    await saveNewPassword();
    await expectNewPassword(context);
  });

  test('is refused at the field when the current one is wrong', async () => {
    await renderSettings();
    await pressRole('button', 'Change password');
    await fillField('Current password', 'wrong password');
    await saveNewPassword();
    await expectText('That is not your current password');
  });

  test('changes with a mailed code', async () => {
    const context = await renderSettings();
    await pressRole('button', 'Change password');
    await pressRole('button', 'Forgot it? E-mail me a code');
    await fillField(
      'Code',
      (await waitForSignInMail(context.account.email)).code,
    );
    await saveNewPassword();
    await expectNewPassword(context);
  });

  test('changes without the current one after signing in by e-mail', async () => {
    const context = await createTeacher();
    renderApp();
    await fillField('E-mail', context.account.email);
    await pressRole('button', 'E-mail me a link');
    await pressRole('button', 'Send the link');
    await fillField(
      'Code',
      (await waitForSignInMail(context.account.email)).code,
    );
    await pressRole('button', 'Sign in');
    await openDestination('Settings');
    await pressRole('button', 'Change password');
    await saveNewPassword();
    await expectNewPassword(context);
  });
});

describe('signed-in devices', () => {
  test('can be revoked', async () => {
    const { api } = await renderSettings();
    await pressRole('button', 'Signed-in devices');
    await pressRole('button', 'Sign out Unknown device');
    await pressRole('button', 'Sign out device');
    await expectText('Signed out Unknown device');
    await waitFor(() =>
      expect(screen.queryByText('Unknown device')).not.toBeOnTheScreen(),
    );
    expect((await api.get('/classes')).status).toBe(401);
  });

  test('load once the connection is back', async () => {
    await renderSettings();
    await setOnline(false);
    await pressRole('button', 'Signed-in devices');
    await expectText('No connection');
    await setOnline(true);
    await expectText('This device');
  });
});
