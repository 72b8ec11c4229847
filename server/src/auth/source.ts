// What a request says about where it comes from.
import Bowser from 'bowser';
import ipaddr from 'ipaddr.js';
import { deviceCookie, type Exchange } from './cookies';
import type { Source } from './guessing';
import { randomToken } from './tokens';

// The phone app's requests carry only the name of the system's HTTP library.
const PHONE_APPS: [RegExp, string][] = [
  [/^okhttp\//, 'Android app'],
  [/ CFNetwork\//, 'iPhone or iPad app'],
];
const LONGEST_USER_AGENT = 300;

export function deviceName(userAgent = ''): string {
  const app = PHONE_APPS.find(([pattern]) => pattern.test(userAgent));
  if (app) return app[1];
  const { browser, os } = Bowser.parse(userAgent.slice(0, LONGEST_USER_AGENT) || 'none');
  return browser.name && os.name ? `${browser.name} on ${os.name}` : 'Unknown device';
}

/** One IPv6 customer has a whole /64 to pick addresses from. */
function networkOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}

/** Once `prove` has succeeded, the device keeps the cookie by which it was known. */
export async function withSource<Result>(
  exchange: Exchange,
  prove: (source: Source) => Promise<Result>,
): Promise<Result> {
  const cookie = deviceCookie(exchange);
  const mark = cookie.read() || randomToken();
  // The prefix keeps a made-up cookie from passing for a familiar network.
  const result = await prove({
    network: networkOf(exchange.request.ip),
    deviceKey: `device ${mark}`,
  });
  cookie.set(mark);
  return result;
}
