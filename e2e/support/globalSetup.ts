import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import getPort from 'get-port';
import sirv from 'sirv';

import { spawnExpo } from '../../scripts/support/expo';
import { BUILD_DIRECTORY, ROOT_DIRECTORY } from '../../scripts/support/paths';
import {
  stopProcess,
  waitForSuccess,
  waitForUrl,
} from '../../scripts/support/processes';
import { spawnPythonModule } from '../../scripts/support/python';

const HOST = '127.0.0.1';
const PREVIEW_DIRECTORY = path.join(BUILD_DIRECTORY, 'preview');
const FIXTURE_DIRECTORY = path.join(ROOT_DIRECTORY, 'e2e/fixtures');

interface RunningServer {
  url: string;
  stop(): Promise<unknown>;
}

async function startApiServer(): Promise<RunningServer> {
  const port = await getPort();
  const url = `http://${HOST}:${port}`;
  const fixtureArguments = readdirSync(FIXTURE_DIRECTORY)
    .filter(fileName => fileName.endsWith('.jsonl'))
    .flatMap(fileName => [
      '--extra-titles',
      path.join(FIXTURE_DIRECTORY, fileName),
    ]);
  const child = spawnPythonModule(
    'dev',
    ['--temporary-database', ...fixtureArguments],
    {
      HOST,
      METAR_SOURCE: path.join(FIXTURE_DIRECTORY, 'metars.csv'),
      PORT: String(port),
      RATELIMIT_ENABLED: 'false',
    },
  );
  await waitForUrl(`${url}/api/v1/health`, child);
  return { url, stop: () => stopProcess(child) };
}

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
