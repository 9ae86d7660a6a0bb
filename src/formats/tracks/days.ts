import { sort } from 'd3-array';

import { STEP_POINTS, type Steps } from '~/engine/steps';
import type { Fix } from '~/model/sample';
import { byTime } from '~/util/byTime';
import { HOUR_MS, MINUTE_MS } from '~/util/time';

import { refuse } from '../errors';
import type { Log, Pressure } from './log';
import { dropPlaceholders, isRealPlace } from './placeholders';

export const MIN_POINTS = 10;
/** Far more than a day's name keeps. */
const TITLE_CHARS = 1000;
const NIGHT_MS = 8 * HOUR_MS;
/** Clocks that have not been set count from 1970, from GPS's 1980 or from FIT's last day of 1989. */
const UNSET_CLOCK_T = Date.UTC(1991, 0);

/** The samples of one run, each list in time order and with each time once. */
export interface TrackDay {
  fixes: Fix[];
  pressures: Pressure[];
  /** Empty where the file has none. */
  title: string;
  /** The time zone, if the file names one. */
  utcOffsetMin: number | null;
}

/** A minute at a time, since one sort of all could not pause. Equal times keep their order. */
function* sorted<T extends { t: number }>(samples: readonly T[]): Steps<T[]> {
  const minutes = new Map<number, T[]>();
  for (let i = 0; i < samples.length; i++) {
    if (i % STEP_POINTS === 0) yield 0;
    const minute = Math.floor(samples[i]!.t / MINUTE_MS);
    if (!minutes.get(minute)?.push(samples[i]!)) minutes.set(minute, [samples[i]!]);
  }
  const all: T[] = [];
  for (const minute of Float64Array.from(minutes.keys()).sort()) {
    yield 0;
    for (const sample of sort(minutes.get(minute)!, ({ t }) => t)) all.push(sample);
  }
  return all;
}

/** Of samples with one time, the first. */
function* inTimeOrder<T extends { t: number }>(samples: readonly T[]): Steps<T[]> {
  const kept: T[] = [];
  let lastT = -Infinity;
  for (let i = 0; i < samples.length; i++) {
    if (i % STEP_POINTS === 0) yield 0;
    const sample = samples[i]!;
    // Few files need the sort.
    if (sample.t < lastT) return yield* inTimeOrder(yield* sorted(samples));
    if (sample.t > lastT) kept.push(sample);
    lastT = sample.t;
  }
  return kept;
}

/** The stretches between nights that have enough positions, and how many all of them have. */
function* cutAtNights(fixes: readonly Fix[]): Steps<{ pieces: Fix[][]; placed: number }> {
  const pieces: Fix[][] = [];
  let placed = 0;
  let start = 0;
  let placedBefore = 0;
  for (let i = 0; i < fixes.length; i++) {
    if (i % STEP_POINTS === 0) yield 0;
    if (isRealPlace(fixes[i]!)) placed++;
    if (i + 1 < fixes.length && fixes[i + 1]!.t - fixes[i]!.t <= NIGHT_MS) continue;
    if (placed - placedBefore >= MIN_POINTS) pieces.push(fixes.slice(start, i + 1));
    [start, placedBefore] = [i + 1, placed];
  }
  return { pieces, placed };
}

/** A few bad values cost only their points. A date in doubt may cost a whole day, so fewer will do. */
function refuseFlawed({ flaws, fixes }: Log): void {
  for (const [flaw, { count, example }] of flaws) {
    const most = Math.min(fixes.length, flaw === 'ambiguousDate' ? MIN_POINTS - 1 : Infinity);
    if (count > most) refuse(flaw, example);
  }
}

function refuseEmpty({ fixes, untimed, unplaced }: Log, distinct: number, placed: number): never {
  if (placed >= MIN_POINTS) refuse('onlyStrays');
  if (distinct + unplaced >= MIN_POINTS && distinct + unplaced > 2 * placed) refuse('noPlaces');
  return refuse(untimed > 0 && fixes.length + unplaced === 0 ? 'noTimes' : 'tooFewPoints');
}

const oneLine = (title: string) =>
  title
    .trim()
    .slice(0, TITLE_CHARS)
    .replace(/[\s\0-\x1f]+/g, ' ')
    .trim();

/** The name that the day's tracks share, or else the file's. */
function titleOf({ title, trackTitles }: Log, startT: number, endT: number): string {
  const within = trackTitles.filter(({ t }) => t >= startT && t <= endT);
  const titles = new Set((within.length > 0 ? within : trackTitles).map(track => track.title));
  return (titles.size === 1 && oneLine([...titles][0]!)) || oneLine(title);
}

/** The runs in a file, oldest first, or the cause of its refusal. Its archive may have a title for it. */
export function* daysOf(log: Log, listedTitle = ''): Steps<TrackDay[]> {
  refuseFlawed(log);
  const ordered = yield* inTimeOrder(log.fixes);
  const { pieces, placed } = yield* cutAtNights(ordered);
  if (pieces.length === 0) refuseEmpty(log, ordered.length, placed);
  const dated = pieces.filter(([first]) => first!.t >= UNSET_CLOCK_T);
  const pressures = yield* inTimeOrder(log.pressures);

  const days: TrackDay[] = [];
  for (const fixes of dated.length > 0 ? dated : pieces) {
    yield* dropPlaceholders(fixes);
    const [startT, endT] = [fixes[0]!.t, fixes[fixes.length - 1]!.t];
    days.push({
      fixes,
      pressures: pressures.slice(byTime.left(pressures, startT), byTime.right(pressures, endT)),
      title: oneLine(listedTitle) || titleOf(log, startT, endT),
      utcOffsetMin: log.utcOffsetMin ?? log.times.offsetMin,
    });
  }
  return days;
}
