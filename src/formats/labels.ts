import type { Line } from '~/engine/pistes/line';
import type { DayNote } from '~/model/day';
import type { Pupil } from '~/model/pupil';

import type { BackedUpLearner } from './learnerSchema';

/** Any descent that matches the line has the name. */
export interface NamedLine {
  name: string;
  line: Line;
}

type BackedUpPupil = Pupil & { learner: BackedUpLearner | null };

/** What the skier has written about a run's day, its pistes and its pupil. */
export interface Labels {
  day: DayNote;
  pistes: NamedLine[];
  /** Only for a run of a lesson. */
  pupil?: BackedUpPupil;
}

/** What the backup of all runs has beside them: the owner's learner, and the pupils without a run. */
export interface Skiers {
  owner: BackedUpLearner | null;
  pupils: BackedUpPupil[];
}

export const NO_LABELS: Labels = { day: { name: '', note: '' }, pistes: [] };
