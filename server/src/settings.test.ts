import { expect, test } from 'vitest';
import { readSettings } from './settings';

const GOOD = {
  DATABASE_URL: 'postgres://porchlight:hunter2@db.example/porchlight',
  PUBLIC_URL: 'https://Porchlight.District.example/',
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: 'Porchlight <porchlight@district.example>',
};

const read = (env) => readSettings({ ...GOOD, ...env }, Object.keys(GOOD));

test('listens on loopback and trusts no proxy unless told to', () => {
  expect(read({ PORT: '' })).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    trustProxy: false,
    publicUrl: 'https://porchlight.district.example',
  });
});

test.each(['http://localhost:3000', 'http://127.0.0.1', 'http://[::1]:8080'])(
  'allows plain http at %s',
  (PUBLIC_URL) => {
    expect(read({ PUBLIC_URL }).publicUrl).toBe(PUBLIC_URL);
  },
);

test.each(['loopback', '10.0.0.0/8, 192.0.2.7,fd00::/8'])(
  'trusts the proxies %s',
  (TRUST_PROXY) => {
    expect(read({ TRUST_PROXY }).trustProxy).toBe(TRUST_PROXY);
  },
);

test.each([
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'mysql://porchlight:hunter2@db.example'],
  ['PUBLIC_URL', ''],
  ['PUBLIC_URL', 'http://porchlight.district.example'],
  ['PUBLIC_URL', 'http://localhost.district.example'],
  ['PUBLIC_URL', 'https://district.example/porchlight'],
  ['SMTP_URL', 'mail.example'],
  ['MAIL_FROM', 'Porchlight'],
  ['PORT', 'eighty'],
  ['HOST', 'not a host'],
  ['TRUST_PROXY', 'sometimes'],
  ['TRUST_PROXY', '10.0.0.5:443'],
  ['TRUST_PROXY', 'loopback, 10.0.0.0/33'],
  ['TRUST_PROXY', '0.0.0.0/0'],
])('names %s when it is %j, without quoting a password', (name, value) => {
  expect(() => read({ [name]: value })).toThrow(new RegExp(`^${name} (?!.*hunter2)`));
});
