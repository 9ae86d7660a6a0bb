// Where each skier's learner is kept.
import type { KeyValueStore } from '~/lib/ports/keyValueStore';
import { readSparedToChange, writeSpared } from '~/lib/storage/spared';
import type { Archive } from '~/lib/storage/types';
import { WriteQueue } from '~/lib/storage/writeQueue';
import type { Learner } from './learner';

const OWNER_KEY = 'ski/coach';

export type PupilArchive = Pick<Archive, 'learnerOf' | 'saveLearner'>;

/** Only a read that has succeeded gives the means to write, so nothing unread is overwritten. */
export interface Recalled {
  learner: Learner | null;
  keep(learner: Learner): void;
}

export class Memory {
  readonly queue = new WriteQueue(() => {});
  /** By pupil. Their next lesson goes on from it, also while it finds no room. */
  private readonly unsaved = new Map<string, Learner>();

  constructor(
    private readonly store: KeyValueStore,
    private readonly archive: PupilArchive,
  ) {}

  /** The learner of a lesson's pupil, or else the owner's. `null` when it cannot be read now. */
  recall(sessionId: string | null): Promise<Recalled | null> {
    return (sessionId === null ? this.owner() : this.pupil(sessionId)).catch(() => null);
  }

  /** Forgets every write that has not begun. */
  drop(): Promise<void> {
    this.queue.drop();
    this.unsaved.clear();
    return this.queue.tried();
  }

  private async owner(): Promise<Recalled> {
    const { store, queue } = this;
    const stored = await readSparedToChange<{ owner: Learner }>(store, OWNER_KEY);
    return {
      learner: stored?.owner ?? null,
      keep: owner => void queue.put(OWNER_KEY, () => writeSpared(store, OWNER_KEY, { owner })),
    };
  }

  private async pupil(sessionId: string): Promise<Recalled | null> {
    const { archive, queue, unsaved } = this;
    await queue.tried();
    const found = await archive.learnerOf(sessionId);
    if (!found) return null;
    const { pupilId } = found;
    return {
      learner: unsaved.get(pupilId) ?? found.learner,
      keep(learner) {
        unsaved.set(pupilId, learner);
        void queue.put(`pupil ${pupilId}`, async () => {
          await archive.saveLearner(pupilId, learner);
          if (unsaved.get(pupilId) === learner) unsaved.delete(pupilId);
        });
      },
    };
  }
}
