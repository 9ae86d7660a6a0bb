import { recordFrom } from '~/engine/run/holes';
import type { DescentRef } from '~/model/day';
import type { RunRecord, TrackPoint, Turn } from '~/model/run';

import type { Pages } from '../catalog/pages';
import { DamagedRecordError } from '../errors';
import { headKey, RECORDING } from '../keys';
import { readCheckpoint } from '../recording/checkpoints';
import type { Traced } from '../rows/shapes';
import type { DescentDetail, RunOverview } from '../types';
import { ifDamaged } from '../values';
import { answered, isRecording, rootOf, save } from './changes';
import {
  isIntact,
  readDescent,
  readLines,
  readOverview,
  readPointsBetween,
  readRecord,
  readTurns,
} from './detail';
import { type Outline, outlineOf } from './digest';
import { between, detailOfDescent, overviewOf } from './excerpts';
import { readHeadless } from './headless';
import { findHead, type Head, isPinned, readHead, summaryOf } from './heads';
import type { Held } from './held';

/** Reads one run, wherever it is. It stores a run anew only when it has read all of it. */
export class Reader {
  /** Of the runs whose head has no digest, which take long to read. */
  private readonly outlines = new Map<string, Outline>();
  private readonly heldOutlines = new WeakMap<RunRecord, Outline>();

  constructor(
    private readonly pages: Pages,
    private readonly held: Held,
  ) {}

  /** For a run whose head has changed. */
  forget(id: string): void {
    this.outlines.delete(id);
  }

  async has(id: string): Promise<boolean> {
    return Boolean(this.held.get(id) ?? (await findHead(this.pages.store, id)));
  }

  async record(id: string): Promise<RunRecord> {
    const held = this.held.get(id);
    if (held) return held;
    const head = await readHead(this.pages.store, id);
    return head ? this.stored(head) : this.headless(id);
  }

  async outline(id: string): Promise<Outline> {
    const held = this.held.get(id);
    if (!held) return (await this.storedOutline(id)) ?? outlineOf(await this.headless(id));
    const outline = this.heldOutlines.get(held) ?? outlineOf(held);
    this.heldOutlines.set(held, outline);
    return outline;
  }

  /** `null` without a head. */
  async storedOutline(id: string): Promise<Outline | null> {
    const head = await readHead(this.pages.store, id);
    if (!head) return null;
    const { digest } = head;
    const lines = await readLines(this.pages.store, head);
    if (digest)
      return lines ? { run: summaryOf(head), digest, lines } : outlineOf(await this.stored(head));
    const outline = this.outlines.get(id) ?? outlineOf(await this.stored(head));
    this.outlines.set(id, outline);
    return outline;
  }

  /** None for a run that is gone. */
  async lines(id: string): Promise<Traced[]> {
    return (await this.has(id)) ? ((await ifDamaged(this.outline(id), null))?.lines ?? []) : [];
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

  async points(id: string, startT: number, endT: number): Promise<TrackPoint[]> {
    const head = await this.chunked(id);
    const quick = head && (await readPointsBetween(this.pages.store, head, startT, endT));
    return quick ?? between((await this.record(id)).points, startT, endT);
  }

  async descent({ runId, t }: DescentRef): Promise<DescentDetail | null> {
    const head = await this.chunked(runId);
    const quick = head ? await readDescent(this.pages.store, head, t) : 'whole';
    if (quick !== 'whole') return quick;
    const record = await ifDamaged(this.record(runId), null);
    return record && detailOfDescent(record, t);
  }

  async inspect(id: string): Promise<RunOverview | null> {
    const head = await this.chunked(id);
    if (!head || (await isIntact(this.pages.store, head))) return null;
    return overviewOf(await this.record(id));
  }

  /** The head of a run that can be read a chunk at a time. */
  private async chunked(id: string): Promise<Head | null> {
    const head = this.held.get(id) ? null : await readHead(this.pages.store, id);
    return head?.digest ? head : null;
  }

  private async stored(head: Head): Promise<RunRecord> {
    const { pages } = this;
    if (isPinned(head)) return this.converted(await this.pinned(head));
    const record = await readRecord(pages.store, head);
    // A new generation would make the run's checkpoint obsolete.
    const converts = !head.digest && !(await isRecording(pages, head.run.id));
    return converts ? this.converted(record) : record;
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
      // The head has each answer and move, also one made while the checkpoint could not be read.
      const run = { ...record.run, sessionId: head.run.sessionId };
      return answered({ ...record, run }, id => falls.find(fall => fall.id === id)?.outcome);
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
