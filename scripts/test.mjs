import {HAS_ADAPTER_SERVERS, runCargoTests} from './cargoTest.mjs';
import {findChromium} from './findChromium.js';
import {requireCargo, requirePostgres} from './prerequisites.mjs';
import {runCommand} from './runCommand.mjs';

requireCargo();
findChromium();
await requirePostgres();

if (HAS_ADAPTER_SERVERS) {
  runCargoTests(['--', '--include-ignored', '--skip', 'faults::']);
} else {
  console.log(
    'Skipping the MinIO and Mailpit tests: set TEST_S3_ENDPOINT and TEST_SMTP_URL to run them.',
  );
  runCargoTests([]);
}
runCommand('jest', []);
runCommand('npm', ['run', 'test:e2e']);
