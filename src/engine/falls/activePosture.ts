import { type Slice, SLICE_MS } from '~/engine/motion/slice';
import { countUntil } from '~/util/byTime';
import { MINUTE_MS, SECOND_MS } from '~/util/time';
import { Vector } from '~/util/vector';
import { samePosture } from './posture';

const BLOCK_MS = 3 * SECOND_MS;
const BLOCK_SLICES = BLOCK_MS / SLICE_MS;
/** Half a minute of shaking, which a lift's towers do not add up to. */
const LEAST_BLOCKS = MINUTE_MS / 2 / BLOCK_MS;
/** More than twice as long as a tuck is held, or a phone is read on foot. */
const RECALLED_BLOCKS = (2 * MINUTE_MS) / BLOCK_MS;
/** Enough to look back past the longest slide. */
const KEPT_BLOCKS = RECALLED_BLOCKS + (1.5 * MINUTE_MS) / BLOCK_MS;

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

  /** Whether most of the shaking before `t` was in this posture. False where there was too little. */
  wasUsual(posture: Vector, t: number): boolean {
    const recalled = this.blocks.slice(0, countUntil(this.blocks, t)).slice(-RECALLED_BLOCKS);
    const alike = recalled.filter(({ sum }) => samePosture(sum, posture));
    return recalled.length >= LEAST_BLOCKS && alike.length > recalled.length / 2;
  }
}
