import { Vector } from '~/util/vector';
import type { Angles } from './pose';

/** A frame that turns within another: the body in the world, or the phone on the body. */
export class Frame {
  private sinYaw = 0;
  private cosYaw = 1;
  private sinPitch = 0;
  private cosPitch = 1;
  private sinRoll = 0;
  private cosRoll = 1;
  private readonly spin = new Vector();

  /** Sets the frame from its angles at two moments, `seconds` apart. */
  set(now: Angles, next: Angles, seconds: number): void {
    this.sinYaw = Math.sin(now.yaw);
    this.cosYaw = Math.cos(now.yaw);
    this.sinPitch = Math.sin(now.pitch);
    this.cosPitch = Math.cos(now.pitch);
    this.sinRoll = Math.sin(now.roll);
    this.cosRoll = Math.cos(now.roll);
    const yawRate = (next.yaw - now.yaw) / seconds;
    const pitchRate = (next.pitch - now.pitch) / seconds;
    this.spin.x = (next.roll - now.roll) / seconds - yawRate * this.sinPitch;
    this.spin.y = pitchRate * this.cosRoll + yawRate * this.cosPitch * this.sinRoll;
    this.spin.z = yawRate * this.cosPitch * this.cosRoll - pitchRate * this.sinRoll;
  }

  /** Rewrites a vector of the outer frame in this one's axes. */
  express(v: Vector): void {
    const forward = this.cosYaw * v.x + this.sinYaw * v.y;
    const left = this.cosYaw * v.y - this.sinYaw * v.x;
    const up = this.sinPitch * forward + this.cosPitch * v.z;
    v.x = this.cosPitch * forward - this.sinPitch * v.z;
    v.y = this.cosRoll * left + this.sinRoll * up;
    v.z = this.cosRoll * up - this.sinRoll * left;
  }

  /** Adds this frame's own rate of turn to one that is in its axes. */
  addSpin(v: Vector): void {
    v.add(this.spin, 1);
  }
}
