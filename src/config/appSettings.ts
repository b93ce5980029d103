import {z} from 'zod';

/** Lower case only, since a pin applies to the host exactly as it is spelt. */
const HTTPS_ORIGIN = /^https:\/\/([a-z0-9-]+\.)+[a-z][a-z0-9-]+(:\d+)?$/;
const BASE64_SHA256 = /^[A-Za-z0-9+/]{43}=$/;

/** Everything that `.env` may hold. Release builds check it, and so does the app at launch. */
export const appSettingsSchema = z.object({
  SERVER_URL: z
    .string('is missing')
    .regex(HTTPS_ORIGIN, 'must look like https://files.example.com, with no path or quotes'),
  SERVER_PINS: z
    .string('is missing')
    .transform(list => [...new Set(list.split(',').map(pin => pin.trim()))])
    .pipe(
      z
        .array(z.string().regex(BASE64_SHA256, 'must be base64 SHA-256 hashes, without "sha256/"'))
        .min(2, 'needs two different pins: the key in use and a backup'),
    ),
});
