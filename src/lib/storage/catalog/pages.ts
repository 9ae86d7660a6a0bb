// The catalog finds runs without reading them all: root, blocks of days, days. It follows from the
// heads, checkpoints, sessions and pupils, and is rebuilt when a page is missing or damaged.
import type { KeyValueStore } from '~/lib/ports/keyValueStore';

import { DamagedRecordError } from '../errors';
import { blockKey, dayKey, ROOT_KEY } from '../keys';
import { erase, read, readEach, readOrNull, write } from '../values';
import type { LessonPage } from './roster';
import {
  BLOCK_DAYS,
  type BlockRow,
  type DayRow,
  type Entry,
  upgradeDayRow,
  upgradeEntry,
} from './rows';

interface Root {
  /** The blocks that have runs, oldest first. */
  blocks: BlockRow[];
  /** Runs that may have a checkpoint. */
  recording: string[];
  /** Runs whose head or checkpoint could not be read, so that their day is unknown. */
  damaged: string[];
  /** The blocks that have descents filed, oldest first. */
  filed?: number[];
  /** How many the roster has. Absent in format 1. */
  pupils?: number;
  /** Pupils who may have lost their last run, or gained their first. */
  unswept?: string[];
}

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
  /** Those that the call under way has read. */
  private readonly known = new Map<string, unknown>();

  constructor(readonly store: KeyValueStore) {}

  async root(): Promise<Root> {
    const root = await this.get<Root>(ROOT_KEY);
    if (!root) throw new DamagedRecordError(ROOT_KEY);
    return root;
  }

  async blocksOver(firstDay: number, lastDay: number): Promise<BlockRow[]> {
    const [first, last] = [blockOf(firstDay), blockOf(lastDay)];
    return (await this.root()).blocks.filter(row => row[0] >= first && row[0] <= last);
  }

  async block(block: number): Promise<DayRow[]> {
    const listed = async () => (await this.root()).blocks.some(([b]) => b === block);
    return (await this.getListed<DayRow[]>(blockKey(block), listed, [])).map(upgradeDayRow);
  }

  async day(day: number): Promise<Day> {
    const listed = async () => (await this.block(blockOf(day))).some(([d]) => d === day);
    const page = await this.getListed<Day>(dayKey(day), listed, { entries: [], counted: [] });
    return { ...page, entries: page.entries.map(upgradeEntry) };
  }

  async get<T>(key: string): Promise<T | null> {
    if (this.unwritten.has(key)) return this.unwritten.get(key) as T;
    if (!this.known.has(key)) this.known.set(key, await read<T>(this.store, key));
    return this.known.get(key) as T | null;
  }

  /** `null` removes the page. */
  set(key: string, page: Root | Day | LessonPage | unknown[] | null): void {
    this.unwritten.set(key, page);
  }

  /** Has each page read afresh, so that a call meets the store as it is. */
  beginCall(): void {
    this.known.clear();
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
    this.known.clear();
    // A disk too full for this takes no page either, and its runs must still be listed.
    await erase(this.store, [ROOT_KEY]).catch(() => {});
  }

  /** Most pages are stored as they should be, and on a phone a write costs far more than a read. */
  async replaceWith(rebuilt: Pages): Promise<void> {
    const { unwritten } = rebuilt;
    await readEach([...unwritten], async ([key, page]) => {
      // iOS may read back a page that the disk has refused.
      if (key === ROOT_KEY || this.unwritten.has(key)) return;
      const stored = this.known.get(key) ?? (await readOrNull(this.store, key));
      if (JSON.stringify(stored) === JSON.stringify(page)) unwritten.delete(key);
    });
    this.unwritten = unwritten;
    this.known.clear();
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
    const empty = !root.pupils && lists.every(list => list.length === 0);
    if (this.unwritten.size === 1 && empty) return this.forget();
    try {
      for (const [key, page] of this.unwritten) {
        if (key === ROOT_KEY) continue;
        await (page === null ? erase(this.store, [key]) : write(this.store, key, page));
        this.unwritten.delete(key);
      }
      await write(this.store, ROOT_KEY, root);
      this.forget();
    } catch {
      // No run is at risk: without its root, the next launch rebuilds the catalog.
    }
  }

  /** A page that should be there and is not counts as damaged. */
  async getListed<T>(key: string, listed: () => Promise<boolean>, empty: T): Promise<T> {
    const page = await this.get<T>(key);
    if (page === null && (await listed())) throw new DamagedRecordError(key);
    return page ?? empty;
  }
}
