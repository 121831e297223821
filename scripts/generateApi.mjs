import {writeFileSync} from 'node:fs';
import {requireCargo} from './prerequisites.mjs';
import {buildServer, runCommand, SERVER_DIRECTORY} from './runCommand.mjs';

requireCargo();

const {stdout} = runCommand(`${buildServer()}/tonaseki`, ['print-openapi'], {
  stdio: ['ignore', 'pipe', 'inherit'],
  maxBuffer: Infinity,
});
writeFileSync(`${SERVER_DIRECTORY}/openapi.json`, stdout);
runCommand('openapi-typescript', [
  'server/openapi.json',
  '-o',
  'src/services/api/schema.d.ts',
  '--default-non-nullable=false',
]);
