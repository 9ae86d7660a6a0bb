import { byTime, countUntil } from '~/util/byTime';
import { SECOND_MS } from '~/util/time';
import { GAIT_TENTHS, showsGait, WALKING } from './gait';
import type { Slice } from './slice';

/** `calm` is a body at rest or carried; `lively` works to keep its balance, as on skis. */
export type Carried = 'calm' | 'lively' | 'steps';

/**
 * Either of these alone is lively, and so are their shares together. A road shakes a seat but
 * hardly tips it, a chair tips but does not shake, and the gentlest skiing does some of both.
 */
const LIVELY = { shakeG: 0.4, tipRadS: 0.1 };
/** Without a gyroscope, a rough road and gentle skiing cannot be told apart between these. */
const SHAKE_ALONE_G = { calm: 0.08, lively: 0.25 };
/** No vehicle keeps turning this fast. */
const LIVELY_SPIN_RAD_S = 0.5;
/** Less than any real sensor's noise: the accelerometer is stuck, or made up. */
const DEAD_SHAKE_G = 0.001;
const SLICES_PER_SECOND = 10;
/** The gait is looked for this often, as it costs more than all the rest. */
const GAIT_EVERY_MS = 4 * SECOND_MS;
/** Samples come in batches, so the last second judged stands for this long. */
const VERDICT_HOLDS_MS = 3 * SECOND_MS;

/** Tells, second by second, how the phone is being carried. */
export class Carriage {
  /** The end of the last second that was not calm. */
  stirredT = -Infinity;
  /** Each holds from its time on; `null` where the motion sensors cannot tell. */
  private readonly changes: { t: number; carried: Carried | null }[] = [];
  private judgedT = -Infinity;
  /** The last few seconds, of which the last `fresh` slices are still to be judged. */
  private slices: Slice[] = [];
  private fresh = 0;
  private gaitT = -Infinity;
  private walking = false;

  /** `outrunsSteps` says that the speed at a time rules steps out, which spares looking for them. */
  constructor(private readonly outrunsSteps: (t: number) => boolean) {}

  add(slice: Slice): void {
    if (slice.afterGap) {
      this.slices = [];
      this.fresh = 0;
    }
    this.slices.push(slice);
    if (++this.fresh === SLICES_PER_SECOND) this.closeSecond(slice.toT);
  }

  private closeSecond(toT: number): void {
    const fromT = this.slices[this.slices.length - this.fresh]!.fromT;
    if (fromT - this.judgedT > VERDICT_HOLDS_MS) this.note(this.judgedT, null);
    const carried = this.judge(toT);
    this.note(fromT, carried);
    if (carried === 'lively' || carried === 'steps') this.stirredT = toT;
    this.judgedT = toT;
    this.fresh = 0;
    if (this.slices.length >= 2 * GAIT_TENTHS) this.slices = this.slices.slice(-GAIT_TENTHS);
  }

  at(t: number): Carried | null {
    const { changes } = this;
    if (t - this.judgedT > VERDICT_HOLDS_MS) return null;
    // A little earlier, so that it does not matter whether a fix or its second's motion came first.
    const earlierT = t - VERDICT_HOLDS_MS / 2;
    return changes[countUntil(changes, earlierT) - 1]?.carried ?? null;
  }

  /** How long the steps that are going on have lasted. */
  get stepsMs(): number {
    const last = this.changes[this.changes.length - 1];
    return last?.carried === 'steps' ? this.judgedT - last.t : 0;
  }

  forgetBefore(t: number): void {
    this.changes.splice(0, byTime.left(this.changes, t) - 1);
  }

  private note(t: number, carried: Carried | null): void {
    if (this.changes[this.changes.length - 1]?.carried !== carried)
      this.changes.push({ t, carried });
  }

  private judge(t: number): Carried | null {
    const { slices, fresh } = this;
    let x = 0;
    let y = 0;
    let z = 0;
    let power = 0;
    let spins = 0;
    let spinSquares = 0;
    let yawSquares = 0;
    for (let i = slices.length - fresh; i < slices.length; i++) {
      const slice = slices[i]!;
      const { x: ax, y: ay, z: az } = slice.accel;
      x += ax;
      y += ay;
      z += az;
      power += slice.power;
      if (!slice.spin) continue;
      const { x: sx, y: sy, z: sz } = slice.spin;
      const yaw = sx * ax + sy * ay + sz * az;
      spins++;
      spinSquares += sx * sx + sy * sy + sz * sz;
      yawSquares += (yaw * yaw) / (ax * ax + ay * ay + az * az || 1);
    }
    const shakeG = Math.sqrt(
      Math.max(0, power / fresh - (x * x + y * y + z * z) / (fresh * fresh)),
    );
    if (shakeG < DEAD_SHAKE_G) return null;
    if (spins === 0 && shakeG > SHAKE_ALONE_G.calm && shakeG < SHAKE_ALONE_G.lively) return null;
    const tipRadS = spins ? Math.sqrt(Math.max(0, spinSquares - yawSquares) / spins) : shakeG;
    const quiet = shakeG / LIVELY.shakeG + tipRadS / LIVELY.tipRadS < 1;
    if (quiet && spinSquares <= spins * LIVELY_SPIN_RAD_S ** 2) return 'calm';
    if (this.outrunsSteps(t)) return 'lively';
    if (t - this.gaitT >= GAIT_EVERY_MS) {
      this.gaitT = t;
      const loadsG = slices.slice(-GAIT_TENTHS).map(({ accel }) => accel.length());
      this.walking = loadsG.length === GAIT_TENTHS && showsGait(WALKING, loadsG);
    }
    return this.walking ? 'steps' : 'lively';
  }
}
