import { deviation, max, maxIndex, mean } from 'd3-array';
import * as fc from 'fast-check';

import { GRAVITY_MPS2, RAD_PER_DEG } from '~/util/math';
import { quickOrSoak } from '~test/soaking';
import { FLAT } from './inertial';
import { PLACEMENTS } from './placement';
import { SCENARIO_NAMES, SCENARIOS } from './scenarios';
import { simulate } from './simulate';

const M_PER_DEGREE = 111195;
const stand = seconds => ({ kind: 'stand', seconds });
const run = script => [...simulate({ startT: 0, ...script })];
const only = (stream, samples) => samples.filter(sample => sample[0] === stream);
const size = ([, , x, y, z]) => Math.hypot(x, y, z);
const peakG = samples => max(only('accel', samples), size);

const dot = (a, b) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
const cross = ([a, b, c], [x, y, z]) => [b * z - c * y, c * x - a * z, a * y - b * x];

/** A vector that is fixed in the world, as a phone sees it after turning at `rate`. */
function afterTurning(v, rate, seconds) {
  const speed = Math.hypot(...rate);
  if (speed === 0) return v;
  const axis = rate.map(part => part / speed);
  const [sin, cos] = [Math.sin(-speed * seconds), Math.cos(speed * seconds)];
  const across = cross(axis, v);
  return v.map((part, i) => part * cos + across[i] * sin + axis[i] * dot(axis, v) * (1 - cos));
}

/** Navigates from the two motion sensors alone, from rest: the track that they imply, at each fix. */
function deadReckon(samples, hz) {
  const up = only('accel', samples)[0].slice(2);
  const level = cross(up, [0.6, 0.48, 0.64]);
  const first = level.map(part => part / Math.hypot(...level));
  let axes = [first, cross(up, first), up];
  const velocity = [0, 0, 0];
  const position = [0, 0, 0];
  let [rate, force] = [[0, 0, 0], up];
  const reckoned = [];
  for (const [stream, , ...values] of samples) {
    if (stream === 'accel') force = values;
    if (stream === 'fix')
      reckoned.push({ fix: values, velocity: [...velocity], at: [...position] });
    if (stream !== 'gyro') continue;
    const meanRate = values.map((part, i) => (part + rate[i]) / 2);
    axes = axes.map(axis => afterTurning(axis, meanRate, 1 / hz));
    rate = values;
    axes.forEach((axis, i) => {
      velocity[i] += ((dot(axis, force) - (i === 2 ? 1 : 0)) * GRAVITY_MPS2) / hz;
      position[i] += velocity[i] / hz;
    });
  }
  return reckoned;
}

