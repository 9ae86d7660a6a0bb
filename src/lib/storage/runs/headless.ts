// A run whose summary cannot be read, as in format 1, which kept no spare. One is worked out from
// its rows at each read, and nothing of the run is rewritten.
import { min } from 'd3-array';

import { endOf, recordFrom, type Remains, startOf } from '~/engine/run/holes';
import { figuresOf } from '~/engine/run/record';
import { RunBuilder } from '~/engine/run/runBuilder';
import { wholeCourse } from '~/engine/run/wholeCourse';
import type { KeyValueStore } from '~/lib/ports/keyValueStore';
import type { FirstReleaseRun } from '~/model/firstRelease';
import type { Hole, RunRecord } from '~/model/run';
import { deviceOffsetMin } from '~/util/time';

import { detailOf, ownerOf, RECORDING } from '../keys';
import { Chunks } from '../rows/chunks';
import { POINTS, TURNS } from '../rows/tables';

/** `null` without a row to go by. */
export function remainsOfRows(
  id: string,
  found: Pick<Remains, 'points' | 'turns'>,
): (Remains & { holes: Hole[] }) | null {
  const points = found.points.filter(point => point !== null);
  const turns = found.turns.filter(turn => turn !== null);
  const ends = [points[0], points.at(-1), turns[0], turns.at(-1)].filter(row => row !== undefined);
  if (ends.length === 0) return null;
  const startedAt = Math.min(...ends.map(startOf));
  const endedAt = Math.max(...ends.map(endOf));
  const builder = new RunBuilder(wholeCourse(startedAt, points, []), startedAt).update(endedAt);
  const { measured, scoreVersion, style, ...figures } = figuresOf(builder);
  const run: FirstReleaseRun = {
    ...figures,
    id,
    startedAt,
    endedAt,
    utcOffsetMin: deviceOffsetMin(startedAt),
    mode: 'outdoor',
    facilityId: null,
    sessionId: null,
    state: 'finished',
    turnCount: turns.length,
    noScoreReason: null,
    workOn: [],
    fallCount: 0,
    countsTowardLimit: false,
    sensorGapS: 0,
  };
  return {
    ...found,
    run,
    falls: [],
    holes: [{ lost: 'summary', startT: startedAt, endT: endedAt }],
  };
}

export async function readHeadless(store: KeyValueStore, id: string): Promise<RunRecord | null> {
  const keys = detailOf(id, await store.getAllKeys());
  // A later generation is that of a save which was cut short.
  const generation = min(keys.map(key => ownerOf(key).generation).filter(g => g !== RECORDING));
  if (generation === undefined) return null;
  const remains = remainsOfRows(id, {
    points: await new Chunks(store, POINTS, id, generation).readAmong(keys),
    turns: await new Chunks(store, TURNS, id, generation).readAmong(keys),
  });
  return remains && recordFrom(remains);
}
