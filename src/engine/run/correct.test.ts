import { sum } from 'd3-array';
import * as fc from 'fast-check';

import { contradiction, segmentContradiction } from '~/formats/contradictions';
import { atOnce } from '~/engine/steps';
import { readRunJson } from '~/formats/readJson';
import { replay } from '~/lib/replay/replay';
import { isDescent, middleOf, SEGMENT_KINDS } from '~/model/run';
import { FILES } from '~test/firstRelease';
import { lift, samplesOf, ski, stand } from '~test/recorderRig';
import { withFall } from '~test/storedRuns';
import { skiDay } from '~test/winters';
import { undoing, withCorrection } from './correct';

const LAP = [ski(14), stand(10), lift(100, 100), stand(8)];
const firstRelease = name => readRunJson(FILES[name]).record;
const as = (kind, { startT, endT }) => ({ type: 'kind', kind, startT, endT });
const trim = (startT, endT) => ({ type: 'trim', startT, endT });
const kindsOf = ({ segments }) => segments.map(({ kind }) => kind);
const liftOf = ({ segments }) => segments.find(({ kind }) => kind === 'lift');
const descentsOf = ({ segments }) => segments.filter(isDescent);
const refusal = reason => expect.objectContaining({ name: 'CorrectionError', reason });

let skied;
beforeAll(async () => {
  [skied] = await replay(samplesOf([stand(15), ...LAP, ...LAP, ski(14), stand(20)]));
});

test('a descent that was a drive leaves the sums, with its turns', () => {
  const [first, second, third] = descentsOf(skied);
  const record = withCorrection(skied, as('vehicle', second));
  expect(descentsOf(record)).toEqual([first, third]);
  expect(record.run).toMatchObject({
    descentCount: 2,
    distanceM: first.distanceM + third.distanceM,
    turnCount: 28,
  });
  expect(record.turns).toEqual(skied.turns.toSpliced(14, 14));
  const within = record.points.filter(({ t }) => t > second.startT && t <= second.endT);
  expect(new Set(within.map(({ phase }) => phase))).toEqual(new Set(['vehicle']));
});

test('what is measured again comes out as the recorder had it', () => {
  const descent = descentsOf(skied)[1];
  const blink = as('stop', { startT: descent.startT + 1, endT: descent.startT + 2 });
  const record = [blink, trim(descent.startT, descent.endT)].reduce(withCorrection, skied);
  expect(record.segments[0]).not.toBe(descent);
  expect(record.segments).toEqual([descent]);
  const { kind, startT, endT, ...figures } = descent;
  expect(record.run).toMatchObject(figures);
});

test.each(['descent', 'stop'])('a lift that was a %s joins the descents around it', kind => {
  const [first, second, third] = descentsOf(skied);
  const record = withCorrection(skied, as(kind, liftOf(skied)));
  expect(descentsOf(record)).toMatchObject([
    { startT: first.startT, endT: second.endT, turnCount: 28 },
    third,
  ]);
  expect(record.run.score).toBe(skied.run.score);
  // A halt adds nothing, whatever the receiver said of it.
  const addedM = record.run.distanceM - skied.run.distanceM;
  expect(addedM > liftOf(skied).distanceM / 2).toBe(kind === 'descent');
});

test('a stop of over ten minutes keeps two descents apart', () => {
  const day = skiDay('a', [0, 1, 0, 1]);
  const span = { startT: day.segments[1].startT, endT: day.segments[5].endT };
  expect(kindsOf(withCorrection(day, as('stop', span)))).toEqual(['descent', 'stop', 'descent']);
});

test('a kind that is changed back has its recorded figures again', () => {
  const [descent] = descentsOf(skied);
  const record = [as('lift', descent), as('descent', descent)].reduce(withCorrection, skied);
  expect(record).toMatchObject(skied);
});

test('where no turns were kept they are unknown, but an import reads them from its positions', () => {
  const ride = liftOf(skied);
  const alone = [trim(ride.startT, ride.endT), as('descent', ride)].reduce(withCorrection, skied);
  expect(alone.segments).toMatchObject([{ kind: 'descent', measured: { turns: false } }]);
  expect(alone.run).toMatchObject({ score: null, noScoreReason: 'noTurns', workOn: [] });

  const imported = firstRelease('imported');
  const [first] = descentsOf(imported);
  const { corrected, ...missed } = withCorrection(imported, as('vehicle', first));
  const found = withCorrection(missed, as('descent', first));
  expect(descentsOf(found)[0].turnCount).toBeGreaterThan(0.8 * first.turnCount);
});

test('the turns of an import whose points are too far apart stay unknown', () => {
  const imported = firstRelease('imported');
  const unknown = figures => ({
    ...figures,
    turnCount: 0,
    measured: { ...figures.measured, turns: false },
  });
  const segments = imported.segments.map(segment =>
    isDescent(segment) ? unknown(segment) : segment,
  );
  const sparse = { ...imported, run: unknown(imported.run), segments, turns: [] };
  const [first] = descentsOf(sparse);
  const { run, turns } = withCorrection(sparse, trim(first.startT, first.endT - 5000));
  expect([run.measured.turns, turns]).toEqual([false, []]);
});

