import { parse } from 'csv-parse/sync';
import { strFromU8, unzipSync } from 'fflate';

import { RECORDS, skiedStore } from '~test/firstRelease';
import { idOf, lesson, sampleRun, textOf, withoutPositions } from '~test/runFiles';
import { MORNING } from '~test/storedRuns';
import { cancelledAt, quietJob, transferRig } from '~test/transferRig';

async function rigWith(...records) {
  const rig = transferRig();
  for (const record of records) await rig.archive.save(record);
  return rig;
}

function textsIn(zip) {
  const entries = Object.entries(unzipSync(zip));
  return Object.fromEntries(entries.map(([name, bytes]) => [name, Buffer.from(bytes).toString()]));
}
const summaryOf = files => parse(files['summary.csv'], { columns: true });
const states = rig => rig.device.created.map(file => file.state);

/** Spoils the stored values of a run whose keys hold `part`. */
function damage({ disk }, id, part) {
  const keys = [...disk.values.keys()].filter(key => key.includes(id) && key.includes(part));
  expect(keys).not.toEqual([]);
  for (const key of keys) disk.values.set(key, 'scribble');
}

test('one run goes to the share sheet with its session', async () => {
  const session = lesson('Lena');
  const record = sampleRun(0, 600, { sessionId: session.id });
  const { archive, transfer, device } = await rigWith(record);
  await archive.saveSession(session);

  expect(await transfer.shareRun(idOf(0), 'gpx', quietJob())).toEqual({
    status: 'shared',
    skipped: 0,
    partial: 0,
  });
  const [file] = device.created;
  expect(file).toMatchObject({ name: 'run-20260110-0900.gpx', state: 'shared' });
  expect(strFromU8(file.bytes())).toBe(textOf(record, 'gpx', session));
});

test('the zip has a file a run, distinct within a minute, and a summary row for each', async () => {
  const records = [0, 1, 2].map(n => sampleRun(n, 30, { startedAt: MORNING + n * 20_000 }));
  const rig = await rigWith(...records, sampleRun(3));
  const files = textsIn(await rig.zipOfAll('csv'));
  const names = ['0900', '0900-2', '0900-3', '0903'].map(stamp => `run-20260110-${stamp}.csv`);

  expect(rig.device.created[0].name).toMatch(/^ski-runs-\d{8}-\d{4}\.zip$/);
  expect(Object.keys(files)).toEqual([...names, 'summary.csv', 'descents.csv']);
  expect(files[names[0]]).toBe(textOf(records[0], 'csv'));
  expect(summaryOf(files).map(row => [row.file, row.run_id])).toEqual(
    names.map((name, n) => [name, idOf(n)]),
  );
});

test('the summary has the figures of a run, and its pupil as text', async () => {
  const session = lesson('=1+1');
  const rig = await rigWith(sampleRun(0, 30, { sessionId: session.id }));
  await rig.archive.saveSession(session);
  const row = `run-20260110-0900.csv|${idOf(0)}|2026-01-10T08:00:00.000Z|2026-01-10 09:00:00|outdoor|finished||30|175|`;
  const end = `|15|1|70|72|68||75|66|${session.id}|'=1+1|1|skidded`;

  const [standard] = summaryOf(textsIn(await rig.zipOfAll('csv')));
  expect(Object.values(standard).join('|')).toBe(`${row}1834|412|16.4|10.2${end}`);
  const excel = textsIn(await rig.zipOfAll('csv-excel'))['summary.csv'];
  expect(excel[0]).toBe('\uFEFF');
  expect(parse(excel, { delimiter: ';' })[1].join('|')).toBe(`${row}1834|412|16,4|10,2${end}`);
});

