// Many days at one resort, measured and scored by the real run builder.
import { range } from 'd3-array';

import { recordOf } from '~/engine/run/record';
import { RunBuilder } from '~/engine/run/runBuilder';
import { wholeCourse } from '~/engine/run/wholeCourse';
import type { Part } from '~/engine/segments/parts';
import type { Point } from '~/engine/track/pointMaker';
import { createArchive } from '~/lib/storage/archive';
import { createMemoryStore } from '~/lib/storage/memoryStore';
import type { RunRecord, Turn } from '~/model/run';
import { METRES_PER_DEG } from '~/util/geo';
import { RAD_PER_DEG, round } from '~/util/math';
import { DAY_MS, SECOND_MS } from '~/util/time';

import { makeTurn, MORNING } from './storedRuns';

/** Each piste's top, and how far east its middle swings, in metres. Two share each lift. */
const PISTES = [
  { east: 0, swing: 150 },
  { east: 0, swing: -150 },
  { east: 2500, swing: 200 },
  { east: 2500, swing: -120 },
] as const;
const TOP = { lat: 46.985, lon: 10.305, altM: 2600 };
const [LENGTH_M, DROP_M] = [1200, 300];
const [DESCENT_S, LIFT_S] = [120, 240];
const STEP_S = { descent: 2, lift: 8 };
const TURN_S = 4;
const DESCENTS_A_DAY = 6;
const DAYS_A_WINTER = 100;
/** The days take these many forms in turn. */
const FORMS = 7;

function pointAt(t: number, east: number, share: number, speedMs: number): Point {
  return {
    t,
    lat: round(TOP.lat + (share * LENGTH_M) / METRES_PER_DEG, 6),
    lon: round(TOP.lon + east / METRES_PER_DEG / Math.cos(TOP.lat * RAD_PER_DEG), 6),
    altM: round(TOP.altM - share * DROP_M, 1),
    speedMs: round(speedMs, 2),
    pressureHpa: null,
    afterGap: false,
  };
}

/** One run down these of the four pistes, with a lift between. `form` varies its lines and turns. */
export function skiDay(id: string, pistes: readonly number[], form = 0): RunRecord {
  const points: Point[] = [];
  const turns: Turn[] = [];
  const parts: Part[] = [];
  let t = MORNING;
  const add = (
    kind: 'descent' | 'lift',
    seconds: number,
    at: (t: number, done: number) => Point,
  ) => {
    parts.push({ kind, startT: t, endT: t + seconds * SECOND_MS, sure: true });
    for (const s of range(points.length > 0 ? STEP_S[kind] : 0, seconds + 1, STEP_S[kind])) {
      points.push(at(t + s * SECOND_MS, s / seconds));
    }
    t += seconds * SECOND_MS;
  };
  pistes.forEach((piste, i) => {
    const { east, swing } = PISTES[piste]!;
    const fromEast = PISTES[pistes[i - 1] ?? piste]!.east;
    if (i > 0) {
      add('lift', LIFT_S, (at, done) =>
        pointAt(at, fromEast + done * (east - fromEast), 1 - done, LENGTH_M / LIFT_S),
      );
    }
    for (const k of range(DESCENT_S / TURN_S)) {
      const turn = makeTurn(t + k * TURN_S * SECOND_MS, k + 2 * (31 * form + 7 * i));
      turns.push({ ...turn, edgeAngleDeg: round(turn.edgeAngleDeg! + 2 * form - 3 * i, 1) });
    }
    add('descent', DESCENT_S, (at, done) => {
      const weave = 6 * Math.sin(40 * done + form + i);
      const speedMs = 11 + Math.sin(9 * done + form) * (1 + ((form + i) % 4) / 2);
      return pointAt(at, east + swing * Math.sin(Math.PI * done) + weave, done, speedMs);
    });
  });
  const course = wholeCourse(MORNING, points, turns);
  const { readings, readingAt } = course.segmenter;
  const builder = new RunBuilder({ ...course, segmenter: { readings, readingAt, parts } }, MORNING);
  const label = {
    id,
    utcOffsetMin: 60,
    mode: 'outdoor',
    facilityId: null,
    sessionId: null,
    state: 'finished',
    countsTowardLimit: true,
    sensorGapS: 0,
  } as const;
  return recordOf(builder.update(t), label, []);
}

/** The same skiing under another id, `ms` later. */
export function shifted(record: RunRecord, id: string, ms: number): RunRecord {
  const { run, segments, points, turns, falls } = record;
  const later = <Row extends { startT: number; endT: number }>(row: Row): Row => ({
    ...row,
    startT: row.startT + ms,
    endT: row.endT + ms,
  });
  return {
    run: { ...run, id, startedAt: run.startedAt + ms, endedAt: run.endedAt! + ms },
    segments: segments.map(later),
    points: points.map(point => ({ ...point, t: point.t + ms })),
    turns: turns.map(later),
    falls: falls.map(fall => ({ ...fall, t: fall.t + ms })),
  };
}

/** The id of the run of the day that is `back` ski days before the newest. */
export const winterRunId = (back: number) =>
  `00000000-0000-4000-8000-${String(back).padStart(12, '0')}`;

/**
 * A store's values with `days` days of six descents each, a hundred in a row to a winter. The newest
 * begins at `newestT`, and is the same however many there are.
 */
export async function winters(days: number, newestT = MORNING): Promise<Map<string, string>> {
  const values = new Map<string, string>();
  const archive = createArchive(createMemoryStore(values));
  const forms = range(FORMS).map(form => {
    const pistes = range(DESCENTS_A_DAY).map(i => (form + i) % PISTES.length);
    return skiDay('', pistes, form);
  });
  for (let back = days - 1; back >= 0; back--) {
    const daysAgo = 365 * Math.floor(back / DAYS_A_WINTER) + (back % DAYS_A_WINTER);
    const ms = newestT - MORNING - daysAgo * DAY_MS;
    await archive.save(shifted(forms[back % FORMS]!, winterRunId(back), ms));
  }
  return values;
}
