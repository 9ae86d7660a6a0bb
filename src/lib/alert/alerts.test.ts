import { IDLE } from '~/lib/live/state';
import {
  FALL,
  freezeTimers,
  gate,
  INDOOR,
  lie,
  OUTDOOR,
  recording,
  rig,
  settle,
  ski,
  stand,
} from '~test/recorderRig';

freezeTimers();

const never = () => new Promise(() => {});
const outcomes = async r => (await r.stored()).flatMap(({ falls }) => falls.map(f => f.outcome));

async function fallen(before = [ski(12)]) {
  const r = await recording();
  await r.act([...before, ...FALL]);
  expect(r.state.alert).toMatchObject({
    stage: 'countdown',
    position: { lat: expect.any(Number) },
  });
  return r;
}

describe('the stored fall', () => {
  test.each(['ok', 'called'])('takes the answer %s', async outcome => {
    const r = await fallen();
    r.alerts.answer(outcome);
    expect(r.alarm.sounding).toBe(false);
    const [{ run, falls }] = await r.recorder.stop();
    expect(run.fallCount).toBe(1);
    expect(falls).toMatchObject([{ lat: expect.any(Number) }]);
    expect(await outcomes(r)).toEqual([outcome]);
  });

  test('keeps "called" when the call is followed by "I\'m OK"', async () => {
    const r = await fallen();
    r.alerts.answer('called');
    r.alerts.answer('ok');
    await r.recorder.stop();
    expect(await outcomes(r)).toEqual(['called']);
    expect(r.state).toEqual(IDLE);
  });

  test('stays on a run too short to count', async () => {
    const r = await fallen([]);
    await r.recorder.stop();
    expect(await r.stored()).toMatchObject([
      { run: { state: 'discarded', countsTowardLimit: false }, falls: [{ outcome: 'noResponse' }] },
    ]);
  });

  test('gets an uncounted run of its own while watching', async () => {
    const r = rig();
    await r.recorder.watch();
    await r.act([ski(12), ...FALL]);
    expect(await r.stored()).toMatchObject([
      {
        run: { countsTowardLimit: false, fallCount: 1, turnCount: 0 },
        falls: [{ outcome: 'noResponse' }],
      },
    ]);
    r.alerts.answer('ok');
    expect(await outcomes(r)).toEqual(['ok']);
    expect(r.state.status).toBe('watching');
  });

  test('between indoor laps has the hall and no position', async () => {
    const r = await recording(INDOOR);
    await r.act([stand(5), ...FALL]);
    expect(r.states.find(state => state.alert).alert).toMatchObject({
      facilityId: 'HALL80',
      position: null,
    });
    expect(await r.stored()).toMatchObject([
      { run: { mode: 'indoor', countsTowardLimit: false }, falls: [{ lat: null }] },
    ]);
  });

  test('takes an answer given while its run could not be saved', async () => {
    const r = await fallen();
    r.fillDisk();
    await r.recorder.stop();
    r.alerts.answer('ok');
    await settle();
    r.freeDisk();
    r.feed.t += 5000;
    await jest.advanceTimersByTimeAsync(5000);
    expect(await outcomes(r)).toEqual(['ok']);
    expect(r.state).toEqual(IDLE);
  });

  test('may be deleted with its run before the answer', async () => {
    const r = await fallen();
    const [{ run }] = await r.recorder.stop();
    await r.archive.remove(run.id);
    r.alerts.answer('ok');
    expect(await r.stored()).toEqual([]);
    expect(r.state.saveFailed).toBe(false);
  });

  test('one answer serves two falls under the same alert', async () => {
    const r = await fallen();
    await r.act([{ kind: 'walk', seconds: 12 }, ...FALL]);
    r.alerts.answer('ok');
    await r.recorder.stop();
    expect(await outcomes(r)).toEqual(['ok', 'ok']);
  });
});

