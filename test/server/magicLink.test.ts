import { randomUUID } from 'node:crypto';
import times from 'lodash/times.js';
import { afterAll, describe, expect, test } from 'vitest';
import { buildTransportUrl } from '../../server/src/mail/smtpMailer';
import { queryDatabase } from '../support/database';
import { startServerWithMail } from '../support/serverWithMail';
import { getWrongCode, requestSignInMail } from '../support/signInMail';

const PUBLIC_URL = 'https://noticebook.school.example';

const server = await startServerWithMail({
  environment: {
    PUBLIC_URL,
    NOTICEBOOK_SENTRY_DSN: 'https://key@sentry.school.example/1',
  },
});
afterAll(() => server.stop());

const requestLink = email => server.api.post('/auth/magic-link', { email });
const verifyLink = body => server.api.post('/auth/magic-link/verify', body);
const runQuery = (text, values) =>
  queryDatabase(server.databaseUrl, text, values);

async function requestMailForNewTeacher({ language, ...fields } = {}) {
  const account = await server.addTeacher(fields);
  return {
    ...account,
    ...(await requestSignInMail(server, account.email, language)),
  };
}

function backdateLinks(teacherId, interval) {
  return runQuery(
    'update sign_in_links set created_at = created_at - $2::interval where teacher_id = $1',
    [teacherId, interval],
  );
}

async function getStatuses(requestCount, sendRequest) {
  const responses = await Promise.all(times(requestCount, sendRequest));
  return responses.map(response => response.status).sort();
}

test('/auth/options offers links', async () => {
  expect((await server.api.get('/auth/options')).body).toEqual({
    product: 'noticebook',
    magicLink: true,
  });
});

test('the content security policy allows the Sentry origin', async () => {
  const { headers } = await server.api.get('/health');
  expect(headers.get('content-security-policy')).toMatch(
    /connect-src [^;]* https:\/\/sentry\.school\.example;/,
  );
});

describe('requesting a link', () => {
  test('answers a known and an unknown address alike, and mails only the known one', async () => {
    const { email } = await server.addTeacher();
    for (const address of ['unknown@school.example', email]) {
      const { status, body } = await requestLink(address);
      expect([status, body]).toEqual([202, {}]);
    }
    await server.mail.waitForMessage(email);
    expect(server.mail.messages.flatMap(message => message.to)).not.toContain(
      'unknown@school.example',
    );
  });

  test('ignores case and outer spaces in the address', async () => {
    const { email } = await server.addTeacher();
    await requestLink(` ${email.toUpperCase()} `);
    expect((await server.mail.waitForMessage(email)).subject).toBe(
      'Sign in to Noticebook',
    );
  });

  test('is limited for a known and an unknown address alike', async () => {
    const { email } = await server.addTeacher();
    for (const address of [email, `${randomUUID()}@school.example`]) {
      expect(await getStatuses(7, () => requestLink(address))).toEqual([
        202, 202, 202, 202, 202, 429, 429,
      ]);
    }
  });

  test('leaves an earlier link valid', async () => {
    const { email, token } = await requestMailForNewTeacher();
    await requestSignInMail(server, email);
    expect((await verifyLink({ token })).status).toBe(200);
  });

  test('works while wrong passwords delay the account', async () => {
    const { email } = await server.addTeacher();
    expect(
      await getStatuses(11, () =>
        server.api.post('/auth/sign-in', { email, password: 'wrong' }),
      ),
    ).toContain(429);
    const { code } = await requestSignInMail(server, email);
    expect((await verifyLink({ email, code })).status).toBe(200);
  });
});

