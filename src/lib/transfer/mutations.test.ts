import * as fc from 'fast-check';
import { strToU8 } from 'fflate';

import { FileError } from '~/formats/errors';
import { readRunJson } from '~/formats/readJson';
import { FILES } from '~test/firstRelease';
import { bytesOf, lesson, sampleRun } from '~test/runFiles';
import { transferRig } from '~test/transferRig';

const SESSION = lesson('Lena');
const RECORDS = [0, 1].map(n =>
  sampleRun(n, 12, { sessionId: SESSION.id, countsTowardLimit: false }),
);
const TOKENS = [
  ...'<>/"&{}[],:.-e09 \0',
  ...['</trkpt>', '<trkpt>', '<!--', '<![CDATA[', '<!DOCTYPE', '<?', '<__proto__>', '"__proto__":'],
  ...['1e999', 'NaN', 'null', '999999999999', '\uFEFF', 'PK\x05\x06'],
].map(token => [...strToU8(token)]);

/** Each takes the bytes as an array, a place in them, a length, and a number to choose by. */
const EDITS = [
  (bytes, at, _, n) => (bytes[at] ^= 1 << (n % 8)),
  (bytes, at, _, n) => (bytes[at] = n % 256),
  (bytes, at, _, n) => (bytes[at] = 0x30 + (n % 10)),
  (bytes, at, _, n) => bytes.splice(at, 0, ...TOKENS[n % TOKENS.length]),
  (bytes, at, length) => bytes.splice(at, length),
  (bytes, at, length) => bytes.fill(0xff, at, at + (length % 5)),
  (bytes, at, length, n) => bytes.splice(n % bytes.length, 0, ...bytes.slice(at, at + length)),
  (bytes, at) => bytes.splice(at),
];
const anyEdits = fc.noBias(
  fc.array(fc.tuple(fc.constantFrom(...EDITS), fc.nat(), fc.nat(200), fc.nat()), {
    minLength: 1,
    maxLength: 2,
  }),
);

function mutated(file, edits) {
  const bytes = [...file];
  for (const [edit, at, length, n] of edits) edit(bytes, at % (bytes.length || 1), length, n);
  return Uint8Array.from(bytes);
}

/** Imports `count` mutations of `file`. Each is refused with a cause, or gives runs that pass `check`. */
async function survives(file, count, check) {
  const outcomes = { refused: 0, accepted: 0 };
  const importing = fc.asyncProperty(anyEdits, async edits => {
    const rig = transferRig();
    const error = await rig.importBytes(mutated(file, edits)).then(
      () => null,
      thrown => thrown,
    );
    outcomes[error ? 'refused' : 'accepted']++;
    if (!error) return check(await rig.records());
    expect(error).toBeInstanceOf(FileError);
    expect(error.reason).not.toBe('diskFull');
    expect(rig.disk.changes).toBe(0);
  });
  await fc.assert(importing, { numRuns: count });
  expect(Math.min(outcomes.refused, outcomes.accepted)).toBeGreaterThan(count / 100);
}

/** Sane is what exports again, and passes every check of a restore. */
function isSane([record, ...others]) {
  expect(others).toEqual([]);
  expect(readRunJson(bytesOf(record, 'json')).record).toEqual(record);
}

beforeAll(() => {
  // Real turns for the screen would add a millisecond to each of the 12,000 imports.
  jest.spyOn(globalThis, 'setTimeout').mockImplementation(resolve => resolve());
  // A zip holds the time it was made.
  jest.spyOn(Date, 'now').mockReturnValue(SESSION.startedAt);
});

test('4,000 mutations of a GPX export', () =>
  survives(bytesOf(RECORDS[0], 'gpx', SESSION), 4000, records => {
    isSane(records);
    const [{ run, points }] = records;
    expect(points.length).toBeGreaterThanOrEqual(10);
    expect(run.maxSpeedMs * 3.6).toBeLessThanOrEqual(200);
  }));

test('3,000 mutations of a JSON export', () =>
  survives(bytesOf(RECORDS[0], 'json', SESSION), 3000, isSane));

test('2,000 mutations of a version 1 export', () => survives(FILES.shortWithFall, 2000, isSane));

test('3,000 mutations of a zip restore all of its runs unchanged, or none', async () => {
  const rig = transferRig();
  await rig.archive.saveSession(SESSION);
  for (const record of RECORDS) await rig.archive.save(record);
  await survives(await rig.zipOfAll('json'), 3000, records => expect(records).toEqual(RECORDS));
});
