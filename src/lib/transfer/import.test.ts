import { strToU8, unzipSync, zipSync } from 'fflate';

import { replay } from '~/lib/replay/replay';
import { SCENARIOS } from '~/sim/scenarios';
import { DAY_MS } from '~/util/time';
import { sizeOf } from '~test/faultyStore';
import * as firstRelease from '~test/firstRelease';
import { bytesOf, idOf, lesson, sampleRun, textOf } from '~test/runFiles';
import { FIRST_DAY, MORNING } from '~test/storedRuns';
import { gpxOf, later, skiedFixes, WRITERS, zipOf } from '~test/trackFiles';
import { cancelledAt, pickedFile, quietJob, transferRig } from '~test/transferRig';

const SESSION = lesson('<b>& =1+1');
const RECORDS = [
  sampleRun(0, 300),
  sampleRun(1, 30, { sessionId: SESSION.id }),
  sampleRun(2, 30, { sessionId: SESSION.id, mode: 'indoor', facilityId: 'HALL' }),
  sampleRun(3, 4, { state: 'discarded', score: null, subscores: null }),
];
const GPX = bytesOf(RECORDS[0], 'gpx');
const uncounted = record => ({ ...record, run: { ...record.run, countsTowardLimit: false } });

async function backupOf(records, format = 'json') {
  const rig = transferRig();
  await rig.archive.saveSession(SESSION);
  for (const record of records) await rig.archive.save(record);
  return rig.zipOfAll(format);
}

let backup;
beforeAll(async () => (backup = await backupOf(RECORDS)));

describe('a GPX file', () => {
  test('becomes one unscored run that does not count toward the limit', async () => {
    const rig = transferRig();
    const { status, added } = await rig.importBytes(GPX);
    const [{ run, points }, ...others] = await rig.records();
    expect([status, added, others]).toEqual(['imported', [run], []]);
    expect(run).toMatchObject({ mode: 'imported', score: null, utcOffsetMin: 60 });
    expect(points.map(point => point.t)).toEqual(RECORDS[0].points.map(point => point.t));
    expect(await rig.archive.countedOn(FIRST_DAY)).toBe(0);
    expect(rig.device.picked[0].discarded).toBe(true);
  });

  test('makes one run however often, and in whatever encoding, it is imported', async () => {
    const rig = transferRig();
    await rig.importBytes(GPX);
    const again = Buffer.from(`\uFEFF${textOf(RECORDS[0], 'gpx')}`, 'utf16le');
    expect(await rig.importBytes(again)).toEqual({
      status: 'imported',
      added: [],
      duplicates: 1,
      repaired: 0,
      pupils: 0,
      leftOut: 0,
      failures: [],
      days: [{ day: FIRST_DAY, changed: false }],
    });
  });

  test("is not taken for a friend's track of the same seconds", async () => {
    const rig = transferRig();
    const points = RECORDS[0].points.map(point => ({ ...point, lon: point.lon + 0.1 }));
    await rig.importBytes(GPX);
    await rig.importBytes(bytesOf({ ...RECORDS[0], points }, 'gpx'));
    expect(await rig.records()).toHaveLength(2);
  });
});

