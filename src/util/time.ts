export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Minutes east of UTC in this device's time zone at time `t`. */
export function deviceOffsetMin(t: number): number {
  return 0 - new Date(t).getTimezoneOffset();
}

/** `t` moved so that its UTC fields read as the wall clock at that offset. */
export function wallClock(t: number, utcOffsetMin: number): number {
  return t + utcOffsetMin * MINUTE_MS;
}

/** The local calendar day, counted from 1970-01-01. */
export function localDay(t: number, utcOffsetMin: number): number {
  return Math.floor(wallClock(t, utcOffsetMin) / DAY_MS);
}
