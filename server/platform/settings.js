import { existsSync } from 'node:fs';
import * as v from 'valibot';
import { integerFrom, latitude, longitude } from '@civar/domain/schemas/fields';
import { CommandError } from './errors.js';

const ENV_FILE = new URL('../.env', import.meta.url);

const matching = pattern => v.pipe(v.string(), v.regex(pattern));
const address = scheme => v.pipe(matching(scheme), v.check(URL.canParse));
const whole = (min, max) =>
  v.pipe(v.string(), v.transform(Number), integerFrom(min, max));

/** Each setting's schema, and what to say when it is missing or wrong. */
const SETTINGS = {
  DATABASE_URL: [
    address(/^postgres(ql)?:\/\//),
    'a PostgreSQL address such as postgres://civar:password@localhost/civar',
  ],
  AREA_NAME: [v.string(), "the town's name"],
  AREA_CENTER: [
    v.pipe(
      matching(/^-?[\d.]+, ?-?[\d.]+$/),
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
        matching(/^0?[2-4]\d\d$/),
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
      address(/^https?:\/\//),
      v.transform(url => url.replace(/\/+$/, '')),
    ),
    "this server's public address, such as https://civar.example",
  ],
  SMTP_URL: [
    address(/^smtps?:\/\/./),
    'a mail server such as smtp://user:password@mail.example:587',
  ],
  MAIL_FROM: [
    matching(/^(?:[^<>\r\n]*<[^\s<>@]+@[^\s<>@]+>|[^\s<>@]+@[^\s<>@]+)$/),
    'a sender such as Civar <hello@civar.example>',
  ],
  CONTACT_EMAIL: [
    v.optional(v.pipe(v.string(), v.email())),
    'an e-mail address',
  ],
  HOST: [v.optional(v.string(), '127.0.0.1'), 'an address to listen on'],
  PORT: [v.optional(whole(0, 65535), '3000'), 'a port number'],
  TRUST_PROXY: [
    v.optional(
      v.pipe(
        matching(/^(off|false|on|true|[01]|[\da-f]*[.:][\da-f.:/, ]+)$/i),
        v.transform(trustedProxies),
      ),
      'off',
    ),
    "off, on, or the proxies' addresses such as 10.0.0.5,10.1.0.0/16",
  ],
  RATE_LIMIT_PER_MINUTE: [
    v.optional(whole(1, Number.MAX_SAFE_INTEGER), '1200'),
    'a whole number above zero',
  ],
};

/** All that the admin commands need. */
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

/** 'on' trusts only the nearest hop, so a client cannot name its own address. */
function trustedProxies(value) {
  if (/^(on|true|1)$/i.test(value)) {
    return (_address, hop) => hop === 0;
  }
  return /^(off|false|0)$/i.test(value) ? false : value;
}

/** The environment, with `server/.env` filling in what it lacks. */
export function environment() {
  if (existsSync(ENV_FILE)) {
    process.loadEnvFile(ENV_FILE);
  }
  return process.env;
}

export function readSettings(env, names = Object.keys(SETTINGS)) {
  return Object.fromEntries(
    names.map(name => {
      const [schema, expected] = SETTINGS[name];
      const given = env[name]?.trim() || undefined;
      const { success, output } = v.safeParse(schema, given);
      if (!success) {
        throw new CommandError(
          `${name} is ${given ? 'wrong' : 'missing'}: set it to ${expected}.`,
        );
      }
      return [name, output];
    }),
  );
}
