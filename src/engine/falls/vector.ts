import { clamp, RAD_PER_DEG } from '~/util/math';

export interface Vector {
  x: number;
  y: number;
  z: number;
}

export function meanOf(vectors: readonly Vector[]): Vector {
  const sum = { x: 0, y: 0, z: 0 };
  for (const v of vectors) {
    sum.x += v.x;
    sum.y += v.y;
    sum.z += v.z;
  }
  const count = vectors.length || 1;
  return { x: sum.x / count, y: sum.y / count, z: sum.z / count };
}

export function minus(a: Vector, b: Vector): Vector {
  return { x: a.x - b.x, y: a.y - b.y, z: a.z - b.z };
}

export function dot(a: Vector, b: Vector): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

export function length(v: Vector): number {
  return Math.sqrt(dot(v, v));
}

export function distance(a: Vector, b: Vector): number {
  return Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2 + (a.z - b.z) ** 2);
}

/** Zero when either has no direction. */
export function angleDeg(a: Vector, b: Vector): number {
  const lengths = length(a) * length(b);
  return lengths > 0 ? Math.acos(clamp(dot(a, b) / lengths, -1, 1)) / RAD_PER_DEG : 0;
}
