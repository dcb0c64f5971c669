import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** Forwards loopback connections to `targetUrl`, and resets them while it is unreachable. */
export async function startTcpProxy(targetUrl: string) {
  const { hostname, port } = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let isReachable = true;

  const server = createServer(socket => {
    if (!isReachable) return socket.resetAndDestroy();
    sockets.add(socket);
    pipeline(socket, connect(Number(port), hostname), socket, () =>
      sockets.delete(socket),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function setReachable(value: boolean) {
    isReachable = value;
    if (!isReachable) sockets.forEach(socket => socket.destroy());
  }

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    setReachable,
    async close() {
      setReachable(false);
      await once(server.close(), 'close');
    },
  };
}
