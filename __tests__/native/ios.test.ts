/** @jest-environment node */
import plist from '@expo/plist';
import {existsSync} from 'node:fs';
import path from 'node:path';
import xcode from 'xcode';

import {FONT_FILE_NAMES, PROJECT_ROOT, readProjectFile} from './support';

const APP_DELEGATE = 'ios/Tonaseki/AppDelegate.swift';

const infoPlist = plist.parse(readProjectFile('ios/Tonaseki/Info.plist'));
const project = xcode
  .project(path.join(PROJECT_ROOT, 'ios/Tonaseki.xcodeproj/project.pbxproj'))
  .parseSync();
const targetId = project.getFirstTarget().uuid;

describe('Expo modules', () => {
  it.each([
    ['ios/Podfile', 'scripts/autolinking'],
    ['ios/Podfile', 'use_expo_modules!'],
    ['ios/Podfile', "platform :ios, '16.4'"],
    [
      APP_DELEGATE,
      'AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider',
    ],
    [APP_DELEGATE, 'class SceneDelegate: ExpoAppSceneDelegate'],
  ])('%s contains %s', (filePath, expectedText) => {
    expect(readProjectFile(filePath)).toContain(expectedText);
  });

  it('names SceneDelegate in the scene manifest', () => {
    const {UISceneConfigurations} = infoPlist.UIApplicationSceneManifest;

    expect(
      UISceneConfigurations.UIWindowSceneSessionRoleApplication,
    ).toMatchObject([
      {UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate'},
    ]);
  });
});

describe('entry points', () => {
  it('starts the Tonaseki component', () => {
    expect(readProjectFile(APP_DELEGATE)).toContain(
      'reactNativeFactoryModuleName = "Tonaseki"',
    );
  });

  it('loads dev/phone in debug builds', () => {
    expect(readProjectFile(APP_DELEGATE)).toMatch(
      /#if DEBUG\n.*forBundleRoot: "dev\/phone"\)\n#else/,
    );
  });
});

describe('Info.plist', () => {
  it.each([
    ['CFBundleDisplayName', 'Tonaseki'],
    ['NSAppTransportSecurity', {NSAllowsArbitraryLoads: false}],
    ['UIAppFonts', FONT_FILE_NAMES],
    ['UISupportedInterfaceOrientations', ['UIInterfaceOrientationPortrait']],
  ])('sets %s to %j', (key, expectedValue) => {
    expect(infoPlist[key]).toEqual(expectedValue);
  });

  it('handles the tonaseki scheme', () => {
    expect(infoPlist.CFBundleURLTypes).toMatchObject([
      {CFBundleURLSchemes: ['tonaseki']},
    ]);
  });

  it('describes only the photo library permission', () => {
    const usageKeys = Object.keys(infoPlist).filter(key =>
      key.endsWith('UsageDescription'),
    );

    expect(usageKeys).toEqual(['NSPhotoLibraryUsageDescription']);
  });

  it.each(['CFBundleDisplayName', 'NSPhotoLibraryUsageDescription'])(
    'has a Japanese value for %s',
    key => {
      expect(
        readProjectFile('ios/Tonaseki/ja.lproj/InfoPlist.strings'),
      ).toMatch(new RegExp(`^"${key}" = "\\p{Script=Katakana}.*";$`, 'mu'));
    },
  );
});

describe('Xcode project', () => {
  it.each(['Debug', 'Release'])('sets the bundle id in %s', configuration => {
    expect(
      project.getBuildProperty('PRODUCT_BUNDLE_IDENTIFIER', configuration),
    ).toBe('app.tonaseki');
  });

  it.each(['Debug', 'Release'])('targets iOS 16.4 in %s', configuration => {
    expect(
      String(
        project.getBuildProperty('IPHONEOS_DEPLOYMENT_TARGET', configuration),
      ),
    ).toBe('16.4');
  });

  it.each([
    ...FONT_FILE_NAMES,
    'InfoPlist.strings',
    'LaunchScreen.storyboard',
    'PrivacyInfo.xcprivacy',
  ])('copies %s into the app', fileName => {
    expect(project.pbxResourcesBuildPhaseObj(targetId).files).toContainEqual(
      expect.objectContaining({comment: `${fileName} in Resources`}),
    );
  });

  it.each(FONT_FILE_NAMES)('resolves the reference to %s', fileName => {
    const groupPath = project.pbxGroupByName('Fonts').path;

    expect(
      existsSync(path.join(PROJECT_ROOT, 'ios', groupPath, fileName)),
    ).toBe(true);
  });

  it.each(['bundle-javascript.sh', 'allow-local-network.sh'])(
    'runs scripts/%s in a build phase',
    scriptName => {
      expect(
        Object.values(project.hash.project.objects.PBXShellScriptBuildPhase),
      ).toContainEqual(
        expect.objectContaining({
          shellScript: expect.stringContaining(
            `$SRCROOT/scripts/${scriptName}`,
          ),
        }),
      );
    },
  );
});

it('declares no tracking in the privacy manifest', () => {
  const privacyManifest = plist.parse(
    readProjectFile('ios/Tonaseki/PrivacyInfo.xcprivacy'),
  );

  expect(privacyManifest.NSPrivacyTracking).toBe(false);
});
