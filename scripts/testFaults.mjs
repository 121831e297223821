import {HAS_ADAPTER_SERVERS, runCargoTests} from './cargoTest.mjs';
import {
  exitWithMessage,
  requireCargo,
  requirePostgres,
} from './prerequisites.mjs';

if (!HAS_ADAPTER_SERVERS) {
  exitWithMessage(
    'Start MinIO and Mailpit, and set TEST_S3_ENDPOINT and TEST_SMTP_URL to their addresses.',
  );
}
requireCargo();
await requirePostgres();

runCargoTests(['--test', 'api', '--', '--ignored', 'faults::']);
