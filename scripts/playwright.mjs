// Builds the dev server and the preview, then runs Playwright with this script's arguments.
import {findChromium} from './findChromium.js';
import {DATABASE_URL, requireCargo, requirePostgres} from './prerequisites.mjs';
import {runCargo, runCommand} from './runCommand.mjs';

requireCargo();
findChromium();
await requirePostgres();

runCargo(['build', '--locked', '-p', 'tonaseki-dev']);
runCommand('npm', ['run', 'export:preview']);
runCommand('playwright', ['test', ...process.argv.slice(2)], {
  env: {DATABASE_URL},
});
