import { atOnce } from '~/engine/steps';
import { makePoints } from '~/engine/track/fromFixes';
import { descent, imported, lift, pressureAt, route, stand } from '~test/route';
import { runFromPoints } from './fromSamples';

const label = { id: 'a', mode: 'imported' };
const lap = [stand(20), lift(250), stand(20), descent(120)];
const laps = count => route(Array(count).fill(lap).flat());
const stepsOf = (fixes, pressures = []) =>
  runFromPoints(atOnce(makePoints({ fixes, pressures })), label);
const runOf = (fixes, pressures = []) => atOnce(stepsOf(fixes, pressures));

test('a day read in steps is the day read at once, and its progress only rises', () => {
  const fixes = laps(20);
  const progress = [...stepsOf(fixes)];
  expect(progress.length).toBeGreaterThan(15);
  expect(progress).toEqual([...progress].sort((a, b) => a - b));
  expect(progress.at(-1)).toBeLessThanOrEqual(1);

  const { run, segments, points } = runOf(fixes);
  expect(run).toMatchObject({ descentCount: 20, score: null, noScoreReason: 'imported' });
  expect({ segments, points }).toMatchObject({
    segments: imported(fixes).segments,
    points: imported(fixes).points,
  });
});

test('a recorded pressure gives the vertical where there is no altitude', () => {
  const fixes = laps(2);
  const pressures = fixes.map(({ t, altM }) => ({ t, hPa: pressureAt(altM) }));
  const { run } = runOf(
    fixes.map(fix => ({ ...fix, altM: null })),
    pressures,
  );
  expect(run.descentCount).toBe(2);
  expect(Math.abs(run.verticalM - 600)).toBeLessThan(15);
});

test('the barometer follows a lift on which the receiver is silent', () => {
  const fixes = laps(2);
  const pressures = fixes.map(({ t, altM }) => ({ t, hPa: pressureAt(altM) }));
  const { points, segments } = runOf(
    fixes.filter(fix => fix.speedMs !== 4),
    pressures,
  );
  expect(points).toHaveLength(fixes.length);
  expect(segments.filter(segment => segment.kind === 'lift')).toHaveLength(2);
});

test('an impossible pressure is unknown', () => {
  const fixes = laps(1);
  const pressures = fixes.map(({ t }) => ({ t, hPa: 0 }));
  expect(runOf(fixes, pressures)).toEqual(runOf(fixes));
});
