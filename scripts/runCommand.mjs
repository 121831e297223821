import {spawnSync} from 'node:child_process';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {exitWithMessage} from './prerequisites.mjs';

export const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
export const SERVER_DIRECTORY = `${ROOT_DIRECTORY}server`;

/** Runs a command to completion and exits with its status if it fails. */
export function runCommand(command, args, {env, ...options} = {}) {
  const result = spawnSync(command, args, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    env: {...process.env, ...env},
    ...options,
  });
  if (result.error) {
    exitWithMessage(`Could not run ${command}: ${result.error.message}`);
  }
  if (result.status !== 0) {
    process.exit(result.status ?? 1);
  }
  return result;
}

export function runCargo(args, options = {}) {
  return runCommand('cargo', args, {cwd: SERVER_DIRECTORY, ...options});
}

/**
 * Builds both server binaries and returns their directory. Including the test
 * target selects the features of `cargo test`, so no dependency is built twice.
 */
export function buildServer() {
  runCargo(['build', '--locked', '--workspace', '--bins', '--test', 'api']);
  const targetDirectory = process.env.CARGO_TARGET_DIR ?? 'target';
  return path.resolve(SERVER_DIRECTORY, targetDirectory, 'debug');
}
