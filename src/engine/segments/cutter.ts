import { byTime } from '~/util/byTime';
import { SECOND_MS } from '~/util/time';
import { isCalm } from './evidence';
import type { Movement, Reading } from './gauge';

/** From here to the next cut the skier moves in one way. */
export interface Cut {
  from: Reading;
  movement: Movement;
}

/** A shorter break does not end a movement: a slow turn dips under moving speed, a walker hesitates. */
const BREAK_MS = { still: 0, moving: 4 * SECOND_MS, steps: 10 * SECOND_MS };
/** A skier leaves a level chair on the move: this long lively, after this long carried. */
const ALIGHTING = { livelyMs: 5 * SECOND_MS, carriedMs: 20 * SECOND_MS };

/** Cuts the readings wherever the way of moving changes. A vehicle is boarded and left at rest. */
export class Cutter {
  cuts: Cut[];
  private lastCalm: Reading;

  constructor(
    private readonly readings: readonly Reading[],
    first: Reading,
  ) {
    this.cuts = [{ from: first, movement: 'still' }];
    this.lastCalm = first;
  }

  /** Takes the reading that was added last. True when the cuts have changed. */
  add(reading: Reading): boolean {
    const { cuts, readings } = this;
    const { movement, sinceT } = reading;
    const open = cuts[cuts.length - 1]!;
    if (reading.carried === 'calm') this.lastCalm = reading;
    if (movement === open.movement && sinceT >= open.from.t) {
      return movement === 'moving' && this.alights(open.from, reading);
    }

    let from = readings[Math.max(0, byTime.right(readings, sinceT) - 1)]!;
    while (cuts.length > 1 && cuts.at(-1)!.from.t >= from.t) cuts.pop();
    const last = cuts.at(-1)!;
    if (from.t <= last.from.t) from = cuts.pop()!.from;
    else if (cuts.at(-2)?.movement === movement && from.t - last.from.t < BREAK_MS[movement]) {
      cuts.pop();
    }
    if (cuts.at(-1)?.movement !== movement) cuts.push({ from, movement });
    return true;
  }

  clone(): Cutter {
    return Object.assign(new Cutter(this.readings, this.lastCalm), { cuts: [...this.cuts] });
  }

  private alights(from: Reading, reading: Reading): boolean {
    const { lastCalm } = this;
    if (lastCalm.t - from.t < ALIGHTING.carriedMs) return false;
    if ((reading.livelyS - lastCalm.livelyS) * SECOND_MS < ALIGHTING.livelyMs) return false;
    if (!isCalm(from, lastCalm)) return false;
    this.cuts.push({ from: lastCalm, movement: 'moving' });
    return true;
  }
}
