import EventEmitter from 'eventemitter3';

import type { Alerts } from '~/lib/alert/alerts';
import type { AlertState } from '~/lib/alert/state';
import type { Recorder } from '~/lib/recorder/recorder';
import type { FallOutcome, RunRecord } from '~/model/run';
import { SECOND_MS } from '~/util/time';
import type { Archive } from './types';
import { ifDamaged } from './values';
import { WriteQueue } from './writeQueue';

/** How far the position of the stored alert may lag. */
const POSITION_SAVE_MS = 10 * SECOND_MS;

interface KeeperEvents {
  /** Saving a closed run has been tried, whatever came of it. */
  tried(record: RunRecord): void;
  /** Stored runs or falls have changed. */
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
  private savedAlert: AlertState | null = null;

  constructor(
    private readonly archive: Archive,
    recorder: Recorder,
    alerts: Alerts,
  ) {
    super();
    const { queue } = this;
    recorder.on('changed', ({ now }) => queue.tick(now));
    // The run is read when its turn comes, so slow storage makes no backlog.
    recorder.on('checkpoint', (id, read) =>
      queue.put(id, () => archive.checkpoint(this.answered(read()))),
    );
    recorder.on('runClosed', record => this.save(record));
    recorder.on('runDropped', id => queue.put(id, () => archive.dropCheckpoint(id)));
    alerts.on('changed', state => this.saveAlert(state?.fall ? state : null));
    alerts.on('answered', ({ runId, id }, outcome) => {
      this.outcomes.set(id, outcome);
      void queue.put(id, async () => {
        // No retry mends a damaged record, and History reports it.
        await ifDamaged(archive.setFallOutcome(runId, id, outcome), null);
        this.emit('stored');
      });
    });
  }

  /** Resolves once every write so far has been tried, and its events have been sent. */
  tried(): Promise<void> {
    return this.queue.tried();
  }

  /** Forgets every write that has not begun. */
  drop(): Promise<void> {
    this.queue.drop();
    return this.tried();
  }

  private save(record: RunRecord): void {
    const tried = this.queue.put(record.run.id, async () => {
      await this.archive.save(this.answered(record));
      this.emit('stored');
    });
    void tried.then(() => this.emit('tried', record));
  }

  private answered(record: RunRecord): RunRecord {
    const falls = record.falls.map(fall => ({
      ...fall,
      outcome: this.outcomes.get(fall.id) ?? fall.outcome,
    }));
    return { ...record, falls };
  }

  private saveAlert(alert: AlertState | null): void {
    if (!worthSaving(alert, this.savedAlert)) return;
    this.savedAlert = alert;
    void this.queue.put('alert', () => this.archive.saveAlert(alert));
  }
}

function worthSaving(alert: AlertState | null, saved: AlertState | null): boolean {
  if (!alert || !saved) return alert !== saved;
  const movedMs = (alert.position?.t ?? 0) - (saved.position?.t ?? 0);
  return alert.stage !== saved.stage || alert.fall !== saved.fall || movedMs >= POSITION_SAVE_MS;
}
