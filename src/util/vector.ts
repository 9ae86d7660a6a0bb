import { clamp, RAD_PER_DEG } from './math';

/** A vector in three axes. Operations work in place, to allocate nothing. */
export class Vector {
  constructor(
    public x = 0,
    public y = 0,
    public z = 0,
  ) {}

  clone(): Vector {
    return new Vector(this.x, this.y, this.z);
  }

  set(x: number, y: number, z: number): this {
    this.x = x;
    this.y = y;
    this.z = z;
    return this;
  }

  setScaled(v: Vector, factor: number): this {
    this.x = v.x * factor;
    this.y = v.y * factor;
    this.z = v.z * factor;
    return this;
  }

  /** Becomes `v` at length 1, or zero if `v` has no direction. */
  setDirection(v: Vector): this {
    const { x, y, z } = v;
    const length = Math.sqrt(x * x + y * y + z * z) || 1;
    this.x = x / length;
    this.y = y / length;
    this.z = z / length;
    return this;
  }

  add(v: Vector, factor: number): this {
    this.x += v.x * factor;
    this.y += v.y * factor;
    this.z += v.z * factor;
    return this;
  }

  /** Becomes the sum of `a` and `b`, each times its factor. Either may be this one. */
  setMix(a: Vector, aFactor: number, b: Vector, bFactor: number): this {
    this.x = a.x * aFactor + b.x * bFactor;
    this.y = a.y * aFactor + b.y * bFactor;
    this.z = a.z * aFactor + b.z * bFactor;
    return this;
  }

  approach(v: Vector, share: number): this {
    this.x += (v.x - this.x) * share;
    this.y += (v.y - this.y) * share;
    this.z += (v.z - this.z) * share;
    return this;
  }

  /**
   * Rotates about `half` by twice the angle whose tangent is its length, with no trigonometry, and
   * then approaches `target`.
   */
  rotateToward(half: Vector, target: Vector, share: number): this {
    const { x, y, z } = this;
    const { x: a, y: b, z: c } = half;
    const kept = 1 - share;
    const scale = 2 / (1 + a * a + b * b + c * c);
    const u = scale * (b * z - c * y);
    const v = scale * (c * x - a * z);
    const w = scale * (a * y - b * x);
    this.x = (x + u + b * w - c * v) * kept + target.x * share;
    this.y = (y + v + c * u - a * w) * kept + target.y * share;
    this.z = (z + w + a * v - b * u) * kept + target.z * share;
    return this;
  }

  dot(v: Vector): number {
    return this.x * v.x + this.y * v.y + this.z * v.z;
  }

  /** A new vector, at right angles to both. */
  cross(v: Vector): Vector {
    const { x, y, z } = this;
    return new Vector(y * v.z - z * v.y, z * v.x - x * v.z, x * v.y - y * v.x);
  }

  length(): number {
    const { x, y, z } = this;
    return Math.sqrt(x * x + y * y + z * z);
  }

  distanceTo(v: Vector): number {
    return Math.sqrt((this.x - v.x) ** 2 + (this.y - v.y) ** 2 + (this.z - v.z) ** 2);
  }

  /** Zero when either has no direction. */
  angleDegTo(v: Vector): number {
    const lengths = this.length() * v.length();
    return lengths > 0 ? Math.acos(clamp(this.dot(v) / lengths, -1, 1)) / RAD_PER_DEG : 0;
  }
}
