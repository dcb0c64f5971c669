import { once } from 'node:events';
import { createServer } from 'node:http';
import { act, fireEvent, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { getDefaultServerUrl } from '@/services/api/defaultServerUrl';
import { parseServerAddress } from '@/services/api/serverAddress';
import { buildAppLink } from '@/services/auth/signInLink';
import {
  createTeacher,
  SERVER_URL,
  waitForSignInMail,
} from '../../support/app/backend';
import { emitUrl, getInitialURL } from '../../support/app/doubles/linking';
import {
  renderApp,
  restartApp,
  setOnline,
  signIn,
} from '../../support/app/renderApp';
import { expectText, fillField, pressRole } from '../../support/app/steps';
import { getWrongCode } from '../../support/signInMail';

jest.mock('expo-constants', () => ({
  deviceName: 'Pixel 9',
  expoConfig: { extra: {} },
}));

const DIRECT_SERVICES = { defaultServerUrl: SERVER_URL };

async function createMailedTeacher() {
  const { account, api } = await createTeacher();
  await api.post('/auth/magic-link', { email: account.email });
  const { token, code } = await waitForSignInMail(account.email);
  return {
    account,
    api,
    token,
    code,
    appLink: buildAppLink(SERVER_URL, token),
  };
}

async function requestCode() {
  const { account } = await createTeacher();
  renderApp();
  await fillField('E-mail', account.email);
  await pressRole('button', 'E-mail me a link');
  await pressRole('button', 'Send the link');
  return (await waitForSignInMail(account.email)).code;
}

async function submitPassword() {
  await fillField('E-mail', 'nobody@school.example');
  await fillField('Password', 'wrong password');
  await pressRole('button', 'Sign in');
}

async function submitCode(code) {
  await fillField('Code', code);
  await pressRole('button', 'Sign in');
}

async function submitServerAddress(address) {
  await fillField('Server address', address);
  await pressRole('button', 'Continue');
}

describe('a password', () => {
  test('that is wrong is refused inline', async () => {
    renderApp();
    await submitPassword();
    await expectText('Wrong e-mail or password');
  });

  test('typed offline gets "No connection"', async () => {
    renderApp();
    await setOnline(false);
    await submitPassword();
    await expectText('No connection');
  });

  test("signs in under the phone's name", async () => {
    const { account, api } = await createTeacher();
    renderApp();
    await signIn(account);
    expect((await api.get('/account/devices')).body.items[1].name).toBe(
      'Pixel 9',
    );
  });
});

describe('a code', () => {
  test('signs in when typed with a space', async () => {
    const code = await requestCode();
    await submitCode(`${code.slice(0, 4)} ${code.slice(4)}`);
    await expectText('No classes yet');
  });

  test('that is wrong is refused inline', async () => {
    await submitCode(getWrongCode(await requestCode()));
    await expectText(/^That code is wrong, used or expired/);
  });

  test('from an earlier mail needs no new request', async () => {
    const { account, code } = await createMailedTeacher();
    renderApp();
    await pressRole('button', 'E-mail me a link');
    await fillField('E-mail', account.email);
    await pressRole('button', 'I already have a code');
    await submitCode(code);
    await expectText('No classes yet');
  });
});

describe('a link', () => {
  test('that launches the app signs in', async () => {
    const { appLink } = await createMailedTeacher();
    getInitialURL.mockResolvedValueOnce(appLink);
    renderApp(DIRECT_SERVICES);
    await pressRole('button', 'Continue');
    await expectText('No classes yet');
    expect(screen.queryByText('Already signed in')).not.toBeOnTheScreen();
  });

  test('that was used says so and offers a new one', async () => {
    const { api, token, appLink } = await createMailedTeacher();
    await api.post('/auth/magic-link/verify', { token });
    renderApp(DIRECT_SERVICES);
    await screen.findByLabelText('Password');
    act(() => emitUrl(appLink));
    await pressRole('button', 'Continue');
    await expectText('This link has expired or been used');
    await pressRole('button', 'Get a new link');
    await expectText('Send the link');
  });

  test('for another server signs in there after a confirmation', async () => {
    const { appLink } = await createMailedTeacher();
    renderApp();
    act(() => emitUrl(appLink));
    await expectText(`This link is for ${SERVER_URL}`);
    await pressRole('button', 'Use this server');
    await expectText('No classes yet');
  });

  test('for another server changes nothing when cancelled', async () => {
    renderApp();
    act(() => emitUrl(buildAppLink(SERVER_URL, 'token')));
    await pressRole('button', 'Cancel');
    expect(await screen.findByText(/^Server: /)).not.toHaveTextContent(
      `Server: ${SERVER_URL}`,
    );
  });

  test('for a server without HTTPS is refused', async () => {
    renderApp();
    act(() => emitUrl(buildAppLink('http://school.example', 'token')));
    await expectText('This link cannot be used');
  });

  test('opened while signed in is not spent', async () => {
    const { account, api, token, appLink } = await createMailedTeacher();
    renderApp(DIRECT_SERVICES);
    await signIn(account);
    getInitialURL.mockResolvedValueOnce(appLink);
    await restartApp(DIRECT_SERVICES);
    await pressRole('button', 'Keep this account');
    await expectText('No classes yet');
    expect((await api.post('/auth/magic-link/verify', { token })).status).toBe(
      200,
    );
  });

  test('opened while a colleague is signed in works after their sign-out', async () => {
    const { api, appLink } = await createMailedTeacher();
    await api.create('/classes', { name: 'Year 3 Science' });
    renderApp(DIRECT_SERVICES);
    await signIn((await createTeacher()).account);
    act(() => emitUrl(appLink));
    await pressRole('button', 'Sign out');
    await screen.findByText('Sign out?');
    fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
    await pressRole('button', 'Continue');
    await expectText('Year 3 Science');
  });
});

describe('the server address', () => {
  test.each([
    ['noticebook.school.example', 'https://noticebook.school.example'],
    [
      ' HTTPS://Noticebook. School.example/ ',
      'https://noticebook.school.example',
    ],
    ['school.example:8443/app/', 'https://school.example:8443'],
    ['https://school.example/app/#token=abc', 'https://school.example'],
    ['localhost:3000', 'http://localhost:3000'],
    ['http://127.0.0.1:3000/', 'http://127.0.0.1:3000'],
  ])('%j means %s', (text, url) => {
    expect(parseServerAddress(text)).toEqual({ url });
  });

  test.each([
    ['', 'invalid'],
    ['https://', 'invalid'],
    ['ines@school.example', 'invalid'],
    ['ftp://school.example', 'invalid'],
    ['http://school.example', 'insecure'],
    ['http://127.0.0.1.school.example', 'insecure'],
  ])('%j is %s', (text, problem) => {
    expect(parseServerAddress(text)).toEqual({ problem });
  });

  test.each([
    ['https://school.example/', 'https://school.example'],
    ['http://school.example', ''],
  ])('configured as %s gives the default %j', (apiUrl, expectedUrl) => {
    Constants.expoConfig.extra.apiUrl = apiUrl;
    expect(getDefaultServerUrl()).toBe(expectedUrl);
  });

  test('is asked for when none is configured, and kept after a restart', async () => {
    renderApp({ defaultServerUrl: '' });
    await submitServerAddress(`${SERVER_URL.toUpperCase()}/app/ `);
    await screen.findByLabelText('Password');
    await restartApp({ defaultServerUrl: '' });
    await expectText(`Server: ${SERVER_URL}`);
  });

  test('is refused at the field without HTTPS', async () => {
    renderApp();
    await pressRole('button', /^Server: /);
    await submitServerAddress('http://school.example');
    await expectText(/^Use an https address/);
  });

  test('of another website is refused at the field', async () => {
    const website = createServer((_request, response) =>
      response.end('<html>'),
    );
    await once(website.listen(0, '127.0.0.1'), 'listening');
    try {
      renderApp({ defaultServerUrl: '' });
      await submitServerAddress(`127.0.0.1:${website.address().port}`);
      await expectText(/^No Noticebook server answered there/);
    } finally {
      website.close();
    }
  });
});
