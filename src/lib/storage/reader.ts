import { recordFrom } from '~/engine/run/holes';
import type { RunRecord, Turn } from '~/model/run';

import type { Pages } from './catalog/pages';
import { answered, isRecording, rootOf, save } from './changes';
import { readCheckpoint } from './checkpoints';
import { DamagedRecordError } from './errors';
import { readHeadless } from './headless';
import { findHead, type Head, isPinned, summaryOf, usable } from './heads';
import type { Held } from './held';
import { headKey, RECORDING } from './keys';
import { overviewOf } from './overview';
import { isIntact, readOverview, readRecord, readTurns } from './runs';
import type { RunOverview } from './types';

/** Reads one run, wherever it is. It stores a run anew only when it has read all of it. */
export class Reader {
  constructor(
    private readonly pages: Pages,
    private readonly held: Held,
  ) {}

  async record(id: string): Promise<RunRecord> {
    const { pages } = this;
    const held = this.held.get(id);
    if (held) return held;
    const head = usable(await findHead(pages.store, id));
    if (!head) return this.headless(id);
    if (isPinned(head)) return this.converted(await this.pinned(head));
    const record = await readRecord(pages.store, head);
    // A new generation would make the run's checkpoint obsolete.
    const converts = head.segments === undefined && !(await isRecording(pages, id));
    return converts ? this.converted(record) : record;
  }

  async overview(id: string): Promise<RunOverview> {
    const head = await this.chunked(id);
    const quick = head && (await readOverview(this.pages.store, head));
    return quick ?? overviewOf(await this.record(id));
  }

  async turns(id: string, from: number, to: number): Promise<Turn[]> {
    const head = await this.chunked(id);
    const quick = head && (await readTurns(this.pages.store, head, from, to));
    return quick ?? (await this.record(id)).turns.slice(from, to);
  }

  async inspect(id: string): Promise<RunOverview | null> {
    const head = await this.chunked(id);
    if (!head || (await isIntact(this.pages.store, head))) return null;
    return overviewOf(await this.record(id));
  }

  /** The head of a run that can be read a chunk at a time. */
  private async chunked(id: string): Promise<Head | null> {
    const found = this.held.get(id) ? null : await findHead(this.pages.store, id);
    return isPinned(found) ? null : usable(found);
  }

  private async headless(id: string): Promise<RunRecord> {
    // After a kill, this removes the detail of a run that was being saved or deleted.
    await rootOf(this.pages);
    const record = await readHeadless(this.pages.store, id);
    if (!record) throw new DamagedRecordError(headKey(id));
    return record;
  }

  private async pinned(head: Head): Promise<RunRecord> {
    const { falls } = head;
    const record = await readCheckpoint(this.pages.store, head.run.id, RECORDING);
    if (record && record !== 'damaged') {
      // The head has each answer, also one given while the checkpoint could not be read.
      return answered(record, id => falls.find(fall => fall.id === id)?.outcome);
    }
    const lost = [null];
    return recordFrom({ run: summaryOf(head), falls, points: lost, turns: lost, segments: lost });
  }

  /** Stores a run in the shape that is quick to read. Without room, its next read tries again. */
  private async converted(record: RunRecord): Promise<RunRecord> {
    if (!record.holes) await save(this.pages, record).catch(() => {});
    return record;
  }
}
