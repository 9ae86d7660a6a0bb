import type { AlertState } from '~/lib/alert/state';
import { DamagedRecordError } from '~/lib/storage/errors';
import type { Archive } from '~/lib/storage/types';
import type { FallOutcome, RunRecord } from '~/model/run';
import type { OpenRun } from './openRun';
import type { RecorderEvent } from './types';
import type { WriteQueue } from './writeQueue';

/** Everything that the recorder stores. No call waits or throws; the queue retries. */
export class RunWriter {
  constructor(
    private readonly archive: Archive,
    private readonly queue: WriteQueue,
    private readonly onEvent: (event: RecorderEvent) => void,
  ) {}

  /** The snapshot is taken when its turn comes, so slow storage makes no backlog. */
  checkpoint(runId: string, snapshot: () => ReturnType<OpenRun['snapshot']>): void {
    void this.queue.put(runId, () => {
      const { record, settled } = snapshot();
      return this.archive.checkpoint(record, settled);
    });
  }

  save(record: RunRecord): void {
    const tried = this.queue.put(record.run.id, async () => {
      await this.archive.save(record);
      this.onEvent({ type: 'stored' });
    });
    void tried.then(() => this.onEvent({ type: 'runClosed', record }));
  }

  /** Clears the checkpoints of a stretch that turned out to be no run. */
  forget(discarded: RunRecord): void {
    void this.queue.put(discarded.run.id, () => this.archive.save(discarded));
  }

  setOutcome(runId: string, fallId: string, outcome: FallOutcome): void {
    void this.queue.put(fallId, async () => {
      try {
        // A run whose save is still to be retried carries the outcome itself.
        await this.archive.setFallOutcome(runId, fallId, outcome);
      } catch (error) {
        // No retry mends a damaged record, and History reports it.
        if (!(error instanceof DamagedRecordError)) throw error;
      }
      this.onEvent({ type: 'stored' });
    });
  }

  saveAlert(alert: AlertState | null): void {
    void this.queue.put('alert', () => this.archive.saveAlert(alert));
  }
}
