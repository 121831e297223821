const {existsSync} = require('node:fs');
const path = require('node:path');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Returns the path of the system's Chromium, or exits with what to install. */
function findChromium() {
  const {CHROMIUM_PATH, PATH = ''} = process.env;
  const searchPaths = PATH.split(path.delimiter).flatMap(directory =>
    EXECUTABLE_NAMES.map(name => path.join(directory, name)),
  );
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : [...searchPaths, ...MACOS_PATHS];
  const executablePath = candidates.find(existsSync);
  if (executablePath === undefined) {
    console.error('Install Chromium, or set CHROMIUM_PATH to its executable.');
    process.exit(1);
  }
  return executablePath;
}

module.exports = {findChromium};
