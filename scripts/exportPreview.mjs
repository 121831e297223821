import {EXPO_ENVIRONMENT} from './prerequisites.mjs';
import {ROOT_DIRECTORY, runCommand} from './runCommand.mjs';

runCommand('expo', ['export', '--platform', 'web', '--no-minify'], {
  cwd: `${ROOT_DIRECTORY}dev`,
  env: EXPO_ENVIRONMENT,
});
