import type { Line } from '~/engine/pistes/line';
import type { DayNote } from '~/model/day';

/** Any descent that matches the line has the name. */
export interface NamedLine {
  name: string;
  line: Line;
}

/** What the skier has written about a run's day and its pistes. */
export interface Labels {
  day: DayNote;
  pistes: NamedLine[];
}

export const NO_LABELS: Labels = { day: { name: '', note: '' }, pistes: [] };
