import escapeRegExp from 'lodash/escapeRegExp.js';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
/** Short text, small numbers and lower-case words, which a log holds for reasons of its own. */
const AMBIGUOUS_PATTERN = /^(.{0,2}|\W*|[\d.]{1,5}|[a-z]{1,20})$/s;

/** Iterative, because a request body may be nested beyond the call stack's depth. */
function collectStrings(root, strings: Set<string>) {
  const pendingValues = [root];
  while (pendingValues.length > 0) {
    const value = pendingValues.pop();
    if (typeof value !== 'string') {
      for (const child of Object.values(value ?? {})) pendingValues.push(child);
    } else if (!UUID_PATTERN.test(value)) {
      strings.add(value);
    }
  }
}

/** Compares everything that a server logged with the private values that it was given. */
export function createLogAudit() {
  const privateValues = new Set<string>();
  const loggedValues = new Set<string>();

  return {
    /** Marks every string in `value`, except ids, as private. */
    addPrivateValues: value => collectStrings(value, privateValues),

    addLogLine(line: string) {
      const entry = { ...JSON.parse(line), reqId: null, hostname: null };
      collectStrings(entry, loggedValues);
    },

    assertNoLeak() {
      const loggedText = [...loggedValues].join('\n');
      const leakedValues = [...privateValues].filter(
        value =>
          !AMBIGUOUS_PATTERN.test(value) &&
          loggedText.includes(value) &&
          new RegExp(`(?<!\\w)${escapeRegExp(value)}(?!\\w)`).test(loggedText),
      );
      if (leakedValues.length > 0) {
        throw new Error(
          `The server logged private values: ${JSON.stringify(leakedValues)}`,
        );
      }
    },
  };
}

/** Marks the body, query and bearer token of every request to `app` as private. */
export function auditRequests(app, logAudit) {
  app.addHook(
    'onSend',
    ({ body, query, url, headers }, _reply, _body, done) => {
      const [, encodedQuery] = url.split('?');
      const token = headers.authorization?.split(' ')[1];
      logAudit.addPrivateValues([body, query, encodedQuery, token]);
      done();
    },
  );
}
