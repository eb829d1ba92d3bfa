import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 250;
const STARTUP_TIMEOUT_MS = 180_000;

function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

export async function waitForExit(child: ChildProcess): Promise<void> {
  if (isRunning(child)) {
    await once(child, 'exit');
  }
}

export async function waitForSuccess(
  child: ChildProcess,
  name: string,
): Promise<void> {
  await waitForExit(child);
  if (child.exitCode !== 0) {
    throw new Error(
      `${name} exited with ${child.exitCode ?? child.signalCode}.`,
    );
  }
}

/** Resolves once `url` returns 2xx. Rejects if `child`, which serves it, exits first. */
export async function waitForUrl(
  url: string,
  child: ChildProcess,
): Promise<void> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (isRunning(child) && Date.now() < deadline) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) {
      return;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  await stopProcess(child);
  throw new Error(`${url} did not start. The cause is printed above.`);
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  child.kill();
  await waitForExit(child);
}

/** Runs a script's entry function and reports a failure as one line. */
export function runScript(main: () => Promise<void>): void {
  main().catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}
