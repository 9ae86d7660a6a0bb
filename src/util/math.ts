export const RAD_PER_DEG = Math.PI / 180;
export const GRAVITY_MPS2 = 9.80665;

export function clamp(value: number, low: number, high: number): number {
  return value < low ? low : value > high ? high : value;
}

const SCALES = [1, 1e1, 1e2, 1e3, 1e4, 1e5, 1e6, 1e7];

/** Rounds to at most seven decimals, and never to -0, which JSON cannot carry. */
export function round(value: number, decimals: number): number {
  const scale = SCALES[decimals]!;
  return Math.round(value * scale) / scale + 0;
}
