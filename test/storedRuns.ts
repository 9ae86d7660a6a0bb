// storageFormat1.json was made from these points and turns, and storageFormat2.json from the whole
// records, so what they return has to stay as it is.
import { range } from 'd3-array';

import type { FallEvent, Run, RunRecord, Segment, TrackPoint, Turn } from '~/model/run';
import { round } from '~/util/math';
import { localDay } from '~/util/time';

export const MORNING = Date.UTC(2026, 0, 10, 8);
export const FIRST_DAY = localDay(MORNING, 60);

/** Five minutes down and five up, again and again. */
const LEG_S = 300;

export function makeRun(id: string, changes: Partial<Run> = {}): Run {
  const startedAt = changes.startedAt ?? MORNING;
  return {
    id,
    startedAt,
    endedAt: startedAt + 180_000,
    utcOffsetMin: 60,
    mode: 'outdoor',
    facilityId: null,
    sessionId: null,
    state: 'finished',
    distanceM: 1834,
    verticalM: 412,
    maxSpeedMs: 16.4,
    avgSpeedMs: 10.2,
    movingS: 175,
    turnCount: 90,
    measured: { speed: true, vertical: true, turns: true },
    descentCount: 1,
    score: 70,
    subscores: { edgeControl: 72, turnQuality: 68, rhythm: null, balance: 75, speedControl: 66 },
    scoreVersion: 2,
    style: 'skidded',
    noScoreReason: null,
    workOn: [],
    fallCount: 0,
    countsTowardLimit: true,
    sensorGapS: 0,
    ...changes,
  };
}

/** With a receiver's jitter. */
function makePoint(startT: number, i: number): TrackPoint {
  const lapS = i % (2 * LEG_S);
  const down = lapS < LEG_S;
  const along = down ? lapS : 2 * LEG_S - lapS;
  const jitter = Math.sin(i * i);
  return {
    t: startT + i * 1000 + Math.round(20 + 20 * jitter),
    lat: round(47.1 - along * 9e-5 + 2e-5 * jitter, 6),
    lon: round(10.2 + 1e-4 * Math.sin(i), 6),
    altM: round(2600 - along * 2.4 + jitter, 1),
    speedMs: round(10 + 2 * jitter, 2),
    pressureHpa: round(740 + along * 0.22 + 0.05 * jitter, 2),
    phase: down ? 'skiing' : 'lift',
    afterGap: false,
  };
}

export function makeTurn(startT: number, i: number): Turn {
  const vary = (mean: number, spread: number, decimals: number) =>
    round(mean + spread * Math.sin(i * i + mean), decimals);
  return {
    side: i % 2 ? 'left' : 'right',
    startT,
    endT: startT + 1900,
    edgeAngleDeg: round(30 + 10 * Math.sin(i), 1),
    radiusM: round(14 + 5 * Math.cos(i), 1),
    quality: 50 + ((i * 7) % 45),
    measures: {
      seconds: vary(1.9, 0.3, 3),
      arcDeg: vary(80, 20, 1),
      changeS: vary(0.8, 0.3, 3),
      centre: vary(0.5, 0.06, 3),
      waver: vary(0.08, 0.05, 3),
      jolt: vary(0.04, 0.02, 3),
      pivot: vary(0.27, 0.06, 3),
      straightS: vary(0.2, 0.1, 3),
      carve: vary(0.4, 0.2, 3),
      gainMps2: vary(0, 0.3, 3),
      beats: null,
    },
  };
}

/** Legs down and up that cover the run. The descents share its figures. */
function segmentsOf(run: Run): Segment[] {
  const { startedAt, measured, maxSpeedMs, avgSpeedMs, score, subscores, scoreVersion } = run;
  const starts = range(startedAt, run.endedAt!, LEG_S * 1000);
  const descents = Math.ceil(starts.length / 2);
  return starts.map((startT, leg) => {
    const endT = starts[leg + 1] ?? run.endedAt!;
    if (leg % 2) return { kind: 'lift', startT, endT, distanceM: 900, verticalM: 412, measured };
    const share = (total: number) => Math.floor(total / descents) + (leg ? 0 : total % descents);
    return {
      kind: 'descent',
      startT,
      endT,
      distanceM: share(run.distanceM),
      verticalM: share(run.verticalM),
      maxSpeedMs,
      avgSpeedMs,
      movingS: share(run.movingS),
      turnCount: share(run.turnCount),
      measured,
      score,
      subscores,
      scoreVersion,
      style: run.style,
    };
  });
}

/** A point a second, and a turn every two on the way down. A longer run starts as a shorter does. */
export function makeRecord(id: string, seconds = 30, changes: Partial<Run> = {}): RunRecord {
  const startedAt = changes.startedAt ?? MORNING;
  const turns = range(0, seconds - 1, 2)
    .filter(s => s % (2 * LEG_S) < LEG_S)
    .map((s, i) => makeTurn(startedAt + s * 1000, i));
  const run = makeRun(id, {
    endedAt: startedAt + seconds * 1000,
    turnCount: turns.length,
    descentCount: Math.ceil(seconds / (2 * LEG_S)),
    ...changes,
  });
  const points = range(seconds).map(i => makePoint(startedAt, i));
  return { run, segments: segmentsOf(run), points, turns, falls: [] };
}

/** The record as a recorder would have had it after `seconds`, with the same row objects. */
export function upTo(record: RunRecord, seconds: number): RunRecord {
  const endT = record.run.startedAt + seconds * 1000;
  const segments = record.segments.filter(({ startT }) => startT < endT);
  return {
    run: { ...record.run, endedAt: endT },
    segments: [...segments.slice(0, -1), { ...segments.at(-1)!, endT }],
    points: record.points.slice(0, seconds),
    turns: record.turns.filter(turn => turn.endT <= endT),
    falls: record.falls,
  };
}

export function withFall(record: RunRecord): RunRecord {
  const { id, startedAt } = record.run;
  const fall: FallEvent = {
    id: `${id}-fall`,
    t: startedAt + 5000,
    peakG: 5.1,
    outcome: 'noResponse',
    lat: 47.1,
    lon: 10.2,
  };
  return { ...record, run: { ...record.run, fallCount: 1 }, falls: [fall] };
}
