import {existsSync, mkdtempSync, rmSync} from 'node:fs';
import {createServer} from 'node:http';
import {tmpdir} from 'node:os';
import path from 'node:path';
import serveStatic from 'serve-static';
import {createApiClient} from './apiClient';
import {dropDatabase, generateDatabaseName, getDatabaseUrl} from './database';
import {DEV_SERVER_BINARY, startDevServer} from './devServer';
import {listenOnFreePort} from './listen';

const PREVIEW_DIRECTORY = path.resolve(__dirname, '../../dev/dist');

/** Serves the exported preview; any other path gets index.html, as a deep link needs. */
function createPreviewServer() {
  const serveFile = serveStatic(PREVIEW_DIRECTORY);
  return createServer((request, response) =>
    serveFile(request, response, () => {
      request.url = '/';
      serveFile(request, response, () => response.writeHead(404).end());
    }),
  );
}

/** Stores the clock offset in an unseeded database, so that the sample data is dated around `now`. */
async function setSeedTime(databaseUrl: string, now: string): Promise<void> {
  const server = await startDevServer(databaseUrl, ['--no-seed']);
  await createApiClient(server.url)
    .put('/dev/clock', {now})
    .finally(server.stop);
}

/** Seeds the template database that each test copies, and serves the preview. Builds nothing. */
export default async function setUpRun() {
  for (const requiredPath of [DEV_SERVER_BINARY, PREVIEW_DIRECTORY]) {
    if (!existsSync(requiredPath)) {
      throw new Error(
        `${requiredPath} is missing: \`npm run test:e2e\` builds it.`,
      );
    }
  }
  const photoDirectory = mkdtempSync(path.join(tmpdir(), 'tonaseki-photos-'));
  const templateName = generateDatabaseName();
  const previewServer = createPreviewServer();
  const previewPort = await listenOnFreePort(previewServer);
  const tearDownRun = async () => {
    previewServer.close();
    await dropDatabase(templateName);
    rmSync(photoDirectory, {recursive: true});
  };

  process.env.E2E_PHOTO_DIRECTORY = photoDirectory;
  process.env.E2E_TEMPLATE_DATABASE = templateName;
  process.env.E2E_PREVIEW_URL = `http://127.0.0.1:${previewPort}`;

  try {
    if (process.env.E2E_NOW) {
      await setSeedTime(getDatabaseUrl(templateName), process.env.E2E_NOW);
    }
    const seedingServer = await startDevServer(getDatabaseUrl(templateName));
    await seedingServer.stop();
  } catch (error) {
    await tearDownRun();
    throw error;
  }
  return tearDownRun;
}
