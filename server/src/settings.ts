import { resolve } from 'node:path';
import { check } from '@porchlight/domain';
import Joi from 'joi';

export interface Settings {
  /** Where people reach Porchlight, without a final slash. */
  publicUrl: string;
  dataDir: string;
  /** The proxies whose forwarding headers are believed. */
  trustProxy: boolean | string;
}

export interface ProcessSettings extends Settings {
  databaseUrl: string;
  host: string;
  port: number;
  smtpUrl: string;
  mailFrom: string;
}

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

const address = (protocols: string[], example: string) =>
  Joi.string().custom((value: string, helpers) =>
    URL.canParse(value) && protocols.includes(new URL(value).protocol)
      ? value
      : helpers.message({ custom: `{#label} must look like ${example}` }),
  );

const publicUrl = address(['https:', 'http:'], 'https://porchlight.district.org').custom(
  (value: string, helpers) => {
    if (!URL.canParse(value)) return value;
    const { protocol, hostname, origin, pathname } = new URL(value);
    if (protocol === 'http:' && !LOOPBACK.test(hostname)) {
      return helpers.message({
        custom: '{#label} must use https, unless it is a loopback address',
      });
    }
    return pathname === '/' ? origin : helpers.message({ custom: '{#label} cannot have a path' });
  },
);

const proxy = Joi.string()
  .ip({ version: ['ipv4', 'ipv6'] })
  .pattern(/\/0+$/, { invert: true })
  .allow('loopback', 'linklocal', 'uniquelocal');

const proxies = Joi.string().custom((value: string, helpers) =>
  value.split(',').some((one) => proxy.validate(one.trim()).error)
    ? helpers.message({ custom: '{#label} must be a list of proxy addresses, or loopback' })
    : value,
);

const fields = {
  DATABASE_URL: address(['postgres:', 'postgresql:'], 'postgres://user:password@host/database'),
  HOST: Joi.string().hostname().default('127.0.0.1'),
  PORT: Joi.number().port().default(3000),
  PUBLIC_URL: publicUrl,
  SMTP_URL: address(['smtp:', 'smtps:'], 'smtps://user:password@mail.district.org'),
  MAIL_FROM: Joi.string().pattern(/^[^\r\n]+@[^\r\n]+$/),
  DATA_DIR: Joi.string().default('.data'),
  TRUST_PROXY: Joi.alternatives(Joi.boolean(), proxies).default(false),
};

export type SettingName = keyof typeof fields;

/** What it takes to send a mail with the right link in it. */
export const MAIL_SETTINGS: SettingName[] = ['PUBLIC_URL', 'SMTP_URL', 'MAIL_FROM'];

const schema = Joi.object(fields).fork(Object.keys(fields), (setting) => setting.empty(''));

/** Throws a message that names each missing or wrong setting. Require all that will be used. */
export function readSettings(env: NodeJS.ProcessEnv, required: SettingName[]): ProcessSettings {
  const checked = check(
    schema.fork(required, (setting) => setting.required()),
    { ...env },
  );
  if (checked.fields) throw new Error(Object.values(checked.fields).join('\n'));
  const { value } = checked;
  return {
    databaseUrl: value.DATABASE_URL,
    host: value.HOST,
    port: value.PORT,
    publicUrl: value.PUBLIC_URL,
    smtpUrl: value.SMTP_URL,
    mailFrom: value.MAIL_FROM,
    dataDir: resolve(value.DATA_DIR),
    trustProxy: value.TRUST_PROXY,
  };
}
