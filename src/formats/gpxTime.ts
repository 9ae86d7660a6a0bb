import { MINUTE_MS, SECOND_MS } from '~/util/time';

/**
 * ISO 8601 as apps write it: any number of decimals, a space for the T, unpadded fields, and a zone
 * or none. Years before 1900 are placeholders for "no time".
 */
const TIME =
  /^\s*((?:19|2\d)\d\d-\d\d?-\d\d?[T ]\d\d?:\d\d?)(?::([0-5]?\d|60)(?:[.,](\d+))?)?\s*(?:Z|UTC|([+-](?:0?\d|1[0-4])(?::?[0-5]\d)?))?\s*$/i;

function offsetMinutes(zone: string): number {
  const [, hours, minutes] = /(\d\d??):?(\d\d)?$/.exec(zone.slice(1))!;
  return (zone.startsWith('-') ? -1 : 1) * (Number(hours) * 60 + Number(minutes ?? 0));
}

/** `NaN` for a date or time of day that does not exist. */
function utcMinute(text: string): number {
  const [year = 0, month = 0, day = 0, hour = 0, minute = 0] = text.split(/\D/).map(Number);
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists = date.getUTCMonth() === month - 1 && minute < 60 && hour * 60 + minute <= 24 * 60;
  return exists ? date.getTime() + (hour * 60 + minute) * MINUTE_MS : NaN;
}

/**
 * Reads a track's times, consulting the calendar once a minute. `Date.parse` will not do: it takes a
 * time without a zone as local, and what else it accepts differs between Node and Hermes.
 */
export class GpxTimes {
  /** The first offset from UTC that a time named, in minutes east. */
  offsetMin: number | null = null;

  private minute = '';
  private zone: string | undefined;
  private minuteT = NaN;

  /** Epoch milliseconds, or `NaN`. */
  read(text: string): number {
    const match = TIME.exec(text);
    if (!match) return NaN;
    if (match[1] !== this.minute || match[4] !== this.zone) this.enter(match[1]!, match[4]);
    const milliseconds = match[3] ? Number(match[3].slice(0, 3).padEnd(3, '0')) : 0;
    return this.minuteT + Number(match[2] ?? 0) * SECOND_MS + milliseconds;
  }

  private enter(minute: string, zone: string | undefined): void {
    const offsetMin = zone ? offsetMinutes(zone) : 0;
    // +00:00 is only another way to write UTC, and says nothing of where the skier was.
    if (offsetMin !== 0) this.offsetMin ??= offsetMin;
    this.minute = minute;
    this.zone = zone;
    this.minuteT = utcMinute(minute) - offsetMin * MINUTE_MS;
  }
}
