// What a request says about where it comes from.
import Bowser from 'bowser';
import ipaddr from 'ipaddr.js';
import { deviceCookie, type Exchange } from './cookies';
import type { Source } from './guessing';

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
export function networkOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}

/** The prefix keeps a made-up cookie from passing for a familiar network. */
export const deviceKeyOf = (cookie: string) => `device ${cookie}`;

export function sourceOf(exchange: Exchange): Source {
  const cookie = deviceCookie(exchange).read();
  return { network: networkOf(exchange.request.ip), deviceKey: cookie && deviceKeyOf(cookie) };
}
