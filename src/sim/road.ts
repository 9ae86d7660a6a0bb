import { RAD_PER_DEG } from '~/util/math';
import { CHANNEL, ease, EASE_PEAK_SLOPE, type Noise } from './noise';
import type { Drive } from './script';

/** The sharpest bend of each kind of road, and the straight between one bend and the next. */
const ROADS = {
  straight: { bendDeg: 20, radiusM: 900, straightM: 600 },
  town: { bendDeg: 100, radiusM: 15, straightM: 120 },
  mountain: { bendDeg: 130, radiusM: 40, straightM: 30 },
};
/** What a driver puts up with, sideways and when slowing for a bend. */
const SIDE_MPS2 = 2.8;
const BRAKING_MPS2 = 1.3;
/** The slightest bend, as a share of the sharpest. */
const LEAST_BEND = 0.4;

/** A road that bends left and right in turn. Places on it are metres from its start. */
export class Road {
  private readonly bend: number;
  private readonly bendM: number;
  private readonly bendMps: number;
  private readonly brakingM: number;
  /** From the middle of one straight to the middle of the next. */
  private readonly stretchM: number;

  constructor(
    private readonly drive: Drive,
    private readonly noise: Noise,
  ) {
    const { bendDeg, radiusM, straightM } = ROADS[drive.bends ?? 'straight'];
    this.bend = bendDeg * RAD_PER_DEG;
    this.bendM = EASE_PEAK_SLOPE * this.bend * radiusM;
    this.bendMps = Math.min(drive.speedMs, Math.sqrt(SIDE_MPS2 * radiusM));
    this.brakingM = Math.max(1, (drive.speedMs ** 2 - this.bendMps ** 2) / (2 * BRAKING_MPS2));
    this.stretchM = straightM + this.bendM + 2 * this.brakingM;
  }

  /** Anticlockwise from the direction in which the road starts. */
  heading(atM: number): number {
    const index = Math.floor(atM / this.stretchM);
    const from = this.straightHeading(index);
    const turned = ease(0.5 + this.pastBendM(atM) / this.bendM);
    return from + (this.straightHeading(index + 1) - from) * turned;
  }

  /** Radians to the left for each metre. */
  curvature(atM: number): number {
    return this.heading(atM + 1) - this.heading(atM);
  }

  /** How fast a driver takes this place on an empty road. */
  speedMs(atM: number): number {
    const clear = ease((Math.abs(this.pastBendM(atM)) - this.bendM / 2) / this.brakingM);
    return this.bendMps + (this.drive.speedMs - this.bendMps) * clear;
  }

  /** From the middle of the nearest bend; negative before it. */
  private pastBendM(atM: number): number {
    return (atM % this.stretchM) - this.stretchM / 2;
  }

  private straightHeading(index: number): number {
    if (index === 0) return 0;
    const share = (1 + Math.tanh(this.noise.white(CHANNEL.road, index))) / 2;
    return (index % 2 ? 1 : -1) * (this.bend / 2) * (LEAST_BEND + (1 - LEAST_BEND) * share);
  }
}
