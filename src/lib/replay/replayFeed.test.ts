import { HOUR_MS } from '~/util/time';
import { ReplayFeed } from './replayFeed';

const fix = t => ['fix', t, 47, 11, null, 3, 5, null];
const baro = t => ['baro', t, 900];

async function started(feed, indoor = false) {
  const heard = [];
  const hear = name => t => heard.push(`${name} ${t.t ?? t}`);
  const names = ['accel', 'gyro', 'baro', 'fix', 'tick'];
  await feed.start(Object.fromEntries(names.map(name => [name, hear(name)])), { indoor });
  return heard;
}

test('each batch is followed by its tick, and ticks go on after the last sample', async () => {
  const feed = new ReplayFeed([baro(1000), fix(1200), baro(1600), fix(1100)]);
  const heard = await started(feed);
  expect([heard, feed.now()]).toEqual([[], 1000]);
  for (let i = 0; i < 4; i++) feed.step();
  expect(heard.join()).toBe(
    'baro 1000,fix 1200,tick 1250,tick 1500,baro 1600,fix 1100,tick 1600,tick 1850',
  );
  expect(feed.ended).toBe(true);
});

test('the status has the streams of the whole trace', async () => {
  const samples = [...Array.from({ length: 5000 }, (_, t) => baro(t)), ['gyro', 5000, 0, 0, 0]];
  expect(await new ReplayFeed(samples).probe()).toMatchObject({
    location: 'off',
    accelerometer: false,
    gyroscope: true,
    barometer: true,
  });
});

test.each([
  ['indoors', {}, true],
  ['with location denied', { location: 'denied' }, false],
])('no fix comes %s', async (_, status, indoor) => {
  const feed = new ReplayFeed([fix(0), baro(0)], status);
  const heard = await started(feed, indoor);
  feed.step();
  expect(heard).toEqual(['baro 0', 'tick 0']);
});

test('neither a century of silence nor a time that is no number holds it up', async () => {
  const later = 876_000 * HOUR_MS;
  const feed = new ReplayFeed([baro(0), baro(NaN), baro(Infinity), baro(later)]);
  const heard = await started(feed);
  for (let i = 0; i < 4000 && !feed.ended; i++) feed.step();
  expect(heard.slice(-3)).toEqual([`tick ${later - 250}`, `baro ${later}`, `tick ${later}`]);
});
