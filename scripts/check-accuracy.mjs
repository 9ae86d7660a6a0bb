// node scripts/check-accuracy.mjs [--renew]
// Scores the command line on the real recordings, and fails if a figure is worse than the one in
// accuracy-reached.json. `--renew` writes today's figures there instead.
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';

import { figuresOf, setbacks } from './accuracyReport.cjs';

const REACHED = new URL('accuracy-reached.json', import.meta.url);

const report = execFileSync('node', ['../shared/accuracy/score.mjs', '--report'], {
  encoding: 'utf8',
  stdio: ['ignore', 'pipe', 'inherit'],
});
console.log(report);

if (process.argv.includes('--renew')) {
  writeFileSync(REACHED, `${JSON.stringify(figuresOf(report), null, 2)}\n`);
} else {
  const worse = setbacks(report, JSON.parse(readFileSync(REACHED, 'utf8')));
  console.log(worse.join('\n') || 'No figure is worse than it was.');
  process.exitCode = worse.length > 0 ? 1 : 0;
}
