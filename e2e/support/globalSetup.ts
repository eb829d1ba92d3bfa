import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import getPort from 'get-port';
import sirv from 'sirv';

import { spawnExpo } from '../../scripts/support/expo';
import { BUILD_DIRECTORY } from '../../scripts/support/paths';
import { waitForSuccess } from '../../scripts/support/processes';
import { HOST, startApiServer, type RunningServer } from './apiServer';

const PREVIEW_DIRECTORY = path.join(BUILD_DIRECTORY, 'preview');

async function startPreviewServer(): Promise<RunningServer> {
  await waitForSuccess(
    spawnExpo([
      'export',
      '--platform',
      'web',
      '--output-dir',
      PREVIEW_DIRECTORY,
      'dev',
    ]),
    'expo export',
  );
  const port = await getPort();
  const server = createServer(sirv(PREVIEW_DIRECTORY, { single: true }));
  await once(server.listen(port, HOST), 'listening');
  return {
    url: `http://${HOST}:${port}`,
    stop: () => once(server.close(), 'close'),
  };
}

/**
 * Starts the server and an exported preview, unless E2E_PREVIEW_URL names a
 * running preview. Returns the teardown function.
 */
export default async function startServers(): Promise<() => Promise<unknown>> {
  if (process.env.E2E_PREVIEW_URL) {
    return async () => {};
  }
  const apiServer = await startApiServer();
  const previewServer = await startPreviewServer().catch(
    async (error: unknown) => {
      await apiServer.stop();
      throw error;
    },
  );
  process.env.E2E_SERVER_URL = apiServer.url;
  process.env.E2E_PREVIEW_URL = previewServer.url;
  return () => Promise.all([apiServer.stop(), previewServer.stop()]);
}
