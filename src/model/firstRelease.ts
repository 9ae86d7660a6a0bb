// A run as release 1.0 stored it (format 1) and exported it (JSON version 1).
import type { FallEvent, Run, TrackPoint, Turn } from './run';

export type FirstReleaseRun = Omit<Run, 'measured' | 'scoreVersion' | 'style' | 'descentCount'>;

export interface FirstReleaseRecord {
  run: FirstReleaseRun;
  points: TrackPoint[];
  /** Their `measures` are `null`. */
  turns: Turn[];
  falls: FallEvent[];
}
