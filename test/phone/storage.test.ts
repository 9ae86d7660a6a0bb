// A full disk, damage and a newer format, under the real recorder and adapters. Timers never fire.
import { simulate } from '~/sim/simulate';
import { DAY_MS } from '~/util/time';
import { FALL, settle, ski, stand } from '~test/recorderRig';
import { START_T } from './fakePhone';
import { recorderOn } from './recorderOn';

const TODAY = Math.floor(START_T / DAY_MS);
const real = name => jest.requireActual(`~/lib/${name}`);

async function skied(acts) {
  const crew = await recorderOn({ os: 'android' });
  const play = async more => {
    await crew.phone.setLocked(true);
    const rates = { accel: 50, gyro: 25 };
    await crew.phone.play(simulate({ acts: more, startT: crew.recorder.now(), rates }));
    await crew.keeper.tried();
    await crew.phone.setLocked(false);
  };
  await play(acts);
  return { ...crew, play, store: real('device/storage').keyValueStore };
}

/** The app as it comes up after a kill, on the same phone. */
async function relaunched({ recorder, store }) {
  await recorder.abandon();
  const archive = real('storage/archive').createArchive(store);
  const crew = real('assemble').assemble({
    feed: real('device/feed').feed,
    alarm: real('device/alarm').alarm,
    store,
    archive,
    tempo: { currentTempo: async () => null },
    isPro: () => true,
    utcOffsetMin: () => 0,
  });
  return { ...crew, archive, cutOff: await crew.launch().catch(error => error) };
}

const onDisk = async store => (await real('storage/archive').createArchive(store).newest(9)).runs;

async function hasResolved(promise) {
  let resolved = false;
  void promise.then(() => (resolved = true));
  await settle();
  return resolved;
}

/** Stop may wait for `written`, which is what these tests look at. */
async function stoppedOnFullDisk() {
  const crew = await skied([ski(14)]);
  crew.phone.diskFull = true;
  const tried = new Promise(resolve => crew.keeper.once('tried', resolve));
  void crew.recorder.stop();
  const record = await tried;
  await crew.recorder.watch();
  return { ...crew, record };
}

describe('a run that closes on a full disk', () => {
  test('is listed, read and counted, and saved once there is room', async () => {
    const { phone, archive, keeper, display, store, play, record } = await stoppedOnFullDisk();
    const { run } = record;
    const written = keeper.written();
    await play([stand(12)]);
    expect((await archive.newest(9)).runs).toEqual([run]);
    expect(await archive.read(run.id)).toEqual(record);
    expect(await archive.countedOn(TODAY)).toBe(1);
    expect([archive.isHeld(run.id), await hasResolved(written)]).toEqual([true, false]);

    phone.diskFull = false;
    await play([stand(12)]);
    expect([archive.isHeld(run.id), await hasResolved(written)]).toEqual([false, true]);
    expect(await onDisk(store)).toEqual([run]);
    expect(display.state.saveFailed).toBe(false);
  });

  test('can be deleted, which ends the retries', async () => {
    const { phone, archive, keeper, display, store, play, record } = await stoppedOnFullDisk();
    await archive.remove(record.run.id);
    await play([stand(12)]);
    expect(await hasResolved(keeper.written())).toBe(true);
    expect(display.state.saveFailed).toBe(false);
    phone.diskFull = false;
    await play([stand(12)]);
    expect(await onDisk(store)).toEqual([]);
    expect(await archive.countedOn(TODAY)).toBe(1);
  });

  test('is no longer waited for once dropped', async () => {
    const { keeper } = await stoppedOnFullDisk();
    const written = keeper.written();
    await keeper.drop();
    expect(await hasResolved(written)).toBe(true);
  });
});

test('a killed recording is listed on a full disk, and saved without another launch', async () => {
  const killed = await skied([ski(14)]);
  killed.phone.diskFull = true;
  const { archive, recorder, keeper, cutOff } = await relaunched(killed);
  expect(cutOff).toMatchObject([{ state: 'finished' }]);
  expect((await archive.newest(9)).runs).toEqual(cutOff);
  expect(await archive.countedOn(TODAY)).toBe(1);
  // Its checkpoint is on the disk.
  expect(await hasResolved(keeper.written())).toBe(true);

  await recorder.watch();
  killed.phone.diskFull = false;
  await killed.play([stand(12)]);
  await keeper.tried();
  expect(await onDisk(killed.store)).toEqual(cutOff);
});

test('a bad sheet of a killed recording costs a minute, and not its fall', async () => {
  const killed = await skied([ski(70), ...FALL]);
  const keys = await killed.store.getAllKeys();
  await killed.store.setItem(
    keys.find(key => key.includes('sheet.1')),
    'scribble',
  );
  const { archive, cutOff } = await relaunched(killed);
  const { run, points, falls, holes } = await archive.read(cutOff[0].id);
  expect(falls).toHaveLength(1);
  expect(holes.map(({ lost }) => lost).sort()).toEqual(['points', 'turns']);
  expect((run.endedAt - run.startedAt) / 1000 - points.length).toBeLessThan(64);
});

test('under a newer format a fall alerts, and nothing blames free space or waits for it', async () => {
  const before = await skied([]);
  await before.store.setItem('ski/format', '3');
  const { archive, recorder, alerts, keeper, display } = await relaunched(before);
  await expect(archive.ready()).rejects.toThrow('newer version');
  await recorder.watch();
  await before.play([stand(5), ...FALL]);
  await keeper.tried();
  expect(alerts.state.stage).toBe('countdown');
  expect(display.state.saveFailed).toBe(false);
  expect(await hasResolved(keeper.written())).toBe(true);
});
