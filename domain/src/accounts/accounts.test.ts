import { expect, test } from 'vitest';
import { check } from '../common';
import { newPasswordSchema, passwordAdvice, serverAddressSchema, withPasswordRepeated } from '.';

test.each([
  [' Porchlight.Example.org ', 'https://porchlight.example.org'],
  ['https://example.org:8443/reset?invited=yes', 'https://example.org:8443'],
  ['http://localhost:3000/', 'http://localhost:3000'],
  ['http://192.168.1.20:3000', 'http://192.168.1.20:3000'],
  ['http://172.31.0.1', 'http://172.31.0.1'],
  ['http://[::1]:3000', 'http://[::1]:3000'],
])('the server address %j means %s', (typed, address) => {
  expect(check(serverAddressSchema, { address: typed })).toEqual({ value: { address } });
});

test.each([
  ['http://example.org', /https/],
  ['http://10.0.0.1.example.org', /https/],
  ['http://172.32.0.1', /https/],
  ['http://localhost@example.org', /an address like/],
  ['name@example.org', /an address like/],
  ['ftp://example.org', /an address like/],
  ['', /required/],
])('the server address %j is refused', (address, message) => {
  expect(check(serverAddressSchema, { address }).fields.address).toMatch(message);
});

test.each([
  ['x7#kQp2', 0],
  ['1234567890123456', 1],
  ['lanternslanterns', 1],
  ['abababababababab', 1],
  ['x7#kQp2m', 2],
  ['seven lanterns in a row', 3],
])('the password %j fills %i bars', (password, bars) => {
  expect(passwordAdvice(password).filter(({ met }) => met)).toHaveLength(bars);
});

test('a new password must be typed the same twice, and is sent once', () => {
  const schema = withPasswordRepeated(newPasswordSchema);
  const password = 'seven lanterns';
  expect(check(schema, { password, repeated: password })).toEqual({ value: { password } });
  expect(check(schema, { password, repeated: '' }).fields.repeated).toMatch(/differ/);
});
