const fs = require('node:fs');
const path = require('node:path');

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

function findChromiumPath() {
  const commandPaths = process.env.PATH.split(path.delimiter).flatMap(
    directory => COMMAND_NAMES.map(name => path.join(directory, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH ??
    [...commandPaths, ...MACOS_PATHS].find(fs.existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it or set CHROMIUM_PATH.',
    );
  }
  return executablePath;
}

function getChromiumLaunchOptions() {
  return {
    executablePath: findChromiumPath(),
    args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
  };
}

module.exports = { getChromiumLaunchOptions };