describe('one motion behind every sensor', () => {
  const angle = fc.integer({ min: -180, max: 180 });
  const orientation = fc.record({ yawDeg: angle, pitchDeg: angle, rollDeg: angle });
  const ski = { kind: 'ski', turns: 3 };

  test.each([
    ['clean turns', [ski]],
    ['faulty turns', [{ ...ski, faults: ['weakLeft', 'zShaped', 'lateEdging', 'traverses'] }]],
    ['restless turns', [{ ...ski, faults: ['unsteadyEdge', 'noisyBody', 'runaway'] }]],
    ['moguls and a jump', [{ ...ski, moguls: true }, { kind: 'jump' }, stand(2)]],
    ['a tumble', [ski, { kind: 'fall', tumbleS: 1.5 }, { kind: 'lie', seconds: 1 }, stand(1)]],
    ['a drive through a town', [{ kind: 'drive', seconds: 24, speedMs: 9, bends: 'town' }]],
    [
      'a drive up a pass',
      [{ kind: 'drive', seconds: 24, speedMs: 9, bends: 'mountain', riseM: 9 }],
    ],
    [
      'a climb on foot to a bench',
      [
        { kind: 'walk', seconds: 9, speedMs: 0.7, riseM: 2 },
        { kind: 'rest', seconds: 3 },
      ],
    ],
    ['a phone put on a table', [{ kind: 'table', seconds: 1, faceDown: true }, stand(1)]],
    [
      'a walk to a lift',
      [
        { kind: 'walk', seconds: 2 },
        { kind: 'sit', seconds: 1 },
        { kind: 'lift', seconds: 10, riseM: 9 },
      ],
    ],
  ])('the motion sensors lead to where the fixes are: %s', (_, acts) => {
    fc.assert(
      fc.property(orientation, orientation, (phone, to) => {
        const samples = run({
          acts: [stand(0.5), ...acts],
          phone,
          shift: { atS: 3, to },
          rates: { accel: 1000, gyro: 1000 },
          noise: 0,
        });
        const reckoned = deadReckon(samples, 1000);
        const [lat0, lon0, alt0] = reckoned[0].fix;
        for (const { fix, velocity, at } of reckoned) {
          const [lat, lon, altM, speedMs] = fix;
          const fromStartM =
            M_PER_DEGREE * Math.hypot(lat - lat0, (lon - lon0) * Math.cos(lat0 * RAD_PER_DEG));
          expect(Math.abs(Math.hypot(velocity[0], velocity[1]) - speedMs)).toBeLessThan(0.3);
          expect(Math.abs(Math.hypot(at[0], at[1]) - fromStartM)).toBeLessThan(1.5);
          expect(Math.abs(at[2] - (altM - alt0))).toBeLessThan(0.5);
        }
      }),
      { numRuns: 3 },
    );
  });

  test('a fix points where the next one is', () => {
    const fixes = run({
      acts: [ski],
      rates: { accel: 0, gyro: 0, baro: 0, fix: 10 },
      noise: 0,
    });
    fixes.slice(1).forEach(([, , lat, lon], i) => {
      const [, , fromLat, fromLon, , , , bearingDeg] = fixes[i];
      const east = (lon - fromLon) * Math.cos(lat * RAD_PER_DEG);
      const wayDeg = Math.atan2(east, lat - fromLat) / RAD_PER_DEG;
      expect(Math.cos((wayDeg - bearingDeg) * RAD_PER_DEG)).toBeGreaterThan(0.998);
    });
  });

  test('a lift gains its height despite a halt, by barometer and by satellite', () => {
    const lift = { kind: 'lift', seconds: 120, riseM: 100, halts: [{ atS: 40, seconds: 20 }] };
    const samples = run({ acts: [lift, stand(1)], rates: { accel: 0, gyro: 0 }, noise: 0 });
    const [fixes, pressures] = [only('fix', samples), only('baro', samples)];
    expect(fixes.at(-1)[4] - fixes[0][4]).toBeCloseTo(100, 0);
    expect(fixes[50][5]).toBe(0);
    // Air at 2,650 m weighs 0.943 kg a cubic metre.
    expect(pressures[0][2] - pressures.at(-1)[2]).toBeCloseTo(0.943 * GRAVITY_MPS2, 1);
  });

  test('a flat phone reads +1 g upward, and a left turn is positive and leans left', () => {
    const samples = run({ acts: [stand(1), ski], phone: FLAT, noise: 0 });
    expect(samples[0]).toEqual(['accel', 0, 0, 0, 1]);
    const gyroAt = t => samples.find(sample => sample[0] === 'gyro' && sample[1] === t);
    expect(gyroAt(1200)[2]).toBeLessThan(0);
    expect(gyroAt(2200)[4]).toBeGreaterThan(0.5);
    expect(gyroAt(4400)[4]).toBeLessThan(-0.5);
  });

  test.each(['chest', 'hip', 'thigh'])(
    'the %s has the calf’s path and load, and less roll',
    placement => {
      const [upper, calf] = [placement, 'calf'].map(placement =>
        run({ acts: [{ kind: 'ski', turns: 6 }], phone: FLAT, noise: 0, placement }),
      );
      const loadsG = samples => only('accel', samples).map(sample => size(sample).toFixed(6));
      const fastest = (samples, axis) => max(only('gyro', samples), sample => sample[2 + axis]);
      expect(only('fix', upper)).toEqual(only('fix', calf));
      expect(loadsG(upper)).toEqual(loadsG(calf));
      expect(fastest(upper, 0) / fastest(calf, 0)).toBeCloseTo(PLACEMENTS[placement].roll, 2);
    },
  );

  test('the skiing is the same at any rate', () => {
    const at = hz => run({ acts: [ski], rates: { accel: hz, gyro: hz, baro: 0, fix: 0 } });
    const fast = at(200).filter(([, t]) => t % 100 === 0);
    const slow = at(10);
    expect(fast).toHaveLength(slow.length);
    expect(max(slow, (sample, i) => Math.abs(sample[2] - fast[i][2]))).toBeLessThan(0.02);
  });
});

