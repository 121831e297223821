import concurrently from 'concurrently';
import {
  DATABASE_URL,
  EXPO_ENVIRONMENT,
  requireCargo,
  requireFreePort,
  requirePostgres,
} from './prerequisites.mjs';
import {ROOT_DIRECTORY, runCargo, SERVER_DIRECTORY} from './runCommand.mjs';

const {PORT = '3000', METRO_PORT = '8081', PREVIEW_PORT = '8082'} = process.env;

requireCargo();
await requirePostgres();
await requireFreePort(PORT, 'PORT');
await requireFreePort(METRO_PORT, 'METRO_PORT');
await requireFreePort(PREVIEW_PORT, 'PREVIEW_PORT');

// Building first keeps the compiler's output from hiding the addresses.
runCargo(['build', '--locked', '-p', 'tonaseki-dev']);

// Setting HOST opens the API and Metro to a phone on the same network.
const metroHost = process.env.HOST ? 'lan' : 'localhost';
const metroEnvironment = {
  ...EXPO_ENVIRONMENT,
  BROWSER: 'none',
  EXPO_PUBLIC_API_PORT: PORT,
};
const {result} = concurrently(
  [
    {
      name: 'server',
      command: 'cargo run --locked --quiet -p tonaseki-dev',
      cwd: SERVER_DIRECTORY,
      env: {DATABASE_URL, PORT},
    },
    {
      name: 'metro',
      command: `expo start --dev-client --host ${metroHost} --port ${METRO_PORT}`,
      cwd: ROOT_DIRECTORY,
      env: metroEnvironment,
    },
    {
      name: 'preview',
      command: `expo start --web --host localhost --port ${PREVIEW_PORT}`,
      cwd: `${ROOT_DIRECTORY}dev`,
      env: metroEnvironment,
    },
  ],
  {killOthersOn: ['failure', 'success'], prefixColors: ['auto']},
);

console.log(`
  Browser preview    http://localhost:${PREVIEW_PORT}
  Metro for a phone  http://localhost:${METRO_PORT}
  API                http://localhost:${PORT}

  The server prints the test logins when it is ready. Ctrl-C stops everything.
`);

await result.catch(() => {
  process.exitCode = 1;
});
