import { once } from 'node:events';
import { createServer } from 'node:http';

/** Accepts Sentry envelopes on loopback. `requestTexts` holds each request's URL, headers and body. */
export async function startSentryReceiver() {
  const requestTexts = [];
  const events = [];
  let isReachable = true;
  const server = createServer(async (request, response) => {
    if (!isReachable) return request.socket.destroy();
    const body = Buffer.concat(await request.toArray()).toString();
    requestTexts.push([request.url, ...request.rawHeaders, body].join('\n'));
    // An envelope's lines are its header, the item's header and the item.
    events.push(JSON.parse(body.split('\n')[2]));
    response.end('{}');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const host = `127.0.0.1:${server.address().port}`;
  return {
    host,
    dsn: `http://publicKey@${host}/1`,
    requestTexts,
    events,
    setReachable(value) {
      isReachable = value;
    },
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
