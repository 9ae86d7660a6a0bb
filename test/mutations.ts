// Fuzzes every reader, from the file to the store.
import * as fc from 'fast-check';
import { gzipSync, strToU8 } from 'fflate';

import { FileError } from '~/formats/errors';
import { readRunJson } from '~/formats/readJson';
import { FILES } from './firstRelease';
import { bytesOf, lesson, sampleRun } from './runFiles';
import { gpxOf, skiedFixes, skiTracksFiles, slopesFiles, WRITERS, zipOf } from './trackFiles';
import { transferRig } from './transferRig';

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

/**
 * Imports `count` mutations of `file`, each as `pack` leaves it. What fails has a cause and stores
 * nothing, and the runs that are stored pass `check`.
 */
async function survives(file, count, check, pack = bytes => bytes) {
  const outcomes = { refused: 0, accepted: 0 };
  const importing = fc.asyncProperty(anyEdits, async edits => {
    const rig = transferRig();
    const { added, failures } = await rig.importBytes(pack(mutated(file, edits)));
    outcomes[failures.length > 0 ? 'refused' : 'accepted']++;
    for (const { error } of failures) expect(error).toBeInstanceOf(FileError);
    if (added.length > 0) return check(await rig.records(), failures);
    expect([failures.length > 0, rig.disk.changes]).toEqual([true, 0]);
  });
  await fc.assert(importing, { numRuns: count });
  expect(Math.min(outcomes.refused, outcomes.accepted)).toBeGreaterThanOrEqual(
    Math.round(count / 200),
  );
}

/** Sane is what exports again, and passes every check of a restore. */
function isSane([record, ...others]) {
  expect(others).toEqual([]);
  expect(readRunJson(bytesOf(record, 'json')).record).toEqual(record);
}

function isSaneTrack(records) {
  isSane(records);
  const [{ run, points }] = records;
  expect(points.length).toBeGreaterThanOrEqual(10);
  expect(run.maxSpeedMs * 3.6).toBeLessThanOrEqual(200);
}

const FIXES = skiedFixes(16);
/** A CRC of 0 is none, so that the changes reach the decoder. */
const withoutCrc = bytes => bytes.fill(0, -2);
const inZip = (files, name) => [files[name], bytes => zipOf({ ...files, [name]: bytes }, 0)];
const STRAVA = {
  'activities.csv': strToU8('1,"Jan 10, 2026",Day,Alpine Ski,"a\nb",activities/1.gpx\n'),
  'activities/1.gpx': gpxOf(FIXES),
};

/** Declares the tests, each with this share of its mutations. */
export function testMutations(share) {
  beforeAll(() => {
    // Real turns for the screen would add a millisecond to each of the imports.
    jest.spyOn(globalThis, 'setTimeout').mockImplementation(resolve => resolve());
    // A zip holds the time it was made.
    jest.spyOn(Date, 'now').mockReturnValue(SESSION.startedAt);
  });

  test.each([
    ['a GPX export', 3000, bytesOf(RECORDS[0], 'gpx', SESSION)],
    ['TCX', 1000, WRITERS.TCX(FIXES)],
    ['FIT', 2000, WRITERS.FIT(FIXES), withoutCrc],
    ['Slopes’ fixes', 1000, ...inZip(slopesFiles(FIXES), 'GPS.csv')],
    ['a Ski Tracks file', 1000, WRITERS['Ski Tracks'](FIXES)],
    ['gzip', 1000, gzipSync(gpxOf(FIXES), { mtime: 0 })],
    ['a zip within a zip', 1000, ...inZip({ inner: zipOf(STRAVA, 0) }, 'inner')],
  ])('mutations of %s', (...[, count, file, pack]) =>
    survives(file, share * count, isSaneTrack, pack),
  );

  test.each([
    ['Ski Tracks’ pressures', inZip(skiTracksFiles(FIXES), 'RelativeAltitudeSensor.csv')],
    ['Slopes’ metadata', inZip(slopesFiles(FIXES), 'Metadata.xml')],
    ['Strava’s list', inZip(STRAVA, 'activities.csv')],
  ])('mutations of %s cost no track', async (_, [file, pack]) => {
    const importing = fc.asyncProperty(anyEdits, async edits => {
      const rig = transferRig();
      await rig.importBytes(pack(mutated(file, edits)));
      isSaneTrack(await rig.records());
    });
    await fc.assert(importing, { numRuns: share * 300 });
  });

  test('mutations of a JSON export', () =>
    survives(bytesOf(RECORDS[0], 'json', SESSION), share * 3000, isSane));

  test('mutations of a version 1 export', () =>
    survives(FILES.shortWithFall, share * 2000, isSane));

  test('mutations of a zip restore each run unchanged, or name a failure', async () => {
    const rig = transferRig();
    await rig.archive.saveSession(SESSION);
    for (const record of RECORDS) await rig.archive.save(record);
    await survives(await rig.zipOfAll('json'), share * 2000, (records, failures) => {
      expect(RECORDS).toEqual(expect.arrayContaining(records));
      expect(records.length + failures.length).toBeGreaterThanOrEqual(RECORDS.length);
    });
  });
}
