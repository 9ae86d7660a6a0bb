import type { Language, Units } from '~/model/settings';
import { DAY_MS, wallClock } from '~/util/time';

const UNKNOWN = '—';

const FOOT_M = 0.3048;
const MILE_M = 1609.344;
const SYSTEMS = {
  metric: { speedUnit: 'km/h', longUnit: 'km', longM: 1000, shortUnit: 'm', shortM: 1 },
  imperial: { speedUnit: 'mph', longUnit: 'mi', longM: MILE_M, shortUnit: 'ft', shortM: FOOT_M },
};
const NO_BREAK = '\u00a0';

type Maybe = number | null;
const known = (value: Maybe): value is number => Number.isFinite(value);
const twoDigits = (value: number) => String(value).padStart(2, '0');

/** Numbers, units and dates as the screen shows them. An unknown value reads "—". */
export function createFormat(language: Language, units: Units) {
  const { speedUnit, longUnit, longM, shortUnit, shortM } = SYSTEMS[units];
  const locale = language === 'en' && units === 'metric' ? 'en-GB' : language;
  const numbers = [0, 1].map(
    digits =>
      new Intl.NumberFormat(locale, {
        minimumFractionDigits: digits,
        maximumFractionDigits: digits,
      }),
  );
  // Times are shifted to the run's own wall clock first, so flying home moves nothing.
  const dates = (options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
  const clock = dates({ hour: 'numeric', minute: '2-digit' });
  const longDate = dates({ weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' });
  const shortDate = dates({ day: 'numeric', month: 'short' });

  const number = (value: Maybe, digits: 0 | 1 = 0) =>
    known(value) ? numbers[digits]!.format(value) : UNKNOWN;
  const measure = (value: Maybe, perUnit: number, unit: string, digits: 0 | 1 = 0) =>
    known(value) ? `${number(value / perUnit, digits)}${NO_BREAK}${unit}` : UNKNOWN;
  const speedUnitMs = longM / 3600;

  return {
    number,
    speedUnit,
    inSpeedUnit: (ms: number) => ms / speedUnitMs,
    speedFigure: (ms: Maybe) => number(known(ms) ? ms / speedUnitMs : null),
    speed: (ms: Maybe) => measure(ms, speedUnitMs, speedUnit),
    height: (m: Maybe) => measure(m, shortM, shortUnit),
    radius: (m: Maybe) => measure(m, shortM, shortUnit, 1),
    distance: (m: number) =>
      m < longM ? measure(m, shortM, shortUnit) : measure(m, longM, longUnit, 1),
    signed: (value: Maybe) =>
      known(value) && value > 0 ? `+${number(value)}` : number(value).replace('-', '−'),
    duration(seconds: number) {
      const s = Math.max(0, Math.floor(seconds));
      const [hours, minutes] = [Math.floor(s / 3600), Math.floor(s / 60) % 60];
      return `${hours ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(s % 60)}`;
    },
    clock: (t: number, utcOffsetMin: number) => clock.format(wallClock(t, utcOffsetMin)),
    day: (day: number) => longDate.format(day * DAY_MS),
    shortDay: (day: number) => shortDate.format(day * DAY_MS),
  };
}

export type Format = ReturnType<typeof createFormat>;
