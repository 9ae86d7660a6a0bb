// Feeds a fall detector plain signals whose every number a test chooses.
import { Engine } from '~/engine/engine';
import type { Fall } from '~/engine/falls/fallDetector';
import { deliver } from '~/model/sample';
import type { Script } from '~/sim/script';
import { simulate } from '~/sim/simulate';

export type Xyz = readonly [number, number, number];

export const START_T = Date.UTC(2027, 0, 9, 10);
/** A phone on its side in the pocket of someone upright. */
export const UPRIGHT: Xyz = [1, 0, 0];
/** Toward a posture that is neither flat nor on end. */
export const tilted = (deg: number): Xyz => [
  Math.cos((deg * Math.PI) / 180),
  0.6 * Math.sin((deg * Math.PI) / 180),
  -0.8 * Math.sin((deg * Math.PI) / 180),
];
export const LYING = tilted(90);

export class FallTrace {
  falls: Fall[] = [];
  t = START_T;
  unasked = false;
  private readonly engine = new Engine({
    now: () => this.t,
    unasked: () => this.unasked,
    onFall: fall => this.falls.push(fall),
    onFix() {},
    onTick() {},
  });
  input = this.engine.input;
  detector = this.engine.falls;
  up = UPRIGHT;
  /** In rad/s; `null` is a phone without a gyroscope. */
  spin: Xyz | null = null;

  constructor(private readonly hz = 100) {}

  /** `reading` is given the seconds since this stretch began. */
  play(seconds: number, reading: (s: number) => readonly number[]): this {
    for (let i = 0; i < Math.round(seconds * this.hz); i++) {
      this.t += 1000 / this.hz;
      const [x, y, z] = reading(i / this.hz);
      this.input.accel(Math.round(this.t), x, y, z);
      if (this.spin) this.input.gyro(Math.round(this.t), ...this.spin);
    }
    return this;
  }

  /** Reads `g` along "up". */
  weigh(seconds: number, g: number): this {
    return this.play(seconds, () => this.up.map(v => v * g));
  }

  still(seconds: number, up = this.up): this {
    this.up = up;
    return this.weigh(seconds, 1);
  }

  /** A blow of a single sample. */
  hit(g: number): this {
    return this.weigh(1 / this.hz, g);
  }

  /** A blow that stops `mps`. */
  land(g: number, mps = 2): this {
    return this.weigh(mps / ((g - 1) * 9.81), g);
  }

  move(seconds: number, up = this.up, { g = 0.45, hz = 3.1 } = {}): this {
    this.up = up;
    return this.play(seconds, s => up.map(v => v * (1 + g * Math.cos(2 * Math.PI * hz * s))));
  }

  /** The alarm's motor, too fast for the sensor to follow. */
  buzz(seconds: number, g = 0.6): this {
    this.detector.ignoreVibration(this.t, this.t + seconds * 1000);
    return this.move(seconds, this.up, { g, hz: 173 });
  }

  gap(seconds: number): this {
    this.t += seconds * 1000;
    return this;
  }
}

export function simulatedFalls(script: Script): Fall[] {
  const trace = new FallTrace();
  for (const sample of simulate(script)) {
    trace.t = sample[1];
    deliver(sample, trace.input);
  }
  return trace.falls;
}
