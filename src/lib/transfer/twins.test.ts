import { sum } from 'd3-array';
import * as fc from 'fast-check';

import { MINUTE_MS } from '~/util/time';
import { bytesOf, idOf, lesson, withoutPositions } from '~test/runFiles';
import { gpxOf, MORNING_T, skiedFixes, WRITERS } from '~test/trackFiles';
import { recordingOf, transferRig } from '~test/transferRig';

/** Three laps of 400 m. */
const DAY = skiedFixes(1800);
const minutes = (from, to) => DAY.slice(from * 60, to * 60);
/** As another receiver has them: some metres away, and every other second. */
const asWatchSawThem = fixes =>
  fixes.filter((_, i) => i % 2 === 1).map(fix => ({ ...fix, lat: fix.lat + 1e-4 }));

async function expectThreeLaps(rig) {
  const records = await rig.records();
  expect(sum(records, ({ run }) => run.verticalM) / 1200).toBeCloseTo(1, 1);
  return records.map(({ run }) => run.mode);
}

test('the same day in any formats, in any order, is one run', async () => {
  const files = Object.values(WRITERS).map((write, i) =>
    write(i % 2 ? asWatchSawThem(DAY) : DAY.slice(i)),
  );
  await fc.assert(
    fc.asyncProperty(fc.shuffledSubarray(files, { minLength: 2 }), async chosen => {
      const rig = transferRig();
      const report = await rig.importFiles({ ...chosen });
      expect(report).toMatchObject({ added: { length: 1 }, duplicates: chosen.length - 1 });
    }),
    { numRuns: 10 },
  );
});

test.each([
  ['as it is', record => record],
  ['without positions', withoutPositions],
])('a day that the app recorded %s is not imported again', async (_, change) => {
  const rig = transferRig();
  await rig.archive.save(change(recordingOf(DAY)));
  const report = await rig.importBytes(WRITERS.FIT(asWatchSawThem(DAY)));
  expect(report).toMatchObject({ added: [], duplicates: 1 });
});

test('the app’s own GPX zip adds nothing to its phone, and every run to another', async () => {
  const [old, rig] = [transferRig(), transferRig()];
  for (const n of [0, 1, 2]) await old.archive.save(recordingOf(minutes(10 * n, 10 * n + 10), n));
  const zip = await old.zipOfAll('gpx');
  expect(await old.importBytes(zip)).toMatchObject({ added: [], duplicates: 3, failures: [] });
  await rig.importBytes(zip);
  expect(await expectThreeLaps(rig)).toEqual(['imported', 'imported', 'imported']);
});

test('what a file has beyond a recording is imported, once', async () => {
  const rig = transferRig();
  await rig.archive.save(recordingOf(minutes(9, 19)));
  expect(await rig.importBytes(gpxOf(DAY))).toMatchObject({ added: { length: 2 }, duplicates: 1 });
  expect(await rig.importBytes(WRITERS.TCX(DAY))).toMatchObject({ added: [], duplicates: 1 });
  expect(await expectThreeLaps(rig)).toEqual(['imported', 'outdoor', 'imported']);
});

test('a pupil’s recording is not the skiing of the instructor beside them', async () => {
  const session = lesson('Lena');
  const pupils = recordingOf(minutes(9, 19), 0, { sessionId: session.id });
  const files = [bytesOf(pupils, 'json', session), gpxOf(asWatchSawThem(DAY))];
  for (const inOrder of [files, files.toReversed()]) {
    const rig = transferRig();
    for (const file of inOrder)
      expect(await rig.importBytes(file)).toMatchObject({ duplicates: 0 });
    expect(await rig.records()).toHaveLength(2);
  }
  const rig = transferRig();
  await rig.importBytes(files[0]);
  expect(await rig.importBytes(bytesOf(pupils, 'gpx'))).toMatchObject({ added: [], duplicates: 1 });
});

test('what was trimmed off a run does not come back', async () => {
  const rig = transferRig();
  const [{ id }] = (await rig.importBytes(gpxOf(DAY))).added;
  await rig.archive.correct(id, {
    type: 'trim',
    startT: MORNING_T,
    endT: MORNING_T + 10 * MINUTE_MS,
  });
  for (const write of [gpxOf, WRITERS.Slopes]) {
    expect(await rig.importBytes(write(DAY))).toMatchObject({ added: [], duplicates: 1 });
  }
});

describe('a backup', () => {
  test.each([
    [DAY, ['outdoor']],
    [minutes(9, 19), ['imported', 'outdoor', 'imported']],
  ])('of a recording takes the place of its imported copy (%#)', async (fixes, modes) => {
    const rig = transferRig();
    await rig.importBytes(gpxOf(asWatchSawThem(DAY), { name: 'Powder' }));
    const { days } = await rig.importBytes(bytesOf(recordingOf(fixes), 'json'));
    expect(await expectThreeLaps(rig)).toEqual(modes);
    expect((await rig.archive.day(days[0].day)).note.name).toBe('Powder');
  });

  test('takes that place at the second try, if a kill has left both', async () => {
    const rig = transferRig();
    await rig.importBytes(gpxOf(asWatchSawThem(DAY)));
    await rig.archive.save(recordingOf(DAY));
    await rig.importBytes(bytesOf(recordingOf(DAY), 'json'));
    expect(await expectThreeLaps(rig)).toEqual(['outdoor']);
  });

  test('that has holes leaves the copy, which may have what it lacks', async () => {
    const rig = transferRig();
    await rig.importBytes(gpxOf(asWatchSawThem(DAY)));
    const whole = recordingOf(DAY);
    const holes = [{ lost: 'points', startT: whole.points[99].t, endT: whole.run.endedAt }];
    await rig.importBytes(bytesOf({ ...whole, points: whole.points.slice(0, 100), holes }, 'json'));
    expect(await rig.records()).toHaveLength(2);
  });

  test('leaves a copy that was given to a pupil, and one that it has itself', async () => {
    const rig = transferRig();
    const [{ id }] = (await rig.importBytes(gpxOf(asWatchSawThem(DAY)))).added;
    await rig.archive.save(recordingOf(DAY));
    await rig.importBytes(await rig.zipOfAll('json'));
    await rig.archive.savePupil({ id: idOf(801), name: 'Lena', notes: '' });
    await rig.archive.moveRun(id, idOf(801));
    await rig.importBytes(bytesOf(recordingOf(DAY), 'json'));
    expect(await rig.records()).toHaveLength(2);
  });

  test('of an import adds nothing to the same day from another file', async () => {
    const rig = transferRig();
    await rig.importBytes(gpxOf(asWatchSawThem(DAY)));
    const report = await rig.importBytes(
      bytesOf(recordingOf(DAY, 0, { mode: 'imported' }), 'json'),
    );
    expect(report).toMatchObject({ added: [], duplicates: 1 });
  });
});