describe('a backup', () => {
  test('restores every run whole, with its session, on a new phone', async () => {
    const rig = transferRig();
    const progress = [];
    await rig.importBytes(backup, { ...quietJob(), onProgress: done => progress.push(done) });
    expect(await rig.records()).toEqual(RECORDS.map(uncounted));
    const { session } = await rig.archive.session(SESSION.id);
    expect(session).toEqual({ ...SESSION, runIds: [idOf(1), idOf(2)] });
    expect(await rig.archive.countedOn(FIRST_DAY)).toBe(0);
    expect(progress).toEqual(progress.toSorted((a, b) => a - b));
    expect(progress.at(-1)).toBe(1);
  });

  test.each(['carver', 'fall', 'indoorDescent'])('restores the recorded run %s', async name => {
    const options = name === 'indoorDescent' ? { indoorDropM: 80 } : {};
    const [record] = await replay(SCENARIOS[name](MORNING), options);
    const rig = transferRig();
    await rig.importBytes(bytesOf(record, 'json'));
    expect(await rig.records()).toEqual([uncounted(record)]);
  });

  test('of release 1.0 restores every run unchanged, with segments', async () => {
    const rig = transferRig();
    await rig.importBytes(firstRelease.BACKUP);
    const originals = Object.values(firstRelease.RECORDS).map(uncounted);
    const records = await rig.records();
    expect(records).toHaveLength(originals.length);
    records.forEach((record, i) => firstRelease.expectUpgraded(record, originals[i]));
  });

  test('never overwrites a stored run or session', async () => {
    const rig = transferRig();
    const stored = sampleRun(1, 50, { score: 12 });
    await rig.archive.save(stored);
    await rig.archive.saveSession(lesson('Renamed'));
    expect(await rig.importBytes(backup)).toMatchObject({ added: { length: 3 }, duplicates: 1 });
    expect(await rig.archive.read(idOf(1))).toEqual(stored);
    expect((await rig.archive.session(SESSION.id)).session.pupilLabel).toBe('Renamed');
  });

  test.each([0, 9])('restores after it was unpacked and zipped again at level %i', async level => {
    const folder = { ...unzipSync(backup), 'notes.json': strToU8('{}') };
    const shadows = { '._run-20260110-0900.json': strToU8('"offline-ski-coach"') };
    const rig = transferRig();
    await rig.importBytes(zipSync({ Läufe: folder, __MACOSX: shadows }, { level }));
    expect(await rig.records()).toEqual(RECORDS.map(uncounted));
  });

  test('restores from a zip after a script has renamed and reordered it', async () => {
    const fields = Object.entries(JSON.parse(textOf(RECORDS[0], 'json'))).toReversed();
    const rig = transferRig();
    await rig.importBytes(zipSync({ monday: strToU8(JSON.stringify(Object.fromEntries(fields))) }));
    expect(await rig.records()).toEqual([uncounted(RECORDS[0])]);
  });

  test('is no bomb, even of a run whose rows hold nothing but the time', async () => {
    const blank = { lat: null, lon: null, altM: null, speedMs: null, pressureHpa: null };
    const row = i => ({ ...blank, t: MORNING + i * 1000, phase: 'stopped', afterGap: false });
    const record = { ...sampleRun(0, 1), points: Array.from({ length: 10_000 }, (_, i) => row(i)) };
    const zip = zipSync({ 'run.json': bytesOf(record, 'json') }, { level: 9 });
    expect((await transferRig().importBytes(zip)).added).toHaveLength(1);
  });
});

const withFile = (name, bytes) => zipSync({ [name]: bytes, ...unzipSync(backup) });
/** Still valid JSON and a valid run: only the CRC can tell. */
const withAlteredScore = () => {
  const zip = Buffer.from(zipSync(unzipSync(backup), { level: 0 }));
  zip.write('"score":71', zip.indexOf('"score":70'));
  return zip;
};
const failuresOf = ({ failures }) => failures.map(({ file, error }) => `${file}: ${error.message}`);

test.each([
  ['Unreadable GPX: the file is cut short', () => GPX.subarray(0, 9000)],
  ['Unreadable GPX: this is not a GPX', () => strToU8('{"type":"FeatureCollection"}')],
  ['Unreadable GPX: this archive holds no track', () => backupOf(RECORDS, 'csv')],
  ['Restore failed: the file is cut short', () => backup.subarray(0, -100)],
])('%s, and nothing is stored', async (message, make) => {
  const rig = transferRig();
  expect(failuresOf(await rig.importBytes(await make()))).toEqual([
    expect.stringContaining(message),
  ]);
  expect(rig.disk.changes).toBe(0);
  expect(rig.device.picked[0].discarded).toBe(true);
});

test.each([
  [
    'file/last.json: Restore failed: the file is cut short',
    () => withFile('last.json', bytesOf(sampleRun(9), 'json').slice(0, -9)),
    RECORDS,
  ],
  [
    'file/run-20260110-0900.json: Restore failed: the file is damaged',
    withAlteredScore,
    RECORDS.slice(1),
  ],
])('%s, and the good entries are restored', async (message, make, records) => {
  const rig = transferRig();
  expect(failuresOf(await rig.importBytes(make()))).toEqual([message]);
  expect(await rig.records()).toEqual(records.map(uncounted));
});

test('names, notes and piste names go to a new phone with the runs', async () => {
  const old = transferRig();
  const [run] = (await old.importBytes(gpxOf(skiedFixes(700)))).added;
  await old.archive.setDayNote(FIRST_DAY, { name: 'Powder', note: '=1+1' });
  await old.archive.namePiste({ runId: run.id, t: run.startedAt + 100_000 }, 'Red 7');
  const rig = transferRig();
  await rig.importBytes(await old.zipOfAll('json'));
  expect((await rig.archive.day(FIRST_DAY)).note).toEqual({ name: 'Powder', note: '=1+1' });
  expect(Object.values(await rig.archive.pisteNames(run.id))).toContain('Red 7');
});

