import { phoneNumber } from '@eight-bells/contract/input/contact';
import { z } from 'zod';

const address = (protocol: RegExp) => z.url({ protocol });
const httpAddress = address(/^https?$/).transform((url) => url.replace(/\/+$/, ''));
const network = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const shape = {
  DATABASE_URL: address(/^postgres(ql)?$/).describe('a postgres:// address'),
  DATABASE_TIMEOUT_MS: z.coerce
    .number()
    .int()
    .min(1000)
    .max(3_600_000)
    .default(10_000)
    .describe('1000 to 3600000 milliseconds'),
  HOST: z
    .union([z.ipv4(), z.ipv6(), z.literal('localhost')])
    .default('127.0.0.1')
    .describe('the IP address to listen on'),
  PORT: z.coerce.number().int().min(0).max(65535).default(8080).describe('a port number'),
  PUBLIC_URL: httpAddress.describe('the https:// address at which people reach this server'),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .pipe(z.array(network))
    .default([])
    .describe('IP addresses or CIDR ranges, separated by commas'),
  FILES_DIR: z.string().describe('the folder for photos'),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error'])
    .default('info')
    .describe('debug, info, warn or error'),
  SMTP_URL: address(/^smtps?$/).describe('an smtp:// or smtps:// address'),
  MAIL_FROM: z.email().describe('the e-mail address that mail comes from'),
  SMS_URL: httpAddress.optional().describe("the http(s):// address of Kannel's sendsms"),
  SMS_USERNAME: z.string().optional().describe('a sendsms user'),
  SMS_PASSWORD: z.string().optional().describe("that user's password"),
  SMS_FROM: phoneNumber.optional().describe('the US number that texts come from'),
  GATEWAY_URL: httpAddress.optional().describe('the http(s):// address of Hyperswitch'),
  GATEWAY_API_KEY: z.string().optional().describe("the merchant's secret API key"),
  GATEWAY_PROFILE_ID: z.string().optional().describe("one of the merchant's business profiles"),
};

type Name = keyof typeof shape;

/** Setting a service's address makes the rest of its settings required. */
const NEEDED_WITH: Partial<Record<Name, Name[]>> = {
  SMS_URL: ['SMS_USERNAME', 'SMS_PASSWORD', 'SMS_FROM'],
  GATEWAY_URL: ['GATEWAY_API_KEY'],
};

const settings = z.object(shape);
export type Settings = z.infer<typeof settings>;

/** Its message names each setting at fault, and never a value. */
export class SettingsError extends Error {}

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const { data, error } = settings.safeParse(given);
  const atFault = new Set([
    ...(error?.issues.map(({ path }) => path[0] as Name) ?? []),
    ...Object.entries(NEEDED_WITH).flatMap(([url, names]) =>
      given[url] ? names.filter((name) => !given[name]) : [],
    ),
  ]);
  if (data && atFault.size === 0) return data;
  const sentences = [...atFault].map(
    (name) => `${name} is ${given[name] ? 'wrong' : 'missing'}: it must be ${shape[name].description}.`,
  );
  throw new SettingsError(sentences.join('\n'));
}
