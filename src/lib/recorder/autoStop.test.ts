import { FALL, freezeTimers, lie, lift, recording, rig, ski, stand, T0 } from '~test/recorderRig';

freezeTimers();

const SLOW = { rates: { accel: 10, gyro: 10 } };

test('ten still minutes finish the run without its idle tail, and the recorder waits', async () => {
  const r = await recording();
  await r.act([{ kind: 'ski', seconds: 30 }, stand(595)], SLOW);
  expect(r.state.status).toBe('recording');
  await r.wait(15);
  expect(r.state.status).toBe('waiting');
  expect(r.eventTypes()).toEqual(['autoStopped', 'runClosed']);
  const [{ run, points }] = await r.stored();
  expect(run.state).toBe('finished');
  expect(run.endedAt - T0).toBeGreaterThan(28_000);
  expect(run.endedAt - T0).toBeLessThan(40_000);
  expect(points.at(-1).t).toBeLessThanOrEqual(run.endedAt);
  expect(run.sensorGapS).toBe(0);

  await r.act(FALL);
  expect(r.alarm.sounding).toBe(true);
});

test('a recording that never moved is discarded', async () => {
  const r = await recording();
  await r.act([stand(610)], SLOW);
  expect(r.state.status).toBe('waiting');
  expect(await r.stored()).toEqual([]);
});

test.each([
  ['the motion sensors', { kind: 'walk', seconds: 650 }, { accel: 10, gyro: 10, fix: 0, baro: 0 }],
  [
    'GPS',
    { kind: 'straight', seconds: 650, speedMs: 4, slopeDeg: 0 },
    { accel: 0, gyro: 0, baro: 0 },
  ],
  ['pressure', lift(650, 500), { accel: 0, gyro: 0, fix: 0 }],
])('motion in %s alone holds it off', async (_, segment, rates) => {
  const r = await recording();
  await r.act([segment], { rates });
  expect(r.state.status).toBe('recording');
});

test('an unanswered alert holds it off, and the answer starts the wait over', async () => {
  const r = await recording();
  await r.act([ski(4), ...FALL, lie(20)]);
  await r.wait(3600, 10);
  expect(r.state).toMatchObject({ status: 'recording', alert: { stage: 'unanswered' } });
  r.alerts.answer('ok');
  await r.wait(590, 10);
  expect(r.state.status).toBe('recording');
  await r.wait(20, 10);
  expect(r.state.status).toBe('waiting');
  expect((await r.stored())[0].falls).toMatchObject([{ outcome: 'ok' }]);
});

test('watching ends after eight hours, having stored nothing', async () => {
  const r = rig();
  await r.recorder.watch();
  await r.act([ski(12)]);
  await r.wait(8 * 3600 - 120, 60);
  expect(r.state).toMatchObject({ status: 'watching', totals: { turnCount: 0 } });
  await r.wait(120, 60);
  expect(r.state.status).toBe('idle');
  expect(r.eventTypes()).toEqual(['watchEnded']);
  expect(r.feed.listener).toBeNull();
  expect([r.values.size, r.turns.length]).toEqual([0, 0]);
});

test('watching outlasts eight hours for an alert and for the call that follows', async () => {
  const r = rig();
  await r.recorder.watch();
  await r.act(FALL);
  await r.wait(9 * 3600, 60);
  expect(r.alarm.sounding).toBe(true);
  r.alerts.answer('called');
  await r.wait(1800, 60);
  expect(r.state).toMatchObject({ status: 'watching', alert: { stage: 'called' } });
  expect(r.state.alert.position).not.toBeNull();
  await r.wait(1920, 60);
  expect(r.state).toMatchObject({ status: 'idle', alert: { stage: 'called' } });
  expect(r.feed.listener).toBeNull();
});
