import type { Fix } from '~/model/sample';

import { refuse } from '../errors';
import { MAX_POINTS } from '../limits';
import { numberOf } from './numbers';
import { type DateOrder, type TimeFlaw, Times } from './times';

/** How much of a value an error quotes. */
const QUOTED_CHARS = 40;

type Flaw = TimeFlaw | 'badPlaces';

export interface Pressure {
  t: number;
  hPa: number;
}

/** A point of which nothing has been read yet. */
export function blankFix(): Fix {
  return {
    t: NaN,
    lat: NaN,
    lon: NaN,
    altM: null,
    speedMs: null,
    accuracyM: null,
    bearingDeg: null,
  };
}

/** What a reader found in a file, in the file's order and with its placeholders. */
export class Log {
  readonly fixes: Fix[] = [];
  readonly pressures: Pressure[] = [];
  /** The file's own, and those of its tracks by the time of their first point. */
  title = '';
  readonly trackTitles: { t: number; title: string }[] = [];
  /** The time zone, where the file names one apart from its times. */
  utcOffsetMin: number | null = null;

  /** The points that were no use, and the values that could not be read with the first of them. */
  untimed = 0;
  unplaced = 0;
  readonly flaws = new Map<Flaw, { count: number; example: string }>();

  readonly times: Times;
  private decimalComma = false;

  constructor(dateOrder: DateOrder | null = null) {
    this.times = new Times((flaw, text) => this.note(flaw, text), dateOrder);
  }

  add(fix: Fix): void {
    if (Number.isNaN(fix.t)) this.untimed++;
    else if (Number.isNaN(fix.lat + fix.lon)) this.unplaced++;
    else if (this.fixes.push(fix) > MAX_POINTS) refuse('tooLarge', `> ${MAX_POINTS} points`);
  }

  addPressure(t: number, hPa: number | null): void {
    if (hPa === null || Number.isNaN(t)) return;
    if (this.pressures.push({ t, hPa }) > MAX_POINTS) refuse('tooLarge', `> ${MAX_POINTS} points`);
  }

  /** A latitude or longitude, or `NaN`. It also shows how the file writes its decimals. */
  degrees(text: string | undefined, limit: 90 | 180): number {
    const value = numberOf(text, true);
    if (value >= -limit && value <= limit) {
      this.decimalComma ||= text!.includes(',');
      return value;
    }
    if (text?.trim()) this.note('badPlaces', text.trim());
    return NaN;
  }

  number(text: string | undefined): number | null {
    const value = numberOf(text, this.decimalComma);
    return Number.isFinite(value) ? value : null;
  }

  private note(flaw: Flaw, text: string): void {
    const known = this.flaws.get(flaw);
    if (known) known.count++;
    else this.flaws.set(flaw, { count: 1, example: text.slice(0, QUOTED_CHARS) });
  }
}
