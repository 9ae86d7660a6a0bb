import { WHOLE_DAY } from '~/sim/scenarios';
import { localDay } from '~/util/time';
import {
  drive,
  FALL,
  freezeTimers,
  INDOOR,
  lift,
  OUTDOOR,
  recording,
  ski,
  stand,
  T0,
  walk,
} from '~test/recorderRig';

freezeTimers();

const SLOW = { rates: { accel: 20, gyro: 10 } };
const LUNCH = stand(620);
const DESCENT = [ski(16), stand(10)];
const notices = r => r.eventTypes().filter(type => type !== 'runClosed');
const kindsOf = ({ segments }) =>
  segments
    .map(s => s.kind)
    .filter(kind => kind !== 'stop')
    .join(' ');

/** Plays on to a lunch and through `after`, as one trace, so that place and height carry on. */
async function afterLunch(after, { rates = {}, plan = OUTDOOR, ...options } = {}) {
  const r = await recording(plan, options);
  await r.act([...DESCENT, LUNCH, ...after], { rates: { ...SLOW.rates, ...rates } });
  return r;
}
const LUNCH_END_T = T0 + (16 * 2.3 + 10 + 620) * 1000;

test('one Start records a whole day, with its lunch and the bus home', async () => {
  const r = await recording(OUTDOOR, { pro: true });
  const heard = [];
  r.recorder.on('liftBoarded', () => heard.push('lift'));
  r.recorder.on('descentClosed', ({ turnCount }) => heard.push(turnCount));
  await r.act(WHOLE_DAY);
  expect(notices(r)).toEqual(['autoStopped', 'resumed', 'autoStopped', 'droveAway']);
  expect((await r.stored()).map(kindsOf)).toEqual([
    'walk lift descent lift descent walk lift descent walk lift descent walk',
    'lift descent walk lift descent walk lift walk',
  ]);
  expect(heard.join(' ')).toBe('lift 6 lift 6 lift 40 lift 40 lift 36 lift 36 lift');
  expect([r.state.status, r.feed.listener, r.alarm.pulses]).toEqual(['idle', null, 0]);
});

describe.each([
  ['every sensor', {}],
  ['no location', { fix: 0 }],
  ['location alone', { accel: 0, gyro: 0, baro: 0 }],
])('with %s, the next run begins', (_, rates) => {
  test.each([
    ['lift', [lift(120, 150)]],
    ['descent', DESCENT],
  ])('at the very start of a %s', async (kind, acts) => {
    const r = await afterLunch(acts, { rates });
    expect([r.state.status, notices(r)]).toEqual(['recording', ['autoStopped', 'resumed']]);
    const [second] = await r.recorder.stop();
    expect(kindsOf(second)).toBe(kind);
    expect(Math.abs(second.run.startedAt - LUNCH_END_T)).toBeLessThan(5000);
    if (kind === 'descent' && second.run.measured.turns) expect(second.run.turnCount).toBe(16);
  });
});

test('walking about and a short bus ride start no run, and falls are still watched', async () => {
  const r = await afterLunch([walk(200), stand(60), drive(400, 10, { bends: 'town' }), stand(30)]);
  expect([r.state.status, notices(r)]).toEqual(['waiting', ['autoStopped']]);
  await r.act(FALL);
  expect(r.alarm.sounding).toBe(true);
});

test('Stop ends the wait, and Start cuts it short', async () => {
  const r = await afterLunch([]);
  await r.recorder.start(OUTDOOR);
  expect(r.state).toMatchObject({ status: 'recording', elapsedS: 0, descentCount: 0 });
  await r.act([LUNCH], SLOW);
  expect(r.state.status).toBe('waiting');
  expect(await r.recorder.stop()).toEqual([]);
  expect([r.state.status, r.feed.listener]).toEqual(['idle', null]);
});

test('the wait ends after eight hours, and holds no more at its end than at its start', async () => {
  const r = await afterLunch([]);
  let trail;
  r.recorder.on('changed', ({ sensors }) => (trail = sensors?.engine.trail ?? trail));
  await r.wait(8 * 3600 - 60, 5);
  expect(r.state.status).toBe('waiting');
  expect(trail.track.points.length).toBeLessThan(1300);
  await r.wait(70, 5);
  expect([r.state.status, notices(r).at(-1), r.feed.listener]).toEqual([
    'idle',
    'watchEnded',
    null,
  ]);
});

test('a run with no descent uses none of the free runs', async () => {
  const r = await afterLunch([lift(200, -400, { speedMs: 6 }), stand(10)]);
  await r.recorder.stop();
  expect((await r.stored()).map(({ run }) => [run.descentCount, run.countsTowardLimit])).toEqual([
    [1, true],
    [0, false],
  ]);
  expect(await r.archive.countedOn(localDay(T0, 60))).toBe(1);
});

test('at the limit the skier is told, and stays watched', async () => {
  const r = await afterLunch([...DESCENT, LUNCH, ...DESCENT, LUNCH, ...DESCENT]);
  expect(notices(r)).toEqual(['autoStopped', 'resumed', 'autoStopped', 'resumed', 'limitReached']);
  expect([r.state.status, (await r.stored()).length]).toEqual(['watching', 3]);
  await r.act(FALL);
  expect(r.alarm.sounding).toBe(true);
});

test('in a hall the laps go on after a break', async () => {
  const r = await afterLunch([lift(80, 83, { seated: false }), stand(5), ...DESCENT], {
    plan: INDOOR,
  });
  await r.recorder.stop();
  expect((await r.stored()).map(({ run }) => [run.mode, run.turnCount])).toEqual(
    Array(2).fill(['indoor', 16]),
  );
});

test('a run that started by itself survives a kill', async () => {
  const r = await afterLunch([ski(20)]);
  const next = r.relaunch();
  expect(await next.launch()).toMatchObject([{ state: 'finished', descentCount: 1 }]);
  expect(await next.stored()).toHaveLength(2);
});
