// Builds the app for the browser and serves it on this computer alone. `--built` skips the build.
import { execSync } from 'node:child_process';
import { createServer } from 'node:http';

import sirv from 'sirv';

const FOLDER = 'dist/web';
const HOST = '127.0.0.1';
const port = Number(process.env.PORT ?? 8081);

if (!process.argv.includes('--built')) {
  execSync(`npx expo export --platform web --output-dir ${FOLDER}`, {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

createServer(sirv(FOLDER, { single: true, dev: true }))
  .on('error', error => {
    console.error(`${error.message}\nChoose another port, for example: PORT=${port + 1} npm start`);
    process.exit(1);
  })
  .listen(port, HOST, () =>
    console.log(`\nSki Coach, with simulated sensors: http://${HOST}:${port}`),
  );
