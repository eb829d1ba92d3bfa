import { readdirSync } from 'node:fs';
import path from 'node:path';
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

export async function startApiServer(): Promise<RunningServer> {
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