describe('the alert', () => {
  test('outlasts Stop and dismissal, and its answer reaches the closed run', async () => {
    const r = await fallen();
    await r.recorder.stop();
    await r.recorder.stop();
    r.alerts.dismiss();
    await r.wait(31);
    expect(r.state.alert.stage).toBe('unanswered');
    expect(r.alarm.sounding).toBe(true);
    expect(await outcomes(r)).toEqual(['noResponse']);
    r.alerts.answer('called');
    expect(await outcomes(r)).toEqual(['called']);
    expect(r.feed.listener).not.toBeNull();
    r.alerts.dismiss();
    await settle();
    expect(r.state).toEqual(IDLE);
    expect(r.feed.listener).toBeNull();
    expect(await r.archive.alert()).toBeNull();
  });

  test.each(['start', 'watch'])('goes quiet when the skier skis on after %s', async call => {
    const r = rig();
    await r.recorder[call](OUTDOOR);
    await r.act([...FALL, lie(30), stand(3), ski(12)]);
    expect(r.state.alert.stage).toBe('recovered');
    expect(r.alarm.sounding).toBe(false);
    r.alerts.dismiss();
    await r.recorder.stop();
    expect(await outcomes(r)).toEqual(['noResponse']);
  });

  test('is back after a kill, ticking, and its answer reaches the recovered run', async () => {
    const r = (await fallen()).relaunch();
    expect(await r.launch()).toMatchObject([{ state: 'finished', fallCount: 1 }]);
    expect(r.state).toMatchObject({ status: 'waiting', alert: { stage: 'countdown' } });
    await r.wait(30);
    expect(r.state.alert).toMatchObject({
      stage: 'unanswered',
      position: { lat: expect.any(Number) },
    });
    expect(r.alarm.pulses).toBeGreaterThan(5);
    r.alerts.answer('ok');
    expect(await outcomes(r)).toEqual(['ok']);
    expect(r.state.status).toBe('waiting');
    await r.recorder.stop();
    const next = r.relaunch();
    await next.launch();
    expect(next.state).toEqual(IDLE);
  });

  test('is back after a kill although the archive fails to open', async () => {
    const open = () => Promise.reject(new Error('disk full'));
    const r = (await fallen()).relaunch({ archive: () => ({ open }) });
    await expect(r.launch()).rejects.toThrow('disk full');
    expect(r.alarm.sounding).toBe(true);
    expect(r.feed.listener).not.toBeNull();
  });

  test('counts down by timer while the feed refuses to start, and then takes the feed', async () => {
    const r = (await fallen()).relaunch();
    r.feed.beforeStart = () => Promise.reject(new Error('in the background'));
    await r.launch();
    r.feed.t += 30_000;
    await jest.advanceTimersByTimeAsync(1000);
    expect(r.state.alert.stage).toBe('unanswered');
    r.feed.beforeStart = async () => {};
    await jest.advanceTimersByTimeAsync(1000);
    expect(r.state.status).toBe('watching');
    expect(jest.getTimerCount()).toBe(0);
  });

  test.each([
    ['watching', false, r => r.recorder.watch()],
    ['a recording', true, r => r.recorder.start(OUTDOOR)],
  ])('in %s waits for neither storage nor tempo', async (_, pro, begin) => {
    const hung = real => Object.fromEntries(Object.keys(real).map(name => [name, never]));
    const r = rig({ pro, tempo: never, archive: hung });
    void r.launch();
    if (!pro) void r.recorder.start(OUTDOOR);
    await begin(r);
    await r.act([ski(4), ...FALL, lie(30)]);
    expect(r.state.alert.stage).toBe('unanswered');
    r.alerts.answer('ok');
    expect(r.alarm.sounding).toBe(false);
  });

  test('is raised for a fall while Stop waits for its save', async () => {
    const r = await recording();
    await r.act([ski(12)]);
    const slow = gate();
    r.beforeWrite = () => slow.passed;
    const stopped = r.recorder.stop();
    await r.act(FALL);
    slow.open();
    await stopped;
    expect(r.state.status).toBe('watching');
    expect(await outcomes(r)).toEqual(['noResponse']);
  });
});

describe('a test alert', () => {
  test('runs in full from idle and stores nothing', async () => {
    const r = rig();
    await r.alerts.test();
    await r.wait(31);
    expect(r.state.alert).toMatchObject({ stage: 'unanswered', fall: null });
    r.alerts.answer('ok');
    await settle();
    expect(r.state).toEqual(IDLE);
    expect(r.feed.listener).toBeNull();
    expect(r.values.size).toBe(0);
  });

  test('gives way to a real fall, and never displaces one', async () => {
    const r = rig();
    await r.alerts.test();
    await r.act(FALL);
    await r.alerts.test();
    expect(r.state.alert.fall).not.toBeNull();
    expect(await outcomes(r)).toEqual(['noResponse']);
  });
});
