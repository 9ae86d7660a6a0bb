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
import { type Labels, NO_LABELS, type Skiers } from './labels';
import { writeRows } from './rows';
import { isoTime, isoTimes } from './timeText';

export const JSON_FORMAT = 'offline-ski-coach';
/** Goes up only when an older app would misread the file. Added fields do not change it. */
export const JSON_VERSION = 2;

/** In a folder, so that `*.json` of an unpacked zip are all runs, as in release 1.0. */
export const SKIERS_FILE = 'coaching/skiers.json';

/** The fields of release 1.0 come first and in its order, however a run was made. */
const FIRST_FIELDS = Object.fromEntries(
  `id startedAt endedAt utcOffsetMin mode facilityId sessionId state distanceM verticalM maxSpeedMs
  avgSpeedMs movingS turnCount score subscores noScoreReason workOn fallCount countsTowardLimit
  sensorGapS`
    .split(/\s+/)
    .map(name => [name, null]),
);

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
    ...FIRST_FIELDS,
    ...run,
    startedAt: isoTime(run.startedAt),
    endedAt: run.endedAt === null ? null : isoTime(run.endedAt),
    ...(holes && { holes: holes.map(spanToJson) }),
  };
}

/** Gives a stretch of each list, from row `from` on, ISO times and the fields that storage omits. */
function listsToJson({ run: { id: runId }, segments }: RunRecord, firstDescent: number) {
  const time = isoTimes();
  const descentOf = descentOfTurn(segments, firstDescent);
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

/** Without its closing brace, so that more fields can follow. */
const leftOpen = (fields: object) => JSON.stringify(fields).slice(0, -1);

/** A run as the JSON file and the command line give it. `lineEnd` comes before each list and row. */
export function* runJsonChunks(record: RunRecord, firstDescent: number, lineEnd = '\n') {
  function* list<T>(name: string, rows: readonly T[], toJson: (rows: T[], from: number) => object) {
    yield `,${lineEnd}"${name}":[`;
    for (let from = 0; from < rows.length; from += ROWS_PER_CHUNK) {
      const text = JSON.stringify(toJson(rows.slice(from, from + ROWS_PER_CHUNK), from)).slice(
        1,
        -1,
      );
      // No row has a list or free text in it, so this is only found between two of them.
      const lines = lineEnd ? text.replaceAll('},{"', `},${lineEnd}{"`) : text;
      yield (from > 0 ? ',' : '') + lineEnd + lines;
    }
    yield ']';
  }

  const { points, turns, falls, segments } = listsToJson(record, firstDescent);
  yield leftOpen(summaryToJson(record));
  yield* list('points', record.points, points);
  yield* list('turns', record.turns, turns);
  yield* list('falls', record.falls, falls);
  yield* list('segments', numbered(record.segments, firstDescent), segments);
  yield '}';
}

/** The JSON file: the run with all that a restore needs. */
export function* jsonChunks(
  record: RunRecord,
  session: Session | null,
  firstDescent: number,
  labels: Labels = NO_LABELS,
): Generator<string> {
  const head = {
    format: JSON_FORMAT,
    version: JSON_VERSION,
    session: session && { ...session, startedAt: isoTime(session.startedAt) },
    labels,
  };
  yield `${leftOpen(head)},"run":`;
  yield* runJsonChunks(record, firstDescent);
  if (record.corrected) {
    const corrections = record.corrected.corrections.map(spanToJson);
    yield `,\n"corrected":${leftOpen({ corrections })},"original":`;
    yield* runJsonChunks(originalOf(record), firstDescent);
    yield '}';
  }
  yield '}\n';
}

export function skiersJson(skiers: Skiers): string {
  return `${JSON.stringify({ format: JSON_FORMAT, version: JSON_VERSION, skiers })}\n`;
}
