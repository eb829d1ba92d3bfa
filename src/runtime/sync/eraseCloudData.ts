import type { AppRuntime } from '../appRuntime';
import { getSyncEngine } from './syncEngine';

/**
 * Resolves once the erase is recorded, without waiting for the network. Await
 * it before the local erase, so that no sync can bring the data back.
 */
export async function eraseCloudData(runtime: AppRuntime): Promise<void> {
  const engine = getSyncEngine(runtime);
  await engine.requestCloudErase();
  void engine.runSync();
}