describe('several files at once', () => {
  const FIXES = skiedFixes(300);
  const dayNumber = i => later(FIXES, i * DAY_MS);

  test('give one report, and a bad one stops no other', async () => {
    const rig = transferRig();
    await rig.archive.save(sampleRun(0, 30, { startedAt: MORNING + DAY_MS + 3_600_000 }));
    await rig.archive.setDayNote(FIRST_DAY + 1, { name: 'Mine', note: '' });
    const gone = { ...pickedFile('gone'), open: () => Promise.reject(new Error('No such file')) };
    const files = Object.entries({
      'a.gpx': gpxOf(FIXES, { name: 'First tracks' }),
      'half.gpx': GPX.subarray(0, 9000),
      'all.zip': zipOf({
        'again.fit': WRITERS.FIT(FIXES),
        'run.gpx': gpxOf(dayNumber(2), { type: 'running' }),
        'b.gpx': gpxOf(dayNumber(1), { name: 'Theirs' }),
      }),
    }).map(entry => pickedFile(...entry));

    const report = await rig.transfer.importOpened([gone, ...files], quietJob());
    expect(report).toMatchObject({ added: { length: 2 }, duplicates: 1, leftOut: 1 });
    expect(report.days).toEqual([1, 0].map(i => ({ day: FIRST_DAY + i, changed: true })));
    expect(failuresOf(report)).toEqual([
      'gone: Unreadable file: the file could not be opened (No such file)',
      'half.gpx: Unreadable GPX: the file is cut short',
    ]);
    const nameOf = async day => (await rig.archive.day(day)).note.name;
    expect([await nameOf(FIRST_DAY), await nameOf(FIRST_DAY + 1)]).toEqual([
      'First tracks',
      'Mine',
    ]);
    expect(files.map(file => file.discarded)).toEqual([true, true, true]);
  });

  test('can be cancelled at any step, and leave nothing behind', async () => {
    const files = Object.fromEntries(
      Object.entries(WRITERS).map(([name, write], i) => [name, write(dayNumber(i))]),
    );
    const progress = [];
    await transferRig().importFiles(files, {
      ...quietJob(),
      onProgress: done => progress.push(done),
    });
    expect(Math.max(...progress.slice(1).map((done, i) => done - progress[i]))).toBeLessThan(0.15);
    for (const fraction of new Set(progress)) {
      const rig = transferRig();
      expect((await rig.importFiles(files, cancelledAt(fraction))).status).toBe('cancelled');
      expect([...rig.disk.values.keys()].filter(key => /run|detail|note/.test(key))).toEqual([]);
    }
  });

  test('can be cancelled while one is still being copied', async () => {
    const controller = new AbortController();
    const slow = {
      ...pickedFile('slow'),
      open: () => new Promise(() => setTimeout(() => controller.abort())),
    };
    const job = { onProgress() {}, signal: controller.signal };
    expect((await transferRig().transfer.importOpened([slow], job)).status).toBe('cancelled');
  });
});

test('closing the picker does nothing', async () => {
  const result = await transferRig().transfer.importPicked(quietJob());
  expect(result).toMatchObject({ status: 'cancelled', added: [], failures: [] });
});

test.each([0, 0.3, 0.8])('a restore cancelled at %f stores no run', async fraction => {
  const rig = transferRig();
  expect((await rig.importBytes(backup, cancelledAt(fraction))).status).toBe('cancelled');
  expect(await rig.records()).toEqual([]);
});

describe.each([
  ['a GPX import', () => GPX],
  ['a restore', () => backup],
])('%s', (_, file) => {
  const OWN = sampleRun(77);
  let before;
  let whole;
  beforeAll(async () => {
    const rig = transferRig();
    await rig.archive.save(OWN);
    before = new Map(rig.disk.values);
    rig.disk.changes = 0;
    await rig.importBytes(file());
    whole = { ...rig.disk, records: await rig.records() };
  });

  test('that fills the disk says so, and leaves History as it was', async () => {
    for (const share of [0, 0.2, 0.4, 0.6, 0.7]) {
      const rig = transferRig(new Map(before));
      rig.disk.capacity = sizeOf(before) + share * (sizeOf(whole.values) - sizeOf(before));
      await expect(rig.importBytes(file())).rejects.toMatchObject({ reason: 'diskFull' });
      expect(await rig.records()).toEqual([OWN]);
    }
  });

  test('killed at any write leaves only whole runs, and a second try completes it', async () => {
    for (let changes = 0; changes < whole.changes; changes++) {
      const killed = transferRig(new Map(before));
      killed.disk.changesLeft = changes;
      await killed.importBytes(file()).catch(() => {});

      const rig = transferRig(killed.disk.values);
      await rig.archive.open();
      const left = await rig.records();
      expect(left).toContainEqual(OWN);
      expect(whole.records).toEqual(expect.arrayContaining(left));
      for (const { run } of left.filter(record => record.run.sessionId)) {
        const { session } = await rig.archive.session(run.sessionId);
        expect(session.pupilLabel).toBe(SESSION.pupilLabel);
      }
      await rig.importBytes(file());
      expect(await rig.records()).toEqual(whole.records);
    }
  });
});
