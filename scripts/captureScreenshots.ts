import { spawn } from 'node:child_process';
import { parseArgs } from 'node:util';

import { SCREENSHOT_PROFILES } from '../e2e/support/screenshotProfiles';
import { runScript, waitForSuccess } from './support/processes';

/** Usage: npm run capture:screenshots -- [file filter] [--profile 390x844] [--grep scenario] */
async function captureScreenshots(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      grep: { type: 'string', default: '.' },
      profile: {
        type: 'string',
        multiple: true,
        default: SCREENSHOT_PROFILES.map(({ name }) => name),
      },
    },
  });
  const child = spawn(
    process.execPath,
    [
      require.resolve('@playwright/test/cli'),
      'test',
      ...positionals,
      `--grep=${values.grep}`,
      ...values.profile.map(name => `--project=${name}`),
    ],
    { stdio: 'inherit' },
  );
  await waitForSuccess(child, 'Playwright');
  console.log('The screenshots are in build/screenshots.');
}

runScript(captureScreenshots);
