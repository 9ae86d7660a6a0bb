// A recording is its sheets, each written once, and one checkpoint value that counts them and has
// what changed since the last. The write of that value takes it from one whole state to the next.
// A spare copy of it, renewed with each sheet and each fall, stands in when it cannot be read.
import type { KeyValueStore } from '~/lib/ports/keyValueStore';
import { type FallEvent, isKept, type Run, type RunRecord } from '~/model/run';

import { checkpointKey, chunkKey, RECORDING, spareCheckpointKey } from '../keys';
import { POINTS, SEGMENTS, TURNS } from '../rows/tables';
import { readHead } from '../runs/heads';
import { readOrNull, write } from '../values';
import { Follower, type Patch } from './patches';

const LISTS = ['points', 'turns', 'segments'] as const;
export type Sheet = Record<(typeof LISTS)[number], Patch>;

export interface Checkpoint {
  run: Run;
  falls: FallEvent[];
  /** The run's saved generation at the time. A later save has made the checkpoint obsolete. */
  afterGeneration: number;
  sheets: number;
  tail: Sheet;
}

export const SHEET = 'sheet';
/**
 * Each checkpoint writes its unsealed rows again, and each new key makes iOS rewrite its manifest.
 * This is a sheet a minute, and must stay within every table's `chunkRows`.
 */
export const SHEET_ROWS = 64;

export const sheetKey = (id: string, sheet: number) => chunkKey(id, RECORDING, SHEET, sheet);

/** What the spare checkpoint must not be behind in. */
function gistOf({ run, falls, sheets }: Checkpoint): string {
  return isKept(run) ? `${sheets} ${run.state} ${falls.map(fall => fall.outcome).join()}` : '';
}

/** Writes the checkpoints of one recording. */
export class Journal {
  private readonly lists = {
    points: new Follower(POINTS),
    turns: new Follower(TURNS),
    segments: new Follower(SEGMENTS),
  };
  private summary!: Pick<RunRecord, 'run' | 'falls'>;
  private sheets: number | null = null;
  private afterGeneration: number | null = null;
  private sparedGist = '';

  constructor(
    private readonly store: KeyValueStore,
    readonly id: string,
  ) {}

  /** Takes all that it needs at once, for the recorder goes on changing its lists. */
  follow({ run, falls, points, turns, segments }: RunRecord): void {
    this.summary = { run: { ...run }, falls: falls.map(fall => ({ ...fall })) };
    this.lists.points.follow(points);
    this.lists.turns.follow(turns);
    this.lists.segments.follow(segments);
  }

  /** For when the sheets written so far may have been removed. */
  startOver(): void {
    this.sheets = null;
    this.sparedGist = '';
    for (const list of LISTS) this.lists[list].unsealFrom(0);
  }

  /** Stores the run as it was last followed, which may happen again between two writes. */
  async write(): Promise<void> {
    const { store, id } = this;
    const { points, turns, segments } = this.lists;
    // A save ends the journal, so this cannot change.
    this.afterGeneration ??= (await readHead(store, id))?.generation ?? 0;
    // Sheets that are already there may belong to the stored checkpoint.
    this.sheets ??= (await recordedKeys(store, id, SHEET)).length;
    while (points.unsealed + turns.unsealed + segments.unsealed >= SHEET_ROWS) {
      const sheet: Sheet = {
        points: points.seal(),
        turns: turns.seal(),
        segments: segments.seal(),
      };
      await write(store, sheetKey(id, this.sheets), sheet).catch((error: unknown) => {
        for (const list of LISTS) this.lists[list].unsealFrom(sheet[list][0]);
        throw error;
      });
      this.sheets++;
    }
    const tail: Sheet = {
      points: points.patch(),
      turns: turns.patch(),
      segments: segments.patch(),
    };
    const { summary, afterGeneration, sheets } = this;
    const checkpoint: Checkpoint = { ...summary, afterGeneration, sheets, tail };
    await write(store, checkpointKey(id), checkpoint);
    const gist = gistOf(checkpoint);
    if (gist === this.sparedGist) return;
    await write(store, spareCheckpointKey(id), checkpoint).then(
      () => (this.sparedGist = gist),
      // The recording is whole without it, and the next checkpoint tries again.
      () => {},
    );
  }
}

/** A recording's summary as of its checkpoint, or `null` when that cannot be read. */
export async function checkpointedRun(store: KeyValueStore, id: string): Promise<Run | null> {
  const runIn = async (key: string) => (await readOrNull<Checkpoint>(store, key))?.run ?? null;
  return (await runIn(checkpointKey(id))) ?? runIn(spareCheckpointKey(id));
}

/** Looked for, not counted: a kill may have come between a sheet and its checkpoint. */
export async function recordedKeys(
  store: KeyValueStore,
  id: string,
  name: string,
): Promise<string[]> {
  const keys: string[] = [];
  for (;;) {
    const key = chunkKey(id, RECORDING, name, keys.length);
    if ((await store.getItem(key).catch(() => null)) === null) return keys;
    keys.push(key);
  }
}
