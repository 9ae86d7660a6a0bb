// Kills the app and fills the disk at every write of the first launch on a phone of release 1.0.
import { strFromU8, unzipSync } from 'fflate';

import { faultyStore } from '~test/faultyStore';
import { expectUpgraded, recordOfFile } from '~test/firstRelease';
import { LABEL, STORED, ZIPS } from '~test/firstReleasePhone';
import { expectAmong, found, foundAfterRebuild, launch, mishapsOf } from '~test/mishaps';

import { createArchive } from './archive';
import { FORMAT_KEY } from './keys';

const BEFORE = new Map(Object.entries(STORED));
const BACKED_UP = Object.entries(unzipSync(ZIPS.JSON))
  .filter(([name]) => name.endsWith('.json'))
  .map(([, bytes]) => recordOfFile(strFromU8(bytes)));

/** A session that found no room goes on standing in for these. */
const isOptional = key => /^ski\/(pupil|open)\//.test(key);

async function migrated(faults = {}) {
  const disk = Object.assign(faultyStore(new Map(BEFORE)), faults);
  const archive = createArchive(disk.store);
  const failure = await archive
    .open()
    .then(() => archive.tidy())
    .catch(error => error);
  return { disk, archive, failure };
}

test('undisturbed, it keeps all that release 1.0 then exported', async () => {
  const archive = await launch(faultyStore(new Map(BEFORE)));
  const { fall } = await archive.alert();
  await archive.setFallOutcome(fall.runId, fall.id, 'ok');
  expect((await archive.newest(Infinity)).runs).toHaveLength(14);
  for (const original of BACKED_UP) expectUpgraded(await archive.read(original.run.id), original);
  expect(await archive.pupils()).toMatchObject([
    { name: LABEL, lessonCount: 2 },
    { name: '', lessonCount: 1 },
  ]);
});

test('nothing is lost, and the next launch finishes it', async () => {
  const rehearsal = (await migrated()).disk;
  const after = await found(rehearsal.values, isOptional);
  expect(rehearsal.writes).toBeGreaterThan(100);
  expectAmong([after], await foundAfterRebuild(rehearsal.values, isOptional), 'rebuilt');

  for (const [mishap, faults] of mishapsOf(rehearsal)) {
    const { disk, archive, failure } = await migrated(faults);
    // Release 1.0 refuses any higher number, so it never meets a value that it would misread.
    if (disk.values.get(FORMAT_KEY) === '1') {
      expect([...disk.values].filter(([key, text]) => text !== BEFORE.get(key))).toEqual([]);
    }
    if (!('changesLeft' in faults)) {
      const { runs } = await archive.newest(Infinity);
      expect([mishap, failure, runs.length]).toEqual([mishap, undefined, BACKED_UP.length]);
    }
    expectAmong([after], await found(disk.values, isOptional), mishap);
  }
});
