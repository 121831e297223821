import {DATABASE_URL} from './prerequisites.mjs';
import {runCargo} from './runCommand.mjs';

export const HAS_ADAPTER_SERVERS = Boolean(
  process.env.TEST_S3_ENDPOINT && process.env.TEST_SMTP_URL,
);

export function runCargoTests(args) {
  // SQLx creates its test databases through a database that must already exist.
  const maintenanceUrl = new URL(DATABASE_URL);
  maintenanceUrl.pathname = '/postgres';
  runCargo(['test', '--locked', '--workspace', ...args], {
    env: {DATABASE_URL: maintenanceUrl.href},
  });
}
