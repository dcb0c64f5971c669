import { once } from 'node:events';
import { createServer } from 'node:http';
import { signIn } from '../support/browser/actions';
import { test as baseTest, expect } from '../support/browser/fixtures';

const test = baseTest.extend({
  /** Another origin on loopback, which records the paths that it is asked for. */
  otherServer: async ({}, provide) => {
    const requestedPaths = [];
    const server = createServer((request, response) => {
      requestedPaths.push(request.url);
      response.end();
    }).listen(0, '127.0.0.1');
    await once(server, 'listening');
    await provide({
      url: `http://127.0.0.1:${server.address().port}`,
      requestedPaths,
    });
    server.close().closeAllConnections();
  },
});

/** HTML, an entity, and the syntax of i18next and of `String.replace`. It fits a class name. */
function buildMarkup(fieldName: string) {
  return `"><img src=x data-injected> &amp; {{name}} $t(common.save) $& ${fieldName}`;
}

function buildFields(recordName: string, ...fieldNames: string[]) {
  return Object.fromEntries(
    fieldNames.map(name => [name, buildMarkup(`${recordName}.${name}`)]),
  );
}

/** Puts markup in every text field, and returns the fields that each screen shows, by its path. */
async function seedMarkup(api) {
  const createId = async (path, fields) => (await api.create(path, fields)).id;
  await api.patch('/account', buildFields('account', 'displayName'));
  const classId = await createId(
    '/classes',
    buildFields('class', 'name', 'term'),
  );
  const studentId = await createId('/students', {
    classIds: [classId],
    ...buildFields('student', 'firstName', 'lastName', 'externalId', 'notes'),
  });
  const moduleId = await createId('/modules', {
    classId,
    ...buildFields('module', 'title'),
  });
  const matrixId = await createId('/matrices', {
    ...buildFields('matrix', 'name'),
    criteria: [
      {
        ...buildFields('criterion', 'label'),
        descriptors: buildFields('descriptor', 'low'),
      },
    ],
    levels: [
      { id: 'low', points: 1, ...buildFields('level', 'label') },
      { id: 'high', points: 2, label: 'High' },
    ],
  });
  const activityId = await createId('/activities', {
    classId,
    moduleId,
    matrixId,
    type: 'assignment',
    ...buildFields('activity', 'title', 'description'),
  });
  const goalId = await createId('/goals', {
    studentId,
    targetTrials: 2,
    ...buildFields('goal', 'title', 'description'),
  });
  await createId('/announcements', {
    classId,
    ...buildFields('announcement', 'title', 'body'),
  });
  await createId('/evidence', {
    kind: 'text',
    ...buildFields('unfiled', 'text'),
  });
  const filingId = await createId('/filings', {
    evidenceId: await createId('/evidence', {
      kind: 'text',
      ...buildFields('evidence', 'text'),
    }),
    studentId,
    activityId,
    purpose: 'submission',
    ...buildFields('filing', 'caption'),
  });
  const gradePath = `activities/${activityId}/grades/${studentId}`;
  await api.put(`/${gradePath}`, {
    score: 1,
    ...buildFields('grade', 'feedback'),
  });

  return {
    '': ['class.name', 'class.term'],
    inbox: ['unfiled.text'],
    review: ['student.firstName'],
    matrices: ['matrix.name'],
    settings: ['account.displayName'],
    [`classes/${classId}`]: ['student.lastName', 'student.externalId'],
    [`classes/${classId}?tab=modules`]: ['module.title'],
    [`classes/${classId}?tab=announcements`]: [
      'announcement.title',
      'announcement.body',
    ],
    [`students/${studentId}?tab=grades`]: ['grade.feedback'],
    [`students/${studentId}?tab=overview`]: [
      'student.externalId',
      'student.notes',
    ],
    [`goals/${goalId}`]: ['goal.title', 'goal.description'],
    [`activities/${activityId}`]: ['activity.title', 'activity.description'],
    [gradePath]: ['criterion.label', 'level.label', 'descriptor.low'],
    [`filings/${filingId}`]: ['evidence.text', 'filing.caption'],
  };
}

/** Follows a link as the browser's Back button does, which spares a reload. */
function openScreen(page, path: string) {
  return page.evaluate(url => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, `/app/${path}`);
}

test('markup in every text field shows as text', async ({
  page,
  account,
  api,
}) => {
  const fieldNamesByPath = await seedMarkup(api);
  await signIn(page, account);

  for (const [path, fieldNames] of Object.entries(fieldNamesByPath)) {
    await openScreen(page, path);
    for (const fieldName of fieldNames) {
      const matches = page
        .getByText(buildMarkup(fieldName))
        .filter({ visible: true });
      await expect(matches.first(), `${fieldName} at /${path}`).toBeVisible();
    }
    await expect(page.locator('[data-injected]')).toHaveCount(0);
  }
});

test.describe('the content security policy', () => {
  test.beforeEach(({ page }) => page.goto('/'));

  // Each violation is a console error.
  test.afterEach(({ pageErrors }) => {
    expect(pageErrors.splice(0)).toContainEqual(
      expect.stringContaining('Content Security Policy'),
    );
  });

  test('runs no inline script', async ({ page }) => {
    const hasRun = await page.evaluate(() => {
      const script = document.createElement('script');
      script.textContent = 'window.hasRun = true';
      document.body.append(script);
      return 'hasRun' in window;
    });

    expect(hasRun).toBe(false);
  });

  test('lets no request reach another origin', async ({
    page,
    otherServer,
    contactedOrigins,
  }) => {
    await page.evaluate(url => {
      function loadElement(tagName, properties) {
        return new Promise(resolve => {
          const handlers = { onload: resolve, onerror: resolve };
          document.body.append(
            Object.assign(
              document.createElement(tagName),
              properties,
              handlers,
            ),
          );
        });
      }
      return Promise.allSettled([
        fetch(`${url}/fetch`),
        loadElement('link', { rel: 'stylesheet', href: `${url}/link` }),
        ...['script', 'img', 'video', 'iframe'].map(tagName =>
          loadElement(tagName, { src: `${url}/${tagName}` }),
        ),
      ]);
    }, otherServer.url);

    expect(otherServer.requestedPaths).toEqual([]);
    // Playwright also reports the requests that were blocked.
    contactedOrigins.delete(otherServer.url);
  });
});

test('the fixture records a request to another origin', async ({
  page,
  otherServer,
  contactedOrigins,
}) => {
  await page.goto(otherServer.url);
  await page.close();

  expect(contactedOrigins.delete(otherServer.url)).toBe(true);
});
