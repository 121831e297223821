import {findChromium} from './findChromium.js';
import {DATABASE_URL, requireCargo, requirePostgres} from './prerequisites.mjs';
import {runCargo, runCommand} from './runCommand.mjs';

requireCargo();
findChromium();
await requirePostgres();

// SQLx creates its test databases through a database that must already exist.
const maintenanceUrl = new URL(DATABASE_URL);
maintenanceUrl.pathname = '/postgres';

runCargo(['test', '--locked', '--workspace'], {
  env: {DATABASE_URL: maintenanceUrl.href},
});
runCommand('jest', []);
runCommand('npm', ['run', 'test:e2e']);
