import remove from 'lodash/remove.js';
import { expectAccessible, signIn } from '../support/browser/actions';
import {
  openCapture,
  saveToInbox,
  takePhoto,
  writeNote,
} from '../support/browser/capture';
import { expect, test } from '../support/browser/fixtures';
import { getButton, getRow } from '../support/browser/locators';
import { startSentryReceiver } from '../support/sentryReceiver';

const MARKER = 'Zebediah';
/** Where the build embeds the app's configuration, as escaped JSON. */
const EXTRA_PREFIX = '\\"extra\\":{';

let receiver;

test.beforeEach(async () => {
  receiver = await startSentryReceiver();
});

test.afterEach(() => receiver.stop());

/**
 * Writes a DSN into the served script, which saves a second build. The DSN has the
 * server's origin, which the content security policy allows, and is forwarded to `receiver`.
 */
async function configureDsn(page, server) {
  const dsn = `http://publicKey@${new URL(server.url).host}/1`;
  await page.route('**/index-*.js', async route => {
    const response = await route.fetch();
    const body = (await response.text()).replace(
      `${EXTRA_PREFIX}}`,
      `${EXTRA_PREFIX}\\"sentryDsn\\":\\"${dsn}\\"}`,
    );
    await route.fulfill({ body, contentType: 'text/javascript' });
  });
  await page.route('**/api/1/envelope/**', async route => {
    const url = new URL(route.request().url());
    url.host = receiver.host;
    await route.fulfill({ response: await route.fetch({ url: url.href }) });
  });
}

function listExceptions() {
  return receiver.events.map(event => event.exception.values[0]);
}

test('without a DSN the SDK is never downloaded', async ({ page, account }) => {
  const urls = [];
  page.on('request', request => urls.push(request.url()));
  await signIn(page, account);
  await expect(page.getByText('No classes yet')).toBeVisible();

  expect(urls.join()).not.toMatch(/sentry/i);
  expect(await page.evaluate(() => '__SENTRY__' in window)).toBe(false);
});

test('crashes are reported without any name, note or search', async ({
  page,
  account,
  api,
  server,
  pageErrors,
}) => {
  const { id: classId } = await api.create('/classes', {
    name: `${MARKER} group`,
    newStudents: [{ firstName: MARKER }],
  });
  await api.create('/announcements', { classId, title: MARKER, body: MARKER });
  await configureDsn(page, server);
  await page.route('**/evidence/*/upload', route =>
    route.fulfill({
      status: 413,
      json: { error: { code: 'fileTooLarge', message: MARKER } },
    }),
  );
  await signIn(page, account);
  await openCapture(page);
  await takePhoto(page);
  await saveToInbox(page);
  await openCapture(page);
  await writeNote(page, `${MARKER} counted to twenty.`);
  await saveToInbox(page);
  await getButton(page, 'Search students').click();
  await page.getByLabel('Name or student ID').fill(MARKER);
  await getButton(page, 'Back').click();
  await getRow(page, `${MARKER} group`).click();

  await page.evaluate(marker => {
    console.log(marker);
    // Formatting an announcement's time calls this while rendering.
    Object.assign(Date.prototype, {
      getTimezoneOffset() {
        throw new TypeError(marker);
      },
    });
  }, MARKER);
  await page.getByRole('tab', { name: 'Announcements' }).click();
  await expect(page.getByText('This screen stopped working')).toBeVisible();
  await expectAccessible(page);
  // A browser hides the details of errors from scripts that have no origin.
  await page.route('**/crash.js', route =>
    route.fulfill({
      contentType: 'text/javascript',
      body: `Promise.reject(new SyntaxError('${MARKER}')); throw new RangeError('${MARKER}');`,
    }),
  );
  await page.addScriptTag({ url: '/app/crash.js' });

  await expect
    .poll(() =>
      listExceptions()
        .map(({ type }) => type)
        .sort(),
    )
    .toEqual(['RangeError', 'SyntaxError', 'TypeError']);
  expect(receiver.events[0]).toMatchObject({
    tags: { platform: 'web', screen: 'Class' },
    breadcrumbs: [{ data: { kind: 'photo', attempt: 1, httpStatus: 413 } }],
  });
  expect(listExceptions()[0].stacktrace.frames).not.toHaveLength(0);
  for (const privateText of [MARKER, classId, account.email])
    expect(receiver.requestTexts.join()).not.toContain(privateText);
  // The errors that this test threw are expected.
  remove(pageErrors, message => message.includes(MARKER));
});
