import * as fc from 'fast-check';

import { TECHNIQUES } from '~/sim/skiing';
import { resultOf, turnsOf } from '~test/skiedTurns';

const scored = (...args) => resultOf(turnsOf(...args));
const clean = scored({});

test('carved beats skidded beats snowplough', () => {
  const [plough, skidded, carved] = Object.values(TECHNIQUES).map(
    technique => scored(technique).score,
  );
  expect(skidded - plough).toBeGreaterThan(10);
  expect(carved - skidded).toBeGreaterThan(10);
});

test.each([
  ['lateEdging', 'edgeControl'],
  ['unsteadyEdge', 'edgeControl'],
  ['zShaped', 'turnQuality'],
  ['unfinished', 'turnQuality'],
  ['traverses', 'turnQuality'],
  ['weakLeft', 'balance'],
  ['weakRight', 'balance'],
  ['noisyBody', 'balance'],
  ['runaway', 'speedControl'],
])('%s costs %s, and is the thing to work on', (fault, subscore) => {
  const { subscores, workOn } = scored({ faults: [fault] });
  expect(subscores[subscore]).toBeLessThanOrEqual(clean.subscores[subscore] - 5);
  expect(workOn[0]).toBe(fault);
});

test('going faster earns no speed control', () => {
  const [slow, usual, fast] = [6, 12, 20].map(
    speedMs => scored({ speedMs }).subscores.speedControl,
  );
  expect(usual).toBeLessThanOrEqual(slow);
  expect(fast).toBeLessThanOrEqual(usual);
});

test('the same skiing scores the same at 50 and 200 Hz, however the phone lies', () => {
  const angle = fc.integer({ min: -180, max: 180 });
  const phones = fc.record({ yawDeg: angle, pitchDeg: angle, rollDeg: angle });
  const reference = scored(TECHNIQUES.skidded).score;
  fc.assert(
    fc.property(phones, fc.constantFrom(50, 200), (phone, hz) => {
      const { score } = scored(TECHNIQUES.skidded, { phone, rates: { accel: hz, gyro: hz } });
      expect(Math.abs(score - reference)).toBeLessThanOrEqual(1);
    }),
    { numRuns: 12 },
  );
});

test('rhythm is high for a turn on 1, 2, 4 or 8 beats at any usual tempo', () => {
  const inTime = fc
    .tuple(fc.integer({ min: 60, max: 180 }), fc.constantFrom(1, 2, 4, 8))
    .map(([bpm, beats]) => ({ bpm, turnS: (60 * beats) / bpm }))
    .filter(({ turnS }) => turnS >= 0.9 && turnS <= 5);
  fc.assert(
    fc.property(inTime, ({ bpm, turnS }) => {
      expect(scored({ turnS }, {}, bpm).subscores.rhythm).toBeGreaterThan(85);
    }),
    { numRuns: 15 },
  );
});

test.each([0.7, 1.4, 2.8, 5.7, 16])('rhythm is low at %f beats a turn', beats => {
  expect(scored({ turnS: 2 }, {}, 30 * beats).subscores.rhythm).toBeLessThan(20);
});

test.each(Object.keys(TECHNIQUES))('refusing location hardly moves the score of %s turns', name => {
  const [located, refused] = [1, 0].map(fix => scored(TECHNIQUES[name], { rates: { fix } }).score);
  expect(Math.abs(located - refused)).toBeLessThanOrEqual(5);
});

describe('the total', () => {
  const faulty = { ...TECHNIQUES.skidded, faults: ['weakLeft', 'runaway'] };

  test('weighs the subscores 25, 25, 20, 15 and 15', () => {
    const { score, subscores: s } = scored(faulty, {}, 45);
    expect(score).toBe(
      Math.round(
        0.25 * (s.edgeControl + s.turnQuality) +
          0.2 * s.rhythm +
          0.15 * (s.balance + s.speedControl),
      ),
    );
  });

  test('leaves out what is missing, and rescales the rest', () => {
    const { score, subscores: s } = scored(faulty, { rates: { fix: 0 } });
    expect(s).toMatchObject({ rhythm: null, speedControl: null });
    expect(score).toBe(Math.round((25 * (s.edgeControl + s.turnQuality) + 15 * s.balance) / 65));
  });

  test('indoors is the mean of edge control and turn quality', () => {
    const { score, subscores: s } = resultOf(turnsOf(faulty, {}, 45), true);
    expect(s).toMatchObject({ rhythm: null, balance: null, speedControl: null });
    expect(score).toBe(Math.round((s.edgeControl + s.turnQuality) / 2));
  });

  test('is null without turns', () => {
    expect(resultOf([])).toEqual({
      score: null,
      subscores: null,
      scoreVersion: null,
      style: null,
      workOn: [],
    });
  });
});
