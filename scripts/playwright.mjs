// Builds the dev server and the preview, then runs Playwright with this script's arguments.
import {findChromium} from './findChromium.js';
import {DATABASE_URL, requireCargo, requirePostgres} from './prerequisites.mjs';
import {buildServer, runCommand} from './runCommand.mjs';

requireCargo();
findChromium();
await requirePostgres();

buildServer();
runCommand('npm', ['run', 'export:preview']);
runCommand('playwright', ['test', ...process.argv.slice(2)], {
  env: {DATABASE_URL},
});
