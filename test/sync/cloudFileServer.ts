import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import { PYTHON_PATH, SERVER_DIRECTORY } from '../../scripts/support/paths';

const SERVER_SCRIPT = `
import pathlib, sys, flask, werkzeug.serving
from dev.cloud_files import create_cloud_files_blueprint
app = flask.Flask("cloud_files")
app.register_blueprint(create_cloud_files_blueprint(pathlib.Path(sys.argv[1])))
server = werkzeug.serving.make_server("127.0.0.1", 0, app)
print(server.port, flush=True)
server.serve_forever()
`;

/** Starts only the dev server's file routes, on loopback over a temporary directory. */
export async function startCloudFileServer() {
  const rootDirectory = mkdtempSync(join(tmpdir(), 'nightreel-cloud-'));
  const server = spawn(PYTHON_PATH, ['-c', SERVER_SCRIPT, rootDirectory], {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  await once(server, 'spawn');
  const [port] = await once(createInterface(server.stdout), 'line');

  return {
    url: `http://127.0.0.1:${port}`,
    async stop() {
      server.kill();
      await once(server, 'exit');
      rmSync(rootDirectory, { recursive: true, force: true });
    },
  };
}
