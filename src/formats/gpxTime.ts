import { MINUTE_MS, SECOND_MS } from '~/util/time';

/**
 * ISO 8601 as apps write it: any number of decimals, a space for the T, unpadded fields, and a zone
 * or none. Years before 1900 are placeholders for "no time".
 */
const TIME =
  /^((?:19|2\d)\d\d-\d\d?-\d\d?[T ]\d\d?:\d\d?)(?::(\d\d?(?:[.,]\d+)?))?(\s*(?:Z|UTC|([+-])(0?\d|1[0-4])(?::?([0-5]\d))?)?)$/i;
/** A leap second is number 60. */
const MAX_SECONDS = 61;

/** `NaN` for a date or time of day that does not exist. */
function utcMinute(text: string): number {
  const [year = 0, month = 0, day = 0, hour = 0, minute = 0] = text.split(/\D/).map(Number);
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists = date.getUTCMonth() === month - 1 && minute < 60 && hour * 60 + minute <= 24 * 60;
  return exists ? date.getTime() + (hour * 60 + minute) * MINUTE_MS : NaN;
}

/** Cuts off what is finer than a millisecond. The nudge keeps 1.001 s from becoming 1000.999… ms. */
function milliseconds(seconds: number): number {
  return seconds >= 0 && seconds < MAX_SECONDS ? Math.floor(seconds * SECOND_MS + 1e-7) : NaN;
}

/**
 * Reads a track's times. `Date.parse` will not do: it takes a time without a zone as local, and what
 * else it accepts differs between Node and Hermes.
 */
export class GpxTimes {
  /** The first offset from UTC that a time named, in minutes east. */
  offsetMin: number | null = null;

  /** The text on either side of the last time's seconds, and the minute that it stood for. */
  private before = '';
  private after = '';
  private minuteT = NaN;

  /** Epoch milliseconds, or `NaN`. */
  read(text: string): number {
    // Most times differ from the one before only in their seconds.
    if (text.startsWith(this.before) && text.endsWith(this.after)) {
      const seconds = text.slice(this.before.length, text.length - this.after.length);
      const t = this.minuteT + milliseconds(Number(seconds || NaN));
      if (!Number.isNaN(t)) return t;
    }
    return this.readWhole(text.trim());
  }

  private readWhole(text: string): number {
    const match = TIME.exec(text);
    if (!match) return NaN;
    const [, minute = '', seconds = '0', zone = '', sign, hours = 0, minutes = 0] = match;
    const offsetMin = (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
    // +00:00 is only another way to write UTC, and says nothing of where the skier was.
    if (offsetMin !== 0) this.offsetMin ??= offsetMin;
    this.before = `${minute}:`;
    this.after = zone;
    this.minuteT = utcMinute(minute) - offsetMin * MINUTE_MS;
    return this.minuteT + milliseconds(Number(seconds.replace(',', '.')));
  }
}
