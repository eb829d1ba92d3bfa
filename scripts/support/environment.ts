import { existsSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from './paths';

/** Loads `.env`, if present. Variables that are already set keep their values. */
export function loadEnvironmentFile(): void {
  const filePath = path.join(ROOT_DIRECTORY, '.env');
  if (existsSync(filePath)) {
    process.loadEnvFile(filePath);
  }
}
