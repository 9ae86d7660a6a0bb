import EventEmitter from 'eventemitter3';

import type { Alerts } from '~/lib/alert/alerts';
import type { AlertState } from '~/lib/alert/state';
import type { Recorder } from '~/lib/recorder/recorder';
import { type FallOutcome, isKept, type Run, type RunRecord } from '~/model/run';
import { SECOND_MS } from '~/util/time';
import { answered } from './runs/changes';
import { NewerFormatError } from './errors';
import type { Archive } from './types';
import { ifDamaged } from './values';
import { WriteQueue } from './writeQueue';

/** How far the position of the stored alert may lag. */
const POSITION_SAVE_MS = 10 * SECOND_MS;

interface KeeperEvents {
  /** Saving a closed run has been tried, whatever came of it. */
  tried(record: RunRecord): void;
  /** The archive's runs or falls have changed, be it only in its memory. */
  stored(): void;
  /** Whether a write has failed and is being retried. */
  failing(failing: boolean): void;
}

/** Stores what the recorder and the alert announce. Nothing waits for it, and it retries. */
export class Keeper extends EventEmitter<KeeperEvents> {
  private readonly queue: WriteQueue = new WriteQueue(() =>
    this.emit('failing', this.queue.failed),
  );
  /** By fall. The recorder never hears of an answer, so each write of a run is given them anew. */
  private readonly outcomes = new Map<string, FallOutcome>();
  /** The closed runs that a kill would cost, and who waits for there to be none. */
  private readonly unwritten = new Map<string, RunRecord>();
  private readonly waiting: (() => void)[] = [];
  private savedAlert: AlertState | null = null;

  constructor(
    private readonly archive: Archive,
    recorder: Recorder,
    alerts: Alerts,
  ) {
    super();
    recorder.on('changed', ({ now }) => this.queue.tick(now));
    // The run is read when its turn comes, so slow storage makes no backlog.
    recorder.on('checkpoint', (id, read) =>
      this.put(id, () => archive.checkpoint(this.answered(read()))),
    );
    recorder.on('runClosed', record => this.save(record));
    recorder.on('runDropped', id => this.put(id, () => archive.dropCheckpoint(id)));
    alerts.on('changed', state => this.saveAlert(state?.fall ? state : null));
    alerts.on('answered', ({ runId, id }, outcome) => {
      this.outcomes.set(id, outcome);
      void this.put(id, async () => {
        // No retry mends a damaged record, and History reports it.
        await ifDamaged(archive.setFallOutcome(runId, id, outcome), null);
        this.emit('stored');
      });
    });
  }

  /** Opens the archive, and goes on trying to save each cut-off run that found no room. */
  async recover(): Promise<Run[]> {
    const cutOff = await this.archive.open();
    for (const { id } of cutOff) {
      if (this.archive.isHeld(id)) void this.put(id, () => this.saveHeld(id));
    }
    return cutOff;
  }

  /** Resolves once every write so far has been tried, and its events have been sent. */
  tried(): Promise<void> {
    return this.queue.tried();
  }

  get holdsUnsaved(): boolean {
    return this.unwritten.size > 0;
  }

  /** Resolves once no closed run that could be saved is held in memory alone. */
  written(): Promise<void> {
    return new Promise(resolve => {
      this.waiting.push(resolve);
      this.wake();
    });
  }

  /** Forgets every write that has not begun. */
  drop(): Promise<void> {
    this.queue.drop();
    this.unwritten.clear();
    this.wake();
    return this.tried();
  }

  private put(key: string, write: () => Promise<void>): Promise<void> {
    return this.queue.put(key, () => unlessRefused(write()));
  }

  private save(record: RunRecord): void {
    const { id } = record.run;
    this.archive.hold(this.answered(record));
    if (isKept(record.run)) this.unwritten.set(id, record);
    else this.unwritten.delete(id);
    const tried = this.queue.put(id, async () => {
      await unlessRefused(this.saveHeld(id));
      if (this.unwritten.get(id) === record) this.unwritten.delete(id);
      this.wake();
    });
    void tried.then(() => {
      this.emit('tried', record);
      if (this.archive.isHeld(id)) this.emit('stored');
    });
  }

  private async saveHeld(id: string): Promise<void> {
    await this.archive.saveHeld(id);
    this.emit('stored');
  }

  private wake(): void {
    if (!this.holdsUnsaved) for (const resolve of this.waiting.splice(0)) resolve();
  }

  private answered(record: RunRecord): RunRecord {
    return answered(record, id => this.outcomes.get(id));
  }

  private saveAlert(alert: AlertState | null): void {
    if (!worthSaving(alert, this.savedAlert)) return;
    this.savedAlert = alert;
    void this.put('alert', () => this.archive.saveAlert(alert));
  }
}

/** Neither a retry nor free space gets a write into the store of a later release. */
function unlessRefused(write: Promise<void>): Promise<void> {
  return write.catch((error: unknown) => {
    if (!(error instanceof NewerFormatError)) throw error;
  });
}

function worthSaving(alert: AlertState | null, saved: AlertState | null): boolean {
  if (!alert || !saved) return alert !== saved;
  const movedMs = (alert.position?.t ?? 0) - (saved.position?.t ?? 0);
  return alert.stage !== saved.stage || alert.fall !== saved.fall || movedMs >= POSITION_SAVE_MS;
}
