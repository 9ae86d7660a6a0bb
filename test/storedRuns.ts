// storageFormat1.json was made from these runs, so what they return has to stay as it is.
import type { FallEvent, Run, RunRecord, TrackPoint, Turn } from '~/model/run';
import { round } from '~/util/math';
import { localDay } from '~/util/time';

export const MORNING = Date.UTC(2026, 0, 10, 8);
export const FIRST_DAY = localDay(MORNING, 60);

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
    distanceM: 1834.2,
    verticalM: 412.5,
    maxSpeedMs: 16.4,
    avgSpeedMs: 10.2,
    movingS: 175,
    turnCount: 90,
    score: 70,
    subscores: { edgeControl: 72, turnQuality: 68, rhythm: null, balance: 75, speedControl: 66 },
    noScoreReason: null,
    workOn: [],
    fallCount: 0,
    countsTowardLimit: true,
    sensorGapS: 0,
    ...changes,
  };
}

/** Five minutes down and five up, again and again, with a receiver's jitter. */
function makePoint(startT: number, i: number): TrackPoint {
  const down = i % 600 < 300;
  const along = down ? i % 600 : 600 - (i % 600);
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

function makeTurn(startT: number, i: number): Turn {
  return {
    side: i % 2 ? 'left' : 'right',
    startT: startT + i * 2000,
    endT: startT + i * 2000 + 1900,
    edgeAngleDeg: round(30 + 10 * Math.sin(i), 1),
    radiusM: round(14 + 5 * Math.cos(i), 1),
    quality: 50 + ((i * 7) % 45),
  };
}

/** A run of `seconds` points and half as many turns. A longer one starts as a shorter one does. */
export function makeRecord(id: string, seconds = 30, changes: Partial<Run> = {}): RunRecord {
  const run = makeRun(id, { turnCount: Math.floor(seconds / 2), ...changes });
  return {
    run,
    points: Array.from({ length: seconds }, (_, i) => makePoint(run.startedAt, i)),
    turns: Array.from({ length: Math.floor(seconds / 2) }, (_, i) => makeTurn(run.startedAt, i)),
    falls: [],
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
