import { describeSyncStoreContract } from '../../../test/sync/syncStoreContract';
import { startWebDavServer } from '../../../test/sync/webDavServer';
import { createWebDavSyncStore } from './webDavSyncStore';

describe('the WebDAV store', () => {
  let server;

  beforeEach(async () => {
    server = await startWebDavServer();
  });

  afterEach(() => server.stop());

  describeSyncStoreContract(() => ({
    createStore: () => createWebDavSyncStore(server.login),
    setFault(fault) {
      server.setPassword(
        fault === 'credentials' ? 'changed' : server.login.password,
      );
      server.setQuota(fault === 'full-disk' ? 1000 : Infinity);
      server.setUploadsInterrupted(fault === 'write-outage');
    },
    expectedErrorCodes: {
      credentials: 'unauthorized',
      'full-disk': 'storage-full',
      'write-outage': 'unreachable',
    },
  }));

  test('signs in with a password outside Latin-1', async () => {
    const password = 'café€';
    server.setPassword(password);

    const store = createWebDavSyncStore({ ...server.login, password });

    expect(await store.listFiles()).toEqual([]);
  });

  test('works behind a TLS proxy that redirects to http:// and refuses MOVE', async () => {
    server.setProxy(({ method, url }, response) => {
      if (method === 'MOVE') {
        return response.writeHead(502).end();
      }
      return (
        url.endsWith('/Nightreel') &&
        response.writeHead(301, { Location: `${server.origin}/lost` }).end()
      );
    });
    const store = createWebDavSyncStore(server.login);

    await store.writeFile('a.json', '1');

    expect(await store.listFiles()).toMatchObject([{ name: 'a.json' }]);
  });

  test('replaces a file with one PUT, which leaves nothing in a trash', async () => {
    const store = createWebDavSyncStore(server.login);
    await store.writeFile('a.json', '1');
    const methods = [];
    server.setProxy(({ method }) => !methods.push(method));

    await store.writeFile('a.json', '2');

    expect(methods).toEqual(['PUT']);
  });

  test.each([
    '',
    '<d:multistatus xmlns:d="DAV:">',
    '<multistatus><response><href>/Nightreel/</href></response>',
  ])('rejects the truncated listing %j', async body => {
    server.setProxy((_, response) => response.writeHead(207).end(body));

    await expect(
      createWebDavSyncStore(server.login).listFiles(),
    ).rejects.toMatchObject({ code: 'unreachable' });
  });

  test('names Digest when the server offers no other scheme', async () => {
    server.setProxy((_, response) =>
      response
        .writeHead(401, { 'WWW-Authenticate': 'Digest realm="dav", nonce="1"' })
        .end(),
    );

    await expect(
      createWebDavSyncStore(server.login).listFiles(),
    ).rejects.toMatchObject({ code: 'digest-only' });
  });

  test('neither sends nor stores cookies', async () => {
    const fetchSpy = jest.spyOn(globalThis, 'fetch');

    await createWebDavSyncStore(server.login).listFiles();

    expect(fetchSpy.mock.lastCall[1].credentials).toBe('omit');
    fetchSpy.mockRestore();
  });

  test('reports a website that is not WebDAV as an invalid address', async () => {
    const store = createWebDavSyncStore({
      ...server.login,
      url: server.origin,
    });

    await expect(store.listFiles()).rejects.toMatchObject({
      code: 'invalid-address',
    });
  });

  test('reports a path that does not exist as an invalid address', async () => {
    const url = `${server.login.url}/missing`;

    await expect(
      createWebDavSyncStore({ ...server.login, url }).listFiles(),
    ).rejects.toMatchObject({ code: 'invalid-address' });
  });

  test('reports a stopped server as unreachable', async () => {
    await server.stop();

    await expect(
      createWebDavSyncStore(server.login).listFiles(),
    ).rejects.toMatchObject({ code: 'unreachable' });
  });

  test('refuses plain HTTP outside loopback before any request', () => {
    const url = 'http://cloud.example.com/dav';

    expect(() => createWebDavSyncStore({ ...server.login, url })).toThrow(
      'invalid-address',
    );
  });
});
