import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { OperatorError } from '@noticebook/server';
import { LOOPBACK_ADDRESS, type DevOptions } from './options';

/** Binds and releases `port`, and returns it. Port 0 yields a free one. */
export async function probePort(
  port: number,
  address = LOOPBACK_ADDRESS,
): Promise<number> {
  const server = createServer().listen(port, address);
  await once(server, 'listening');
  const boundPort = (server.address() as AddressInfo).port;
  await once(server.close(), 'close');
  return boundPort;
}

export async function assertPortsAvailable({
  ports,
  bindAddress,
}: DevOptions): Promise<void> {
  for (const port of Object.values(ports)) {
    await probePort(port, bindAddress).catch((error: NodeJS.ErrnoException) => {
      const reason =
        error.code === 'EADDRINUSE'
          ? 'is in use'
          : `cannot be opened (${error.code})`;
      throw new OperatorError(
        `Port ${port} ${reason}. Development needs ports ${ports.api} to ${ports.smtp}. ` +
          `Free them, or choose four others: PORT=${ports.api + 10} npm run dev`,
      );
    });
  }
}
