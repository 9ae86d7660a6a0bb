import type { Turn } from '~/model/run';
import { SECOND_MS } from '~/util/time';

/** Two each way: more than a slide or a roll in the snow makes. */
const TURNS_TO_RECOVER = 4;
/** The longest traverse between two turns that still links them. */
const MAX_TRAVERSE_MS = 3 * SECOND_MS;

/** Tells when a skier who fell is skiing again. */
export class LinkedTurns {
  private last: Turn | null = null;
  private count = 0;

  /** Turns are reported late, so one that began before `sinceT` may be the fall itself. */
  constructor(private readonly sinceT: number) {}

  /** True once enough turns to alternate sides have followed each other. */
  add(turn: Turn): boolean {
    if (!(turn.startT >= this.sinceT)) return false;
    const { last } = this;
    const linked =
      last !== null && turn.side !== last.side && turn.startT - last.endT <= MAX_TRAVERSE_MS;
    this.count = linked ? this.count + 1 : 1;
    this.last = turn;
    return this.count >= TURNS_TO_RECOVER;
  }
}
