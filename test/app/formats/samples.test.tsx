import { screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { readDeviceSample, SAMPLE_NAMES } from '../../formats/samples';
import { SERVER_URL } from '../../support/app/backend';
import { asyncStorageState } from '../../support/app/doubles/asyncStorage';
import { secureStoreState } from '../../support/app/doubles/secureStore';
import { renderApp } from '../../support/app/renderApp';
import { openDestination, pressRole } from '../../support/app/steps';
import { startTcpProxy } from '../../support/app/tcpProxy';

describe.each(SAMPLE_NAMES)('an offline phone with sample %s', sampleName => {
  let proxy;

  beforeEach(async () => {
    proxy = await startTcpProxy(SERVER_URL);
    proxy.setReachable(false);
    const { scope, keychain, values, unsentFiles } = readDeviceSample(
      sampleName,
      proxy.url,
    );
    for (const [key, json] of Object.entries(values))
      asyncStorageState.values.set(key, json);
    for (const [key, value] of Object.entries(keychain))
      secureStoreState.values.set(key, value);
    for (const { name, bytes } of unsentFiles) {
      const file = new File(Paths.document, 'media', scope, name);
      file.create({ intermediates: true });
      file.write(bytes);
    }
    renderApp();
  });
  afterEach(() => proxy.close());

  test('is signed in and shows its classes', async () => {
    expect(await screen.findByText('Year 4 Nature')).toBeOnTheScreen();
  });

  test('lists its unsent files', async () => {
    await openDestination('Settings');

    expect(await screen.findByText('Pending uploads · 2')).toBeOnTheScreen();
  });

  test('lists its note draft in the sign-out warning', async () => {
    await openDestination('Settings');
    await pressRole('button', 'Sign out');

    expect(await screen.findByText('Half a thought')).toBeOnTheScreen();
  });
});
