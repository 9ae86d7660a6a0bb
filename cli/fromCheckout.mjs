// `npm run cli`: runs the bundle, which it first makes if a source is newer. Compiling the sources at
// each call would take longer than most commands do.
import '../scripts/install.mjs';

import { execSync } from 'node:child_process';
import { readdirSync, renameSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';

const BUNDLE = 'dist/ski-coach.cjs';
const FOLDERS = ['cli', 'src', 'assets'];

const changedAt = file => statSync(file, { throwIfNoEntry: false })?.mtimeMs ?? 0;
const within = folder => readdirSync(folder, { recursive: true }).map(name => join(folder, name));

const builtAt = changedAt(BUNDLE);
const sources = ['package.json', 'package-lock.json', ...FOLDERS, ...FOLDERS.flatMap(within)];
if (sources.some(file => changedAt(file) >= builtAt)) {
  // Another call may be reading the bundle.
  const fresh = `${BUNDLE}.${process.pid}`;
  execSync(`npm run -s prepare -- --outfile=${fresh}`, { stdio: ['ignore', 2, 2] });
  renameSync(fresh, BUNDLE);
}
createRequire(import.meta.url)(resolve(BUNDLE));
