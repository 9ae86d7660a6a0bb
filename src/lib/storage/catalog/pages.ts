// The catalog finds runs without reading them all: root, blocks of days, days. It follows from the
// heads, checkpoints and sessions, and is rebuilt from them when a page is missing or damaged.
import type { KeyValueStore } from '~/lib/ports/keyValueStore';

import { DamagedRecordError } from '../errors';
import { blockKey, dayKey, lessonKey, ROOT_KEY, sessionKey } from '../keys';
import { erase, read, write } from '../values';

const BLOCK_DAYS = 32;

interface Root {
  /** The blocks that have runs, oldest first. */
  blocks: [block: number, hasScore: boolean][];
  /** Runs that may have a checkpoint. */
  recording: string[];
  /** Runs whose head or checkpoint could not be read, so that their day is unknown. */
  damaged: string[];
  /** Absent from a catalog begun in format 1, whose sums take unknown figures for 0. */
  knowsUnknowns?: true;
}

/** A day that has runs, with the sums over the owner's finished ones. */
export type DaySums = [
  day: number,
  runs: number,
  turns: number,
  scored: number,
  scoreSum: number,
  maxSpeedMs: number | null,
  /** The runs that `turns` is the sum of. */
  turned: number,
  /** The newest scales of the day. `scored` and `scoreSum` leave out the scores of older ones. */
  scoreVersion: number | null,
];

export type Entry = [
  id: string,
  startedAt: number,
  /** Only for a finished run of the owner's. */
  own?: [
    score: number | null,
    turns: number | null,
    maxSpeedMs: number | null,
    scoreVersion: number | null,
  ],
];

export interface Day {
  /** Oldest first. */
  entries: Entry[];
  /** The runs that count toward the limit, deleted ones included. */
  counted: string[];
}

export const blockOf = (day: number) => Math.floor(day / BLOCK_DAYS);

/**
 * Reads and writes the catalog. The root is out of the store while a change is under way, so its
 * absence tells the next launch of a kill. Taking it out needs no free space, and pages that find
 * none wait in memory: a full phone can still list and delete.
 */
export class Pages {
  private unwritten = new Map<string, unknown>();

  constructor(readonly store: KeyValueStore) {}

  async root(): Promise<Root> {
    const root = await this.get<Root>(ROOT_KEY);
    if (!root) throw new DamagedRecordError(ROOT_KEY);
    return root;
  }

  async block(block: number): Promise<DaySums[]> {
    const listed = async () => (await this.root()).blocks.some(([b]) => b === block);
    return this.getListed(blockKey(block), listed, []);
  }

  async day(day: number): Promise<Day> {
    const listed = async () => (await this.block(blockOf(day))).some(([d]) => d === day);
    return this.getListed(dayKey(day), listed, { entries: [], counted: [] });
  }

  /** A session's finished runs, oldest first. */
  async lesson(id: string): Promise<Entry[]> {
    const listed = async () => (await this.store.getItem(sessionKey(id)).catch(() => '')) !== null;
    return this.getListed(lessonKey(id), listed, []);
  }

  async get<T>(key: string): Promise<T | null> {
    return (this.unwritten.get(key) as T | undefined) ?? read<T>(this.store, key);
  }

  set(key: string, page: Root | DaySums[] | Day | Entry[]): void {
    this.unwritten.set(key, page);
  }

  unwrittenKeys(): string[] {
    return [...this.unwritten.keys()];
  }

  /** Comes before any change to what the catalog follows from. */
  async beginChange(): Promise<void> {
    this.set(ROOT_KEY, await this.root());
    await erase(this.store, [ROOT_KEY]);
  }

  /** Until a root is set again, every read asks for a rebuild. */
  async dropRoot(): Promise<void> {
    this.unwritten.delete(ROOT_KEY);
    // A disk too full for this takes no page either, and its runs must still be listed.
    await erase(this.store, [ROOT_KEY]).catch(() => {});
  }

  replaceWith(rebuilt: Pages): void {
    this.unwritten = rebuilt.unwritten;
  }

  forget(): void {
    this.unwritten.clear();
  }

  /** Writes what has changed, the root last. What cannot be written is tried again next time. */
  async flush(): Promise<void> {
    const root = this.unwritten.get(ROOT_KEY) as Root | undefined;
    if (!root) return;
    // Looking into an empty store leaves it empty.
    const lists = [root.blocks, root.recording, root.damaged];
    if (this.unwritten.size === 1 && lists.every(list => list.length === 0)) return this.forget();
    try {
      for (const [key, page] of this.unwritten) {
        if (key === ROOT_KEY) continue;
        await write(this.store, key, page);
        this.unwritten.delete(key);
      }
      await write(this.store, ROOT_KEY, root);
      this.forget();
    } catch {
      // No run is at risk: without its root, the next launch rebuilds the catalog.
    }
  }

  private async getListed<T>(key: string, listed: () => Promise<boolean>, empty: T): Promise<T> {
    const page = await this.get<T>(key);
    if (page === null && (await listed())) throw new DamagedRecordError(key);
    return page ?? empty;
  }
}
