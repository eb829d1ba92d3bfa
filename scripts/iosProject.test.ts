import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from './support/paths';

function readFile(relativePath) {
  return readFileSync(path.join(ROOT_DIRECTORY, relativePath), 'utf8');
}

test('names the scene delegate that the installed Expo exports', () => {
  const [, className] = readFile('ios/Nightreel/Info.plist').match(
    /<key>UISceneDelegateClassName<\/key>\s*<string>(\w+)</,
  );

  expect(
    readFile('node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift'),
  ).toContain(`@objc(${className})`);
});

test('gives the scene delegate the provider without which it aborts', () => {
  expect(readFile('ios/Nightreel/AppDelegate.swift')).toMatch(
    /class AppDelegate: .*ExpoReactNativeFactoryProvider/,
  );
});

test('has a StoreKit file where Xcode resolves it, relative to the workspace', () => {
  const [, identifier] = readFile(
    'ios/Nightreel.xcodeproj/xcshareddata/xcschemes/Nightreel.xcscheme',
  ).match(/<StoreKitConfigurationFileReference\s+identifier = "(.+)"/);

  expect(
    existsSync(
      path.join(ROOT_DIRECTORY, 'ios/Nightreel.xcworkspace', identifier),
    ),
  ).toBe(true);
});
