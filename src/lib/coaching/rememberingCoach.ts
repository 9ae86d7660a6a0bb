import pLimit from 'p-limit';

import { Coach, type CoachOptions } from './coach';
import { joined, type Learner, NEWCOMER } from './learner';
import type { Recalled } from './memory';

/** Coaches from the first turn, and takes up what is stored of its skier as soon as that can be read. */
export class RememberingCoach extends Coach {
  private recalled: Recalled | null = null;
  private readonly inTurn = pLimit(1);

  constructor(
    private readonly read: () => Promise<Recalled | null>,
    options: () => CoachOptions,
    private readonly onChange: () => void,
  ) {
    super(NEWCOMER, options);
    this.on('learned', learner => {
      onChange();
      if (this.recalled) this.recalled.keep(learner);
      else void this.recall();
    });
  }

  /** Does nothing once it has succeeded. */
  recall(): Promise<void> {
    return this.inTurn(async () => {
      if (this.recalled || !(this.recalled = await this.read())) return;
      const since = this.learner;
      const stored = this.recalled.learner ?? NEWCOMER;
      // The skier has not seen their stored choice since, and so has not taken it back.
      const chosenStage = since.chosenStage ?? stored.chosenStage;
      this.learner = since === NEWCOMER ? stored : joined(stored, { ...since, chosenStage });
      if (since !== NEWCOMER) this.recalled.keep(this.learner);
      this.onChange();
      this.followTier();
    });
  }

  /** Takes up what a backup knows of the skier. */
  async restore(backup: Learner): Promise<void> {
    await this.recall();
    this.learn(joined(backup, this.learner));
    this.followTier();
  }

  /** Starts from what is stored now, as after the store has been cleared. */
  async startOver(): Promise<void> {
    await this.inTurn(() => {
      this.recalled = null;
      this.learner = NEWCOMER;
    });
    await this.recall();
  }
}
