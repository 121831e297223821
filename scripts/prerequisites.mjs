import {spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {connect, createServer} from 'node:net';

export const DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres@127.0.0.1:5432/tonaseki_dev';

/** Expo's CLI otherwise contacts its maker's services. */
export const EXPO_ENVIRONMENT = {EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'};

export function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

export function requireCargo() {
  if (spawnSync('cargo', ['--version']).status !== 0) {
    exitWithMessage('Install Rust (https://rustup.rs): cargo is not on PATH.');
  }
}

export async function requirePostgres() {
  if (!URL.canParse(DATABASE_URL)) {
    exitWithMessage('Set DATABASE_URL to postgres://user@host:port/database.');
  }
  const {hostname, port} = new URL(DATABASE_URL);
  if (hostname === '') {
    // The URL names a Unix socket; the server reports a failed connection.
    return;
  }
  const address = {
    host: hostname.replace(/[[\]]/g, ''),
    port: Number(port || 5432),
  };
  const socket = connect(address);
  try {
    await once(socket, 'connect', {signal: AbortSignal.timeout(5000)});
  } catch {
    exitWithMessage(
      `Start PostgreSQL on ${hostname}:${address.port}, or set DATABASE_URL to a running server.`,
    );
  }
  socket.destroy();
}

export async function requireFreePort(port, variableName) {
  const server = createServer().listen(Number(port), '127.0.0.1');
  try {
    await once(server, 'listening');
  } catch {
    exitWithMessage(
      `Port ${port} is in use: stop the process that holds it, or set ${variableName}.`,
    );
  }
  await once(server.close(), 'close');
}
