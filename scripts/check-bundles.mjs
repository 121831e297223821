// Builds the iOS and Android release bundles with the commands that the native
// projects use, and checks them against bundle-rules.js. Needs no platform SDK.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {fileURLToPath} from 'node:url';

import {findBundleViolations} from './bundle-rules.js';

const PROJECT_ROOT = fileURLToPath(new URL('..', import.meta.url));
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build/bundle-check');
const PLATFORMS = ['ios', 'android'];
const API_URL = 'https://api.bundle-check.invalid';
const HERMESC_PATH = path.join(
  PROJECT_ROOT,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

/** Runs `command` in the project root and returns its stdout. Throws on a non-zero exit status. */
function runCommand(command, commandArguments) {
  return execFileSync(command, commandArguments, {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_API_URL: API_URL,
    },
  });
}

function checkProjectConfiguration() {
  const {project} = JSON.parse(runCommand('npx', ['react-native', 'config']));
  return PLATFORMS.filter(platform => !project[platform]).map(
    platform => `${platform}: react-native config found no native project`,
  );
}

function checkBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);

  runCommand('npx', [
    'expo',
    'export:embed',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--entry-file=${path.join(PROJECT_ROOT, 'index.js')}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, platform)}`,
  ]);
  // -output-source-map moves debug information out of the bytecode, as in the Gradle build.
  runCommand(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);

  const {sources} = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const bytecodeBytes = statSync(bytecodePath).size;
  console.log(
    `${platform}: ${(bytecodeBytes / 1e6).toFixed(2)} MB of bytecode, ${
      sources.length
    } modules`,
  );

  return findBundleViolations({
    // Expo writes each source as a URL path below the project root: /index.js.
    sourcePaths: sources.map(source => source.replace(/^\//, '')),
    code: readFileSync(bundlePath, 'utf8'),
    bytecodeBytes,
    apiUrl: API_URL,
  }).map(violation => `${platform}: ${violation}`);
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
const violations = [
  ...checkProjectConfiguration(),
  ...PLATFORMS.flatMap(checkBundle),
];
if (violations.length > 0) {
  console.error(violations.join('\n'));
  process.exitCode = 1;
}
