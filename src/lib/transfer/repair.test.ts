import { parse } from 'csv-parse/sync';
import * as fc from 'fast-check';

import { withCorrection } from '~/engine/run/correct';
import { NewerFormatError } from '~/lib/storage/errors';
import { errorText } from '~/lib/text/errorText';
import { sizeOf } from '~test/faultyStore';
import { RECORDS, skiedStore } from '~test/firstRelease';
import { bytesOf, idOf, sampleRun } from '~test/runFiles';
import { upTo } from '~test/storedRuns';
import { quietJob, transferRig } from '~test/transferRig';

const ID = idOf(0);
const RUN = sampleRun(0, 2100);
const SHORT = sampleRun(0, 330);
const text = ({ run, segments, points, turns, falls, holes }) =>
  JSON.stringify([Object.entries(run).sort(), segments.length, points, turns, falls, holes]);
const chunk = name => `ski/detail/1.${name}/${ID}`;

async function saved() {
  const rig = transferRig();
  await rig.archive.save(RUN);
  return rig.disk.values;
}

/** Each checkpoint revises the last points and turns. */
async function killed() {
  const rig = transferRig();
  for (let s = 10; s < 330; s += 10) {
    const record = upTo(SHORT, s);
    const last = record.turns.at(-1);
    record.turns.push({ ...last, startT: last.endT + 50, endT: last.endT + 900 });
    record.points.push(...record.points.splice(-5).map(point => ({ ...point })));
    await rig.archive.checkpoint(record);
  }
  await rig.archive.checkpoint(SHORT);
  return rig.disk.values;
}

async function damaged(values, keys) {
  const rig = transferRig(new Map(values));
  for (const key of keys) rig.disk.values.set(key, 'scribble');
  await rig.archive.open();
  return rig;
}

async function exported(rig, format, id = ID) {
  const { partial } = await rig.transfer.shareRun(id, format, quietJob());
  const file = rig.device.created.at(-1);
  expect(file.name.includes('-partial.')).toBe(partial === 1);
  return file.bytes();
}

describe.each([
  ['a saved run', saved, ID],
  ['a killed recording', killed, ID],
  ['a run of release 1.0', () => skiedStore().values, RECORDS.withLift.run.id],
  ['a killed recording of release 1.0', () => skiedStore().values, RECORDS.cutOff.run.id],
])('%s with any one value damaged', (_, make, id) => {
  test('restores from its own export, which adds nothing to it, and a backup repairs it', async () => {
    const values = await make();
    const sound = await damaged(values, []);
    const [whole, backup] = [await sound.archive.read(id), await exported(sound, 'json', id)];
    let repairs = 0;
    for (const key of [...values.keys()].filter(owned => owned.endsWith(id))) {
      const rig = await damaged(values, [key]);
      const record = await rig.archive.read(id).catch(() => null);
      if (!record?.holes) continue;
      const partial = await exported(rig, 'json', id);
      const other = transferRig();
      await other.importBytes(partial);
      const uncounted = { ...record.run, countsTowardLimit: false };
      expect(text(await other.archive.read(id))).toBe(text({ ...record, run: uncounted }));
      for (const phone of [rig, sound]) {
        expect(await phone.importBytes(partial)).toMatchObject({ duplicates: 1, repaired: 0 });
      }

      expect(await rig.importBytes(backup)).toMatchObject({ added: [], repaired: 1 });
      const next = transferRig(rig.disk.values);
      expect(await next.archive.open()).toEqual([]);
      const { countsTowardLimit } = record.run;
      expect(text(await next.archive.read(id))).toBe(
        text({ ...whole, run: { ...whole.run, countsTowardLimit } }),
      );
      expect([...rig.disk.values.values()]).not.toContain('scribble');
      repairs++;
    }
    expect(repairs).toBeGreaterThan(1);
  });
});

