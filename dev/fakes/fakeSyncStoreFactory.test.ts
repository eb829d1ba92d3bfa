import { describeSyncStoreContract } from '../../test/sync/syncStoreContract';
import { createFakeSyncStoreFactory } from './fakeSyncStoreFactory';
import { WEBDAV_TEST_LOGIN } from './webDavTestLogin';

const ERROR_CODES = {
  credentials: 'unauthorized',
  'full-disk': 'storage-full',
  'write-outage': 'unreachable',
};

describe('the fake store', () => {
  describeSyncStoreContract(() => {
    const factory = createFakeSyncStoreFactory();
    return {
      createStore: () =>
        factory.createStore({ provider: 'webdav', ...WEBDAV_TEST_LOGIN }),
      setFault: fault => factory.setFault(ERROR_CODES[fault] ?? null),
      expectedErrorCodes: ERROR_CODES,
    };
  });
});
