import { pointsFromFixes } from '~/engine/track/fromFixes';
import { simulate } from '~/sim/simulate';

import { turnsFromPoints } from './fromTrack';

function turnsAlong(...acts) {
  const samples = simulate({
    acts,
    rates: { accel: 0, gyro: 0, baro: 0 },
    gps: { noiseM: 0.5 },
  });
  const fixes = [...samples].map(([, t, lat, lon, altM]) => ({
    t,
    lat,
    lon,
    altM,
    speedMs: null,
    accuracyM: null,
    bearingDeg: null,
  }));
  return turnsFromPoints(pointsFromFixes(fixes));
}

test('long turns show in positions alone, on alternate sides', () => {
  const turns = turnsAlong({ kind: 'ski', turns: 12, turnS: 4, speedMs: 12, leanDeg: 30 });
  expect(turns.map(turn => turn.side[0]).join('')).toMatch(/^l?(rl){5}r?$/);
  expect(turns[5].radiusM).toBeGreaterThan(25);
  expect(turns[5].radiusM).toBeLessThan(50);
});

test('standing, a straight run and a lift show none', () => {
  const acts = [
    { kind: 'stand', seconds: 60 },
    { kind: 'straight', seconds: 60, speedMs: 12 },
    { kind: 'stand', seconds: 20 },
    { kind: 'lift', seconds: 200, riseM: 250 },
  ];
  expect(turnsAlong(...acts)).toEqual([]);
});