describe('magnitudes', () => {
  test.each([
    [false, 1],
    [true, -1],
  ])('a phone on a table lies level, and goes back as it was (face down: %s)', (faceDown, z) => {
    const acts = [stand(1), { kind: 'table', seconds: 4, faceDown }, stand(1)];
    const readings = only('accel', run({ acts, noise: 0 })).map(sample => sample.slice(2));
    expect(dot(readings[600], [0, 0, z])).toBeCloseTo(1, 5);
    expect(dot(readings[0], readings.at(-1))).toBeCloseTo(1, 5);
  });

  test('skiing shakes the phone about ten times as much as standing, and lying hardly at all', () => {
    const spread = act => deviation(only('accel', run({ acts: [act] })), size);
    expect(Math.abs(spread({ kind: 'ski', turns: 10 }) - 0.45)).toBeLessThan(0.1);
    expect(Math.abs(spread(stand(20)) - 0.05)).toBeLessThan(0.02);
    expect(spread({ kind: 'lie', seconds: 20 })).toBeLessThan(0.01);
  });

  test.each([
    { kind: 'fall', peakG: 5 },
    { kind: 'fall', peakG: 3 },
    { kind: 'jump', peakG: 6 },
    { kind: 'sit', seconds: 2, peakG: 2.5 },
    { kind: 'sit', seconds: 2, peakG: 2.7, landingMps: 1.8 },
    { kind: 'table', seconds: 1, peakG: 4.2 },
  ])('a $kind peaks at $peakG g', act => {
    const samples = run({ acts: [stand(1), act], rates: { accel: 500 }, noise: 0 });
    expect(peakG(samples)).toBeCloseTo(act.peakG, 1);
  });
});

