import { screen } from '@testing-library/react-native';
import { createDeviceServices } from '@/services/deviceServices';
import { createApiClient } from '../../support/apiClient';
import { SERVER_URL } from '../../support/app/backend';
import { setOnline } from '../../support/app/renderApp';

/** Ends the app's session on the server, and waits until the resulting 401 shows Sign-in. */
export async function expireSession() {
  const session = await createDeviceServices().sessionStore.load();
  await setOnline(false);
  await createApiClient(SERVER_URL, session).post('/auth/sign-out', {});
  await setOnline(true);
  await screen.findByLabelText('Password');
}
