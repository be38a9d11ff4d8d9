import { existsSync } from 'node:fs';
import * as v from 'valibot';
import { integerFrom, latitude, longitude } from '@civar/domain/schemas/fields';
import { CommandError } from './errors.js';

const ENV_FILE = new URL('../.env', import.meta.url);

const createPatternSchema = pattern => v.pipe(v.string(), v.regex(pattern));
const createUrlSchema = scheme =>
  v.pipe(createPatternSchema(scheme), v.check(URL.canParse));
const createIntegerSchema = (min, max) =>
  v.pipe(v.string(), v.transform(Number), integerFrom(min, max));

/** Each setting's schema, and the description of a valid value. */
const SETTINGS = {
  DATABASE_URL: [
    createUrlSchema(/^postgres(ql)?:\/\//),
    'a PostgreSQL address such as postgres://civar:password@localhost/civar',
  ],
  DATABASE_POOL_SIZE: [
    v.optional(createIntegerSchema(4, 1000), '10'),
    'a number of connections from 4 to 1000',
  ],
  AREA_NAME: [v.string(), "the town's name"],
  AREA_CENTER: [
    v.pipe(
      createPatternSchema(/^-?[\d.]+, ?-?[\d.]+$/),
      v.transform(text => text.split(',').map(Number)),
      v.tuple([latitude, longitude]),
      v.transform(([lat, lng]) => ({ lat, lng })),
    ),
    "the town's centre as lat,lng with decimal points",
  ],
  AREA_TIME_ZONE: [
    v.optional(v.pipe(v.string(), v.check(isTimeZone)), 'Europe/Istanbul'),
    'a time zone such as Europe/Istanbul',
  ],
  AREA_PHONE_CODE: [
    v.optional(
      v.pipe(
        createPatternSchema(/^0?[2-4]\d\d$/),
        v.transform(code => code.slice(-3)),
      ),
    ),
    'a three-digit area code such as 276',
  ],
  DUTY_HANDOVER: [
    v.optional(v.pipe(v.string(), v.isoTime()), '09:00'),
    'a time such as 09:00',
  ],
  PUBLIC_URL: [
    v.pipe(
      createUrlSchema(/^https?:\/\//),
      v.transform(url => url.replace(/\/+$/, '')),
    ),
    "this server's public address, such as https://civar.example",
  ],
  SMTP_URL: [
    createUrlSchema(/^smtps?:\/\/./),
    'a mail server such as smtp://user:password@mail.example:587',
  ],
  MAIL_FROM: [
    createPatternSchema(
      /^(?:[^<>\r\n]*<[^\s<>@]+@[^\s<>@]+>|[^\s<>@]+@[^\s<>@]+)$/,
    ),
    'a sender such as Civar <hello@civar.example>',
  ],
  CONTACT_EMAIL: [
    v.optional(v.pipe(v.string(), v.email())),
    'an e-mail address',
  ],
  HOST: [v.optional(v.string(), '127.0.0.1'), 'an address to listen on'],
  PORT: [v.optional(createIntegerSchema(0, 65535), '3000'), 'a port number'],
  TRUST_PROXY: [
    v.optional(
      v.pipe(
        createPatternSchema(
          /^(off|false|on|true|[01]|[\da-f]*[.:][\da-f.:/, ]+)$/i,
        ),
        v.transform(parseTrustProxy),
      ),
      'off',
    ),
    "off, on, or the proxies' addresses such as 10.0.0.5,10.1.0.0/16",
  ],
  RATE_LIMIT_PER_MINUTE: [
    v.optional(createIntegerSchema(1, Number.MAX_SAFE_INTEGER), '1200'),
    'a whole number above zero',
  ],
};

/** The settings that the admin commands read. */
export const ADMIN_SETTINGS = Object.keys(SETTINGS).filter(name =>
  /^(DATABASE|AREA|DUTY)_/.test(name),
);

function isTimeZone(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

/** 'on' trusts only the nearest hop, so a client cannot spoof its address. */
function parseTrustProxy(value) {
  if (/^(on|true|1)$/i.test(value)) {
    return (_address, hop) => hop === 0;
  }
  return /^(off|false|0)$/i.test(value) ? false : value;
}

/** Returns `process.env`, with defaults from `server/.env` if it exists. */
export function loadEnvironment() {
  if (existsSync(ENV_FILE)) {
    process.loadEnvFile(ENV_FILE);
  }
  return process.env;
}

export function readSettings(env, names = Object.keys(SETTINGS)) {
  return Object.fromEntries(
    names.map(name => {
      const [schema, expected] = SETTINGS[name];
      const input = env[name]?.trim() || undefined;
      const { success, output } = v.safeParse(schema, input);
      if (!success) {
        throw new CommandError(
          `${name} is ${input ? 'wrong' : 'missing'}: set it to ${expected}.`,
        );
      }
      return [name, output];
    }),
  );
}
