import { once } from 'node:events';
import { createServer, request as sendRequest } from 'node:http';
import { pipeline } from 'node:stream';

const PORTAL_PAGE =
  '<!doctype html><title>Guest Wi-Fi</title><p>Accept the terms to continue.';

export const isWrite = ({ method }) => method !== 'GET';
export const isPull = ({ path }) => path.startsWith('/changes');

/**
 * Forwards loopback HTTP requests to `targetUrl`. A fault is `{type, match?, count?}`, where `type` is
 * `stall` (never forwarded or answered), `stallReply` (forwarded, never answered), `dropReply`
 * (forwarded, then reset), `portal` (HTML with `status` or 200) or `status` (`status` with a JSON `body`).
 */
export async function startFaultProxy(targetUrl: string) {
  /** `{method, path, headers}` of each request that arrived while online. */
  const requests = [];
  const activeResponses = new Set();
  let faults = [];
  let isOnline = true;

  function takeFault(description) {
    const fault = faults.find(
      ({ count, match }) => count > 0 && match(description),
    );
    if (fault) fault.count -= 1;
    return fault;
  }

  function forwardRequest(request, response, fault) {
    const { method, headers } = request;
    const upstream = sendRequest(
      targetUrl + request.url,
      { method, headers },
      reply => {
        if (!fault) {
          response.writeHead(reply.statusCode, reply.headers);
          return pipeline(reply, response, () => {});
        }
        reply.resume();
        if (fault.type === 'dropReply') response.destroy();
        fault.onTriggered();
      },
    );
    upstream.on('error', () => response.destroy());
    response.on('close', () => response.writableFinished || upstream.destroy());
    request.pipe(upstream);
  }

  const server = createServer((request, response) => {
    if (!isOnline) return response.destroy();
    const description = {
      method: request.method,
      path: request.url,
      headers: request.headers,
    };
    requests.push(description);
    activeResponses.add(response);
    response.on('close', () => activeResponses.delete(response));
    const fault = takeFault(description);
    if (!fault || fault.type === 'dropReply' || fault.type === 'stallReply')
      return forwardRequest(request, response, fault);
    if (fault.type === 'portal')
      response
        .writeHead(fault.status ?? 200, { 'content-type': 'text/html' })
        .end(PORTAL_PAGE);
    if (fault.type === 'status')
      response
        .writeHead(fault.status, { 'content-type': 'application/json' })
        .end(JSON.stringify(fault.body ?? {}));
    fault.onTriggered();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    requests,
    /** Applies the fault to the next `count` matching requests. `triggered` resolves after the first. */
    addFault({ match = _request => true, count = 1, ...fault }) {
      const triggered = new Promise(onTriggered => {
        faults.push({ ...fault, match, count, onTriggered });
      });
      return { triggered };
    },
    clearFaults() {
      faults = [];
    },
    setOnline(value: boolean) {
      isOnline = value;
      if (!isOnline) activeResponses.forEach(response => response.destroy());
    },
    async close() {
      const closing = once(server.close(), 'close');
      server.closeAllConnections();
      await closing;
    },
  };
}
