import { describe, expect, test } from 'vitest';
import { buildExpoCommand } from '../../dev/launcher/expoServer';
import { resolveDevOptions } from '../../dev/launcher/options';
import { formatSummary } from '../../dev/launcher/summary';

const loopback = [{ address: '127.0.0.1', family: 'IPv4', internal: true }];
const networkInterfaces = {
  lo: loopback,
  docker0: [{ address: '198.51.100.1', family: 'IPv4', internal: false }],
  wlan0: [
    { address: '2001:db8::7', family: 'IPv6', internal: false },
    { address: '192.0.2.7', family: 'IPv4', internal: false },
  ],
};

function resolveOptions(args = [], environment = {}) {
  return resolveDevOptions(args, environment, networkInterfaces);
}

describe('without --lan', () => {
  test('the API stays on loopback, whatever HOST says', () => {
    expect(resolveOptions([], { HOST: '0.0.0.0' })).toMatchObject({
      bindAddress: '127.0.0.1',
      apiUrl: 'http://127.0.0.1:3000',
    });
  });

  test('Expo stays on loopback', () => {
    expect(buildExpoCommand(resolveOptions()).args).toEqual([
      'start',
      '--localhost',
      '--port',
      '3001',
    ]);
  });
});

describe('with --lan', () => {
  const options = resolveOptions(['--lan']);

  test('the API listens on every interface', () => {
    expect(options.bindAddress).toBe('0.0.0.0');
  });

  test('Expo and the app get the address of the physical interface', () => {
    expect(buildExpoCommand(options)).toMatchObject({
      args: ['start', '--lan', '--port', '3001'],
      environment: {
        EXPO_PUBLIC_API_URL: 'http://192.0.2.7:3000',
        REACT_NATIVE_PACKAGER_HOSTNAME: '192.0.2.7',
      },
    });
  });

  test('the summary shows the address for a phone', () => {
    expect(formatSummary(options)).toContain('exp://192.0.2.7:3001');
  });

  test('REACT_NATIVE_PACKAGER_HOSTNAME overrides the detected address', () => {
    const { apiUrl } = resolveOptions(['--lan'], {
      REACT_NATIVE_PACKAGER_HOSTNAME: '192.0.2.9',
    });
    expect(apiUrl).toBe('http://192.0.2.9:3000');
  });

  test('a computer without a network gets an error', () => {
    expect(() => resolveDevOptions(['--lan'], {}, { lo: loopback })).toThrow(
      '--lan found no IPv4 address',
    );
  });
});

test('PORT is the first of four consecutive ports', () => {
  expect(resolveOptions([], { PORT: '4310' }).ports).toEqual({
    api: 4310,
    app: 4311,
    inbox: 4312,
    smtp: 4313,
  });
});

test.each(['databaseName', 'dataDirectory'])(
  'each PORT has its own %s',
  field => {
    expect(resolveOptions([], { PORT: '4310' })[field]).not.toBe(
      resolveOptions()[field],
    );
  },
);

test.each(['abc', '0', '80.5', '65533'])('PORT=%s is refused', port => {
  expect(() => resolveOptions([], { PORT: port })).toThrow(`PORT is ${port}`);
});

test('an unknown option is refused', () => {
  expect(() => resolveOptions(['--lna'])).toThrow('Unknown option --lna');
});
