import { runFromPoints } from '~/engine/run/fromSamples';
import { atOnce } from '~/engine/steps';
import { pointsFromFixes } from '~/engine/track/fromFixes';
import { simulate } from '~/sim/simulate';
import { descent, route } from '~test/route';

import { turnsFromPoints } from './fromTrack';

function fixesAlong(...acts) {
  const samples = simulate({
    acts,
    rates: { accel: 0, gyro: 0, baro: 0 },
    gps: { noiseM: 0.5 },
  });
  return [...samples].map(([, t, lat, lon, altM]) => ({
    t,
    lat,
    lon,
    altM,
    speedMs: null,
    accuracyM: null,
    bearingDeg: null,
  }));
}

const turnsIn = fixes => turnsFromPoints(pointsFromFixes(fixes));
const runOf = fixes => atOnce(runFromPoints(pointsFromFixes(fixes), { mode: 'imported' }));
const skiing = (turns, turnS) => ({ kind: 'ski', turns, turnS, speedMs: 12, leanDeg: 30 });

test.each([2, 3, 6])('turns of %d s show in positions alone, on alternate sides', turnS => {
  const turns = turnsIn(fixesAlong(skiing(30, turnS)));
  expect(Math.abs(turns.length - 30)).toBeLessThanOrEqual(3);
  expect(turns.map(turn => turn.side[0]).join('')).not.toMatch(/ll|rr/);
  expect(
    turns.every((turn, i) => turn.startT < turn.endT && !(turn.startT < turns[i - 1]?.endT)),
  ).toBe(true);
});

test('nothing of such a turn passes for measured', () => {
  const unknown = { edgeAngleDeg: null, radiusM: null, quality: null, measures: null };
  expect(turnsIn(fixesAlong(skiing(12, 4)))[5]).toMatchObject(unknown);
});

test.each([0, 0.3, 1])('a straight run with %d m of jitter has few, if any', jitterM => {
  const perMinute = turnsIn(route([descent(600)], { jitterM })).length / 10;
  expect(perMinute).toBeLessThanOrEqual(jitterM && 7);
});

test('standing and a lift have none', () => {
  const acts = [
    { kind: 'stand', seconds: 60 },
    { kind: 'lift', seconds: 200, riseM: 250 },
  ];
  expect(runOf(fixesAlong(...acts)).turns).toEqual([]);
});

test('points too far apart leave the count unknown, but sparse points on a lift do not', () => {
  const fixes = fixesAlong({ kind: 'lift', seconds: 300, riseM: 300 }, skiing(20, 4));
  const sparse = runOf(fixes.filter((_, s) => s % 2 === 0));
  expect(sparse.turns).toEqual([]);
  expect([sparse.run.measured.turns, sparse.segments.at(-1).measured.turns]).toEqual([
    false,
    false,
  ]);

  const { run } = runOf(fixes.filter((_, s) => s > 300 || s % 5 === 0));
  expect(run.measured.turns).toBe(true);
  expect(run.turnCount).toBeGreaterThan(16);
});
