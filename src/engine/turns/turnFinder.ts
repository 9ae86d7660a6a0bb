import { MOMENT_MS } from '~/engine/motion/motionSums';
import { RAD_PER_DEG } from '~/util/math';
import { SECOND_MS } from '~/util/time';
import { Series } from './series';
import { shapeOf, type TurnShape } from './shape';
import { Steering, STRAIGHT_RATE } from './steering';
import { type Swing, Swings } from './swings';
import type { Vector } from '~/util/vector';

/** A turn yaws or leans the body at least this far. Running out of the last one does neither. */
const LEAST_TURN_DEG = 8;
/** Ticks run ahead of samples that are still on their way. */
const SILENCE_MS = 3000;
/** Once a phone has hardly rotated for so long that its last swing has ended, the finder sleeps. */
const ASLEEP = { afterMs: 5000, underRadS2: (STRAIGHT_RATE * RAD_PER_DEG) ** 2 };

function rotates({ sign, moments }: Swing): boolean {
  let yawedDeg = 0;
  for (let i = 1; i < moments.length; i++) yawedDeg += moments[i]!.yawRate * moments[i]!.seconds;
  if (sign * yawedDeg >= LEAST_TURN_DEG) return true;
  const upright = moments[0]!.up.clone().add(moments.at(-1)!.up, 1);
  return moments[moments.length >> 1]!.up.angleDegTo(upright) >= LEAST_TURN_DEG;
}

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
    const { steering, swings } = this.reading ?? this.begin();
    swings.add(steering.step(t, (ms ?? MOMENT_MS) / SECOND_MS, gyro, accel));
    return true;
  }

  tick(now: number): void {
    this.series.tick(this.reading?.swings.openT ?? this.momentT);
    if (now - this.momentT > SILENCE_MS) this.finish();
  }

  finish(): void {
    this.reading?.swings.finish();
    this.reading = null;
    this.series.end();
  }

  private begin() {
    const swings = new Swings(swing => this.found(swing));
    return (this.reading = { steering: new Steering(), swings });
  }

  private found(swing: Swing): void {
    const { startT, endT } = swing;
    if (startT < this.lastEndT || !rotates(swing)) return;
    this.lastEndT = endT;
    this.series.add(shapeOf(swing));
  }
}
