import type { Sample } from '~/model/sample';
import { GRAVITY_MPS2, RAD_PER_DEG } from '~/util/math';
import { Vector } from '~/util/vector';
import type { Body } from './body';
import { Frame } from './frame';
import { CHANNEL, ease, type Noise } from './noise';
import { type Angles, type Pose, restingPose } from './pose';
import type { Orientation, Script } from './script';

export const FLAT: Orientation = { yawDeg: 0, pitchDeg: 0, rollDeg: 0 };
const IN_A_POCKET: Orientation = { yawDeg: 70, pitchDeg: 15, rollDeg: 80 };
const SHIFT_S = 0.5;
/** Rates of change are taken over this long. */
const INSTANT_S = 1e-4;
/** The spread of the slope of `Noise.smooth`. */
const SMOOTH_SLOPE = 1.55;
/** Vibration, as changes of velocity and of attitude. The rates beat with no usual sample rate. */
const CHATTER_HZ = 27.3;
const WOBBLE_HZ = 13.7;
const WOBBLE_RAD_S_PER_G = 0.8;
const ACCEL_NOISE_G = 0.003;
const GYRO_NOISE_RAD_S = 0.003;

/** The accelerometer and gyroscope of a phone that the body carries. */
export class Inertial {
  private readonly bodyFrame = new Frame();
  private readonly phoneFrame = new Frame();
  private readonly now = restingPose(0);
  private readonly next = restingPose(0);
  private readonly v = new Vector();
  private readonly scale: number;
  private movedToS = -Infinity;
  /** The phone was moving against the body when it was last placed. */
  private turning = false;

  constructor(
    private readonly body: Body,
    private readonly noise: Noise,
    private readonly script: Script,
  ) {
    this.scale = script.noise ?? 1;
    this.placePhone(0);
  }

  accel(t: number, s: number, index: number): Sample {
    this.moveTo(s);
    const { now, next, v } = this;
    const perG = 1 / (INSTANT_S * GRAVITY_MPS2);
    v.x = (next.speedMs * Math.cos(next.course) - now.speedMs * Math.cos(now.course)) * perG;
    v.y = (next.speedMs * Math.sin(next.course) - now.speedMs * Math.sin(now.course)) * perG;
    v.z = (next.climbMps - now.climbMps) * perG + 1;
    v.x += this.chatterG(0, s);
    v.y += this.chatterG(1, s);
    v.z += this.chatterG(2, s);
    this.bodyFrame.express(v);
    this.phoneFrame.express(v);
    return this.reading('accel', t, index, ACCEL_NOISE_G);
  }

  gyro(t: number, s: number, index: number): Sample {
    this.moveTo(s);
    const v = this.v.set(0, 0, 0);
    this.bodyFrame.addSpin(v);
    this.phoneFrame.express(v);
    this.phoneFrame.addSpin(v);
    return this.reading('gyro', t, index, GYRO_NOISE_RAD_S);
  }

  private reading(kind: 'accel' | 'gyro', t: number, index: number, spread: number): Sample {
    const { v, noise } = this;
    const channel = CHANNEL[kind];
    const size = spread * this.scale;
    return [
      kind,
      t,
      v.x + size * noise.white(channel, index),
      v.y + size * noise.white(channel + 1, index),
      v.z + size * noise.white(channel + 2, index),
    ];
  }

  /** The slope of a noisy velocity, so that it adds up to no drift. */
  private chatterG(axis: number, s: number): number {
    const x = s * CHATTER_HZ;
    const index = Math.floor(x);
    const channel = CHANNEL.chatter + axis;
    const step = this.noise.white(channel, index + 1) - this.noise.white(channel, index);
    const slope = 6 * (x - index) * (1 - x + index) * step;
    return (this.scale * this.now.shakeG * slope) / SMOOTH_SLOPE;
  }

  private moveTo(s: number): void {
    if (s === this.movedToS) return;
    const fromS = this.movedToS;
    this.movedToS = s;
    this.wobble(s, this.body.pose(s, this.now));
    this.wobble(s + INSTANT_S, this.body.pose(s + INSTANT_S, this.next));
    this.bodyFrame.set(this.now, this.next, INSTANT_S);
    const { shift } = this.script;
    const turning = this.next.unpocketed !== this.now.unpocketed;
    const shifting = shift !== undefined && s >= shift.atS && fromS < shift.atS + SHIFT_S;
    if (turning || this.turning || shifting) this.placePhone(s);
    this.turning = turning;
  }

  private wobble(s: number, pose: Pose): void {
    const size = (this.scale * pose.shakeG * WOBBLE_RAD_S_PER_G) / (SMOOTH_SLOPE * WOBBLE_HZ);
    const x = s * WOBBLE_HZ;
    pose.yaw += size * this.noise.smooth(CHANNEL.wobble, x);
    pose.pitch += size * this.noise.smooth(CHANNEL.wobble + 1, x + 1 / 3);
    pose.roll += size * this.noise.smooth(CHANNEL.wobble + 2, x + 2 / 3);
  }

  private placePhone(s: number): void {
    const { phone = IN_A_POCKET, shift = { atS: 0, to: phone } } = this.script;
    const anglesAt = (atS: number, { unpocketed }: Pose): Angles => {
      const done = ease((atS - shift.atS) / SHIFT_S);
      const angle = (key: keyof Orientation) =>
        (phone[key] + (shift.to[key] - phone[key]) * done) * (1 - unpocketed) * RAD_PER_DEG;
      return { yaw: angle('yawDeg'), pitch: angle('pitchDeg'), roll: angle('rollDeg') };
    };
    this.phoneFrame.set(anglesAt(s, this.now), anglesAt(s + INSTANT_S, this.next), INSTANT_S);
  }
}