test('descents.csv has a row a descent, with its own figures and scores', async () => {
  const day = sampleRun(0, 700);
  day.segments[2].score = 81;
  const rig = await rigWith(day, sampleRun(20));
  const [header, ...rows] = textsIn(await rig.zipOfAll('json'))
    ['descents.csv'].trimEnd()
    .split('\r\n');
  expect(header).toBe(
    'file,run_id,descent,start_utc,start_local,duration_s,moving_s,distance_m,vertical_m,max_speed_m_s,avg_speed_m_s,turns,' +
      'score,edge_control,turn_quality,rhythm,balance,speed_control,score_version,session_id,pupil,style',
  );
  expect(rows.map(row => row.split(',')[2])).toEqual(['1', '2', '3']);
  expect(rows[1]).toBe(
    `run-20260110-0900.json,${idOf(0)},2,2026-01-10T08:10:00.000Z,2026-01-10 09:10:00,100,87,917,206,16.4,10.2,100,81,72,68,,75,66,2,,,skidded`,
  );
});

test('descents are numbered through their day or lesson in every format, as on screen', async () => {
  const session = lesson('Lena');
  const rig = await rigWith(
    sampleRun(0, 700),
    sampleRun(20, 30, { sessionId: session.id }),
    sampleRun(30, 700),
    sampleRun(24 * 60),
  );
  await rig.archive.saveSession(session);
  const table = parse(textsIn(await rig.zipOfAll('csv'))['descents.csv'], { columns: true });
  expect(table.map(row => +row.descent)).toEqual([1, 2, 1, 3, 4, 1]);

  const shared = async format => {
    await rig.transfer.shareRun(idOf(30), format, quietJob());
    return strFromU8(rig.device.created.at(-1).bytes());
  };
  const distinct = numbers => [...new Set(numbers.filter(Boolean).map(Number))];
  const { segments, turns } = JSON.parse(await shared('json')).run;
  expect(distinct(segments.map(({ number }) => number))).toEqual([3, 4]);
  expect(distinct(turns.map(({ descent }) => descent))).toEqual([3, 4]);
  const rows = parse(await shared('csv'), { columns: true });
  expect(distinct(rows.map(({ descent }) => descent))).toEqual([3, 4]);
  expect(distinct((await shared('gpx')).match(/(?<= number=")\d+/g))).toEqual([3, 4]);
});

test.each(['summary.csv', 'descents.csv'])('%s leaves unmeasured figures empty', async file => {
  const figures = [
    'moving_s',
    'distance_m',
    'vertical_m',
    'max_speed_m_s',
    'avg_speed_m_s',
    'turns',
  ];
  const only = (name, n) =>
    sampleRun(n, 30, { measured: { speed: false, vertical: false, turns: false, [name]: true } });
  const rig = await rigWith(...['speed', 'vertical', 'turns'].map(only));
  const rows = parse(textsIn(await rig.zipOfAll('csv'))[file], { columns: true });
  expect(rows.map(row => figures.map(name => row[name]).join())).toEqual([
    '175,1834,,16.4,10.2,',
    ',,412,,,',
    ',,,,,15',
  ]);
});

test('the summary counts the descents of a run that release 1.0 stored', async () => {
  const rows = summaryOf(textsIn(await transferRig(skiedStore().values).zipOfAll('csv')));
  const rowOf = ({ run }) => rows.find(row => row.run_id === run.id);
  expect(rowOf(RECORDS.withLift).descents).toBe('2');
  expect(rowOf(RECORDS.noLocation)).toMatchObject({
    distance_m: '',
    max_speed_m_s: '',
    turns: '12',
  });
});

test('a run without positions joins a GPX zip as CSV', async () => {
  const rig = await rigWith(sampleRun(0), withoutPositions(sampleRun(1)));
  expect(Object.keys(textsIn(await rig.zipOfAll('gpx')))).toEqual([
    'run-20260110-0900.gpx',
    'run-20260110-0901.csv',
    'summary.csv',
    'descents.csv',
  ]);
});

test('a run that is deleted during an export is not reported as damaged', async () => {
  const rig = transferRig();
  for (const n of [0, 1, 2]) await rig.archive.save(sampleRun(n));
  const deleting = { ...quietJob(), onProgress: () => void rig.archive.remove(idOf(1)) };
  expect(await rig.transfer.shareAll('csv', deleting)).toEqual({
    status: 'shared',
    skipped: 0,
    partial: 0,
  });
  const summary = strFromU8(unzipSync(rig.device.created[0].bytes())['summary.csv']);
  expect(parse(summary, { columns: true }).map(row => row.run_id)).toEqual([idOf(0), idOf(2)]);
  expect((await rig.transfer.shareRun(idOf(1), 'csv', quietJob())).status).toBe('cancelled');
});

test('damaged runs are counted and do not stop the others', async () => {
  const rig = await rigWith(sampleRun(0), sampleRun(1), sampleRun(2));
  damage(rig, idOf(0), 'points');
  damage(rig, idOf(1), '');

  expect(await rig.transfer.shareAll('json', quietJob())).toEqual({
    status: 'shared',
    skipped: 1,
    partial: 1,
  });
  const files = textsIn(rig.device.created[0].bytes());
  const names = ['run-20260110-0900-partial.json', 'run-20260110-0902.json'];
  expect(Object.keys(files)).toEqual([...names, 'summary.csv', 'descents.csv']);
  expect(summaryOf(files).map(row => row.file)).toEqual(names);
  await expect(rig.transfer.shareRun(idOf(1), 'csv', quietJob())).rejects.toMatchObject({
    kind: 'export',
    reason: 'damagedRun',
  });
});

test('each run is written out before the next is read', async () => {
  const rig = await rigWith(...[0, 1, 2, 3].map(n => sampleRun(n)));
  const { read } = rig.archive;
  const filesWritten = [];
  rig.archive.read = id => {
    filesWritten.push(
      rig.device.created[0].bytes().toString('latin1').split('PK\x07\x08').length - 1,
    );
    return read(id);
  };
  await rig.zipOfAll('json');
  expect(filesWritten).toEqual([0, 1, 2, 3]);
});

describe.each([
  ['one run', (rig, job) => rig.transfer.shareRun(idOf(0), 'csv', job)],
  ['all runs', (rig, job) => rig.transfer.shareAll('csv', job)],
])('exporting %s', (_, share) => {
  let rig;
  beforeEach(async () => (rig = await rigWith(sampleRun(0, 1500), sampleRun(1))));

  test('shows progress that rises to 1, and lets timers run meanwhile', async () => {
    const seen = [];
    setTimeout(() => seen.push('timer'), 0);
    await share(rig, { ...quietJob(), onProgress: fraction => seen.push(fraction) });
    const fractions = seen.filter(value => value !== 'timer');
    expect(seen.slice(0, -1)).toContain('timer');
    expect(new Set(fractions).size).toBeGreaterThan(5);
    expect(fractions).toEqual(fractions.toSorted((a, b) => a - b));
    expect(fractions.at(-1)).toBe(1);
  });

  test.each([0, 0.3, 1])('can be cancelled at %f, leaving no file', async fraction => {
    expect((await share(rig, cancelledAt(fraction))).status).toBe('cancelled');
    expect(states(rig)).toEqual(['discarded']);
  });

  test('ignores a second tap', async () => {
    const results = await Promise.all([
      share(rig, quietJob()),
      share(rig, quietJob()),
      rig.transfer.importPicked(quietJob()),
    ]);
    expect(results.map(result => result.status)).toEqual(['shared', 'busy', 'busy']);
    expect(states(rig)).toEqual(['shared']);
  });

  test('names a full disk, removes its file, and works again with room', async () => {
    rig.device.freeBytes = 20_000;
    await expect(share(rig, quietJob())).rejects.toMatchObject({ reason: 'diskFull' });
    rig.device.freeBytes = Infinity;
    await share(rig, quietJob());
    expect(states(rig)).toEqual(['discarded', 'shared']);
  });

  test('names a missing share sheet before any work', async () => {
    rig.device.canShare = false;
    await expect(share(rig, quietJob())).rejects.toMatchObject({ reason: 'noShareSheet' });
    expect(states(rig)).toEqual([]);
  });

  test('names a share sheet that does not open', async () => {
    const { create } = rig.files;
    rig.files.create = (...args) => ({
      ...create(...args),
      share: () => Promise.reject(new Error()),
    });
    await expect(share(rig, quietJob())).rejects.toMatchObject({ reason: 'noShareSheet' });
    expect(states(rig)).toEqual(['discarded']);
  });
});

test('an empty History makes no zip', async () => {
  await expect(transferRig().zipOfAll('csv')).rejects.toThrow('Export failed: there are no runs');
});
