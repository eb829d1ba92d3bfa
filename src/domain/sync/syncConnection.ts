import * as v from 'valibot';

const MAX_URL_LENGTH = 2000;
const MAX_CREDENTIAL_LENGTH = 500;
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

function addDefaultScheme(address: string): string {
  return address.includes('://') ? address : `https://${address}`;
}

function parseUrl(address: string): URL | null {
  try {
    return new URL(address);
  } catch {
    return null;
  }
}

/** True for HTTPS, and for HTTP that never leaves the device. */
export function isSecureUrl(address: string): boolean {
  const url = parseUrl(address);
  return (
    url?.protocol === 'https:' ||
    (url?.protocol === 'http:' && LOOPBACK_HOSTNAMES.includes(url.hostname))
  );
}

function hasOnlyHostAndPath(address: string): boolean {
  const url = parseUrl(address);
  return !url?.username && !url?.password && !url?.search && !url?.hash;
}

function normalizeUrl(address: string): string {
  return new URL(address).href.replace(/\/+$/, '');
}

export const webDavLoginSchema = v.object({
  url: v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty('Enter your server’s WebDAV address.'),
    v.maxLength(MAX_URL_LENGTH, 'That address is too long.'),
    v.transform(addDefaultScheme),
    v.url('That doesn’t look like a web address.'),
    v.check(
      isSecureUrl,
      'Use an https:// address, to keep your password safe.',
    ),
    v.check(
      hasOnlyHostAndPath,
      'Enter the address alone, with no password, ? or # in it.',
    ),
    v.transform(normalizeUrl),
  ),
  username: v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty('Enter your username.'),
    v.maxLength(MAX_CREDENTIAL_LENGTH, 'That username is too long.'),
    // HTTP Basic authentication splits the credentials at the first colon.
    v.excludes(':', 'A username can’t contain a colon.'),
  ),
  password: v.pipe(
    v.string(),
    v.nonEmpty('Enter your password.'),
    v.maxLength(MAX_CREDENTIAL_LENGTH, 'That password is too long.'),
  ),
});

export const syncAccountSchema = v.variant('provider', [
  v.object({ provider: v.literal('icloud') }),
  v.object({
    provider: v.literal('webdav'),
    url: v.string(),
    username: v.string(),
  }),
]);

export type WebDavLogin = v.InferOutput<typeof webDavLoginSchema>;
/** A connection without its password, so safe to store outside the keychain. */
export type SyncAccount = v.InferOutput<typeof syncAccountSchema>;
export type SyncProvider = SyncAccount['provider'];
export type SyncConnection =
  { provider: 'icloud' } | ({ provider: 'webdav' } & WebDavLogin);

/** Identifies the cloud directory of `account`. */
export function getCloudId(account: SyncAccount): string {
  return account.provider === 'icloud'
    ? 'icloud'
    : `${account.username}@${account.url}`;
}
