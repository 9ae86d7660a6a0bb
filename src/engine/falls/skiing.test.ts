import * as fc from 'fast-check';
import { simulatedFalls } from '~test/fallTrace';
import { quickOrSoak } from '~test/soaking';

const angle = fc.integer({ min: -180, max: 180 });
const anyPhone = fc.record({
  seed: fc.integer({ min: 1, max: 1000 }),
  phone: fc.record({ yawDeg: angle, pitchDeg: angle, rollDeg: angle }),
  rates: fc.record({
    accel: fc.constantFrom(50, 100),
    gyro: fc.constantFrom(0, 50),
    baro: fc.constant(0),
    fix: fc.constant(0),
  }),
});

function expectFalls(count, acts) {
  fc.assert(
    fc.property(anyPhone, setup => {
      expect(simulatedFalls({ ...setup, acts })).toHaveLength(count);
    }),
    { numRuns: quickOrSoak(6, 40) },
  );
}

const ski = { kind: 'ski', turns: 4 };
const lie = { kind: 'lie', seconds: 12 };
const stand = { kind: 'stand', seconds: 12 };
const ride = { kind: 'lift', seconds: 30, riseM: 40 };

describe('a simulated skier, in any pocket, with or without a gyroscope', () => {
  test.each([
    ['falls and slides to a halt', [ski, { kind: 'fall', peakG: 6 }, lie]],
    ['slides for 9 s', [ski, { kind: 'fall', peakG: 5, slideS: 9 }, lie]],
    ['slides for 40 s', [ski, { kind: 'fall', peakG: 3, slideS: 40 }, lie]],
    ['tumbles for 12 s and slides on', [ski, { kind: 'fall', tumbleS: 12, slideS: 15 }, lie]],
    ['tumbles and slides', [ski, { kind: 'fall', peakG: 5, tumbleS: 4, slideS: 4 }, lie]],
    ['goes down at 3.3 g', [ski, { kind: 'fall', peakG: 3.3 }, lie]],
    ['topples while standing', [stand, { kind: 'fall', peakG: 2.8 }, lie]],
  ])('gets one alert who %s', (_, acts) => expectFalls(1, acts));

  test('gets two alerts for two falls', () => {
    const fall = [ski, { kind: 'fall' }, lie];
    expectFalls(2, [...fall, stand, ...fall]);
  });

  test.each([
    ['lands hard and skis away', [ski, { kind: 'jump', peakG: 7 }, ski, ski]],
    ['lands hard, turns and stops', [ski, { kind: 'jump', peakG: 7 }, { ...ski, turns: 2 }, stand]],
    [
      'lands hard and glides',
      [ski, { kind: 'jump' }, { kind: 'straight', seconds: 15, speedMs: 5 }],
    ],
    ['skis moguls and stops', [{ kind: 'ski', seconds: 20, moguls: true }, stand]],
    ['sits down on a chairlift', [stand, { kind: 'sit', seconds: 1 }, ride, stand]],
    [
      'skis straight onto a chairlift',
      [ski, { kind: 'stand', seconds: 3 }, { kind: 'sit', seconds: 1 }, ride],
    ],
  ])('gets no alert who %s', (_, acts) => expectFalls(0, acts));
});

test.each([5, 25])('a bump on leaving a chair, and a halt %i s later, is no fall', seconds => {
  const ridden = [{ ...ski, turns: 20 }, stand, { kind: 'rest', seconds: 90 }];
  const glide = { kind: 'straight', seconds, speedMs: 5, slopeDeg: 4 };
  const left = [{ kind: 'jump', airS: 0.3, peakG: 3 }, glide];
  expect(simulatedFalls({ acts: [...ridden, ...left, stand] })).toEqual([]);
  const fell = [{ kind: 'fall', peakG: 3 }, lie];
  expect(simulatedFalls({ acts: [...ridden, ...left, ...fell] })).toHaveLength(1);
});

test.each([
  ['skis', { kind: 'ski', turns: 14, turnS: 2 }],
  ['walks', { kind: 'walk', seconds: 30 }],
])('a landing that turns the phone in its pocket is no fall if the skier %s on', (_, on) => {
  const acts = [{ ...ski, turnS: 2 }, { kind: 'jump', peakG: 6 }, on, stand];
  for (const rollDeg of [0, -90, 170]) {
    const shift = { atS: 9, to: { yawDeg: 70, pitchDeg: 15, rollDeg } };
    expect(simulatedFalls({ acts, shift })).toEqual([]);
  }
});

test.each([
  ['skis', { kind: 'ski', turns: 14, turnS: 2 }],
  ['walks', { kind: 'walk', seconds: 28 }],
])('a fall is one in whatever posture, if the phone was turned and the skier %s on', (_, on) => {
  const acts = [{ ...ski, turns: 40, turnS: 2 }, on, { kind: 'fall', peakG: 3 }, lie];
  for (const yawDeg of [0, 90, 180, -90]) {
    for (const rollDeg of [90, -90]) {
      const shift = { atS: 80, to: { yawDeg, pitchDeg: 0, rollDeg } };
      const phone = { yawDeg: 0, pitchDeg: 0, rollDeg: 0 };
      expect(simulatedFalls({ acts, phone, shift })).toHaveLength(1);
    }
  }
});
