import { once } from 'node:events';
import { createServer, request as createRequest } from 'node:http';
import { pipeline } from 'node:stream';
import noop from 'lodash/noop.js';

/** Sends each request to the next of `backendUrls`, which the caller may change. Answers 502 if that backend fails. */
export async function startLoadBalancer(backendUrls) {
  let requestCount = 0;
  const server = createServer((request, response) => {
    const backendUrl = backendUrls[requestCount++ % backendUrls.length];
    const { method, headers } = request;
    const backendRequest = createRequest(backendUrl + request.url, {
      method,
      headers,
      agent: false,
    });
    backendRequest.on('response', backendResponse => {
      response.writeHead(backendResponse.statusCode, backendResponse.headers);
      pipeline(backendResponse, response, noop);
    });
    backendRequest.on('error', () => {
      request.resume();
      if (!response.headersSent) response.writeHead(502).end();
    });
    request.pipe(backendRequest);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    async close() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
