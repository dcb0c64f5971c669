import { createTransport } from 'nodemailer';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { startMailCatcher } from '../../dev/mail/mailCatcher';

let mailCatcher;

beforeEach(async () => {
  mailCatcher = await startMailCatcher();
});

afterEach(() => mailCatcher.close());

function sendMail(fields) {
  return createTransport(mailCatcher.smtpUrl).sendMail({
    from: 'noticebook@school.example',
    to: 'ada@school.example',
    subject: 'Sign in',
    text: 'Hello',
    ...fields,
  });
}

async function fetchInboxPage() {
  return (await fetch(mailCatcher.inboxUrl)).text();
}

test('lists decoded messages as JSON, newest first', async () => {
  await sendMail({ subject: 'First' });
  await sendMail({ subject: 'Inicia sesión' });

  const response = await fetch(`${mailCatcher.inboxUrl}/messages`);

  expect(await response.json()).toMatchObject([
    { subject: 'Inicia sesión', to: ['ada@school.example'] },
    { subject: 'First' },
  ]);
});

test.each(['subject', 'text'])(
  'shows markup in the %s as text',
  async field => {
    await sendMail({ [field]: '<b>Ada</b>' });
    expect(await fetchInboxPage()).toContain('&lt;b&gt;Ada&lt;/b&gt;');
  },
);

test('links a URL with its fragment', async () => {
  await sendMail({
    text: 'Open http://127.0.0.1:3000/app/#token=a-b_c to sign in',
  });
  expect(await fetchInboxPage()).toContain(
    '<a href="http://127.0.0.1:3000/app/#token=a-b_c">',
  );
});

test('waitForMessage resolves when mail to that recipient arrives', async () => {
  const message = mailCatcher.waitForMessage('ben@school.example');

  await sendMail({ subject: 'For Ada' });
  await sendMail({ subject: 'For Ben', to: 'ben@school.example' });

  expect((await message).subject).toBe('For Ben');
});

test('waitForMessage returns each message once', async () => {
  await sendMail({ subject: 'First' });
  await sendMail({ subject: 'Second' });
  await mailCatcher.waitForMessage('ada@school.example');

  expect((await mailCatcher.waitForMessage('ada@school.example')).subject).toBe(
    'Second',
  );
});