test('a partial backup leaves only the holes that both have', async () => {
  const values = await saved();
  const keys = fc.subarray(
    [...values.keys()].filter(key => /points|turns|segments/.test(key)),
    { minLength: 1, maxLength: 4 },
  );
  await fc.assert(
    fc.asyncProperty(keys, keys, async (here, there) => {
      const rig = await damaged(values, here);
      const both = here.filter(key => there.includes(key));
      const { repaired } = await rig.importBytes(
        await exported(await damaged(values, there), 'json'),
      );
      expect(repaired).toBe(both.length < here.length ? 1 : 0);
      const best = await (await damaged(values, both)).archive.read(ID);
      const record = await rig.archive.read(ID);
      const times = ({ points, turns }) =>
        [points.map(({ t }) => t), turns.map(({ startT }) => startT)].join(' ');
      expect(times(record)).toBe(times(best));
      expect(record.segments).toEqual(best.segments);
      expect('holes' in record).toBe(both.length > 0);
    }),
    { numRuns: 15 },
  );
});

test('a repair keeps a later answer to a fall, and without room loses nothing', async () => {
  const rig = await damaged(await saved(), [chunk('points.1')]);
  await rig.archive.setFallOutcome(ID, RUN.falls[0].id, 'called');
  const before = await rig.archive.read(ID);
  rig.disk.capacity = sizeOf(rig.disk.values) + 20_000;
  await expect(rig.importBytes(bytesOf(RUN, 'json'))).rejects.toMatchObject({ reason: 'diskFull' });
  expect(text(await rig.archive.read(ID))).toBe(text(before));
  rig.disk.capacity = Infinity;
  await rig.importBytes(bytesOf(RUN, 'json'));
  expect(text(await rig.archive.read(ID))).toBe(text({ ...RUN, falls: before.falls }));
  expect(before.falls).toMatchObject([{ outcome: 'called' }]);
});

test('a repair keeps the corrections that were made since the backup', async () => {
  const trim = { type: 'trim', startT: RUN.run.startedAt + 600_000, endT: RUN.run.endedAt };
  const trimmed = withCorrection(RUN, trim);
  const sound = transferRig();
  await sound.archive.save(trimmed);
  const keys = [...sound.disk.values.keys()].filter(key => key.includes('points.0'));
  expect(keys).toHaveLength(2);
  for (const lost of [[keys[0]], [keys[1]], keys]) {
    const rig = await damaged(sound.disk.values, lost);
    expect(await rig.importBytes(bytesOf(RUN, 'json'))).toMatchObject({ repaired: 1 });
    const { corrected, ...record } = await rig.archive.read(ID);
    expect(text(record)).toBe(text(trimmed));
    expect([corrected.corrections, text(corrected.original)]).toEqual([[trim], text(RUN)]);
  }
});

test('GPX breaks its track at a hole, and CSV leaves lost segments empty', async () => {
  const rig = await damaged(await saved(), [chunk('points.1'), chunk('segments.0')]);
  expect((await exported(rig, 'gpx')).toString().match(/<trkseg>/g)).toHaveLength(2);
  const rows = parse(await exported(rig, 'csv'), { columns: true });
  expect(rows).toHaveLength(2100 - 1024);
  expect(new Set(rows.map(row => row.segment + row.descent))).toEqual(new Set(['']));
});

test('CSV names no segment for the time between two that remain', () => {
  const [first, lift, ...rest] = RUN.segments;
  const holes = [{ lost: 'segments', startT: lift.startT, endT: lift.endT }];
  const rows = parse(bytesOf({ ...RUN, segments: [first, ...rest], holes }, 'csv'), {
    columns: true,
  });
  expect([299, 300, 599, 601].map(s => rows[s].segment)).toEqual(['descent', '', '', 'descent']);
});

test('a newer format is named as the cause by import and by both exports', async () => {
  const { importBytes, transfer } = transferRig((await saved()).set('ski/format', '3'));
  for (const job of [
    () => importBytes(bytesOf(SHORT, 'json')),
    () => transfer.shareRun(ID, 'csv', quietJob()),
    () => transfer.shareAll('csv', quietJob()),
  ]) {
    await expect(job()).rejects.toThrow(NewerFormatError);
  }
  expect(errorText(new NewerFormatError(3), 'errors.write')).toMatch(/^A newer version/);
  expect(errorText(new Error('full'), 'errors.write')).toMatch(/Free some storage/);
});
