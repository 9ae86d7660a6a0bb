import { greatest } from 'd3-array';
import type { FallWatch } from '~/model/live';
import { ActivePosture } from './activePosture';
import { isEveryday, RECALL_MS } from './everyday';
import { BOUNCE } from './impact';
import { postureBefore } from './posture';
import { type Rule, RULES, SETTLE_MS, SLUMP_NEEDS } from './rules';
import type { Circumstances, Scene } from './scene';
import { sensorHealth } from './sensorHealth';
import { between, type Slice, SLICE_MS } from '~/engine/motion/slice';
import { isSteady, keeps, stillPosture } from './stillness';
import { MINUTE_MS, SECOND_MS } from '~/util/time';
import type { Vector } from '~/util/vector';

export interface Fall {
  /** The time of its strongest impact. */
  t: number;
  peakG: number;
}

/** From an impact to its report. */
const LONGEST_FALL_MS = Math.max(...RULES.map(rule => rule.settleMs + rule.stillMs));
/** From the last shaking of a fall to its report. */
const LONGEST_REST_MS = SETTLE_MS + Math.max(...RULES.map(rule => rule.stillMs));
/** As far back as any rule looks. */
const KEPT_SLICES = (LONGEST_FALL_MS + RECALL_MS.posture) / SLICE_MS;
/** The trail can change its mind, so an impact that was explained away is judged this often. */
const REJUDGE_MS = 2 * SECOND_MS;

/** Finds falls in slices of motion. A gyroscope helps, but is not needed. */
export class FallDetector {
  private slices: Slice[] = [];
  /** Each rule's stillness: its posture, when it was last kept, and until when the verdict holds. */
  private readonly held = new Map<Rule, { posture: Vector; t: number; untilT: number }>();
  private active = new ActivePosture();
  private steadyFromT = -Infinity;
  /** The end of the newest slice with an impact in it. */
  private impactT = -Infinity;
  private lastFall: Scene['lastFall'] = null;
  private watchingFromT: number | null = null;
  private buzzes: { fromT: number; toT: number }[] = [];

  constructor(
    private readonly onFall: (fall: Fall) => void,
    private readonly circumstances: Circumstances,
  ) {}

  /** The phone's own motor runs between these times. */
  ignoreVibration(fromT: number, toT: number): void {
    this.buzzes = this.buzzes.filter(buzz => buzz.toT > fromT - MINUTE_MS);
    this.buzzes.push({ fromT, toT });
  }

  /** `accelRangeG` is the range of one axis, where the phone tells. */
  watch(now: number, accelRangeG: number | null): FallWatch {
    const { slices } = this;
    this.watchingFromT ??= now;
    const silentMs = now - (slices[slices.length - 1]?.toT ?? this.watchingFromT);
    return sensorHealth({ slices, silentMs, accelRangeG });
  }

  add(slice: Slice): void {
    const { toT } = slice;
    if (this.buzzes.length > 0) slice.buzzing = this.buzzedDuring(slice);
    if (this.slices.push(slice) > 2 * KEPT_SLICES) this.slices = this.slices.slice(-KEPT_SLICES);
    if (slice.peakG >= SLUMP_NEEDS.peakG) this.impactT = toT;

    const steady = isSteady(slice);
    if (!steady) this.active.add(slice);

    // Nearly every slice of a day fails one of these, which keeps the watch cheap.
    if (!steady || toT - this.impactT > LONGEST_FALL_MS) {
      this.steadyFromT = toT;
    } else if (toT - Math.max(this.impactT, this.steadyFromT) <= LONGEST_REST_MS) {
      for (let i = 0; i < RULES.length; i++) this.follow(RULES[i]!, slice);
    }
  }

  private buzzedDuring({ fromT, toT }: Slice): boolean {
    if (this.buzzes[0]!.toT < fromT) this.buzzes.shift();
    return this.buzzes.some(buzz => buzz.fromT <= toT && buzz.toT >= fromT);
  }

  /** Judges a rule as soon as a stillness has lasted long enough. */
  private follow(rule: Rule, slice: Slice): void {
    // A stillness begins part-way through a slice, so it fills one slice less than its length.
    const fromT = slice.toT - rule.stillMs + SLICE_MS;
    if (fromT < this.steadyFromT || fromT - this.impactT > rule.settleMs + SLICE_MS) return;
    const held = this.held.get(rule);
    const stands = held?.t === slice.fromT && slice.toT < held.untilT;
    if (stands && keeps(slice, held.posture, rule.swayG)) return void (held.t = slice.toT);
    const rest = between(this.slices, fromT, slice.toT);
    const posture = stillPosture(rest, rule.swayG);
    if (!posture) return;
    const final = this.judge(rule, rest[0]!.fromT, slice.toT, posture);
    this.held.set(rule, {
      posture,
      t: slice.toT,
      untilT: final ? Infinity : slice.toT + REJUDGE_MS,
    });
  }

  /** Reports a fall if there is one. False when one was explained away, which may not last. */
  private judge(rule: Rule, restFromT: number, now: number, posture: Vector): boolean {
    const { slices, active, circumstances, lastFall } = this;
    const scene = { slices, posture, active, circumstances, lastFall };
    const impacts = rule.falls(this.unreported(restFromT - rule.settleMs, restFromT), scene);
    const impact = impacts.find(slice => !isEveryday(slice, scene));
    if (!impact) return impacts.length === 0;
    const peak = greatest(this.unreported(impact.toT - BOUNCE.ms, restFromT), s => s.peakG)!;
    this.lastFall = { t: now, upright: postureBefore(slices, impact) };
    this.impactT = -Infinity;
    // A slide shakes the phone too, and is no posture to come back to.
    this.active = new ActivePosture();
    this.onFall({ t: peak.peakT, peakG: peak.peakG });
    return true;
  }

  /** What came before the last report belongs to that fall. */
  private unreported(fromT: number, toT: number): Slice[] {
    return between(this.slices, Math.max(fromT, this.lastFall?.t ?? -Infinity), toT);
  }
}
