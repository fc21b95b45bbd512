import { expect, test } from 'vitest';
import { readConfig } from './config';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://db/lajur',
  PUBLIC_URL: 'https://lajur.example/',
  AUTH_SECRET: 's'.repeat(32),
};

test('the defaults are production mode, loopback and no trusted proxy', () => {
  expect(readConfig(REQUIRED_VARIABLES)).toMatchObject({
    isDevelopment: false,
    host: '127.0.0.1',
    trustedProxies: [],
  });
});

test('an empty variable counts as unset', () => {
  expect(readConfig({ ...REQUIRED_VARIABLES, PORT: '' }).port).toBe(3000);
});

test('all missing variables are reported together', () => {
  expect(() => readConfig({})).toThrow(/^DATABASE_URL .*\nPUBLIC_URL .*\nAUTH_SECRET .*$/);
});

test.each([
  ['DATABASE_URL', 'mysql://db/lajur'],
  ['PUBLIC_URL', 'lajur.example'],
  ['AUTH_SECRET', 'short'],
  ['PORT', '70000'],
  ['TRUSTED_PROXIES', 'true'],
  ['COMPLAINT_WRITES_PER_MINUTE', '0'],
  ['TLS_KEY_FILE', 'key.pem'],
])('%s=%s is refused', (name, value) => {
  expect(() => readConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(`${name} must`);
});
