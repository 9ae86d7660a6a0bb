import * as fc from 'fast-check';

import { DEFAULT_START_T as START_T, simulate } from '~/sim/simulate';
import { TECHNIQUES } from '~/sim/skiing';
import { Vector } from '~/util/vector';
import { turnsIn, turnsOf } from '~test/skiedTurns';
import { TurnFinder } from './turnFinder';

const sides = turns => turns.map(turn => turn.side[0]).join('');
const angle = fc.integer({ min: -180, max: 180 });
const orientation = fc.record({ yawDeg: angle, pitchDeg: angle, rollDeg: angle });

/** Eight half-waves of yaw on a flat phone, the first to the left. */
function* bareYaw({ halfS, radS, hz, accel, square = false, speedMs = null }) {
  for (let i = 0; i <= 8 * halfS * hz; i++) {
    const t = START_T + Math.round((1000 * i) / hz);
    const wave = Math.sin((Math.PI * i) / hz / halfS);
    if (accel) yield ['accel', t, 0, 0, 1];
    yield ['gyro', t, 0, 0, radS * (square ? Math.sign(wave) : wave)];
    if (speedMs !== null && i % hz === 0) {
      yield ['fix', t, 47 + (speedMs * i) / hz / 111_195, 11, 2000, speedMs, 5, 0];
    }
  }
}

test('eight half-waves of yaw are eight turns, whatever else the trace has or lacks', () => {
  const trace = fc.record({
    halfS: fc.constantFrom(0.7, 0.8, 1, 1.5, 2, 3),
    radS: fc.constantFrom(0.5, 0.8, 1, 2),
    hz: fc.constantFrom(10, 20, 50, 100, 200),
    accel: fc.boolean(),
    square: fc.boolean(),
    speedMs: fc.constantFrom(null, 0, 10),
  });
  fc.assert(
    fc.property(trace, shape => void expect(sides(turnsIn(bareYaw(shape)))).toBe('lrlrlrlr')),
    { numRuns: 300 },
  );
});

test('reversals quicker than 0.6 s are no turns', () => {
  expect(turnsIn(bareYaw({ halfS: 0.4, radS: 1.5, hz: 50, accel: true }))).toEqual([]);
});

test.each(Object.keys(TECHNIQUES))('%s turns are counted with their sides in any pocket', name => {
  const check = (phone, seed) =>
    void expect(sides(turnsOf({ ...TECHNIQUES[name], turns: 10 }, { phone, seed }))).toBe(
      'lr'.repeat(5),
    );
  fc.assert(fc.property(orientation, fc.nat(1000), check), { numRuns: 10 });
});

test('standing up out of the last carve is no further turn', () => {
  expect(turnsOf({ turns: 8, leanDeg: 42, speedMs: 12 })).toHaveLength(8);
});

/** The swings in a flat, shaken phone's yaw, given in °/s at each time, with the finder ticked. */
function turnsInYaw(seconds, rateAt) {
  const turns = [];
  const finder = new TurnFinder(shape => turns.push(shape));
  for (let i = 0; i <= 10 * seconds; i++) {
    const gyro = new Vector(0, 0, (rateAt(i / 10) * Math.PI) / 180);
    finder.moment(100 * i, 100, gyro, new Vector(0, 0, 1 + 0.3 * Math.sin(i * i)));
    finder.tick(100 * i);
  }
  finder.finish();
  return turns;
}

test('turns of 16 s each still make a series', () => {
  const turns = turnsInYaw(64, s => 20 * Math.sin((Math.PI * s) / 16));
  expect(sides(turns.filter(turn => turn.onSkis))).toBe('lrlr');
});

test('a wobble does not split a slow turn, though a quick turn of its size counts', () => {
  const wobbling = s => (s % 16 < 8 ? 1 : -1) * (s % 8 >= 4 && s % 8 < 5 ? -20 : 20);
  expect(sides(turnsInYaw(32, wobbling))).toBe('lrlr');
  expect(sides(turnsInYaw(4, s => (s % 2 < 1 ? 20 : -20)))).toBe('lrlr');
});

test('a phone that slips in the pocket loses no turn', () => {
  const shift = { atS: 21, to: { yawDeg: 30, pitchDeg: 50, rollDeg: 20 } };
  expect(sides(turnsOf({}, { phone: { yawDeg: 0, pitchDeg: 80, rollDeg: 0 }, shift }))).toBe(
    'lr'.repeat(12),
  );
});

test('edge angle follows the lean, and radius is speed over yaw rate', () => {
  const [gentle, steep] = [20, 40].map(
    leanDeg => turnsOf({ leanDeg, speedMs: 12, skidDeg: 0 })[10],
  );
  for (const [turn, leanDeg] of [
    [gentle, 20],
    [steep, 40],
  ]) {
    // The simulated path's tightest part pulls a sixth harder than the held lean balances.
    const balanceDeg = (Math.atan((7 / 6) * Math.tan((leanDeg * Math.PI) / 180)) * 180) / Math.PI;
    expect(Math.abs(turn.edgeAngleDeg - balanceDeg)).toBeLessThan(3);
    // A balanced skier's tightest radius is v² / (g tan lean), and a turn's mean is wider.
    const tightestM = 12 ** 2 / (9.81 * Math.tan((leanDeg * Math.PI) / 180));
    expect(turn.radiusM / tightestM).toBeGreaterThan(1);
    expect(turn.radiusM / tightestM).toBeLessThan(1.5);
  }
  expect(turnsOf({}, { rates: { fix: 0 } })[10].radiusM).toBeNull();
});

test.each([
  [{ kind: 'stand', seconds: 200 }],
  [{ kind: 'walk', seconds: 200 }],
  [{ kind: 'straight', seconds: 100, speedMs: 15 }],
  [{ kind: 'lift', seconds: 200, riseM: 250 }],
  [
    { kind: 'straight', seconds: 8, speedMs: 12 },
    { kind: 'fall', tumbleS: 2 },
    { kind: 'lie', seconds: 9 },
  ],
])('%j holds no turn', (...acts) => {
  expect(turnsIn(simulate({ acts }))).toEqual([]);
});

test('a receiver frozen at 0 takes no turn away', () => {
  const frozen = [...simulate({ acts: [{ kind: 'ski', turns: 12 }] })].map(sample =>
    sample[0] === 'fix' ? ['fix', sample[1], 47, 11, 2000, 0, 5, null] : sample,
  );
  expect(turnsIn(frozen)).toHaveLength(12);
});

test('wild readings among good ones give only finite turns, in order', () => {
  const good = [
    ...simulate({
      acts: [{ kind: 'ski', turns: 6 }],
      rates: { accel: 20, gyro: 20, baro: 0, fix: 0 },
    }),
  ];
  const wild = fc.tuple(
    fc.nat(good.length - 1),
    fc.integer({ min: 1, max: 4 }),
    fc.constantFrom(NaN, Infinity, -1e300, 1e15, 0),
  );
  fc.assert(
    fc.property(fc.array(wild, { maxLength: 20 }), changes => {
      const samples = good.map(sample => [...sample]);
      for (const [row, column, value] of changes) samples[row][column] = value;
      const turns = turnsIn(samples);
      turns.forEach((turn, i) => {
        const values = Object.values({ ...turn, ...turn.measures });
        expect(
          values.filter(value => typeof value === 'number' && !Number.isFinite(value)),
        ).toEqual([]);
        expect(turn.startT).toBeGreaterThanOrEqual(turns[i - 1]?.endT ?? -Infinity);
      });
    }),
  );
});
