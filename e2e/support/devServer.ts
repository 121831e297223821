import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {findFreePort} from './listen';

export interface DevServer {
  url: string;
  databaseUrl: string;
  stop: () => Promise<void>;
}

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
const STARTUP_TIMEOUT_MS = 180_000;

export const DEV_SERVER_BINARY =
  process.env.DEV_SERVER_BINARY ??
  path.resolve(
    SERVER_DIRECTORY,
    process.env.CARGO_TARGET_DIR ?? 'target',
    'debug/tonaseki-dev',
  );

function isHealthy(url: string): Promise<boolean> {
  return fetch(`${url}/health`).then(
    response => response.ok,
    () => false,
  );
}

/** Starts the built dev server, which creates, migrates and seeds `databaseUrl` if needed. */
export async function startDevServer(
  databaseUrl: string,
  serverArguments: string[] = [],
): Promise<DevServer> {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(DEV_SERVER_BINARY, serverArguments, {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      HOST: '127.0.0.1',
      PORT: String(port),
      PHOTO_DIRECTORY: process.env.E2E_PHOTO_DIRECTORY,
    },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', chunk => (output += chunk));
  }
  const exit = once(child, 'exit');
  const stop = async () => {
    child.kill('SIGKILL');
    await exit;
  };

  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isHealthy(url))) {
    if (child.exitCode !== null || Date.now() > deadline) {
      await stop();
      throw new Error(`The dev server did not start:\n${output}`);
    }
    await sleep(50);
  }
  return {url, databaseUrl, stop};
}
