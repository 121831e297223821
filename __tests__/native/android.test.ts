/** @jest-environment node */
import {existsSync, readdirSync} from 'node:fs';
import path from 'node:path';
import {parseStringPromise} from 'xml2js';

import {FONT_FILE_NAMES, PROJECT_ROOT, readProjectFile} from './support';

type XmlElement = {$: Record<string, string>};

const MAIN_DIRECTORY = 'android/app/src/main';
const MAIN_ACTIVITY = `${MAIN_DIRECTORY}/java/app/tonaseki/MainActivity.kt`;
const MAIN_APPLICATION = `${MAIN_DIRECTORY}/java/app/tonaseki/MainApplication.kt`;
const APP_GRADLE = 'android/app/build.gradle';

function parseXml(relativePath: string) {
  return parseStringPromise(
    readProjectFile(`${MAIN_DIRECTORY}/${relativePath}`),
    {explicitRoot: false},
  );
}

function getNames(elements: XmlElement[]): string[] {
  return elements.map(element => element.$['android:name']);
}

/** Returns the permissions in the source manifests of the installed native modules. */
function findLibraryPermissions(): string[] {
  const modulesDirectory = path.join(PROJECT_ROOT, 'node_modules');
  const {dependencies} = JSON.parse(readProjectFile('package.json'));
  const expoModules = readdirSync(modulesDirectory).filter(name =>
    name.startsWith('expo-'),
  );
  return [...Object.keys(dependencies), ...expoModules]
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(manifestPath => existsSync(path.join(PROJECT_ROOT, manifestPath)))
    .flatMap(manifestPath => [
      ...readProjectFile(manifestPath).matchAll(
        /<uses-permission\s+android:name="([^"]+)"/g,
      ),
    ])
    .map(match => match[1]);
}

describe('Expo modules', () => {
  it.each([
    ['android/settings.gradle', 'id("expo-autolinking-settings")'],
    ['android/settings.gradle', 'expoAutolinking.useExpoModules()'],
    ['android/build.gradle', 'apply plugin: "expo-root-project"'],
    [APP_GRADLE, "require.resolve('@expo/cli'"],
    [APP_GRADLE, 'bundleCommand = "export:embed"'],
    [MAIN_ACTIVITY, 'ReactActivityDelegateWrapper('],
    [MAIN_ACTIVITY, 'super.onCreate(null)'],
    [MAIN_APPLICATION, 'ExpoReactHostFactory.getDefaultReactHost('],
    [MAIN_APPLICATION, 'ApplicationLifecycleDispatcher.onApplicationCreate'],
    [MAIN_APPLICATION, 'ApplicationLifecycleDispatcher.onConfigurationChanged'],
  ])('%s contains %s', (filePath, expectedText) => {
    expect(readProjectFile(filePath)).toContain(expectedText);
  });
});

describe('entry points', () => {
  it('starts the Tonaseki component', () => {
    expect(readProjectFile(MAIN_ACTIVITY)).toContain(
      'getMainComponentName(): String = "Tonaseki"',
    );
  });

  it('loads dev/phone in debug builds', () => {
    expect(readProjectFile(MAIN_APPLICATION)).toContain(
      'if (BuildConfig.DEBUG) "dev/phone"',
    );
  });

  it('bundles index.js in release builds', () => {
    expect(readProjectFile(APP_GRADLE)).toContain(
      'entryFile = new File(projectRoot, "index.js")',
    );
  });
});

describe('manifest', () => {
  it('requests only the network and vibration permissions', async () => {
    const manifest = await parseXml('AndroidManifest.xml');
    const requested = manifest['uses-permission'].filter(
      (element: XmlElement) => element.$['tools:node'] !== 'remove',
    );

    expect(getNames(requested)).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  it('requests or removes every permission that a native module declares', async () => {
    const manifest = await parseXml('AndroidManifest.xml');
    const libraryPermissions = findLibraryPermissions();

    expect(libraryPermissions).toContain('android.permission.VIBRATE');
    expect(getNames(manifest['uses-permission'])).toEqual(
      expect.arrayContaining(libraryPermissions),
    );
  });

  it('takes usesCleartextTraffic from the build type', async () => {
    const {application} = await parseXml('AndroidManifest.xml');

    expect(application[0].$['android:usesCleartextTraffic']).toBe(
      '${usesCleartextTraffic}',
    );
  });

  it.each([
    ['android:screenOrientation', 'portrait'],
    ['android:windowSoftInputMode', 'adjustResize'],
    ['android:launchMode', 'singleTask'],
    ['android:theme', '@style/LaunchTheme'],
  ])('sets the activity attribute %s to %s', async (name, expectedValue) => {
    const {application} = await parseXml('AndroidManifest.xml');

    expect(application[0].activity[0].$[name]).toBe(expectedValue);
  });

  it('handles the tonaseki scheme', async () => {
    const {application} = await parseXml('AndroidManifest.xml');

    expect(application[0].activity[0]['intent-filter']).toContainEqual(
      expect.objectContaining({data: [{$: {'android:scheme': 'tonaseki'}}]}),
    );
  });
});

describe('resources', () => {
  it.each([
    ['values', 'Tonaseki'],
    ['values-ja', 'トナセキ'],
  ])('%s names the app %s', async (directory, expectedName) => {
    const resources = await parseXml(`res/${directory}/strings.xml`);

    expect(resources.string).toContainEqual({
      $: {name: 'app_name'},
      _: expectedName,
    });
  });

  it('has an adaptive icon with a monochrome layer', async () => {
    const icon = await parseXml('res/mipmap-anydpi-v26/ic_launcher.xml');

    expect(Object.keys(icon)).toEqual(
      expect.arrayContaining(['background', 'foreground', 'monochrome']),
    );
  });

  it('lists every font file in the Poppins family', async () => {
    const family = await parseXml('res/font/poppins.xml');
    const expectedResources = FONT_FILE_NAMES.map(
      fileName =>
        `@font/${path.parse(fileName).name.toLowerCase().replace('-', '_')}`,
    );

    expect(family.font.map((font: XmlElement) => font.$['app:font'])).toEqual(
      expectedResources,
    );
  });

  it('registers the Poppins family', () => {
    expect(readProjectFile(MAIN_APPLICATION)).toContain(
      'addCustomFont(this, "Poppins", R.font.poppins)',
    );
  });
});

describe('build configuration', () => {
  it('sets the application id', () => {
    expect(readProjectFile(APP_GRADLE)).toContain(
      'applicationId "app.tonaseki"',
    );
  });

  it('enables edge-to-edge', () => {
    expect(readProjectFile('android/gradle.properties')).toMatch(
      /^edgeToEdgeEnabled=true$/m,
    );
  });

  it('contains no literal signing password', () => {
    expect(readProjectFile(APP_GRADLE)).not.toMatch(/Password\s*=?\s*["']/);
  });
});
