const { execSync } = require('node:child_process');

/** Playwright's launch options for the system's Chromium, or the one that $CHROMIUM names. */
module.exports = {
  executablePath:
    process.env.CHROMIUM ?? execSync('command -v chromium', { encoding: 'utf8' }).trim(),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--no-first-run',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
  ],
};
