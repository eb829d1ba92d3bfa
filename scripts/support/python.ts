import { spawn, type ChildProcess } from 'node:child_process';
import { existsSync } from 'node:fs';

import { PYTHON_PATH, SERVER_DIRECTORY } from './paths';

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
