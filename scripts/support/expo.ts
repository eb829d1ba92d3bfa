import { spawn, type ChildProcess } from 'node:child_process';
import { ROOT_DIRECTORY } from './paths';

/** Starts the Expo CLI with its telemetry and its calls to Expo's servers off. */
export function spawnExpo(
  args: string[],
  environment: Record<string, string> = {},
): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: ROOT_DIRECTORY,
    env: {
      ...process.env,
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      ...environment,
    },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}
