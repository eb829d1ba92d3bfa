import { randomUUID } from 'node:crypto';

import { startCloudFileServer } from '../../test/sync/cloudFileServer';
import { describeSyncStoreContract } from '../../test/sync/syncStoreContract';
import { createLocalFileCloud, createMemoryCloud } from './fakeCloud';
import { createFakeSyncStoreFactory } from './fakeSyncStoreFactory';
import { WEBDAV_TEST_LOGIN } from './webDavTestLogin';

const ERROR_CODES = {
  credentials: 'unauthorized',
  'full-disk': 'storage-full',
  'write-outage': 'unreachable',
};

function createHarness(cloud) {
  const factory = createFakeSyncStoreFactory(cloud);
  const login = { ...WEBDAV_TEST_LOGIN, username: randomUUID() };
  return {
    createStore: () => factory.createStore({ provider: 'webdav', ...login }),
    setFault: fault => factory.setFault(ERROR_CODES[fault] ?? null),
    expectedErrorCodes: ERROR_CODES,
  };
}

describe('the fake store in memory', () => {
  describeSyncStoreContract(() => createHarness(createMemoryCloud()));
});

describe('the fake store on local files', () => {
  let server;

  beforeAll(async () => {
    server = await startCloudFileServer();
  });

  afterAll(() => server.stop());

  describeSyncStoreContract(() =>
    createHarness(createLocalFileCloud(server.url)),
  );
});
