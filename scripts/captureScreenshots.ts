import { spawn } from 'node:child_process';
import { parseArgs } from 'node:util';

import { formatPhoneSize, PHONE_MODELS } from '../dev/preview/phoneModels';
import { runScript, waitForSuccess } from './support/processes';

/** Usage: npm run capture:screenshots -- [file filter] [--size 390x844] [--grep scenario] */
async function captureScreenshots(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      grep: { type: 'string', default: '.' },
      size: {
        type: 'string',
        multiple: true,
        default: PHONE_MODELS.map(formatPhoneSize),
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
      ...values.size.map(size => `--project=${size}`),
    ],
    { stdio: 'inherit' },
  );
  await waitForSuccess(child, 'Playwright');
  console.log('The screenshots are in build/screenshots.');
}

runScript(captureScreenshots);
