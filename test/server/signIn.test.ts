import { addTeacher } from '@noticebook/server';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { queryDatabase } from '../support/database';
import { startTestServer } from '../support/server';

const server = await startTestServer({
  environment: { TRUST_PROXY: '127.0.0.1' },
});
afterAll(() => server.stop());

function signIn({ email, password }, clientAddress = '192.0.2.1') {
  return server.api.post(
    '/auth/sign-in',
    { email, password },
    { headers: { 'x-forwarded-for': clientAddress } },
  );
}

async function failSignIns(email, attemptCount, clientAddress) {
  const responses = await Promise.all(
    Array.from({ length: attemptCount }, () =>
      signIn({ email, password: 'wrong' }, clientAddress),
    ),
  );
  return responses.map(response => response.status);
}

describe('sign-in', () => {
  test('answers a token and the teacher', async () => {
    const { password, ...teacher } = await server.addTeacher();
    const { body } = await signIn({ ...teacher, password });
    expect(body).toEqual({
      token: expect.stringMatching(/^[\w-]{43}$/),
      teacher,
    });
  });

  test('ignores the case and outer spaces of the address', async () => {
    const { password } = await server.addTeacher({
      email: 'Mixed.Case@school.example',
    });
    expect(
      (await signIn({ email: ' mixed.case@SCHOOL.example ', password })).status,
    ).toBe(200);
  });

  test('accepts a password in either Unicode normalisation form', async () => {
    const { email } = await server.addTeacher({
      password: 'contraseña'.normalize('NFC'),
    });
    expect(
      (await signIn({ email, password: 'contraseña'.normalize('NFD') })).status,
    ).toBe(200);
  });

  test('answers a wrong password and an unknown address alike', async () => {
    const { email } = await server.addTeacher();
    const expected = {
      status: 401,
      body: {
        error: {
          code: 'wrongCredentials',
          message: 'Wrong e-mail or password',
        },
      },
    };
    expect(await signIn({ email, password: 'wrong' })).toMatchObject(expected);
    expect(
      await signIn({ email: 'nobody@school.example', password: 'wrong' }),
    ).toMatchObject(expected);
  });

  test('refuses an account that has no password', async () => {
    const { email } = await addTeacher(server.app.database, {
      email: 'new@school.example',
      displayName: 'New',
    });
    expect((await signIn({ email, password: 'anything' })).status).toBe(401);
  });

  test('names a malformed field', async () => {
    expect(await signIn({ email: 'no address', password: 'x' })).toMatchObject({
      status: 422,
      body: { error: { code: 'invalid', field: 'email' } },
    });
  });

  test('stores the password as an Argon2id hash', async () => {
    const { id } = await server.addTeacher();
    const [row] = await queryDatabase(
      server.databaseUrl,
      'select password_hash from teachers where id = $1',
      [id],
    );
    expect(row.password_hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  });
});

describe('throttling', () => {
  test('checks only ten of many concurrent guesses', async () => {
    const { email } = await server.addTeacher();
    const statuses = await failSignIns(email, 25, '192.0.2.10');
    expect(statuses.sort()).toEqual([
      ...Array(10).fill(401),
      ...Array(15).fill(429),
    ]);
  });

  test('delays an account from any address, and says for how long', async () => {
    const account = await server.addTeacher();
    await failSignIns(account.email, 10, '192.0.2.11');
    const { status, headers, body } = await signIn(account, '192.0.2.12');
    expect(status).toBe(429);
    expect(body.error).toMatchObject({
      code: 'tooManyAttempts',
      limit: Number(headers.get('retry-after')),
    });
  });

  test('delays an unknown account like a known one', async () => {
    expect(
      await failSignIns('unknown@school.example', 11, '192.0.2.13'),
    ).toContain(429);
  });

  test('accepts the password once the delay has passed', async () => {
    const account = await server.addTeacher();
    await failSignIns(account.email, 10, '192.0.2.14');
    await queryDatabase(
      server.databaseUrl,
      "update sign_in_attempts set attempted_at = attempted_at - interval '5 s'",
    );
    expect((await signIn(account, '192.0.2.14')).status).toBe(200);
  });

  test('resets the count after a successful sign-in', async () => {
    const account = await server.addTeacher();
    await failSignIns(account.email, 9, '192.0.2.15');
    await signIn(account, '192.0.2.15');
    expect(await failSignIns(account.email, 2, '192.0.2.15')).toEqual([
      401, 401,
    ]);
  });

  describe('from an address with fifty failures', () => {
    const sharedAddress = '192.0.2.16';

    beforeAll(async () => {
      for (let index = 0; index < 5; index += 1)
        await failSignIns(`guess${index}@school.example`, 10, sharedAddress);
    });

    test("delays an account's second attempt", async () => {
      const { email } = await server.addTeacher();
      expect((await failSignIns(email, 2, sharedAddress)).sort()).toEqual([
        401, 429,
      ]);
    });

    test('still signs in a colleague with the right password', async () => {
      expect(
        (await signIn(await server.addTeacher(), sharedAddress)).status,
      ).toBe(200);
    });
  });
});
