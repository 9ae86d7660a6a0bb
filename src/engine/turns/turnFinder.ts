import { MOMENT_MS } from '~/engine/motion/motionSums';
import { RAD_PER_DEG } from '~/util/math';
import { SECOND_MS } from '~/util/time';
import { Series } from './series';
import { shapeOf, type TurnShape } from './shape';
import { Steering } from './steering';
import { type Swing, Swings } from './swings';
import type { Vector } from '~/util/vector';

export type { TurnShape };

export const MIN_TURN_MS = 600;
/** A turn changes the phone's heading, or else leans against a side force. Braking does neither. */
const LEAST = { sweptDeg: 10, edgeDeg: 8, sideG: 0.15 };
/** Ticks run ahead of samples that are still on their way. */
const SILENCE_MS = 3000;
/** A phone that has hardly rotated for this long has ended its last turn, so the finder sleeps. */
const ASLEEP = { afterMs: 5000, underRadS2: (5 * RAD_PER_DEG) ** 2 };

/** Finds turns in the gyroscope's and accelerometer's means. */
export class TurnFinder {
  private momentT = -Infinity;
  private rotatedT = -Infinity;
  private lastEndT = -Infinity;
  /** `null` while the gyroscope is silent. */
  private reading: { steering: Steering; swings: Swings } | null = null;
  private readonly series: Series;

  constructor(onTurn: (shape: TurnShape) => void) {
    this.series = new Series(onTurn);
  }

  /** Takes the means over the `ms` up to `t`; `null` after a gap. False while it sleeps. */
  moment(t: number, ms: number | null, gyro: Vector, accel: Vector): boolean {
    this.momentT = t;
    if (ms === null) this.finish();
    if (!this.reading || gyro.dot(gyro) > ASLEEP.underRadS2) this.rotatedT = t;
    else if (t - this.rotatedT > ASLEEP.afterMs) return false;
    this.reading ??= { steering: new Steering(), swings: new Swings(swing => this.found(swing)) };
    const seconds = (ms ?? MOMENT_MS) / SECOND_MS;
    this.reading.swings.add(this.reading.steering.step(t, seconds, gyro, accel));
    return true;
  }

  tick(now: number): void {
    this.series.tick(now);
    if (now - this.momentT > SILENCE_MS) this.finish();
  }

  finish(): void {
    this.reading?.swings.close();
    this.reading = null;
    this.series.end();
  }

  private found(swing: Swing): void {
    const { startT, endT, seconds, moments } = swing;
    // The skis' lag can stretch a flick of the leg past the minimum, so the yaw's own time counts too.
    const ms = Math.min(endT - startT, seconds * SECOND_MS + MOMENT_MS / 4);
    if (ms < MIN_TURN_MS || moments.length < 2) return;
    if (startT < this.lastEndT) return;
    const shape = shapeOf(swing);
    const leans = shape.rollDeg >= LEAST.edgeDeg && shape.sideG >= LEAST.sideG;
    if (shape.sweptDeg < LEAST.sweptDeg && !leans) return;
    this.lastEndT = endT;
    this.series.add(shape);
  }
}
