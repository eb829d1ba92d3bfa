import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import getPort from 'get-port';

import { ROOT_DIRECTORY } from '../../scripts/support/paths';
import { stopProcess, waitForUrl } from '../../scripts/support/processes';
import { spawnPythonModule } from '../../scripts/support/python';

export const HOST = '127.0.0.1';
const FIXTURE_DIRECTORY = path.join(ROOT_DIRECTORY, 'e2e/fixtures');

export interface RunningServer {
  url: string;
  stop(): Promise<unknown>;
}

/** Serves the METAR fixture gzipped, as the Aviation Weather Center does. */
async function startMetarServer(): Promise<RunningServer> {
  const body = gzipSync(
    readFileSync(path.join(FIXTURE_DIRECTORY, 'metars.csv')),
  );
  const port = await getPort();
  const server = createServer((_request, response) =>
    response
      .writeHead(200, { 'Content-Type': 'application/octet-stream' })
      .end(body),
  ).listen(port, HOST);
  await once(server, 'listening');
  return {
    url: `http://${HOST}:${port}/metars.cache.csv.gz`,
    stop: () => once(server.close(), 'close'),
  };
}

export async function startApiServer(): Promise<RunningServer> {
  const metarServer = await startMetarServer();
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
      METAR_SOURCE: metarServer.url,
      PORT: String(port),
      RATELIMIT_ENABLED: 'false',
    },
  );
  await waitForUrl(`${url}/api/v1/health`, child).finally(metarServer.stop);
  return { url, stop: () => stopProcess(child) };
}
