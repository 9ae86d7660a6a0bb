import { MINUTE_MS, SECOND_MS, wallClock } from '~/util/time';

const padded = (count: number, width: number) =>
  Array.from({ length: count }, (_, n) => String(n).padStart(width, '0'));
const SECONDS = padded(60, 2);
const MILLISECONDS = padded(SECOND_MS, 3);

/** `2027-01-06T09:15:30.250Z` */
export function isoTime(t: number): string {
  return new Date(t).toISOString();
}

/** `2027-01-06 10:15:30`: the spelling that Excel reads as a date and time in every locale. */
export function localTime(t: number, utcOffsetMin: number): string {
  return isoTime(wallClock(t, utcOffsetMin)).slice(0, 19).replace('T', ' ');
}

/** `20270106-1015` */
export function fileStamp(t: number, utcOffsetMin: number): string {
  return localTime(t, utcOffsetMin).slice(0, 16).replace(/[-:]/g, '').replace(' ', '-');
}

/** `isoTime` for a track: it consults the calendar once a minute, not once a point. */
export function isoTimes(): (t: number) => string {
  let minute = NaN;
  let prefix = '';
  return t => {
    if (!(t >= minute && t < minute + MINUTE_MS)) {
      minute = Math.floor(t / MINUTE_MS) * MINUTE_MS;
      prefix = isoTime(minute).slice(0, 17);
    }
    const ms = (t - minute) | 0;
    return `${prefix}${SECONDS[(ms / SECOND_MS) | 0]}.${MILLISECONDS[ms % SECOND_MS]}Z`;
  };
}

/** `localTime` for a track, likewise. */
export function localTimes(utcOffsetMin: number): (t: number) => string {
  let minute = NaN;
  let prefix = '';
  return t => {
    if (!(t >= minute && t < minute + MINUTE_MS)) {
      minute = Math.floor(t / MINUTE_MS) * MINUTE_MS;
      prefix = localTime(minute, utcOffsetMin).slice(0, 17);
    }
    return prefix + SECONDS[((t - minute) / SECOND_MS) | 0];
  };
}
