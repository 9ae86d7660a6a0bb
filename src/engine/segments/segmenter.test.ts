import * as fc from 'fast-check';

import { replay } from '~/lib/replay/replay';
import { TECHNIQUES } from '~/sim/skiing';
import { drive, lift, samplesOf, ski, stand, T0, walk } from '~test/recorderRig';
import { descent, flat, imported, route } from '~test/route';
import { quickOrSoak } from '~test/soaking';

const SENSORS = {
  'every sensor': {},
  'no barometer': { baro: 0 },
  'no location': { fix: 0 },
  'no gyroscope': { gyro: 0 },
  'location alone': { accel: 0, gyro: 0, baro: 0 },
};
const straight = (seconds, speedMs, slopeDeg) => ({ kind: 'straight', seconds, speedMs, slopeDeg });
const halts = [60, 150, 230, 330].map(atS => ({ atS, seconds: 25 }));
const SKIED = [stand(5), ski(24), stand(10)];

async function runOf(acts, rates = {}, seed = 1) {
  const [record, ...more] = await replay(samplesOf(acts, { rates: { accel: 25, ...rates }, seed }));
  expect(more).toEqual([]);
  return { ...record, kinds: record.segments.map(s => s.kind).filter(kind => kind !== 'stop') };
}

function expectSameSkiing(run, alone) {
  expect(run).toMatchObject({ descentCount: 1, turnCount: alone.turnCount, score: alone.score });
  expect(run.maxSpeedMs).toBeCloseTo(alone.maxSpeedMs, 0);
  // Without motion sensors, the few steps to a lift pass for a shuffle on skis.
  expect(Math.abs(run.distanceM - alone.distanceM)).toBeLessThan(40);
  expect(Math.abs(run.verticalM - alone.verticalM)).toBeLessThan(8);
}

const RIDES = [
  ['a drive through town', drive(450, 12, { bends: 'town', halts }), 'vehicle'],
  ['a drive over cobbles', drive(450, 12, { bends: 'town', halts, rough: 3 }), 'vehicle'],
  ['a drive down a pass', drive(600, 13, { bends: 'mountain', riseM: -550 }), 'vehicle'],
  ['a drive up a pass', drive(400, 11, { bends: 'mountain', riseM: 330 }), 'vehicle'],
  ['a gondola down', lift(300, -500, { speedMs: 6, seated: false }), 'lift'],
  ['a level lift', lift(200, 1), 'lift'],
  ['a long walk', walk(400), 'walk'],
];

describe.each(Object.entries(SENSORS))('with %s', (sensors, rates) => {
  const turn = Object.keys(SENSORS).indexOf(sensors);
  const some = RIDES.filter((_, i) => i % Object.keys(SENSORS).length === turn);
  test.each(quickOrSoak(some, RIDES))(
    '%s adds nothing to the descent before it',
    async (_name, act, kind) => {
      const alone = await runOf(SKIED, rates);
      const { run, kinds } = await runOf([...SKIED, walk(20), stand(10), act, stand(10)], rates);
      expectSameSkiing(run, alone.run);
      if (!('fix' in rates)) expect(kinds.at(-1)).toBe(kind);
    },
  );

  test('cat tracks, a schuss, a flat and halts stay inside their descent', async () => {
    const way = [
      straight(90, 4, 2.5),
      stand(150),
      straight(60, 3, 2),
      ski(10),
      straight(20, 20, 18),
    ];
    const { kinds, run } = await runOf([...SKIED, ...way, straight(30, 6, 0), stand(10)], rates);
    expect(kinds).toEqual(['descent']);
    if (run.measured.turns) expect(run.turnCount).toBe(34);
  });
});

test.each([
  ['drag lift', ski(10, TECHNIQUES.skidded), lift(90, 60, { speedMs: 3, seated: false })],
  [
    'carpet',
    ski(8, { ...TECHNIQUES.snowplough, speedMs: 2.5, turnS: 4, dropM: 12 }),
    lift(80, 12, { speedMs: 0.8, seated: false }),
  ],
])('turning round onto a %s and off it, with hardly a wait, adds no turn', async (_, down, up) => {
  const acts = [stand(5), down, stand(3), up, stand(3), down, stand(5)];
  const [{ run }] = await replay(samplesOf(acts, { placement: 'thigh' }));
  expect(run).toMatchObject({ descentCount: 2, turnCount: 2 * down.turns });
});