describe('the mail', () => {
  test('links to PUBLIC_URL and not to the host of the request', async () => {
    const { url, token } = await requestMailForNewTeacher();
    expect(url).toBe(`${PUBLIC_URL}/app/#token=${token}`);
  });

  test('has the same link and code in its HTML', async () => {
    const { html, url, code } = await requestMailForNewTeacher();
    expect(html).toContain(`href="${url}"`);
    expect(html).toContain(code);
  });

  test('is in the requested language', async () => {
    const { subject } = await requestMailForNewTeacher({ language: 'es' });
    expect(subject).toBe('Inicia sesión en Noticebook');
  });

  test('escapes the name in its HTML', async () => {
    const { html } = await requestMailForNewTeacher({
      displayName: '<b>Inés</b>',
    });
    expect(html).toContain('&lt;b&gt;Inés&lt;/b&gt;');
  });

  test.each([
    ['smtp://mail.school.example:587', 'true'],
    ['smtp://127.0.0.1:25', 'false'],
    ['smtp://relay.school.example?requireTLS=false', 'false'],
  ])('goes through %s with requireTLS=%s', (smtpUrl, expectedValue) => {
    expect(
      new URL(buildTransportUrl(smtpUrl)).searchParams.get('requireTLS'),
    ).toBe(expectedValue);
  });

  test('leaves its token and code out of the database and the log', async () => {
    const { token, code } = await requestMailForNewTeacher();
    const [{ dump }] = await runQuery(
      "select database_to_xml(false, false, '')::text as dump from set_config('xmlbinary', 'hex', true)",
    );
    const storedText = (dump + server.logLines.join('')).toLowerCase();
    expect(storedText).toContain('<code_hash>');
    for (const secret of [token, code]) {
      expect(storedText).not.toContain(secret.toLowerCase());
      expect(storedText).not.toContain(Buffer.from(secret).toString('hex'));
    }
  });
});

describe('verifying', () => {
  test('exchanges the token for a session', async () => {
    const { id, token } = await requestMailForNewTeacher();
    const { body } = await verifyLink({ token });
    const headers = { authorization: `Bearer ${body.token}` };
    expect(
      (await server.api.get('/account', { headers })).body.teacher.id,
    ).toBe(id);
  });

  test.each([' ', '-', '\u00A0', '\u200B'])(
    'accepts a code with %j in it',
    async separator => {
      const { id, email, code } = await requestMailForNewTeacher();
      const typedCode = ` ${code.slice(0, 4)}${separator}${code.slice(4)} `;
      expect(
        (await verifyLink({ email, code: typedCode })).body.teacher.id,
      ).toBe(id);
    },
  );

  test('accepts one of concurrent uses of the token and the code', async () => {
    const { email, token, code } = await requestMailForNewTeacher();
    expect(
      await getStatuses(4, index =>
        verifyLink(index % 2 ? { token } : { email, code }),
      ),
    ).toEqual([200, 401, 401, 401]);
  });

  test('spends the token with the code', async () => {
    const { email, token, code } = await requestMailForNewTeacher();
    await verifyLink({ email, code });
    expect((await verifyLink({ token })).body.error.code).toBe('linkExpired');
  });

  test('accepts a link after 14 minutes', async () => {
    const { id, token } = await requestMailForNewTeacher();
    await backdateLinks(id, '14 minutes');
    expect((await verifyLink({ token })).status).toBe(200);
  });

  test('refuses the token and the code after 15 minutes', async () => {
    const { id, email, token, code } = await requestMailForNewTeacher();
    await backdateLinks(id, '15 minutes');
    expect((await verifyLink({ token })).body.error.code).toBe('linkExpired');
    expect((await verifyLink({ email, code })).body.error.code).toBe(
      'wrongCode',
    );
  });

  test("refuses another teacher's code as it refuses an unknown address", async () => {
    const { code } = await requestMailForNewTeacher();
    const colleague = await requestMailForNewTeacher();
    const { status, body } = await verifyLink({ email: colleague.email, code });
    expect(status).toBe(401);
    expect(
      await verifyLink({ email: 'unknown@school.example', code }),
    ).toMatchObject({ status, body });
  });

  test('delays the sixth guess at a code', async () => {
    const { email, code } = await requestMailForNewTeacher();
    expect(
      await getStatuses(6, () =>
        verifyLink({ email, code: getWrongCode(code) }),
      ),
    ).toEqual([401, 401, 401, 401, 401, 429]);
  });

  test('disables the code but not the token after five wrong guesses', async () => {
    const { email, token, code } = await requestMailForNewTeacher();
    await getStatuses(5, () => verifyLink({ email, code: getWrongCode(code) }));
    await runQuery('delete from sign_in_attempts');
    expect((await verifyLink({ email, code })).status).toBe(401);
    expect((await verifyLink({ token })).status).toBe(200);
  });

  test.each([
    [{}, 'email'],
    [{ email: 'ines@school.example' }, 'code'],
    [{ email: 'ines@school.example', code: '123' }, 'code'],
    [{ token: 7 }, 'token'],
  ])('refuses %j and names %s', async (body, field) => {
    expect(await verifyLink(body)).toMatchObject({
      status: 422,
      body: { error: { field } },
    });
  });
});
