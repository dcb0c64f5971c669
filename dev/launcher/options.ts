import { createHash } from 'node:crypto';
import type { NetworkInterfaceInfo } from 'node:os';
import path from 'node:path';
import { OperatorError, type Environment } from '@noticebook/server';

export const LOOPBACK_ADDRESS = '127.0.0.1';
export const DEV_DIRECTORY = path.resolve(import.meta.dirname, '..');

const FLAGS = ['--lan', '--reset'];
const DEFAULT_PORT = 3000;
const MAX_BASE_PORT = 65_532;
const VIRTUAL_INTERFACE_PATTERN =
  /^(docker|br-|bridge|veth|virbr|vmnet|vboxnet|u?tun|tailscale|wg)/i;

type NetworkInterfaces = NodeJS.Dict<NetworkInterfaceInfo[]>;

export interface DevOptions {
  isLan: boolean;
  shouldReset: boolean;
  /** The address that the API listens on. */
  bindAddress: string;
  /** The address by which a browser or phone reaches this computer. */
  publicAddress: string;
  ports: { api: number; app: number; inbox: number; smtp: number };
  apiUrl: string;
  /** Always loopback: a browser grants the camera only to a secure origin. */
  appUrl: string;
  databaseName: string;
  dataDirectory: string;
}

function parseBasePort(value: string | undefined): number {
  const port = Number(value || DEFAULT_PORT);
  if (Number.isInteger(port) && port >= 1 && port <= MAX_BASE_PORT) return port;
  throw new OperatorError(
    `PORT is ${value}: expected an integer from 1 to ${MAX_BASE_PORT}`,
  );
}

function findLanAddress(networkInterfaces: NetworkInterfaces): string {
  const lanInterface = Object.entries(networkInterfaces)
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (lanInterface) return lanInterface.address;
  throw new OperatorError(
    '--lan found no IPv4 address. Join a network, or set REACT_NATIVE_PACKAGER_HOSTNAME to the address of this computer.',
  );
}

/** Derives every port and name from `PORT` and the checkout's path, so that several copies can run at once. */
export function resolveDevOptions(
  args: string[],
  environment: Environment,
  networkInterfaces: NetworkInterfaces,
): DevOptions {
  const unknownFlag = args.find(arg => !FLAGS.includes(arg));
  if (unknownFlag !== undefined) {
    throw new OperatorError(
      `Unknown option ${unknownFlag}. Usage: npm run dev -- [--lan] [--reset]`,
    );
  }
  const isLan = args.includes('--lan');
  const basePort = parseBasePort(environment.PORT);
  const ports = {
    api: basePort,
    app: basePort + 1,
    inbox: basePort + 2,
    smtp: basePort + 3,
  };
  const publicAddress = isLan
    ? environment.REACT_NATIVE_PACKAGER_HOSTNAME ||
      findLanAddress(networkInterfaces)
    : LOOPBACK_ADDRESS;
  const checkoutHash = createHash('sha256')
    .update(DEV_DIRECTORY)
    .digest('hex')
    .slice(0, 8);
  return {
    isLan,
    shouldReset: args.includes('--reset'),
    bindAddress: isLan ? '0.0.0.0' : LOOPBACK_ADDRESS,
    publicAddress,
    ports,
    apiUrl: `http://${publicAddress}:${ports.api}`,
    appUrl: `http://${LOOPBACK_ADDRESS}:${ports.app}`,
    databaseName: `noticebook_dev_${basePort}_${checkoutHash}`,
    dataDirectory: path.join(DEV_DIRECTORY, '.data', String(basePort)),
  };
}