test('a last turn that runs on into the turning round stays in its descent, with its drop', async () => {
  const down = [ski(9, { dropM: 40 }), stand(4)];
  const acts = [stand(4), ...down, lift(40, 40, { seated: false }), stand(4), ...down];
  const [{ segments }] = await replay(samplesOf(acts));
  const descents = segments.filter(({ kind }) => kind === 'descent');
  expect(descents.map(({ turnCount }) => turnCount)).toEqual([9, 9]);
  for (const { verticalM } of descents) expect(Math.abs(verticalM - 40)).toBeLessThan(3);
});

test('a funicular in its tunnel is a lift', async () => {
  const acts = [...SKIED, walk(20), stand(10), lift(240, -800, { speedMs: 9 }), stand(10), ski(12)];
  const gps = { outages: [{ atS: 95, seconds: 250 }] };
  const [{ segments }] = await replay(samplesOf(acts, { gps }));
  const [first, ride, second] = segments.filter(
    ({ kind }) => kind === 'descent' || kind === 'lift',
  );
  expect([first.kind, ride.kind, second.kind]).toEqual(['descent', 'lift', 'descent']);
  expect(second.distanceM).toBeLessThan(260);
});

test.each(['every sensor', 'no location'])(
  'with %s, a carpet of 6 m and a climb on foot each part the descents',
  async sensors => {
    const plough = ski(6, { ...TECHNIQUES.snowplough, turnS: 4, speedMs: 2.5, dropM: 6 });
    const down = [stand(8), plough, stand(8)];
    const carpet = lift(60, 6, { speedMs: 0.8, seated: false });
    const { kinds, run } = await runOf(
      [...down, carpet, ...down, walk(50, { riseM: 6 }), ...down],
      SENSORS[sensors],
    );
    expect(kinds).toEqual(['descent', 'lift', 'descent', 'walk', 'descent']);
    // The turn finder misses the odd one of such gentle turns.
    expect(run.turnCount).toBeGreaterThanOrEqual(16);
    expect(run.verticalM).toBeCloseTo(18, -0.7);
  },
);

test.each(['every sensor', 'no location'])(
  'with %s, a beginner who hardly stirs the phone is not taken for a ride',
  async sensors => {
    const plough = ski(12, { ...TECHNIQUES.snowplough, leanDeg: 4, speedMs: 2, dropM: 22 });
    const lap = [stand(8), plough, stand(8), lift(120, 22, { speedMs: 1.2, seated: false })];
    const [{ run }] = await replay(
      samplesOf([...lap, ...lap], { noise: 0.3, rates: SENSORS[sensors] }),
    );
    expect(run).toMatchObject({ descentCount: 2, verticalM: expect.closeTo(44, -1) });
  },
);

test('a drive alone has no descent, whatever the road, the traffic and the sensors', async () => {
  const trip = fc.record({
    speedMs: fc.integer({ min: 9, max: 28 }),
    bends: fc.constantFrom('straight', 'town', 'mountain'),
    rough: fc.constantFrom(0.5, 1, 2, 3),
    riseM: fc.integer({ min: -60, max: 60 }),
    rates: fc.constantFrom(...Object.values(SENSORS)),
    seed: fc.nat(999),
  });
  const property = fc.asyncProperty(trip, async ({ speedMs, rates, seed, ...road }) => {
    const { run } = await runOf(
      [stand(5), drive(600, speedMs, { ...road, halts }), stand(5)],
      rates,
      seed,
    );
    expect(run).toMatchObject({
      distanceM: 0,
      turnCount: 0,
      score: null,
    });
    // With no speed to go by, cobbles downhill are as good as a gentle slope.
    if (run.measured.speed) expect(run.countsTowardLimit).toBe(false);
  });
  await fc.assert(property, { numRuns: quickOrSoak(4, 25) });
});

describe('skiing is the default', () => {
  test('for a straight, level 10 m/s over two minutes', async () => {
    expect(imported(route([flat(120, 10)], { jitterM: 1 })).kinds).toBe('descent');
    for (const noise of [0, 0.02, 1]) {
      const [{ run }] = await replay(samplesOf([straight(120, 10, 0)], { noise }));
      expect(run).toMatchObject({ descentCount: 1, distanceM: expect.closeTo(1200, -1.5) });
    }
  });

  test('for a bare gyroscope', async () => {
    const yaw = Array.from({ length: 800 }, (_, i) => [
      'gyro',
      T0 + 40 * i,
      0,
      0,
      Math.sin((Math.PI * i) / 100),
    ]);
    expect(await replay(yaw)).toMatchObject([{ run: { descentCount: 1, turnCount: 8 } }]);
  });

  test('for a gentle slope that a receiver alone sees', () => {
    expect(imported(route([{ ...descent(300, 5), climbMps: -0.35 }], { jitterM: 2 })).kinds).toBe(
      'descent',
    );
  });
});
