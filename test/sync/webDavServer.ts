import { mkdtempSync, rmSync } from 'node:fs';
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { v2 as webdav } from 'webdav-server';

import { WEBDAV_TEST_LOGIN } from '../../dev/fakes/webDavTestLogin';

const BASE_PATH = '/remote.php/dav';

/** Returns true if it has answered `request` in place of the server. */
type ProxyHandler = (
  request: IncomingMessage,
  response: ServerResponse,
) => boolean;

/** Cuts the connection once the server has stored part of the request body. */
function interruptUpload(request: IncomingMessage) {
  request.once('resume', () =>
    request.once('data', () => request.socket.destroy()),
  );
}

/**
 * Starts the `webdav-server` package on loopback over a temporary directory.
 * Outside `BASE_PATH` it answers like an ordinary website.
 */
export async function startWebDavServer() {
  const { username, password } = WEBDAV_TEST_LOGIN;
  const rootDirectory = mkdtempSync(join(tmpdir(), 'nightreel-webdav-'));
  const userManager = new webdav.SimpleUserManager();
  const storageManager = new webdav.PerUserStorageManager(Infinity);
  const user = userManager.addUser(username, password);
  const webDavServer = new webdav.WebDAVServer({
    requireAuthentification: true,
    httpAuthentication: new webdav.HTTPBasicAuthentication(userManager),
    rootFileSystem: new webdav.PhysicalFileSystem(rootDirectory),
    storageManager,
  });

  let areUploadsInterrupted = false;
  let proxy: ProxyHandler = () => false;
  const httpServer = createServer((request, response) => {
    if (proxy(request, response)) {
      return;
    }
    if (!request.url?.startsWith(BASE_PATH)) {
      response.end('<html><body>Welcome</body></html>');
      return;
    }
    if (areUploadsInterrupted && request.method === 'PUT') {
      interruptUpload(request);
    }
    request.url = request.url.slice(BASE_PATH.length);
    webDavServer.executeRequest(request, response, BASE_PATH);
  });
  await new Promise<void>(resolve =>
    httpServer.listen(0, '127.0.0.1', resolve),
  );
  const { port } = httpServer.address() as AddressInfo;
  const origin = `http://127.0.0.1:${port}`;

  return {
    origin,
    login: { url: origin + BASE_PATH, username, password },
    setPassword(newPassword: string) {
      user.password = newPassword;
    },
    setQuota(byteCount: number) {
      storageManager.limitPerUser = byteCount;
    },
    setUploadsInterrupted(isInterrupted: boolean) {
      areUploadsInterrupted = isInterrupted;
    },
    setProxy(handler: ProxyHandler) {
      proxy = handler;
    },
    async stop() {
      httpServer.closeAllConnections();
      await new Promise(resolve => httpServer.close(resolve));
      rmSync(rootDirectory, { recursive: true, force: true });
    },
  };
}
