import type { FallWatch } from '~/model/live';
import { SECOND_MS } from '~/util/time';
import { HARD_G, type Slice } from '~/engine/motion/slice';

/** A 4 g sensor may report its range as 39.2 m/s². Its three axes together read more than that. */
const MIN_RANGE_G = HARD_G - 0.1;
/** An impact lasts about a twentieth of a second, and a slower sensor steps over it. */
const MIN_RATE_HZ = 22;
/** A sensor that has been silent for this long is not working. */
const SILENCE_MS = 3 * SECOND_MS;
/** The rate is judged over the newest slices, but not before there are a few. */
const JUDGED_SLICES = { fewest: 5, most: 10 };

interface Evidence {
  slices: readonly Slice[];
  /** Since the last sample, or since watching began. */
  silentMs: number;
  accelRangeG: number | null;
}

/** Whether the accelerometer can see a fall. */
export function sensorHealth({ slices, silentMs, accelRangeG }: Evidence): FallWatch {
  if (silentMs > SILENCE_MS) return 'noSensor';
  if (accelRangeG !== null && accelRangeG < MIN_RANGE_G) return 'rangeTooSmall';
  if (slices.length < JUDGED_SLICES.fewest) return 'starting';
  // One gap says nothing of the rate; a sensor that gives nothing but gaps has a rate of zero.
  let samples = 0;
  let ms = 0;
  for (let i = Math.max(0, slices.length - JUDGED_SLICES.most); i < slices.length; i++) {
    const slice = slices[i]!;
    if (slice.afterGap) continue;
    samples += slice.samples;
    ms += slice.toT - slice.fromT;
  }
  return samples * SECOND_MS > MIN_RATE_HZ * ms ? 'on' : 'tooSlow';
}
