import { createApiClient } from '../apiClient';
import { parseSignInMail } from '../signInMail';

export const SERVER_URL = process.env.TEST_SERVER_URL;

const controlClient = createApiClient(process.env.TEST_CONTROL_URL);

/** The link, token and code of the next mail to `email`. */
export async function waitForSignInMail(email) {
  return parseSignInMail((await controlClient.get(`/mail/${email}`)).body);
}

/** Creates an account on the run's server. `api` is signed in as that teacher, like a second device. */
export async function createTeacher(fields = {}) {
  const account = await controlClient.create('/teachers', fields);
  const { email, password } = account;
  const { status, body } = await createApiClient(SERVER_URL).post(
    '/auth/sign-in',
    { email, password },
  );
  if (status !== 200) throw new Error(`POST /auth/sign-in answered ${status}`);
  return { account, api: createApiClient(SERVER_URL, body) };
}
