import type { Sample } from '~/model/sample';
import { SECOND_MS } from '~/util/time';
import { Body } from './body';
import { Inertial } from './inertial';
import { Locator } from './locator';
import { Noise } from './noise';
import { PLACEMENTS } from './placement';
import type { Script } from './script';

export const DEFAULT_START_T = Date.UTC(2027, 0, 9, 9, 30);
/** What the app asks of a phone. */
const DEFAULT_RATES_HZ = { accel: 100, gyro: 50, baro: 1, fix: 1 };

function* samplesOf(script: Script): Generator<Sample> {
  const { startT = DEFAULT_START_T, seed = 1, placement = 'calf' } = script;
  const rates = { ...DEFAULT_RATES_HZ, ...script.rates };
  const noise = new Noise(seed);
  const body = new Body(script.acts, noise, PLACEMENTS[placement]);
  const inertial = new Inertial(body, noise, script);
  const locator = new Locator(body, noise, script);
  const streams = [
    { hz: rates.accel, read: inertial.accel.bind(inertial) },
    { hz: rates.gyro, read: inertial.gyro.bind(inertial) },
    { hz: rates.baro, read: locator.baro.bind(locator) },
    { hz: rates.fix, read: locator.fix.bind(locator) },
  ]
    .filter(({ hz }) => hz > 0)
    .map(({ hz, read }) => ({ hz, read, index: 0, dueMs: 0 }));

  while (streams.length > 0) {
    let due = streams[0]!;
    for (let i = 1; i < streams.length; i++) if (streams[i]!.dueMs < due.dueMs) due = streams[i]!;
    const s = due.dueMs / SECOND_MS;
    if (!body.advance(s)) return;
    const sample = due.read(startT + due.dueMs, s, due.index);
    if (sample) yield sample;
    due.dueMs = Math.round((++due.index * SECOND_MS) / due.hz);
  }
}

/**
 * What a phone would sense during `script`, in time order. Samples are made as they are taken,
 * and each pass gives the same ones.
 */
export function simulate(script: Script): Iterable<Sample> {
  return { [Symbol.iterator]: () => samplesOf(script) };
}
