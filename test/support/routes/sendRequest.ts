const REQUEST_TIMEOUT_MS = 10_000;
const RAW_JSON_PLACEHOLDER = '<raw JSON>';

/** JSON source text, for a value that `JSON.stringify` cannot produce. A body holds at most one. */
export class RawJson {
  constructor(private readonly source: string) {}

  toString() {
    return this.source;
  }
}

function serializeJson(body) {
  let rawJson;
  const text = JSON.stringify(body, (_key, value) => {
    if (!(value instanceof RawJson)) return value;
    rawJson = value;
    return RAW_JSON_PLACEHOLDER;
  });
  return text?.replace(`"${RAW_JSON_PLACEHOLDER}"`, () => rawJson);
}

function encodeBody({ body, rawBody = serializeJson(body), file }) {
  if (rawBody !== undefined)
    return new Blob([rawBody], { type: 'application/json' });
  if (!file) return undefined;
  const form = new FormData();
  form.append('file', file);
  return form;
}

/** Sends `{params, query, headers}` and one of `body`, `rawBody` and `file`. `params` are not escaped. */
export async function sendRequest(client, { method, url }, request) {
  const path = url.replace(/:(\w+)/g, (_match, name) => request.params[name]);
  const query = new URLSearchParams(
    Object.entries(request.query).flatMap(([name, values]) =>
      [values].flat().map(value => [name, value]),
    ),
  );
  const response = await client.fetch(`${path}?${query}`, {
    method,
    headers: request.headers,
    body: encodeBody(request),
    redirect: 'manual',
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  const text = await response.text();
  return {
    status: response.status,
    version: response.headers.get('sync-version'),
    text,
    error: text.startsWith('{"error"') ? JSON.parse(text).error : undefined,
  };
}
