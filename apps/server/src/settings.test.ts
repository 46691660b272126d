import { afterEach, expect, test, vi } from 'vitest';
import { readListenerSettings, readSettings } from './settings.ts';

const good = {
  DATABASE_URL: 'postgres://localhost/bedside',
  SERVER_SECRET: 's'.repeat(32),
  PUBLIC_URL: 'https://localhost',
  TRUSTED_PROXIES: '127.0.0.1, ::1',
  HOST: '',
  PORT: '',
  TLS_CERT_FILE: '',
  TLS_KEY_FILE: '',
};

function read(changes) {
  for (const [name, value] of Object.entries({ ...good, ...changes })) vi.stubEnv(name, value);
  return readListenerSettings(readSettings().publicUrl);
}
afterEach(() => void vi.unstubAllEnvs());

test('behind a declared proxy the server listens widely, and with no TLS at all only on localhost', () => {
  expect(read({})).toMatchObject({ host: '0.0.0.0', trustedProxies: ['127.0.0.1', '::1'] });
  expect(read({ PUBLIC_URL: 'http://localhost:8080', TRUSTED_PROXIES: '' })).toMatchObject({
    host: 'localhost',
  });
});

test.for([
  [{ SERVER_SECRET: '' }, /^SERVER_SECRET: set it to 32/],
  [{ SERVER_SECRET: 'short' }, /^SERVER_SECRET: set it to 32/],
  [{ DATABASE_URL: 'localhost' }, /^DATABASE_URL: set it to postgres:/],
  [{ PUBLIC_URL: 'http://bedside.test' }, /^PUBLIC_URL: set it to the https/],
  [{ PUBLIC_URL: 'https://localhost/bedside' }, /without a path/],
  [{ LICENCE_PUBLIC_KEY: 'short' }, /^LICENCE_PUBLIC_KEY: set it to the publisher's/],
  [{ PORT: 'eighty' }, /^PORT: /],
  [{ TRUSTED_PROXIES: 'everyone' }, /^TRUSTED_PROXIES.0: list IP addresses/],
  [{ TRUSTED_PROXIES: '' }, /goes with TLS_CERT_FILE/],
  [{ TLS_CERT_FILE: 'cert.pem' }, /^Set both/],
  [{ TLS_CERT_FILE: 'package.json', TLS_KEY_FILE: 'package.json' }, /must be a PEM certificate/],
  [{ PUBLIC_URL: 'http://localhost', TRUSTED_PROXIES: '', HOST: '0.0.0.0' }, /only on localhost/],
])('%o stops start-up with its cause', ([changes, cause]) => {
  expect(() => read(changes)).toThrow(cause);
});
