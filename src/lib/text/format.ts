import type { Language, Units } from '~/model/settings';
import { DAY_MS, wallClock } from '~/util/time';

export const UNKNOWN = '—';

const FOOT_M = 0.3048;
const MILE_M = 1609.344;
const SYSTEMS = {
  metric: { speedUnit: 'km/h', longUnit: 'km', longM: 1000, shortUnit: 'm', shortM: 1 },
  imperial: { speedUnit: 'mph', longUnit: 'mi', longM: MILE_M, shortUnit: 'ft', shortM: FOOT_M },
};
const NO_BREAK = '\u00a0';

type Maybe = number | null;
const isKnown = (value: Maybe): value is number => Number.isFinite(value);
const twoDigits = (value: number) => String(value).padStart(2, '0');

/** Facts in one line, without those that are `false`. */
export const dotted = (facts: (string | false)[]) => facts.filter(Boolean).join(' · ');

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
  const month = dates({ month: 'long', year: 'numeric' });

  const number = (value: Maybe, digits: 0 | 1 = 0) =>
    isKnown(value) ? numbers[digits]!.format(value) : UNKNOWN;
  const measure = (value: Maybe, perUnit: number, unit: string, digits: 0 | 1 = 0) =>
    isKnown(value) ? `${number(value / perUnit, digits)}${NO_BREAK}${unit}` : UNKNOWN;
  const speedUnitMps = longM / 3600;

  return {
    number,
    speedUnit,
    inSpeedUnit: (mps: number) => mps / speedUnitMps,
    speedFigure: (mps: Maybe) => number(isKnown(mps) ? mps / speedUnitMps : null),
    speed: (mps: Maybe) => measure(mps, speedUnitMps, speedUnit),
    heightUnit: shortUnit,
    inHeightUnit: (m: number) => m / shortM,
    height: (m: Maybe) => measure(m, shortM, shortUnit),
    drop: (m: Maybe) => (isKnown(m) ? `↓${NO_BREAK}${measure(m, shortM, shortUnit)}` : UNKNOWN),
    radius: (m: Maybe) => measure(m, shortM, shortUnit, 1),
    distance: (m: Maybe) =>
      isKnown(m) && m < longM ? measure(m, shortM, shortUnit) : measure(m, longM, longUnit, 1),
    /** The longest round length that is no more than `m`, for a scale bar. */
    roundLength(m: number) {
      const [perUnit, unit] = m < longM ? [shortM, shortUnit] : [longM, longUnit];
      const power = perUnit * 10 ** Math.floor(Math.log10(m / perUnit));
      const roundM = power * ([5, 2].find(step => step * power <= m) ?? 1);
      return { m: roundM, text: measure(roundM, perUnit, unit) };
    },
    degrees: (deg: Maybe) => (isKnown(deg) ? `${number(deg)}°` : UNKNOWN),
    /** A count, marked where it is an estimate. */
    count: (count: Maybe, estimate: boolean) =>
      estimate && isKnown(count) ? `≈${NO_BREAK}${number(count)}` : number(count),
    signed: (value: Maybe) =>
      isKnown(value) && value > 0 ? `+${number(value)}` : number(value).replace('-', '−'),
    duration(seconds: number) {
      const s = Math.max(0, Math.floor(seconds));
      const [hours, minutes] = [Math.floor(s / 3600), Math.floor(s / 60) % 60];
      return `${hours ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(s % 60)}`;
    },
    /** A length of time in words, where `duration` could be taken for a time of day. */
    span(seconds: number) {
      const [hours, minutes] = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60];
      if (hours > 0) return [hours, 'h', ...(minutes > 0 ? [minutes, 'min'] : [])].join(NO_BREAK);
      return (minutes > 0 ? [minutes, 'min'] : [Math.floor(seconds), 's']).join(NO_BREAK);
    },
    clock: (t: number, utcOffsetMin: number) => clock.format(wallClock(t, utcOffsetMin)),
    day: (day: number) => longDate.format(day * DAY_MS),
    shortDay: (day: number) => shortDate.format(day * DAY_MS),
    month: (day: number) => month.format(day * DAY_MS),
  };
}

export type Format = ReturnType<typeof createFormat>;
