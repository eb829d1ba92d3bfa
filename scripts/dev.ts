import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import getPort from 'get-port';

import { loadEnvironmentFile } from './support/environment';
import { spawnExpo } from './support/expo';
import {
  runScript,
  stopProcess,
  waitForExit,
  waitForUrl,
} from './support/processes';
import { spawnPythonModule } from './support/python';

/** Returns the port that the variable `name` sets, after checking that it is free. */
async function readFreePort(
  name: string,
  defaultPort: number,
): Promise<number> {
  const port = Number(process.env[name] || defaultPort);
  if (!Number.isInteger(port) || port < 1024 || port > 65535) {
    throw new Error(
      `${name} must be a port from 1024 to 65535, but it is "${process.env[name]}".`,
    );
  }
  if ((await getPort({ port })) !== port) {
    throw new Error(`Port ${port} is in use. Free it or set ${name}.`);
  }
  return port;
}

async function runDevelopmentServers(): Promise<void> {
  loadEnvironmentFile();
  const host = process.env.HOST || '127.0.0.1';
  const serverPort = await readFreePort('PORT', 8000);
  const previewPort = await readFreePort('PREVIEW_PORT', 8081);
  const serverUrl = `http://${host}:${serverPort}`;
  const previewUrl = `http://localhost:${previewPort}`;

  const children: ChildProcess[] = [];

  async function startProcesses(): Promise<never> {
    const server = spawnPythonModule('dev', [], {
      HOST: host,
      PORT: String(serverPort),
    });
    children.push(server);
    await waitForUrl(`${serverUrl}/api/v1/health`, server);

    const metro = spawnExpo(['start', 'dev', '--port', String(previewPort)], {
      EXPO_PUBLIC_SERVER_URL: serverUrl,
    });
    children.push(metro);
    await waitForUrl(`${previewUrl}/status`, metro);

    console.log(
      `\n  Preview  ${previewUrl}\n  Server   ${serverUrl}\n\nPress Ctrl-C to stop.\n`,
    );
    await Promise.race(children.map(waitForExit));
    throw new Error('The server or Metro exited. The cause is printed above.');
  }

  try {
    await Promise.race([
      once(process, 'SIGINT'),
      once(process, 'SIGTERM'),
      startProcesses(),
    ]);
  } finally {
    await Promise.all(children.map(stopProcess));
  }
}

runScript(runDevelopmentServers);
