// Bundles the app for both phones, and checks each bundle's size and that nothing simulated is in it.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const FOLDER = 'dist/phones';
const MOST_BYTES = 5_000_000;
const BROWSER_ONLY = /src\/(sim\/|lib\/replay\/|lib\/billing\/memoryBilling|.*\.web\.tsx?$)/;

execSync(`npx expo export --platform android --platform ios --source-maps --output-dir ${FOLDER}`, {
  stdio: 'inherit',
});

const { fileMetadata } = JSON.parse(readFileSync(`${FOLDER}/metadata.json`, 'utf8'));
for (const platform of ['android', 'ios']) {
  const bundle = `${FOLDER}/${fileMetadata[platform].bundle}`;
  const bytes = readFileSync(bundle).length;
  const { sources } = JSON.parse(readFileSync(`${bundle}.map`, 'utf8'));
  const own = sources.filter(source => !source.includes('node_modules'));
  console.log(`${platform}: ${(bytes / 1e6).toFixed(2)} MB of bytecode`);
  assert(bytes < MOST_BYTES, `The ${platform} bundle is over ${MOST_BYTES} bytes.`);
  assert(
    own.some(source => source.endsWith('src/lib/recorder/recorder.ts')),
    'The source map does not list the app.',
  );
  assert.deepEqual(
    own.filter(source => BROWSER_ONLY.test(source)),
    [],
  );
}
