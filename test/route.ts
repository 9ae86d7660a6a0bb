// Exact tracks for the tests of speed, lifts and laps: one fix a second along straight legs.
import type { Engine } from '~/engine/engine';
import { RunBuilder } from '~/engine/run/runBuilder';
import { wholeCourse } from '~/engine/run/wholeCourse';
import { pointsFromFixes } from '~/engine/track/fromFixes';
import type { Fix } from '~/model/sample';
import { METRES_PER_DEG } from '~/util/geo';
import { RAD_PER_DEG } from '~/util/math';
import { SECOND_MS } from '~/util/time';
import { quietEngine } from './quietEngine';

export const T0 = Date.UTC(2027, 0, 6, 9);
const ORIGIN = { lat: 46.9, lon: 11 };

export interface Leg {
  seconds: number;
  speedMs: number;
  /** Metres gained a second. */
  climbMps: number;
  /** Clockwise from north. */
  headingDeg: number;
}

export function flat(seconds: number, speedMs: number, headingDeg = 0): Leg {
  return { seconds, speedMs, climbMps: 0, headingDeg };
}

export function stand(seconds: number): Leg {
  return flat(seconds, 0);
}

/** Northward, on a slope of 25%. */
export function descent(seconds: number, speedMs = 10): Leg {
  return { ...flat(seconds, speedMs), climbMps: -speedMs / 4 };
}

/** Southward. */
export function lift(seconds: number, climbMps = 1.2, speedMs = 4): Leg {
  return { seconds, speedMs, climbMps, headingDeg: 180 };
}

interface Receiver {
  altM?: number;
  /** The spread of white noise on each horizontal axis; heights get half as much again. */
  jitterM?: number;
  /** What the receiver reports of a true speed. */
  reading?: (speedMs: number) => number | null;
}

/** Seeded, about normal, with a spread of 1. */
export function noise(seed = 1): () => number {
  const next = () => (seed = (seed * 48271) % 2147483647) / 2147483647 - 0.5;
  return () => 2 * (next() + next() + next());
}

export function route(legs: readonly Leg[], receiver: Receiver = {}): Fix[] {
  const { jitterM = 0, reading = speedMs => speedMs } = receiver;
  const random = noise();
  let [north, east, altM] = [0, 0, receiver.altM ?? 2500];
  const fixes: Fix[] = [];
  const emit = (speedMs: number) =>
    fixes.push({
      t: T0 + fixes.length * SECOND_MS,
      lat: ORIGIN.lat + (north + jitterM * random()) / METRES_PER_DEG,
      lon:
        ORIGIN.lon +
        (east + jitterM * random()) / (METRES_PER_DEG * Math.cos(ORIGIN.lat * RAD_PER_DEG)),
      altM: altM + 1.5 * jitterM * random(),
      speedMs: reading(speedMs),
      accuracyM: 3 + jitterM,
      bearingDeg: null,
    });
  emit(legs[0]!.speedMs);
  for (const { seconds, speedMs, climbMps, headingDeg } of legs) {
    for (let s = 0; s < seconds; s++) {
      north += speedMs * Math.cos(headingDeg * RAD_PER_DEG);
      east += speedMs * Math.sin(headingDeg * RAD_PER_DEG);
      altM += climbMps;
      emit(speedMs);
    }
  }
  return fixes;
}

/** The standard atmosphere. */
export function pressureAt(altM: number): number {
  return 1013.25 * (1 - altM / 44330.8) ** 5.25588;
}

export function movedNorth(fix: Fix, metres: number): Fix {
  return { ...fix, lat: fix.lat + metres / METRES_PER_DEG };
}

interface Recording {
  /** The fixes that the receiver delivers in second `s`; by default, the route's own. */
  deliver?: (fix: Fix, s: number) => Fix[];
  pressure?: (fix: Fix, s: number) => number | null;
  indoor?: boolean;
  /** Called after each second. */
  watch?: (skied: Skied, now: number, s: number) => void;
}

/** A run as it stands, with the engine that it came from. */
function skiedOf(builder: RunBuilder, engine?: Engine) {
  const { points, segments, totals } = builder;
  const kinds = segments.map(segment => segment.kind);
  const { distanceM, verticalM, maxSpeedMs, avgSpeedMs, movingS } = totals.figures;
  return {
    points,
    segments,
    /** The kinds in order, stops left out. */
    kinds: kinds.filter(kind => kind !== 'stop').join(' '),
    doing: kinds.at(-1),
    figures: { distanceM, verticalM, maxSpeedMs, avgSpeedMs, movingS },
    trail: engine?.trail,
    receiver: engine?.receiver,
  };
}

type Skied = ReturnType<typeof skiedOf>;

/** Plays a route to the engine with a tick each second, and finishes it. */
export function record(fixes: readonly Fix[], recording: Recording = {}): Skied {
  const { deliver = fix => [fix], pressure, indoor = false, watch } = recording;
  let now = T0;
  const engine = quietEngine(() => now);
  const trail = engine.follow({ startT: T0, indoor, bpm: () => null });
  const builder = new RunBuilder(trail, T0);
  fixes.forEach((fix, s) => {
    now = T0 + s * SECOND_MS;
    const hPa = pressure?.(fix, s) ?? null;
    if (hPa !== null) engine.input.baro(now, hPa);
    for (const delivered of deliver(fix, s)) engine.input.fix(delivered);
    builder.update(now, trail.update(now).revisedT);
    trail.forgetSettled();
    watch?.(skiedOf(builder, engine), now, s);
  });
  return skiedOf(builder.update(now, trail.finish(now).revisedT), engine);
}

/** A route as an import reads it. */
export function imported(fixes: readonly Fix[]): Skied {
  const { t } = fixes[0]!;
  const course = wholeCourse(t, pointsFromFixes(fixes), []);
  return skiedOf(new RunBuilder(course, t).update(fixes.at(-1)!.t));
}

export const barometer = (fix: Fix) => pressureAt(fix.altM!);