test('a trim keeps a fall that it leaves outside', () => {
  const record = withFall(skied);
  const trimmed = withCorrection(record, trim(liftOf(skied).endT, skied.run.endedAt));
  expect(trimmed.falls).toEqual(record.falls);
  expect(trimmed.run).toMatchObject({ fallCount: 1, startedAt: liftOf(skied).endT });
});

test('a score of release 1.0 stays as long as all its turns do', () => {
  const old = firstRelease('withLift');
  const [first] = descentsOf(old);
  expect(withCorrection(old, as('walk', liftOf(old))).run).toEqual(old.run);
  expect(descentsOf(withCorrection(old, as('stop', liftOf(old))))).toMatchObject([
    { score: old.run.score, scoreVersion: 1 },
  ]);
  expect(withCorrection(old, as('walk', first)).run).toMatchObject({
    score: null,
    subscores: null,
    scoreVersion: null,
    noScoreReason: null,
  });
});

test('what cannot be done is refused by its cause', () => {
  const { startedAt, endedAt } = skied.run;
  const lower = { ...skied, run: { ...skied.run, mode: 'indoor', state: 'discarded' } };
  for (const [reason, record, correction] of [
    ['outside', skied, trim(startedAt - 1, endedAt)],
    ['outside', skied, trim(NaN, endedAt)],
    ['outside', skied, as('lift', { startT: endedAt, endT: endedAt })],
    ['outside', withCorrection(skied, trim(startedAt + 9000, endedAt)), trim(startedAt, endedAt)],
    ['nothingLeft', skied, trim(endedAt, endedAt)],
    ['nothingLeft', skied, trim(skied.points[3].t + 1, skied.points[3].t + 2)],
    ['nothingLeft', lower, as('walk', { startT: startedAt, endT: endedAt })],
    ['damaged', { ...skied, holes: [] }, trim(startedAt, endedAt)],
  ]) {
    expect(() => withCorrection(record, correction)).toThrow(refusal(reason));
  }
  expect(() => atOnce(undoing(skied))).toThrow(refusal('nothingToUndo'));
});

/** Each end is a segment's, or anywhere. */
const anyEnd = fc.record({ place: fc.nat(999), snaps: fc.boolean() });
const anyCorrection = fc.tuple(fc.constantFrom('trim', ...SEGMENT_KINDS), anyEnd, anyEnd);

function correctionOf({ run, segments }, [kind, ...ends]) {
  const [startT, endT] = ends
    .map(({ place, snaps }) =>
      snaps
        ? (segments[place % (segments.length + 1)]?.startT ?? run.endedAt)
        : run.startedAt + Math.round(((run.endedAt - run.startedAt) * place) / 999),
    )
    .sort((a, b) => a - b);
  if (endT - startT < 5000) return null;
  return kind === 'trim' ? trim(startT, endT) : as(kind, { startT, endT });
}

function expectSound(record, original) {
  const { run, segments, points, turns } = record;
  expect(contradiction(record, null) ?? segmentContradiction(record)).toBeNull();
  expect(segments.filter(({ kind }, i) => kind === segments[i + 1]?.kind)).toEqual([]);
  const kept = original.points.filter(({ t }) => t > run.startedAt && t <= run.endedAt);
  expect(points.filter(({ t }) => t > run.startedAt).map(({ t }) => t)).toEqual(kept.map(p => p.t));
  for (const { kind, startT, endT, turnCount = 0 } of segments) {
    const phases = { descent: ['skiing', 'stopped'], stop: ['stopped'] }[kind] ?? [kind];
    const own = points.filter(({ t }) => t > startT && t <= endT);
    expect(own.filter(({ phase }) => !phases.includes(phase))).toEqual([]);
    expect(sum(turns, turn => +(middleOf(turn) >= startT && middleOf(turn) < endT))).toBe(
      turnCount,
    );
  }
}

test('any corrections leave a sound run, and undoing them gives each earlier one exactly', () => {
  const originals = [skied, ...['withLift', 'imported', 'indoor', 'noLocation'].map(firstRelease)];
  fc.assert(
    fc.property(
      fc.nat(originals.length - 1),
      fc.array(anyCorrection, { minLength: 1, maxLength: 4 }),
      (which, wishes) => {
        const original = originals[which];
        const untouched = structuredClone(original);
        const states = [original];
        for (const wish of wishes) {
          const correction = correctionOf(states.at(-1), wish);
          if (!correction) continue;
          states.push(withCorrection(states.at(-1), correction));
          expectSound(states.at(-1), original);
        }
        let record = states.pop();
        while (states.length > 0) {
          record = atOnce(undoing(record));
          expect(record).toEqual(states.pop());
        }
        expect(record).toEqual(untouched);
      },
    ),
    { numRuns: 150 },
  );
});
