import { MINUTE_MS, SECOND_MS } from '~/util/time';

/**
 * ISO 8601 as apps write it: any number of decimals, a space for the T, unpadded fields, and a zone
 * or none. Also as a spreadsheet leaves it, with the year last or with AM and PM.
 */
const TIME =
  /^((\d{1,4})([-/.])(\d\d?)\3(\d{1,4})(?:T|,?\s+)(\d\d?):(\d\d?))(?::(\d\d?(?:[.,]\d+)?))?(\s*([AP]M)?\s*(?:Z|UTC|GMT)?(?:([+-])(0?\d|1[0-4])(?::?([0-5]\d))?)?)$/i;
const WITHOUT_SEPARATORS = /^(\d{4})(\d\d)(\d\d)T(\d\d)(\d\d)/;
/** Seconds or milliseconds since 1970, from 2001 to 2033. */
const EPOCH = /^1\d{9}(\.\d+|(\d{3}))?$/;
/** Years outside these are placeholders for "no time". */
const YEARS = { first: 1900, last: 2999 };
/** A leap second is number 60. */
const MAX_SECONDS = 61;

export type DateOrder = 'dayFirst' | 'monthFirst';
export type TimeFlaw = 'badTimes' | 'ambiguousDate';

/** `NaN` for a date or time of day that does not exist. */
function utcMinute(year: number, month: number, day: number, hour: number, minute: number): number {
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
export class Times {
  /** The first offset from UTC that a time named, in minutes east. */
  offsetMin: number | null = null;

  /** The text on either side of the last time's seconds, and the minute that it stood for. */
  private before = '';
  private after = '';
  private minuteT = NaN;

  constructor(
    private readonly onFlaw: (flaw: TimeFlaw, text: string) => void = () => {},
    /** Of dates such as 01/02/2020, once one such as 13/02/2020 has shown it. */
    public order: DateOrder | null = null,
  ) {}

  /** Epoch milliseconds, or `NaN`. An empty text and a placeholder are no flaw. */
  read(text: string): number {
    // Most times differ from the one before only in their seconds.
    if (text.startsWith(this.before) && text.endsWith(this.after)) {
      const seconds = text.slice(this.before.length, text.length - this.after.length);
      const t = this.minuteT + milliseconds(Number(seconds || NaN));
      if (!Number.isNaN(t)) return t;
    }
    const trimmed = text.trim();
    const read = trimmed ? this.readWhole(trimmed) : NaN;
    if (typeof read === 'number') return read;
    this.onFlaw(read, trimmed);
    return NaN;
  }

  private readWhole(text: string): number | TimeFlaw {
    const epoch = EPOCH.exec(text);
    if (epoch) return Math.round(Number(text) * (epoch[2] ? 1 : SECOND_MS));
    const match = TIME.exec(text.replace(WITHOUT_SEPARATORS, '$1-$2-$3T$4:$5:'));
    if (!match) return 'badTimes';
    const [, upToMinute, first = '', separator, middle, last = '', hourText, minute] = match;
    const [seconds = '0', rest = '', half, sign, hours = 0, minutes = 0] = match.slice(8);

    const yearFirst = first.length === 4;
    if (!yearFirst && last.length !== 4) return 'badTimes';
    const year = Number(yearFirst ? first : last);
    if (year < YEARS.first || year > YEARS.last) return NaN;
    const [a, b] = (yearFirst ? [middle, last] : [first, middle]).map(Number) as [number, number];
    const order = yearFirst ? 'monthFirst' : separator === '.' ? 'dayFirst' : this.orderOf(a, b);
    if (!order) return 'ambiguousDate';
    const [month, day] = order === 'monthFirst' ? [a, b] : [b, a];
    const hour = half ? (Number(hourText) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hourText);

    const offsetMin = (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
    // +00:00 is only another way to write UTC, and says nothing of where the skier was.
    if (offsetMin !== 0) this.offsetMin ??= offsetMin;
    this.before = `${upToMinute}:`;
    this.after = rest;
    this.minuteT = utcMinute(year, month, day, hour, Number(minute)) - offsetMin * MINUTE_MS;
    const t = this.minuteT + milliseconds(Number(seconds.replace(',', '.')));
    return Number.isNaN(t) ? 'badTimes' : t;
  }

  private orderOf(a: number, b: number): DateOrder | null {
    const shown = a > 12 ? 'dayFirst' : b > 12 ? 'monthFirst' : null;
    this.order ??= shown;
    return shown ?? (a === b ? 'dayFirst' : this.order);
  }
}

/** The offset from UTC that one time names. */
export function offsetNamedBy(text = ''): number | null {
  const times = new Times();
  times.read(text);
  return times.offsetMin;
}
