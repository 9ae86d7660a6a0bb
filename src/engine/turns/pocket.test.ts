import { extent, mean } from 'd3-array';
import * as fc from 'fast-check';

import { PLACEMENTS } from '~/sim/placement';
import { simulate } from '~/sim/simulate';
import { TECHNIQUES } from '~/sim/skiing';
import { resultOf, turnsIn, turnsOf } from '~test/skiedTurns';

const everywhere = (ski, script = {}) =>
  Object.keys(PLACEMENTS).map(placement => turnsOf(ski, { ...script, placement }));
const meanOf = (turns, name) => mean(turns, turn => turn[name] ?? turn.measures[name]);

function spread(values) {
  const [least, most] = extent(values);
  return most - least;
}

describe.each(Object.keys(TECHNIQUES))('%s turns in all four placements', style => {
  test.each([
    ['with location', {}, false],
    ['in a hall', { rates: { fix: 0 } }, true],
  ])('have that style and score within 5 points, %s', (_, script, indoor) => {
    const results = everywhere(TECHNIQUES[style], script).map(turns => resultOf(turns, indoor));
    expect(results.map(result => result.style)).toEqual(Array(4).fill(style));
    expect(spread(results.map(({ score }) => score))).toBeLessThanOrEqual(5);
  });

  test('have the same edge angle, arc and radius', () => {
    const runs = everywhere(TECHNIQUES[style]);
    for (const name of ['edgeAngleDeg', 'arcDeg', 'radiusM']) {
      const means = runs.map(turns => meanOf(turns, name));
      expect(spread(means) / mean(means)).toBeLessThan(0.1);
    }
  });
});

test('any parallel skiing scores within 5 points in all four, however the phone lies', () => {
  const angle = fc.integer({ min: -180, max: 180 });
  const skiing = fc.record({
    leanDeg: fc.integer({ min: 20, max: 45 }),
    turnS: fc.constantFrom(1.5, 2, 3),
    speedMs: fc.integer({ min: 6, max: 12 }),
    skidDeg: fc.integer({ min: 0, max: 20 }),
  });
  const script = fc.record({
    phone: fc.record({ yawDeg: angle, pitchDeg: angle, rollDeg: angle }),
    seed: fc.nat(1000),
  });
  fc.assert(
    fc.property(skiing, script, (ski, rest) => {
      const scores = everywhere(ski, rest).map(turns => resultOf(turns).score);
      expect(spread(scores)).toBeLessThanOrEqual(5);
    }),
    { numRuns: 6 },
  );
});

test.each([
  ['lateEdging', 'centre', 0.07],
  ['unsteadyEdge', 'waver', 0.15],
  ['zShaped', 'pivot', 0.15],
  ['unfinished', 'arcDeg', -30],
  ['traverses', 'straightS', 1],
  ['runaway', 'gainMps2', 0.25],
  ['noisyBody', 'jolt', 0.08],
])('%s shows in %s in every placement', (fault, name, change) => {
  const clean = meanOf(turnsOf({}), name);
  for (const turns of everywhere({ faults: [fault] })) {
    expect((meanOf(turns, name) - clean) / change).toBeGreaterThan(1);
  }
});

test('a weak side shows in the edge angle in every placement', () => {
  for (const turns of everywhere({ faults: ['weakLeft'] })) {
    const edgeOf = side => mean(turns, turn => (turn.side === side ? turn.edgeAngleDeg : null));
    expect(edgeOf('left') / edgeOf('right')).toBeLessThan(0.8);
  }
});

test('a phone that changes pocket between descents is right from the first turns', () => {
  const acts = [
    { kind: 'stand', seconds: 40 },
    { kind: 'ski', turns: 12 },
    { kind: 'stand', seconds: 40 },
  ];
  const first = [...simulate({ acts, placement: 'calf' })];
  const startT = first.at(-1)[1] + 10;
  const turns = turnsIn([...first, ...simulate({ acts, startT, placement: 'chest' })]);
  const [calf, chest] = [turns[0].startT, startT].map(fromT =>
    meanOf(turns.filter(turn => turn.startT >= fromT).slice(1, 4), 'edgeAngleDeg'),
  );
  expect(Math.abs(chest - calf)).toBeLessThan(5);
});
