import {requireCargo} from './prerequisites.mjs';
import {runCargo, runCommand} from './runCommand.mjs';

requireCargo();

runCargo(['fmt', '--all', '--check']);
runCargo([
  'clippy',
  '--locked',
  '--workspace',
  '--all-targets',
  '--',
  '-D',
  'warnings',
]);
runCommand('prettier', ['--check', '**/*.{ts,tsx,js,mjs,css,json}']);
runCommand('eslint', [
  '--ext',
  '.ts,.tsx,.js,.mjs',
  '--max-warnings',
  '0',
  '.',
]);
runCommand('tsc', []);
