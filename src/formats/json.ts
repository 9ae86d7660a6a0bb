import type { FallEvent, Run, RunRecord, TrackPoint, Turn } from '~/model/run';
import type { Session } from '~/model/session';

import { inChunks } from './chunks';
import { isoTime, isoTimes } from './timeText';

export const JSON_FORMAT = 'offline-ski-coach';
/** Goes up only when an older app would misread the file. Added fields do not change it. */
export const JSON_VERSION = 1;

/** The run's uuid with the turn's number folded into its first group: valid, stable and cheap. */
function turnId(runId: string, index: number): string {
  const group = (parseInt(runId.slice(0, 8), 16) ^ (index + 1)) >>> 0;
  return group.toString(16).padStart(8, '0') + runId.slice(8);
}

function summaryToJson(run: Run) {
  const endedAt = run.endedAt === null ? null : isoTime(run.endedAt);
  return { ...run, startedAt: isoTime(run.startedAt), endedAt };
}

/** Gives each part of a run the fields that storage leaves out, and ISO times. */
function partsToJson(runId: string) {
  const time = isoTimes();
  return {
    point: (point: TrackPoint) => ({
      runId,
      t: time(point.t),
      lat: point.lat,
      lon: point.lon,
      altM: point.altM,
      speedMs: point.speedMs,
      pressureHpa: point.pressureHpa,
      phase: point.phase,
      afterGap: point.afterGap,
    }),
    turn: (turn: Turn, index: number) => ({
      id: turnId(runId, index),
      runId,
      index,
      side: turn.side,
      startT: time(turn.startT),
      endT: time(turn.endT),
      edgeAngleDeg: turn.edgeAngleDeg,
      radiusM: turn.radiusM,
      quality: turn.quality,
    }),
    fall: ({ id, ...fall }: FallEvent) => ({ id, runId, ...fall, t: time(fall.t) }),
  };
}

/** A run as the JSON export and the command line give it. */
export function runToJson({ run, points, turns, falls }: RunRecord) {
  const { point, turn, fall } = partsToJson(run.id);
  return {
    ...summaryToJson(run),
    points: points.map(point),
    turns: turns.map(turn),
    falls: falls.map(fall),
  };
}

function* list<T>(name: string, items: T[], toJson: (item: T, index: number) => object) {
  yield `,\n"${name}":[`;
  yield* inChunks(items, (item, i) => (i > 0 ? ',\n' : '\n') + JSON.stringify(toJson(item, i)));
  yield ']';
}

/** The JSON file: `runToJson` with its version and session, one line a point, turn and fall. */
export function* jsonChunks(record: RunRecord, session: Session | null): Generator<string> {
  const { point, turn, fall } = partsToJson(record.run.id);
  const head = {
    format: JSON_FORMAT,
    version: JSON_VERSION,
    session: session && { ...session, startedAt: isoTime(session.startedAt) },
    run: summaryToJson(record.run),
  };
  // The run and the file stay open for the lists.
  yield JSON.stringify(head).slice(0, -'}}'.length);
  yield* list('points', record.points, point);
  yield* list('turns', record.turns, turn);
  yield* list('falls', record.falls, fall);
  yield '}}\n';
}
