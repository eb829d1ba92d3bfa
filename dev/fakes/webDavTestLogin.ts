import type { WebDavLogin } from '../../src/domain/sync/syncConnection';

/** The fake accepts any address and username with this password. */
export const WEBDAV_TEST_LOGIN: WebDavLogin = {
  url: 'https://cloud.example.com/dav',
  username: 'viewer',
  password: 'popcorn',
};
