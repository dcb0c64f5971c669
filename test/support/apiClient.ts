import { buildCommandRequest } from '@noticebook/domain';

/** Calls the server at `baseUrl`, with the bearer token of `session` if one is given. */
export function createApiClient(baseUrl, session = {}) {
  const authorization = session.token && {
    authorization: `Bearer ${session.token}`,
  };

  function fetchPath(path, options = {}) {
    return fetch(baseUrl + path, {
      ...options,
      headers: { ...authorization, ...options.headers },
    });
  }

  async function request(method, path, body, { headers } = {}) {
    const response = await fetchPath(path, {
      method,
      body: JSON.stringify(body),
      headers: {
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    return {
      status: response.status,
      headers: response.headers,
      body: await response.json(),
    };
  }

  return {
    ...session,
    fetch: fetchPath,
    request,
    get: (path, options) => request('GET', path, undefined, options),
    post: (path, body, options) => request('POST', path, body, options),
    put: (path, body, options) => request('PUT', path, body, options),
    patch: (path, body, options) => request('PATCH', path, body, options),
    delete: (path, body, options) => request('DELETE', path, body, options),
    send(call, options) {
      const { method, path, body } = buildCommandRequest(call);
      return request(method, path, body, options);
    },
    async create(path, body) {
      const response = await request('POST', path, body);
      if (response.status === 201) return response.body;
      throw new Error(
        `POST ${path} answered ${response.status}: ${JSON.stringify(response.body)}`,
      );
    },
  };
}
