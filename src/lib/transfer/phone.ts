import type { Learner } from '~/lib/coaching/learner';
import type { Archive } from '~/lib/storage/types';

/** What runs are imported into and exported from. */
export interface Phone {
  archive: Archive;
  utcOffsetMin: (t: number) => number;
  /** The command line has none. */
  ownerCoach?: { readonly learner: Learner; restore(backup: Learner): Promise<void> };
}
