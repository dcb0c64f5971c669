import path from 'node:path';
import { chromium } from '@playwright/test';
import { beforeAll, expect, test } from 'vitest';
import { getLaunchOptions } from '../support/browser/chromium';
import {
  FIRST_VISIT_BUDGET,
  measureFirstVisit,
} from '../support/browser/firstVisit';
import { startTestServer } from '../support/server';

let byteCounts;

beforeAll(async () => {
  const server = await startTestServer({
    browserAppDirectory: path.resolve(process.env.WEB_BUILD_DIR ?? 'app/dist'),
  });
  const browser = await chromium.launch(getLaunchOptions());
  try {
    byteCounts = await measureFirstVisit(
      await browser.newPage({ baseURL: server.url }),
    );
  } finally {
    await browser.close();
    await server.stop();
  }
});

test.each(Object.entries(FIRST_VISIT_BUDGET))(
  'Sign-in needs %s of at most %i',
  (name, limit) => {
    expect(byteCounts[name]).toBeGreaterThan(0);
    expect(byteCounts[name]).toBeLessThanOrEqual(limit);
  },
);
