// Kills the app and fills the disk at every write of each edit, and launches again.
import { DAY_MS, HOUR_MS, MINUTE_MS } from '~/util/time';
import { faultyStore } from '~test/faultyStore';
import { begin, pupilNamed } from '~test/lessons';
import { expectAmong, found, foundAfterRebuild, launch, mishapsOf } from '~test/mishaps';
import { FIRST_DAY, MORNING, withFall } from '~test/storedRuns';
import { shifted, skiDay } from '~test/winters';

const [ANNA, BEN] = [pupilNamed('Anna', 'Pflug'), pupilNamed('Ben')];
const skied = (id, pistes, ms, sessionId = null) => {
  const record = shifted(skiDay('', pistes), id, ms);
  return { ...record, run: { ...record.run, sessionId } };
};
const TODAY = withFall(skied('today', [0, 1], 0));
const [FIRST, LIFT, SECOND] = TODAY.segments;
const EARLIER = skied('earlier', [0, 2], -DAY_MS);
/** It begins four minutes before midnight. */
const LATE = skied('late', [1, 1], 3 * DAY_MS - 9 * HOUR_MS - 4 * MINUTE_MS);
const RECORDING = skied('recording', [0], 5 * DAY_MS);
const trimFrom = ({ run, segments }) => ({
  type: 'trim',
  startT: segments[2].startT,
  endT: run.endedAt,
});
const on = ({ run }, { startT }) => ({ runId: run.id, t: startT + MINUTE_MS });

async function winter() {
  const disk = faultyStore();
  const archive = await launch(disk);
  for (const record of [EARLIER, TODAY, LATE]) await archive.save(record);
  await archive.correct('earlier', { ...EARLIER.segments[1], type: 'kind', kind: 'walk' });
  await begin(archive, 'anna', ANNA, 1);
  await archive.save(skied('anna0', [3], HOUR_MS, 'anna'));
  await archive.save(skied('anna1', [3], 2 * HOUR_MS, 'anna'));
  await archive.endSession('anna');
  await archive.saveLearner(ANNA.id, { shownStage: 'snowplough' });
  await begin(archive, 'ben', BEN, 3);
  await archive.save(skied('ben0', [2], 3 * HOUR_MS, 'ben'));
  await archive.endSession('ben');
  for (const day of [-1, 0, 2]) {
    await archive.setDayNote(FIRST_DAY + day, { name: `Day ${day}`, note: 'Fog' });
  }
  await archive.namePiste(on(TODAY, FIRST), 'Red 7');
  await archive.namePiste(on(EARLIER, EARLIER.segments[2]), 'Blue 2');
  await archive.namePiste({ runId: 'anna0', t: MORNING + HOUR_MS + MINUTE_MS }, 'Nursery');
  return disk.values;
}

const kindOf = ({ startT, endT }, kind) => ({ type: 'kind', startT, endT, kind });
const EDITS = {
  'a lift made a descent': a => a.correct('today', kindOf(LIFT, 'descent')),
  'a descent made a walk': a => a.correct('today', kindOf(SECOND, 'walk')),
  'a second correction': a => a.correct('earlier', trimFrom(EARLIER)),
  'a trim past midnight': a => a.correct('late', trimFrom(LATE)),
  'an undo': a => a.undoCorrection('earlier'),
  "a fall's answer": a => a.setFallOutcome('today', 'today-fall', 'ok'),
  "a day's name and note": a => a.setDayNote(FIRST_DAY, { name: 'Ischgl', note: 'Sun' }),
  'a note emptied': a => a.setDayNote(FIRST_DAY, { name: '', note: '' }),
  'a piste named': a => a.namePiste(on(TODAY, SECOND), 'Black 1'),
  'a piste renamed': a => a.namePiste(on(TODAY, FIRST), 'Red 8'),
  "a piste's name removed": a => a.namePiste(on(TODAY, FIRST), ''),
  'a run moved into a lesson': a => a.moveRun('today', ANNA.id),
  'a corrected run moved into a new lesson': a => a.moveRun('earlier', BEN.id),
  "a pupil's last run moved to another": a => a.moveRun('ben0', ANNA.id),
  'a run moved to the owner': a => a.moveRun('anna0', null),
  'a run deleted, whose piste another has': a => a.remove('today'),
  "a day's only run deleted": a => a.remove('earlier'),
  "a pupil's last run deleted": a => a.remove('ben0'),
  'a pupil removed': a => a.removePupil(ANNA.id),
  "a pupil's name and notes": a => a.savePupil({ ...ANNA, name: 'Anne', notes: 'Parallel' }),
  'a new pupil': a => a.savePupil(pupilNamed('Cleo', 'Nervous')),
};
/** An edit of several steps may be left after any of them. */
const HALFWAY = {
  'a pupil removed': a => a.remove('anna0'),
};

let values;
beforeAll(async () => {
  values = await winter();
});

/** A run is being recorded meanwhile. Faults begin with the edit, and writes count from there. */
async function edited(edit, faults = {}) {
  const disk = faultyStore(new Map(values));
  const archive = await launch(disk);
  await archive.checkpoint(RECORDING);
  Object.assign(disk, { changes: 0, writes: 0 }, faults);
  const done = await edit(archive).then(
    () => true,
    () => false,
  );
  return { disk, archive, done };
}

test.each(Object.keys(EDITS))('%s is made or not, and can be made again', async name => {
  const edit = EDITS[name];
  const rehearsal = await edited(edit);
  const before = await found((await edited(async () => {})).disk.values);
  const after = await found(rehearsal.disk.values);
  const halfway = HALFWAY[name] ? [await found((await edited(HALFWAY[name])).disk.values)] : [];
  expect(rehearsal.done).toBe(true);
  expect(after).not.toBe(before);
  expectAmong([after], await foundAfterRebuild(rehearsal.disk.values), 'rebuilt');

  for (const [mishap, faults] of mishapsOf(rehearsal.disk)) {
    const { disk, archive, done } = await edited(edit, faults);
    const killed = 'changesLeft' in faults;
    const state = await found(disk.values);
    // What the screen has said of it must be true.
    expectAmong(done ? [after] : [before, ...halfway, ...(killed ? [after] : [])], state, mishap);

    // A full disk is mended while the app stays open, with whatever it has in memory.
    disk.isFullAt = () => false;
    const next = killed ? await launch(faultyStore(disk.values)) : archive;
    await (state === after ? next.tidy() : edit(next));
    expectAmong([after], await found(disk.values), `${mishap}, and then again`);
  }
});
