import {isAbsolute} from 'node:path';
import {z} from 'zod';

const SECRET_BYTES = 32;

const secret = z
  .base64('must be base64; make one with `openssl rand -base64 32`')
  .transform(text => Buffer.from(text, 'base64'))
  .refine(
    bytes => bytes.length === SECRET_BYTES,
    'must be 32 random bytes; make one with `openssl rand -base64 32`',
  );

function listOf(item: z.ZodType<string, string>) {
  return z
    .string()
    .transform(text => text.split(',').map(entry => entry.trim()))
    .pipe(z.array(item))
    .default([]);
}

const proxyAddress = z
  .union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')], {
    error: "must list the proxy's addresses or ranges",
  })
  .refine(address => !address.endsWith('/0'), 'must not trust every address');

const fields = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(8443),
  PUBLIC_URL: z
    .url({protocol: /^https?$/, abort: true, error: 'must be an https:// address'})
    .refine(isSecureOrigin, 'must be an https:// address without a path')
    .transform(url => new URL(url).origin),
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  TRUST_PROXY: listOf(proxyAddress),
  SMTP_URL: z.url({protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address'}),
  MAIL_FROM: z.string().regex(/^.*\S@\S.*$/, 'must hold an e-mail address'),
  TOKEN_SECRET: secret,
  MEDIA_KEY: secret,
  // With a relative path, `admin purge` could run against another directory than the server's.
  MEDIA_DIR: z.string().refine(isAbsolute, 'must be an absolute path').optional(),
  S3_BUCKET: z.string().optional(),
  S3_REGION: z.string().optional(),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  S3_ENDPOINT: z.url({protocol: /^https?$/, error: 'must be an http(s):// URL'}).optional(),
  ADDRESS_LIST: z.string().optional(),
  FIRM_NAME: z.string().optional(),
  FIRM_CONTACT: z.string().optional(),
  IOS_APP_IDS: listOf(z.string().regex(/^\w{10}\.[\w.-]+$/, 'must read TEAMID.bundle.id')),
  ANDROID_PACKAGE: z.string().default('lu.heemfolio.app'),
  ANDROID_CERT_SHA256: listOf(
    z
      .string()
      .toUpperCase()
      .regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/, 'must be 32 hex pairs joined by colons'),
  ),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});
type Fields = z.infer<typeof fields>;

export interface S3Settings {
  bucket: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
  endpoint?: string;
}

export interface Settings {
  databaseUrl: string;
  host: string;
  port: number;
  /** An origin, so without a trailing slash. */
  publicUrl: string;
  transport:
    {kind: 'tls'; certFile: string; keyFile: string} | {kind: 'proxy'; addresses: string[]};
  smtpUrl: string;
  mailFrom: string;
  tokenSecret: Buffer;
  mediaKey: Buffer;
  media: {kind: 'disk'; directory: string} | ({kind: 's3'} & S3Settings);
  addressList: string | null;
  firm: {name: string | null; contact: string | null};
  apps: {iosAppIds: string[]; androidPackage: string; androidFingerprints: string[]};
  logLevel: Fields['LOG_LEVEL'];
}

/** Its message is meant for the operator, and never repeats a value. */
export class SettingsError extends Error {
  constructor(faults: string[]) {
    const lines = faults.map(fault => `  ${fault}`).join('\n');
    super(`The settings are not usable (see .env.example):\n${lines}`);
  }
}

/** As in browsers, `localhost` counts as secure. */
function isSecureOrigin(address: string): boolean {
  const url = new URL(address);
  return (url.protocol === 'https:' || url.hostname === 'localhost') && url.pathname === '/';
}

function transportOf(values: Fields): Settings['transport'] {
  const {TLS_CERT_FILE: certFile, TLS_KEY_FILE: keyFile, TRUST_PROXY: addresses} = values;
  if (certFile && keyFile && addresses.length === 0) {
    return {kind: 'tls', certFile, keyFile};
  }
  if (!certFile && !keyFile && addresses.length > 0) {
    return {kind: 'proxy', addresses};
  }
  throw new SettingsError(['Set either TLS_CERT_FILE with TLS_KEY_FILE, or TRUST_PROXY']);
}

function mediaOf(values: Fields): Settings['media'] {
  const {MEDIA_DIR: directory, S3_BUCKET: bucket, S3_REGION: region} = values;
  const {S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey} = values;
  if (directory && !bucket) {
    return {kind: 'disk', directory};
  }
  if (!directory && bucket && region && accessKeyId && secretAccessKey) {
    return {kind: 's3', bucket, region, accessKeyId, secretAccessKey, endpoint: values.S3_ENDPOINT};
  }
  throw new SettingsError([
    'Set either MEDIA_DIR, or S3_BUCKET with S3_REGION, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY',
  ]);
}

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const {data: values, error} = fields.safeParse(given);
  if (error) {
    throw new SettingsError(
      error.issues.map(issue => {
        const name = String(issue.path[0]);
        return name in given ? `${name}: ${issue.message}` : `${name} is missing`;
      }),
    );
  }
  return {
    databaseUrl: values.DATABASE_URL,
    host: values.HOST,
    port: values.PORT,
    publicUrl: values.PUBLIC_URL,
    transport: transportOf(values),
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    tokenSecret: values.TOKEN_SECRET,
    mediaKey: values.MEDIA_KEY,
    media: mediaOf(values),
    addressList: values.ADDRESS_LIST ?? null,
    firm: {name: values.FIRM_NAME ?? null, contact: values.FIRM_CONTACT ?? null},
    apps: {
      iosAppIds: values.IOS_APP_IDS,
      androidPackage: values.ANDROID_PACKAGE,
      androidFingerprints: values.ANDROID_CERT_SHA256,
    },
    logLevel: values.LOG_LEVEL,
  };
}
