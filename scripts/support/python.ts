import { spawn, type ChildProcess } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from './paths';

const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');

/** Runs `python -m moduleName` in server/, from its virtual environment. */
export function spawnPythonModule(
  moduleName: string,
  args: string[],
  environment: Record<string, string> = {},
): ChildProcess {
  if (!existsSync(PYTHON_PATH)) {
    throw new Error('server/.venv is missing. Run: poetry -C server install');
  }
  return spawn(PYTHON_PATH, ['-m', moduleName, ...args], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}
