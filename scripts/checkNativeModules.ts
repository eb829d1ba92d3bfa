import { execFileSync } from 'node:child_process';
import {
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';

import { BUILD_DIRECTORY, ROOT_DIRECTORY } from './support/paths';
import { runScript } from './support/processes';

const AUTOLINKING_PATH = require.resolve('expo/bin/autolinking');
const CODEGEN_PATH =
  require.resolve('react-native/scripts/generate-codegen-artifacts.js');
const MODULES_DIRECTORY = path.join(ROOT_DIRECTORY, 'modules');

const PLATFORMS = {
  ios: {
    expoPlatform: 'apple',
    buildFilePattern: /^(ios\/)?[^/]+\.podspec$/,
    getSpecFileName: (specName: string) => `${specName}.h`,
    specMethodPattern: /^- \(void\)(\w+):[^;]*RCTPromiseResolveBlock/gm,
    sourceExtension: '.mm',
    formatDeclaration: (method: string) => `- (void)${method}:`,
  },
  android: {
    expoPlatform: 'android',
    buildFilePattern: /^android\/build\.gradle(\.kts)?$/,
    getSpecFileName: (specName: string) => `Native${specName}.java`,
    specMethodPattern: /public abstract \w+ (\w+)\(/g,
    sourceExtension: '.kt',
    formatDeclaration: (method: string) => `override fun ${method}(`,
  },
};

type PlatformName = keyof typeof PLATFORMS;

function runNode(...args: string[]): string {
  return execFileSync(process.execPath, args, {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
  });
}

function listFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' });
}

function readFiles(directory: string, suffix: string): string {
  return listFiles(directory)
    .filter(file => file.endsWith(suffix))
    .map(file => readFileSync(path.join(directory, file), 'utf8'))
    .join('\n');
}

function readPackage(directory: string) {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

/** Returns the directories of the dependencies and local modules that have a native build for `platform`. */
function findNativePackages(platform: PlatformName): string[] {
  return [
    ...Object.keys(readPackage(ROOT_DIRECTORY).dependencies)
      .filter(name => name !== 'react-native')
      .map(name => path.join(ROOT_DIRECTORY, 'node_modules', name)),
    ...readdirSync(MODULES_DIRECTORY).map(name =>
      path.join(MODULES_DIRECTORY, name),
    ),
  ].filter(directory =>
    listFiles(directory).some(file =>
      PLATFORMS[platform].buildFilePattern.test(file),
    ),
  );
}

/** Runs the commands that CocoaPods and Gradle run, and returns React Native's configuration as JSON. */
function checkAutolinking(
  platform: PlatformName,
  packageDirectories: string[],
): string {
  const configuration = runNode(
    AUTOLINKING_PATH,
    'react-native-config',
    '--json',
    `--platform=${platform}`,
  );
  const expoModules: { packageName: string }[] = JSON.parse(
    runNode(
      AUTOLINKING_PATH,
      'resolve',
      '--json',
      `--platform=${PLATFORMS[platform].expoPlatform}`,
    ),
  ).modules;
  const linkedNames = [
    ...Object.keys(JSON.parse(configuration).dependencies),
    ...expoModules.map(({ packageName }) => packageName),
  ];
  const unlinkedNames = packageDirectories
    .map(directory => readPackage(directory).name)
    .filter(name => !linkedNames.includes(name));
  if (unlinkedNames.length > 0) {
    throw new Error(
      `Autolinking for ${platform} omits ${unlinkedNames.join(', ')}.`,
    );
  }
  return configuration;
}

/** Generates the interfaces of every linked package, and returns the output directory. */
function runCodegen(platform: PlatformName, configuration: string): string {
  const outputDirectory = path.join(BUILD_DIRECTORY, 'codegen', platform);
  const configurationPath = path.join(
    outputDirectory,
    'build/generated/autolinking/autolinking.json',
  );
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(path.dirname(configurationPath), { recursive: true });
  writeFileSync(configurationPath, configuration);
  runNode(
    CODEGEN_PATH,
    `--path=${ROOT_DIRECTORY}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
  );
  return outputDirectory;
}

/** Checks that a local module declares every method of its generated interface. */
function checkLocalModule(
  platform: PlatformName,
  moduleDirectory: string,
  codegenDirectory: string,
): void {
  const {
    getSpecFileName,
    specMethodPattern,
    sourceExtension,
    formatDeclaration,
  } = PLATFORMS[platform];
  const specFileName = getSpecFileName(
    readPackage(moduleDirectory).codegenConfig.name,
  );
  const methods = [
    ...readFiles(codegenDirectory, specFileName).matchAll(specMethodPattern),
  ].map(([, method = '']) => method);
  if (methods.length === 0) {
    throw new Error(
      `Codegen for ${platform} wrote no method to ${specFileName}.`,
    );
  }
  const source = readFiles(
    path.join(moduleDirectory, platform),
    sourceExtension,
  );
  const missingMethods = methods.filter(
    method => !source.includes(formatDeclaration(method)),
  );
  if (missingMethods.length > 0) {
    throw new Error(
      `${moduleDirectory} does not implement ${missingMethods.join(', ')} for ${platform}.`,
    );
  }
}

async function checkNativeModules(): Promise<void> {
  for (const platform of ['ios', 'android'] as const) {
    const packageDirectories = findNativePackages(platform);
    const configuration = checkAutolinking(platform, packageDirectories);
    const codegenDirectory = runCodegen(platform, configuration);
    packageDirectories
      .filter(directory => directory.startsWith(MODULES_DIRECTORY))
      .forEach(directory =>
        checkLocalModule(platform, directory, codegenDirectory),
      );
    console.log(
      `${platform}: ${packageDirectories.length} native packages are linked, and codegen succeeds`,
    );
  }
}

runScript(checkNativeModules);
