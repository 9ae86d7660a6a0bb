import type EventEmitter from 'eventemitter3';

import type { RunBuilder } from '~/engine/run/runBuilder';
import { isClosed, type Part } from '~/engine/segments/parts';
import { measuredIn } from '~/engine/segments/pieces';
import { type Descent, isDescent } from '~/model/run';
import type { RecorderEvents } from './events';

/** Announces each lift and each closed descent of an outing, once. */
export class Milestones {
  private announcedT: number;
  private announcedParts: readonly Part[] = [];

  /** `ofDescents` is false where descents are announced with the runs that they make. */
  constructor(
    private readonly whole: RunBuilder,
    private readonly events: EventEmitter<RecorderEvents>,
    private readonly ofDescents: boolean,
  ) {
    this.announcedT = whole.startT;
  }

  follow(ending: boolean): void {
    const { whole } = this;
    const { parts } = whole.course.segmenter;
    if (parts === this.announcedParts && !ending) return;
    this.announcedParts = parts;
    for (let index = 0; index < parts.length; index++) {
      const { kind, startT, endT, sure } = parts[index]!;
      if (startT < this.announcedT) continue;
      if (kind === 'lift' && sure) {
        this.events.emit('liftBoarded', startT);
      } else if (this.ofDescents && kind === 'descent' && (ending || isClosed(parts, index))) {
        const descent = whole.segments.filter(isDescent).find(found => found.startT === startT);
        if (descent) this.announce(descent);
      } else {
        continue;
      }
      // Hindsight may still move either end of the part, but not its middle.
      this.announcedT = (startT + Math.min(endT, whole.endT)) / 2;
    }
  }

  announce(descent: Descent): void {
    this.events.emit('descentClosed', descent, measuredIn(descent, this.whole.turns));
  }
}
