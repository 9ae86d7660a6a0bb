// One Start and no Stop for 30 hours, over two midnights: the whole app, locked, with timers frozen.
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

import { simulate } from '~/sim/simulate';
import { deviceOffsetMin, HOUR_MS, localDay } from '~/util/time';
import { FALL, lift, OUTDOOR, ski, stand } from '~test/recorderRig';
import { appOn } from './appOn';
import { onDisk, SLOW_RATES } from './mishaps';

const START_T = new Date(2027, 0, 9, 19).getTime();
const FIRST_DAY = localDay(START_T, deviceOffsetMin(START_T));
const TURNS_A_LAP = 60;
/** The compiler's own growth, and the fake disk's keys. */
const SLACK_BYTES = 2e6;

/** Six take an hour. */
const lap = [
  ...[ski(TURNS_A_LAP, { turnS: 2.5, dropM: 300 }), stand(80)],
  ...[lift(360, 300), stand(10)],
];
const skiing = hours => Array.from({ length: 6 * hours }, () => lap).flat();
const rest = hours => [{ kind: 'rest', seconds: hours * 3600 }, stand(5)];
const FAINT = [stand(20), { kind: 'fall', peakG: 6 }, { kind: 'lie', seconds: 20 }, stand(5)];

setFlagsFromString('--expose-gc');
const gc = runInNewContext('gc');

function heapBytes() {
  gc();
  return process.memoryUsage().heapUsed;
}

/** What is stored is no part of the app's memory. */
function keepOffHeap(values) {
  const { get, set } = Map.prototype;
  values.set = (key, value) => set.call(values, key, Buffer.from(value));
  values.get = key => get.call(values, key)?.toString();
  values[Symbol.iterator] = function* () {
    for (const key of values.keys()) yield [key, values.get(key)];
  };
}

/** Each alert is answered after 10 s. `heap` is what is retained at each of `weighAt`, in hours. */
async function live(os, pro, acts, weighAt) {
  const app = await appOn(os, ({ phone, values }) => {
    phone.jumpTo(START_T);
    keepOffHeap(values);
  });
  const { phone, outputs, notifications, recorder, alerts } = app;
  const hour = () => Math.floor((phone.t - START_T) / HOUR_MS);
  const seen = { alerts: [], notices: [], heap: [] };
  alerts.on('changed', alert => {
    if (!alert || alert.now - alert.raisedAt !== 10_000) return;
    if (outputs.tones.length > 0 && notifications.fallOnLockScreen) seen.alerts.push(hour());
    void Promise.resolve().then(() => alerts.answer('ok'));
  });
  recorder.on('notice', async notice => {
    await phone.settle();
    const text = app.t(`notify.${notice}`);
    const told = [app.said(), notifications.log].every(all => all.at(-1).includes(text));
    seen.notices.push(`${hour()} ${notice}${told ? '' : ', untold'}`);
  });
  function* weighing(samples) {
    for (const sample of samples) {
      yield sample;
      if (hour() !== weighAt[seen.heap.length]) continue;
      for (const log of ['spoken', 'tones', 'toneVolumes', 'vibrations']) outputs[log].length = 0;
      seen.heap.push(heapBytes());
    }
  }
  app.changeSettings({ proUnlocked: pro, verbosity: 'detailed' });
  await recorder.start(OUTDOOR);
  await phone.setLocked(true);
  await phone.play(weighing(simulate({ startT: START_T, acts, rates: SLOW_RATES })));
  expect(hour()).toBe(30);
  const counts = () => Promise.all([0, 1, 2].map(day => app.archive.countedOn(FIRST_DAY + day)));
  return { app, counts, ...seen };
}

describe.each([
  ['free', 'ios', false],
  ['Pro', 'android', true],
])('%s, on %s', (_, os, pro) => {
  test('unbroken skiing is one whole run, and only its points and turns take memory', async () => {
    const acts = [...skiing(10), ...lap.slice(0, 1), ...FALL, ...lap.slice(1)];
    acts.push(...skiing(19.5), lap[0], ...FALL, ...lap.slice(1), ...skiing(0.5));
    const { app, counts, alerts, notices, heap } = await live(os, pro, acts, [2, 30]);
    expect({ alerts, notices }).toEqual({ alerts: [10, 29], notices: [] });
    // Not awaited as it is, which would keep the run in this function's frame.
    await app.recorder.stop().then(() => {});
    await app.phone.wait(1000);
    const stoppedBytes = heapBytes();
    expect(app.phone).toMatchObject({ sensorsOn: false, serviceOn: false, locates: false });
    expect(await counts()).toEqual([1, 0, 0]);

    const [{ run, points, turns, falls }, ...others] = await onDisk(app.values);
    const recordBytes = heapBytes() - stoppedBytes;
    expect(others).toEqual([]);
    expect(run).toMatchObject({ state: 'finished', descentCount: 182, sensorGapS: 0 });
    expect(falls).toMatchObject(Array(2).fill({ outcome: 'ok', lat: expect.any(Number) }));
    const located = points.filter(({ lat }) => lat !== null);
    expect(located.length / ((app.phone.t - START_T) / 1000)).toBeCloseTo(1, 2);
    expect(turns.length / (182 * TURNS_A_LAP)).toBeCloseTo(1, 1);
    expect(heap[1] - heap[0]).toBeLessThan(recordBytes + SLACK_BYTES);
    expect(stoppedBytes - heap[0]).toBeLessThan(SLACK_BYTES);
  });

  test('with nights of rest, each fall alerts until the skier is told that the watch is off', async () => {
    const acts = [
      // From 19:00, the second run over midnight.
      ...[...skiing(1), ...rest(3.5), ...skiing(1), ...rest(7)],
      // From 07:30, four runs.
      ...[...skiing(1), ...rest(0.5), ...skiing(1), ...rest(0.5), ...skiing(1), ...rest(4)],
      ...[...skiing(1), ...FAINT, ...rest(4), ...FAINT, ...rest(4.5), ...FAINT],
    ];
    const { app, counts, alerts, notices, heap } = await live(os, pro, acts, [3, 23]);
    const untilThirdRun = [
      ...['1 autoStopped', '4 resumed', '5 autoStopped', '12 resumed', '13 autoStopped'],
      ...['14 resumed', '15 autoStopped', '15 resumed'],
    ];
    const afterwards = pro
      ? ['16 autoStopped', '20 resumed', '21 autoStopped', '29 watchEnded']
      : ['16 limitReached', '24 watchEnded'];
    expect(notices).toEqual([...untilThirdRun, ...afterwards]);
    expect(alerts).toEqual(pro ? [21, 25] : [21]);
    expect(app.phone).toMatchObject({ sensorsOn: false, serviceOn: false, locates: false });
    expect(await counts()).toEqual([2, pro ? 4 : 3, 0]);

    const records = await onDisk(app.values);
    const counted = records.filter(({ run }) => run.countsTowardLimit);
    expect(counted.map(({ run }) => run.descentCount)).toEqual(Array(pro ? 6 : 5).fill(6));
    expect(records.flatMap(({ falls }) => falls)).toMatchObject(
      alerts.map(() => ({ outcome: 'ok' })),
    );
    expect(heap[1] - heap[0]).toBeLessThan(SLACK_BYTES);
  });
});