describe('getting about', () => {
  const fixesOf = act =>
    run({ acts: [stand(1), act, stand(2)], rates: { accel: 0, gyro: 0, baro: 0 }, noise: 0 });
  const speeds = fixes => fixes.map(fix => fix[5]);
  const pass = { kind: 'drive', seconds: 200, speedMs: 15, bends: 'mountain' };

  test.each([
    ['a gondola down', { kind: 'lift', seconds: 120, riseM: -250, speedMs: 6 }],
    ['a level lift', { kind: 'lift', seconds: 60, riseM: 0, speedMs: 3 }],
    ['a carpet', { kind: 'lift', seconds: 60, riseM: 6, speedMs: 0.8, seated: false }],
    ['a funicular', { kind: 'lift', seconds: 150, riseM: 600, speedMs: 10, seated: false }],
    ['a climb on foot', { kind: 'walk', seconds: 60, riseM: 8, speedMs: 0.6 }],
  ])('%s keeps its speed, makes its height, and throws nobody about', (_, act) => {
    const fixes = fixesOf(act);
    expect(fixes.at(-1)[4] - fixes[0][4]).toBeCloseTo(act.riseM, 0);
    expect(max(speeds(fixes))).toBeCloseTo(act.speedMs, 2);
    expect(peakG(run({ acts: [stand(1), act], noise: 0 }))).toBeLessThan(1.3);
  });

  test('a drive goes from rest to rest, halts, varies its speed and makes its height', () => {
    const fixes = fixesOf({ ...pass, riseM: -120, halts: [{ atS: 100, seconds: 10 }] });
    const speed = speeds(fixes);
    expect(fixes.at(-1)[4] - fixes[0][4]).toBeCloseTo(-120, 0);
    expect([speed[1], ...speed.slice(101, 112), speed[201]]).toEqual(Array(13).fill(0));
    expect(max(speed)).toBeGreaterThan(12);
    expect(max(speed)).toBeLessThanOrEqual(15);
    expect(deviation(speed.slice(20, 80))).toBeGreaterThan(1);
  });

  test('a bend pushes a passenger outward, where a skier leans in', () => {
    // The phone lies flat on the lap, so its y axis stays across the road.
    const samples = run({ acts: [pass], phone: FLAT, rates: { accel: 50 }, noise: 0 });
    const [accel, gyro] = [only('accel', samples), only('gyro', samples)];
    const [leftG, i] = [max(accel, sample => sample[3]), maxIndex(accel, sample => sample[3])];
    const yawRadS = dot(gyro[i].slice(2), accel[i].slice(2));
    const speedMs = only('fix', samples)[Math.round(i / 50)][5];
    const sideG = (speedMs * yawRadS) / GRAVITY_MPS2;
    expect(sideG).toBeGreaterThan(0.15);
    expect(leftG / sideG).toBeGreaterThan(1);
    expect(leftG / sideG).toBeLessThan(1.2);
  });

  test('a road shakes the phone by a few hundredths of a g, and a rough one by more', () => {
    const spread = rough => {
      const acts = [{ kind: 'drive', seconds: 90, speedMs: 20, rough }];
      return deviation(only('accel', run({ acts })).slice(2000, 7000), size);
    };
    expect(Math.abs(spread(1) - 0.045)).toBeLessThan(0.015);
    expect(spread(2) / spread(1)).toBeCloseTo(2, 1);
  });

  test('a rest is too still to count as motion, from its first moment', () => {
    const samples = run({ acts: [stand(1), { kind: 'rest', seconds: 120 }] });
    expect(max(only('gyro', samples), size)).toBeLessThan(0.3);
    expect(max(only('accel', samples), sample => Math.abs(size(sample) - 1))).toBeLessThan(0.17);
  });
});

describe('the stream', () => {
  const acts = [{ kind: 'ski', seconds: 10, faults: ['unevenCadence'] }];

  test('follows from the seed', () => {
    const samples = simulate({ acts, seed: 7 });
    expect([...samples]).toEqual([...samples]);
    expect(run({ acts, seed: 7 })).not.toEqual(run({ acts, seed: 8 }));
  });

  test('has the streams and fields that were asked for', () => {
    const samples = run({
      acts,
      rates: { accel: 30, gyro: 0, baro: 0 },
      gps: { speed: false },
    });
    expect(only('accel', samples)).toHaveLength(301);
    expect(only('fix', samples).map(fix => fix[5])).toEqual(Array(11).fill(null));
    expect(samples).toHaveLength(312);
  });

  test('has no fixes in an outage, and all else', () => {
    const samples = run({ acts, gps: { outages: [{ atS: 2, seconds: 6 }] } });
    expect(only('fix', samples).map(fix => fix[1])).toEqual([0, 1000, 8000, 9000, 10000]);
    expect(only('baro', samples)).toHaveLength(11);
  });

  test.each(SCENARIO_NAMES)('%s is finite and in time order', name => {
    let lastT = 5000;
    const endless = ['steadySpeed', 'wholeDay', 'hallVisit'].includes(name);
    const untilT = quickOrSoak(1e5, 1e6);
    for (const [, t, ...values] of SCENARIOS[name](5000)) {
      if (!(t >= lastT && Number.isInteger(t)) || values.some(v => v !== null && !isFinite(v))) {
        throw new Error(`at ${t}: ${values}`);
      }
      lastT = t;
      if (t > untilT) break;
    }
    expect(endless ? lastT > untilT : lastT <= 1e6).toBe(true);
  });

  test('the indoor descent is a rise of 9.6 hPa', () => {
    const hPa = only('baro', [...SCENARIOS.indoorDescent(0)]).map(sample => sample[2]);
    expect(mean(hPa.slice(-4)) - mean(hPa.slice(0, 4))).toBeCloseTo(9.6, 1);
  });
});
