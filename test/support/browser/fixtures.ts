import { existsSync } from 'node:fs';
import path from 'node:path';
import { test as baseTest, expect } from '@playwright/test';
import { startServerWithMail } from '../serverWithMail';

export const browserAppDirectory = path.resolve(
  process.env.WEB_BUILD_DIR ??
    path.join(import.meta.dirname, '../../../app/dist'),
);

/** Collects uncaught exceptions and console errors. Failed requests are normal for an offline-first app. */
function collectPageErrors(context, pageErrors: string[]) {
  context.on('weberror', webError => {
    const error = webError.error();
    pageErrors.push(error.stack || error.message);
  });
  context.on('console', message => {
    if (
      message.type() === 'error' &&
      !message.text().startsWith('Failed to load resource')
    ) {
      pageErrors.push(message.text());
    }
  });
}

function collectOrigins(context, contactedOrigins: Set<string>) {
  const addOrigin = connection => {
    const { protocol, origin } = new URL(connection.url());
    if (/^(http|ws)s?:$/.test(protocol)) contactedOrigins.add(origin);
  };
  context.on('request', addOrigin);
  context.on('page', page => page.on('websocket', addOrigin));
}

export const test = baseTest.extend({
  /** The real server on a database of its own, serving the release web build. One per worker. */
  server: [
    async ({}, provide) => {
      if (!existsSync(path.join(browserAppDirectory, 'index.html'))) {
        throw new Error(
          `${browserAppDirectory} holds no web build. Run \`npm run build\` first.`,
        );
      }
      const server = await startServerWithMail({ browserAppDirectory });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ server }, provide) => provide(server.url),

  /** A new teacher, with `email` and `password`. */
  account: async ({ server }, provide) => provide(await server.addTeacher()),

  /** An API client signed in as `account`, to seed and inspect records. */
  api: async ({ server, account }, provide) =>
    provide(await server.signIn(account)),

  /** Fails the test if any page reported an error. */
  pageErrors: [
    async ({ context }, provide) => {
      const pageErrors = [];
      collectPageErrors(context, pageErrors);
      await provide(pageErrors);
      expect(pageErrors, 'errors reported by pages').toEqual([]);
    },
    { auto: true },
  ],

  /**
   * Fails the test if a page contacted any origin but the server's and its Sentry's.
   * A request that the content security policy blocks fails it through `pageErrors`.
   */
  contactedOrigins: [
    async ({ context, server, baseURL }, provide) => {
      const contactedOrigins = new Set<string>();
      collectOrigins(context, contactedOrigins);
      await provide(contactedOrigins);
      contactedOrigins.delete(new URL(baseURL).origin);
      contactedOrigins.delete(server.app.settings.sentryOrigin);
      expect([...contactedOrigins], 'other origins contacted').toEqual([]);
    },
    { auto: true },
  ],

  /** A page in a second browser, which shares no storage with `page`. */
  secondPage: async ({ browser, pageErrors, contactedOrigins }, provide) => {
    const context = await browser.newContext();
    collectPageErrors(context, pageErrors);
    collectOrigins(context, contactedOrigins);
    await provide(await context.newPage());
    await context.close();
  },
});

export { expect };
