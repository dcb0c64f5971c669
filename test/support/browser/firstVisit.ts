import { gzipSync } from 'node:zlib';
import sumBy from 'lodash/sumBy.js';

export const WORKSPACE_SCRIPT = '**/workspaceModule-*.js';

/** The most that Sign-in may download. docs/performance.md gives the origin of these limits. */
export const FIRST_VISIT_BUDGET = {
  uncompressedBytes: 2_645_000,
  gzippedScriptBytes: 553_000,
};

/**
 * Opens Sign-in on a `page` with an empty cache, and counts every response until the screen has
 * its fonts and the server's options. The signed-in screens' script is left pending.
 */
export async function measureFirstVisit(page) {
  await page.route(WORKSPACE_SCRIPT, () => {});
  const [optionsResponse] = await Promise.all([
    page.waitForResponse('**/auth/options'),
    page.waitForRequest(WORKSPACE_SCRIPT),
    page.goto('/app/', { waitUntil: 'commit' }),
  ]);
  await optionsResponse.finished();
  await page.getByLabel('Password', { exact: true }).waitFor();
  const entries = await page.evaluate(async () => {
    await document.fonts.ready;
    return ['navigation', 'resource']
      .flatMap(type => performance.getEntriesByType(type))
      .map(entry => entry.toJSON());
  });
  const scripts = await Promise.all(
    entries
      .filter(({ name }) => name.endsWith('.js'))
      .map(async ({ name }) => (await fetch(name)).arrayBuffer()),
  );
  return {
    uncompressedBytes: sumBy(entries, 'decodedBodySize'),
    transferredBytes: sumBy(entries, 'encodedBodySize'),
    gzippedScriptBytes: sumBy(scripts, script => gzipSync(script).length),
  };
}
