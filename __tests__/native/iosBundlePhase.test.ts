/** @jest-environment node */
import {spawnSync, type SpawnSyncReturns} from 'node:child_process';
import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {PROJECT_ROOT} from './support';

let reactNativePath: string;

// The stub of React Native's script prints the environment that it receives.
beforeAll(() => {
  reactNativePath = mkdtempSync(path.join(tmpdir(), 'react-native-stub-'));
  mkdirSync(path.join(reactNativePath, 'scripts'));
  writeFileSync(
    path.join(reactNativePath, 'scripts/react-native-xcode.sh'),
    '#!/bin/sh\nenv\n',
    {mode: 0o755},
  );
});

afterAll(() => rmSync(reactNativePath, {recursive: true}));

function runBundlePhase(
  configuration: string,
  apiUrl?: string,
): SpawnSyncReturns<string> {
  return spawnSync(
    path.join(PROJECT_ROOT, 'ios/scripts/bundle-javascript.sh'),
    {
      encoding: 'utf8',
      env: {
        CONFIGURATION: configuration,
        EXPO_PUBLIC_API_URL: apiUrl,
        NODE_BINARY: process.execPath,
        PROJECT_DIR: path.join(PROJECT_ROOT, 'ios'),
        REACT_NATIVE_PATH: reactNativePath,
      },
    },
  );
}

it('bundles index.js with export:embed in a release build', () => {
  const {stdout} = runBundlePhase('Release', 'https://api.example.com');

  expect(stdout.split('\n')).toEqual(
    expect.arrayContaining([
      'BUNDLE_COMMAND=export:embed',
      `ENTRY_FILE=${PROJECT_ROOT}/index.js`,
    ]),
  );
});

it.each([
  undefined,
  '',
  'https://',
  'http://api.example.com',
  'api.example.com',
])('fails a release build when EXPO_PUBLIC_API_URL is %j', apiUrl => {
  expect(runBundlePhase('Release', apiUrl)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('EXPO_PUBLIC_API_URL must be an https URL'),
  });
});

it('skips bundling in a debug build', () => {
  expect(runBundlePhase('Debug').stdout).toContain('SKIP_BUNDLING=1');
});
