import { POINT_COLUMNS, TURN_COLUMNS } from '~/model/columns';
import {
  type FallEvent,
  originalOf,
  type RunRecord,
  type TrackPoint,
  type Turn,
} from '~/model/run';
import type { Session } from '~/model/session';

import { ROWS_PER_CHUNK } from './chunks';
import { descentOfTurn, numbered, type Numbered } from './descents';
import { type Labels, NO_LABELS } from './labels';
import { writeRows } from './rows';
import { isoTime, isoTimes } from './timeText';

export const JSON_FORMAT = 'offline-ski-coach';
/** Goes up only when an older app would misread the file. Added fields do not change it. */
export const JSON_VERSION = 2;

/** The run's uuid with the turn's number folded into its first group: valid, stable and cheap. */
function turnId(runId: string, index: number): string {
  const group = (parseInt(runId.slice(0, 8), 16) ^ (index + 1)) >>> 0;
  return group.toString(16).padStart(8, '0') + runId.slice(8);
}

const spanToJson = <Span extends { startT: number; endT: number }>(span: Span) => ({
  ...span,
  startT: isoTime(span.startT),
  endT: isoTime(span.endT),
});

function summaryToJson({ run, holes }: RunRecord) {
  return {
    ...run,
    startedAt: isoTime(run.startedAt),
    endedAt: run.endedAt === null ? null : isoTime(run.endedAt),
    ...(holes && { holes: holes.map(spanToJson) }),
  };
}

/** Gives a stretch of each list, from row `from` on, ISO times and the fields that storage omits. */
function listsToJson({ run: { id: runId }, segments }: RunRecord) {
  const time = isoTimes();
  const descentOf = descentOfTurn(segments);
  return {
    points: (points: readonly TrackPoint[]) => writeRows(points, POINT_COLUMNS, { runId }, time),
    turns: (turns: readonly Turn[], from: number) =>
      writeRows(turns, TURN_COLUMNS, { id: '', runId, index: 0 }, time).map((json, i) =>
        Object.assign(json, {
          id: turnId(runId, from + i),
          index: from + i,
          descent: descentOf(turns[i]!),
        }),
      ),
    falls: (falls: readonly FallEvent[]) =>
      falls.map(({ id, ...fall }) => ({ id, runId, ...fall, t: time(fall.t) })),
    segments: (rows: readonly Numbered[]) =>
      rows.map(({ segment: { kind, startT, endT, ...figures }, descent }) => ({
        kind,
        ...(descent !== null && { number: descent }),
        startT: time(startT),
        endT: time(endT),
        ...figures,
      })),
  };
}

/** A run as the JSON export and the command line give it. */
export function runToJson(record: RunRecord) {
  const { points, turns, falls, segments } = listsToJson(record);
  return {
    ...summaryToJson(record),
    points: points(record.points),
    turns: turns(record.turns, 0),
    falls: falls(record.falls),
    segments: segments(numbered(record.segments)),
  };
}

/** Without its closing brace, so that more fields can follow. */
const leftOpen = (fields: object) => JSON.stringify(fields).slice(0, -1);

function* list<T>(name: string, rows: readonly T[], toJson: (rows: T[], from: number) => object[]) {
  yield `,\n"${name}":[`;
  for (let from = 0; from < rows.length; from += ROWS_PER_CHUNK) {
    const text = JSON.stringify(toJson(rows.slice(from, from + ROWS_PER_CHUNK), from));
    // No row has a list or free text in it, so this is only found between two of them.
    yield (from > 0 ? ',\n' : '\n') + text.slice(1, -1).replaceAll('},{"', '},\n{"');
  }
  yield ']';
}

function* runChunks(record: RunRecord): Generator<string> {
  const { points, turns, falls, segments } = listsToJson(record);
  yield leftOpen(summaryToJson(record));
  yield* list('points', record.points, points);
  yield* list('turns', record.turns, turns);
  yield* list('falls', record.falls, falls);
  yield* list('segments', numbered(record.segments), segments);
  yield '}';
}

/** The JSON file: `runToJson` with all that a restore needs, one line a row of each list. */
export function* jsonChunks(
  record: RunRecord,
  session: Session | null,
  labels: Labels = NO_LABELS,
): Generator<string> {
  const head = {
    format: JSON_FORMAT,
    version: JSON_VERSION,
    session: session && { ...session, startedAt: isoTime(session.startedAt) },
    labels,
  };
  yield `${leftOpen(head)},"run":`;
  yield* runChunks(record);
  if (record.corrected) {
    const corrections = record.corrected.corrections.map(spanToJson);
    yield `,\n"corrected":${leftOpen({ corrections })},"original":`;
    yield* runChunks(originalOf(record));
    yield '}';
  }
  yield '}\n';
}
