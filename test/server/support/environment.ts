import {randomBytes} from 'node:crypto';

/** Every setting but the database and the storage. */
export const TEST_ENVIRONMENT = {
  PORT: '0',
  PUBLIC_URL: 'https://heemfolio.example.com',
  TRUST_PROXY: 'loopback',
  SMTP_URL: 'smtp://mail.invalid',
  MAIL_FROM: 'Heemfolio <files@example.com>',
  TOKEN_SECRET: randomBytes(32).toString('base64'),
  MEDIA_KEY: randomBytes(32).toString('base64'),
  // Empty values take precedence over a developer's server/.env.
  TLS_CERT_FILE: '',
  TLS_KEY_FILE: '',
  S3_BUCKET: '',
};
