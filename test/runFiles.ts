// Runs and files for the tests of export and import.
import { sum } from 'd3-array';
import * as fc from 'fast-check';
import { strToU8 } from 'fflate';

import { FileError } from '~/formats/errors';
import { exportRun } from '~/formats/export';
import { TURN_COLUMNS } from '~/model/columns';
import { pupilOfLabel } from '~/model/pupil';
import {
  FALL_OUTCOMES,
  NO_SCORE_REASONS,
  PHASES,
  RUN_MODES,
  SEGMENT_KINDS,
  SIDES,
  STYLES,
} from '~/model/run';

import { makeRecord, MORNING } from './storedRuns';

export const idOf = n => `00000000-0000-4000-8000-${String(n).padStart(12, '0')}`;

export const lesson = (pupilLabel, n = 900) => ({
  id: idOf(n),
  startedAt: MORNING,
  pupilId: pupilOfLabel(idOf(n), pupilLabel).id,
  pupilLabel,
  runIds: [],
});

/** Run number `n`, which starts `n` minutes into the morning and has one fall. */
export function sampleRun(n = 0, seconds = 30, changes = {}) {
  const startedAt = MORNING + n * 60_000;
  const record = makeRecord(idOf(n), seconds, { startedAt, fallCount: 1, ...changes });
  const t = record.run.startedAt + 5000;
  const fall = { id: idOf(n + 5000), t, peakG: 5.1, outcome: 'ok', lat: 47.1, lon: 10.2 };
  return { ...record, falls: [fall] };
}

export function withoutPositions(record) {
  return { ...record, points: record.points.map(point => ({ ...point, lat: null, lon: null })) };
}

export const textOf = (record, format, session = null, labels = undefined) =>
  [...exportRun(record, session, format, { labels }).chunks].join('');
export const runToJson = record => JSON.parse(textOf(record, 'json')).run;
export const bytesOf = (...file) => strToU8(textOf(...file));

/** The reason for which `read` refuses its file. Any other outcome fails the test. */
export function refusal(read) {
  try {
    read();
  } catch (error) {
    if (error instanceof FileError) return error.reason;
    throw error;
  }
  throw new Error('The file was accepted.');
}

const decimal = (low, high, places) =>
  fc.integer({ min: low * 10 ** places, max: high * 10 ** places }).map(n => n / 10 ** places);
const maybe = arbitrary => fc.option(arbitrary, { nil: null });
const score = fc.integer({ min: 0, max: 100 });
const amount = fc.double({ min: 0, max: 1e6, noNaN: true });
const place = maybe(fc.tuple(decimal(-90, 90, 6), decimal(-180, 180, 6))).map(at => ({
  lat: at?.[0] ?? null,
  lon: at?.[1] ?? null,
}));

export const anyLabel = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...'=+-@<>&"\';,\t\r\n\0 1b', '\ud800') }),
);

const anyPoint = fc.record({
  stepMs: fc.integer({ min: 1, max: 90_000 }),
  place,
  altM: maybe(decimal(-400, 8000, 1)),
  speedMs: maybe(decimal(0, 55, 2)),
  pressureHpa: maybe(decimal(300, 1100, 2)),
  phase: fc.constantFrom(...PHASES),
  afterGap: fc.boolean(),
});
export const anyMeasures = maybe(
  fc.record(
    Object.fromEntries(
      Object.entries(TURN_COLUMNS.measures.columns).map(([name, { decimals, nullable }]) => {
        const value = decimal(-500, 500, decimals);
        return [name, nullable ? maybe(value) : value];
      }),
    ),
  ),
);
const anyTurn = fc.record({
  pauseMs: fc.nat(60_000),
  lengthMs: fc.integer({ min: 600, max: 90_000 }),
  side: fc.constantFrom(...SIDES),
  edgeAngleDeg: decimal(0, 80, 1),
  radiusM: maybe(decimal(0, 200, 1)),
  quality: score,
  measures: anyMeasures,
});
const anyFall = fc.record({
  id: fc.uuid({ version: 4 }),
  afterMs: fc.nat(900_000),
  place,
  peakG: amount,
  outcome: fc.constantFrom(...FALL_OUTCOMES),
});
const anyFigures = {
  maxSpeedMs: amount,
  avgSpeedMs: amount,
  measured: fc.record({ speed: fc.boolean(), vertical: fc.boolean(), turns: fc.boolean() }),
  score: maybe(score),
  subscores: maybe(
    fc.record({
      edgeControl: maybe(score),
      turnQuality: maybe(score),
      rhythm: maybe(score),
      balance: maybe(score),
      speedControl: maybe(score),
    }),
  ),
  scoreVersion: maybe(fc.nat(3)),
  style: maybe(fc.constantFrom(...STYLES)),
};
const anySegment = fc.record({
  kind: fc.constantFrom('descent', ...SEGMENT_KINDS),
  /** It ends at this point of the run, or a moment after it. */
  end: fc.tuple(fc.nat(), fc.nat(1)),
  distanceM: amount,
  verticalM: amount,
  movingS: amount,
  ...anyFigures,
});
const anySummary = fc.record({
  id: fc.uuid({ version: [4, 5] }),
  startedAt: fc.integer({ min: Date.UTC(1901, 0), max: Date.UTC(2100, 0) }),
  utcOffsetMin: fc.integer({ min: -720, max: 840 }),
  mode: fc.constantFrom(...RUN_MODES),
  facilityId: maybe(fc.string()),
  sensorGapS: amount,
  ...anyFigures,
  noScoreReason: maybe(fc.constantFrom(...NO_SCORE_REASONS)),
  workOn: fc.array(fc.string(), { maxLength: 3 }),
  countsTowardLimit: fc.boolean(),
});

