import { type Slice, SLICE_MS } from '~/engine/motion/slice';
import { countUntil } from '~/util/byTime';
import { MINUTE_MS, SECOND_MS } from '~/util/time';
import { Vector } from '~/util/vector';

const BLOCK_SLICES = (3 * SECOND_MS) / SLICE_MS;
/** Half a minute of shaking, which a lift's towers do not add up to. */
const BLOCKS = 10;
/** Enough to look back past the longest slide. */
const KEPT_BLOCKS = BLOCKS + (1.5 * MINUTE_MS) / (BLOCK_SLICES * SLICE_MS);
/** A shorter mean is of more than one posture. */
const LEAST_G = 0.85;

/** Remembers which way is up while the phone is shaken, as on skis or on foot, over a rest of any length. */
export class ActivePosture {
  private readonly blocks: { t: number; sum: Vector }[] = [];
  private sum = new Vector();
  private count = 0;

  /** Takes the slices that are not steady. */
  add({ toT, accel }: Slice): void {
    this.sum.add(accel, 1);
    if (++this.count < BLOCK_SLICES) return;
    if (this.blocks.push({ t: toT, sum: this.sum }) > KEPT_BLOCKS) this.blocks.shift();
    this.sum = new Vector();
    this.count = 0;
  }

  /** `null` where there was too little shaking before `t`, or no one posture in it. */
  before(t: number): Vector | null {
    const end = countUntil(this.blocks, t);
    if (end < BLOCKS) return null;
    const up = new Vector();
    for (const { sum } of this.blocks.slice(end - BLOCKS, end))
      up.add(sum, 1 / (BLOCKS * BLOCK_SLICES));
    return up.length() >= LEAST_G ? up : null;
  }
}
