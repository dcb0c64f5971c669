import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { createApp } from '@/createApp';
import { SessionController } from '@/services/auth/sessionController';
import { createDeviceServices } from '@/services/deviceServices';
import { createTeacher, SERVER_URL } from './backend';
import { setNetInfoConnected } from './doubles/netInfo';
import { startTcpProxy } from './tcpProxy';

// The app reaches the server through a proxy of its own, so going offline affects only this test.
let proxy;

beforeEach(async () => {
  proxy = await startTcpProxy(SERVER_URL);
});

afterEach(() => proxy.close());

/** Launches the whole app on the test's storage. `serviceOverrides` replace the real services. */
export function renderApp(serviceOverrides = {}) {
  const App = createApp({
    ...createDeviceServices(),
    defaultServerUrl: proxy.url,
    ...serviceOverrides,
  });
  return render(<App />);
}

/** Drops everything in memory and launches the app again on the same storage. */
export async function restartApp(serviceOverrides = {}) {
  await screen.unmountAsync();
  return renderApp(serviceOverrides);
}

/** Signs in through the Sign-in screen, and waits until that screen is gone. */
export async function signIn({ email, password }) {
  fireEvent.changeText(await screen.findByLabelText('E-mail'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await waitFor(() =>
    expect(screen.queryByLabelText('Password')).not.toBeOnTheScreen(),
  );
}

/** Launches the app as a new teacher, after `seed(api)`. Returns `{account, api}` and what `seed` returned. */
export async function renderSignedInApp(
  seed = async _api => ({}),
  serviceOverrides = {},
) {
  const { account, api } = await createTeacher();
  const seededRecords = await seed(api);
  renderApp(serviceOverrides);
  await signIn(account);
  return { ...seededRecords, account, api };
}

/** As `renderSignedInApp`, and also returns the app's `SessionController` as `controller`. */
export async function renderWithController(seed, serviceOverrides = {}) {
  const startSpy = jest.spyOn(SessionController.prototype, 'ensureStarted');
  const context = await renderSignedInApp(seed, serviceOverrides);
  const controller = startSpy.mock.contexts.at(-1);
  startSpy.mockRestore();
  return { ...context, controller };
}

/** Cuts or restores the app's connection, as aeroplane mode does. */
export async function setOnline(isOnline: boolean) {
  proxy.setReachable(isOnline);
  await act(async () => setNetInfoConnected(isOnline));
}