/** Segments from the first of `times` to the last. The first descent has all the turns. */
function covering(times, someSegments, turnCount) {
  const endedAt = times.at(-1);
  const ends = someSegments
    .map(({ end: [at, afterMs] }) => Math.min(times[at % times.length] + afterMs, endedAt))
    .sort((a, b) => a - b)
    .with(-1, endedAt);
  const first = Math.max(
    0,
    someSegments.findIndex(({ kind }) => kind === 'descent'),
  );
  return someSegments.map(({ kind, end, ...figures }, i) => {
    const when = { startT: ends[i - 1] ?? times[0], endT: ends[i] };
    if (kind === 'descent' || (i === first && turnCount > 0)) {
      return { kind: 'descent', ...when, ...figures, turnCount: i === first ? turnCount : 0 };
    }
    const { distanceM, verticalM, measured } = figures;
    return { kind, ...when, distanceM, verticalM, measured };
  });
}

/** Any run that the app could hold, with its session if it has one. */
export const anyRunFile = fc
  .tuple(
    anySummary,
    fc.array(anyPoint, { maxLength: 60, size: 'max' }),
    fc.array(anyTurn, { maxLength: 12 }),
    fc.array(anyFall, { maxLength: 3 }),
    fc.array(anySegment, { minLength: 1, maxLength: 8 }),
    maybe(
      fc.record({
        id: fc.uuid({ version: 4 }),
        pupilId: fc.uuid({ version: 4 }),
        pupilLabel: maybe(anyLabel),
      }),
    ),
  )
  .map(([summary, somePoints, someTurns, someFalls, someSegments, someSession]) => {
    const { id, startedAt } = summary;
    let t = startedAt;
    const points = somePoints.map(({ stepMs, place, ...p }) => ({
      t: (t += stepMs),
      ...place,
      ...p,
    }));
    let turnT = startedAt;
    const turns = someTurns.map(({ pauseMs, lengthMs, ...turn }) => ({
      startT: (turnT += pauseMs),
      endT: (turnT += lengthMs),
      ...turn,
    }));
    const falls = someFalls.map(({ afterMs, place, ...f }) => ({
      t: startedAt + afterMs,
      ...place,
      ...f,
    }));
    const session = someSession && { ...someSession, startedAt, runIds: [id] };
    const segments = covering([startedAt, ...points.map(p => p.t)], someSegments, turns.length);
    const descents = segments.filter(({ kind }) => kind === 'descent');
    const run = {
      ...summary,
      distanceM: sum(descents, descent => descent.distanceM),
      verticalM: sum(descents, descent => descent.verticalM),
      movingS: sum(descents, descent => descent.movingS),
      descentCount: descents.length,
      endedAt: t,
      state: 'finished',
      sessionId: session?.id ?? null,
      turnCount: turns.length,
      fallCount: falls.length,
    };
    return { record: { run, segments, points, turns, falls }, session };
  });
