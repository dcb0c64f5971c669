import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createDeviceServices } from '@/services/deviceServices';
import { setAppState } from '../../support/app/doubles/appState';
import { asyncStorageState } from '../../support/app/doubles/asyncStorage';
import { secureStoreState } from '../../support/app/doubles/secureStore';
import { renderSignedInApp, restartApp } from '../../support/app/renderApp';

const session = {
  serverUrl: 'https://school.example',
  token: 'first-token',
  teacher: { id: 'first-teacher' },
  isPersistent: true,
};

async function createSavedSessionStore() {
  const { sessionStore } = createDeviceServices();
  await sessionStore.save(session);
  return sessionStore;
}

test('the token is stored only in the keychain', async () => {
  const sessionStore = await createSavedSessionStore();

  expect([...secureStoreState.values.values()]).toEqual([session.token]);
  expect([...asyncStorageState.values.values()].join()).not.toContain(
    session.token,
  );
  expect(await sessionStore.load()).toEqual(session);
});

test('a token that outlived an uninstall signs nobody in', async () => {
  const sessionStore = await createSavedSessionStore();
  asyncStorageState.values.clear();

  expect(await sessionStore.load()).toBeNull();
});

test('storage that was restored to a phone without the token signs nobody in', async () => {
  const sessionStore = await createSavedSessionStore();
  secureStoreState.values.clear();

  expect(await sessionStore.load()).toBeNull();
});

test('an interrupted save never pairs a new token with the previous teacher', async () => {
  const sessionStore = await createSavedSessionStore();
  asyncStorageState.capacityBytes = 0;
  const secondSession = {
    ...session,
    token: 'second-token',
    teacher: { id: 'second-teacher' },
  };

  await expect(sessionStore.save(secondSession)).rejects.toThrow(
    'disk is full',
  );
  expect(await sessionStore.load()).toBeNull();
});

test('a session ends even if the keychain is locked at that moment', async () => {
  const sessionStore = await createSavedSessionStore();
  secureStoreState.isLocked = true;
  await expect(sessionStore.clear()).rejects.toThrow('not allowed');
  secureStoreState.isLocked = false;

  expect(await sessionStore.load()).toBeNull();
});

test('a launch with a locked keychain signs nobody out, and recovers on return to the app', async () => {
  await renderSignedInApp();
  await screen.findByText('No classes yet');
  secureStoreState.isLocked = true;
  await restartApp();
  expect(
    await screen.findByText('Noticebook could not open'),
  ).toBeOnTheScreen();

  secureStoreState.isLocked = false;
  await act(async () => setAppState('active'));
  expect(await screen.findByText('No classes yet')).toBeOnTheScreen();
});

test('only iOS pads a short value, which keeps it out of the shared file', async () => {
  const { storage } = createDeviceServices();
  await storage.setItem('key', '{"count":1}');

  expect(asyncStorageState.values.get('key').length > 1024).toBe(
    Platform.OS === 'ios',
  );
  expect(JSON.parse(await storage.getItem('key'))).toEqual({ count: 1 });
});
