import { spawn } from 'node:child_process';
import { mkdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { findDevelopmentSources } from './support/developmentSources';
import { loadEnvironmentFile } from './support/environment';
import { spawnExpo } from './support/expo';
import { BUILD_DIRECTORY } from './support/paths';
import { runScript, waitForSuccess } from './support/processes';

const MAX_BYTECODE_MB = 7;

/** These bundles are checked and never installed, so a reserved domain is enough. */
const EXAMPLE_SETTINGS = {
  EXPO_PUBLIC_SERVER_URL: 'https://nightreel.example',
  EXPO_PUBLIC_CONTACT_EMAIL: 'help@nightreel.example',
  EXPO_PUBLIC_PRIVACY_URL: 'https://nightreel.example/privacy',
  EXPO_PUBLIC_TERMS_URL: 'https://nightreel.example/terms',
};

function getHermescPath(): string {
  const packageDirectory = path.dirname(
    require.resolve('hermes-compiler/package.json'),
  );
  const binaryDirectory =
    process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
  return path.join(packageDirectory, 'hermesc', binaryDirectory, 'hermesc');
}

/** Runs the command that Gradle and Xcode run for a release build. */
function exportBundle(platform: string, bundlePath: string): Promise<void> {
  const child = spawnExpo(
    [
      'export:embed',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${path.dirname(bundlePath)}`,
    ],
    Object.fromEntries(
      Object.entries(EXAMPLE_SETTINGS).filter(([name]) => !process.env[name]),
    ),
  );
  return waitForSuccess(child, `The ${platform} export`);
}

async function checkBundleSources(sourceMapPath: string): Promise<void> {
  const { sources } = JSON.parse(await readFile(sourceMapPath, 'utf8')) as {
    sources: string[];
  };
  const developmentSources = findDevelopmentSources(sources);
  if (developmentSources.length > 0) {
    throw new Error(
      `The release bundle contains development code: ${developmentSources.join(', ')}`,
    );
  }
}

/** Returns the size of the bytecode in megabytes. */
async function compileBytecode(bundlePath: string): Promise<number> {
  const bytecodePath = `${bundlePath}.hbc`;
  const child = spawn(
    getHermescPath(),
    [
      '-O',
      '-w',
      '-emit-binary',
      '-output-source-map',
      '-out',
      bytecodePath,
      bundlePath,
    ],
    { stdio: 'inherit' },
  );
  await waitForSuccess(child, 'hermesc');
  return (await stat(bytecodePath)).size / 1_000_000;
}

async function buildReleaseBundles(): Promise<void> {
  loadEnvironmentFile();
  for (const platform of ['ios', 'android']) {
    const bundlePath = path.join(
      BUILD_DIRECTORY,
      'bundles',
      platform,
      'index.bundle',
    );
    await mkdir(path.dirname(bundlePath), { recursive: true });
    await exportBundle(platform, bundlePath);
    await checkBundleSources(`${bundlePath}.map`);
    const sizeMb = await compileBytecode(bundlePath);
    console.log(`${platform}: ${sizeMb.toFixed(2)} MB of bytecode`);
    if (sizeMb > MAX_BYTECODE_MB) {
      throw new Error(
        `The ${platform} bytecode exceeds the budget of ${MAX_BYTECODE_MB} MB.`,
      );
    }
  }
}

runScript(buildReleaseBundles);
