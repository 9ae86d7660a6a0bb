import { FRESH_MS } from '~/engine/track/track';
import type { FeedStatus } from '~/lib/ports/sensorFeed';
import type { Setup } from '~/lib/ports/vitals';
import { setupFlaws } from '~/lib/watch/warden';
import type { Blindness } from '~/model/live';
import { SECOND_MS } from '~/util/time';
import type { Delivered } from './measurement';

/** The rates, the gap and the delay are those of the locked step. */
export interface CheckReport extends Omit<Delivered, 'turnedDeg'> {
  leftDeg: number;
  rightDeg: number;
  lockedS: number;
  blindness: Blindness | null;
  feed: FeedStatus;
  setup: Setup;
}

export interface Heard {
  voice: boolean;
  alarm: boolean;
  /** The phone has no offline voice in the app's language. */
  voiceMissing: boolean;
}

/** A fall and its stillness would fit into a longer gap. */
const LONGEST_GAP_S = 2;
/** A stop that is put down to locking needs this much of it. */
const LEAST_LOCKED_S = 15;
/** Any later, and the last fix is too old for Live Run before the next has come. */
const LONGEST_DELAY_S = FRESH_MS / SECOND_MS - 1;
/** A third of the quarter turn that is asked for. */
const LEAST_TURN_DEG = 30;

/** For each topic, the first flaw that applies. */
function flawsOf(report: CheckReport, heard: Heard) {
  const { longestGapS, fixDelayS, leftDeg, rightDeg, lockedS, blindness, feed, setup } = report;
  const stopped = longestGapS > LONGEST_GAP_S;
  const turned = (sign: number) => Math.min(sign * leftDeg, -sign * rightDeg) >= LEAST_TURN_DEG;
  const setupHas = setupFlaws(setup);
  const first = <const Flaw extends string>(...flaws: (Flaw | false | null)[]) =>
    flaws.find((flaw): flaw is Flaw => Boolean(flaw)) ?? null;
  return {
    motion: first(
      !feed.accelerometer && 'noSensor',
      !stopped && blindness,
      !feed.gyroscope && 'noGyroscope',
    ),
    locked: first(
      stopped && !feed.survivesLock && 'needsLocation',
      stopped && 'stopped',
      setup.batterySaver && 'batterySaver',
      lockedS < LEAST_LOCKED_S && 'notLocked',
    ),
    location: first(
      feed.location !== 'precise' && feed.location,
      fixDelayS === null && 'noFix',
      fixDelayS !== null && fixDelayS > LONGEST_DELAY_S && 'lateFixes',
    ),
    barometer: first(!feed.barometer && 'noBarometer'),
    sides: first(turned(-1) && 'swapped', !turned(1) && 'noTurn'),
    voice: first(heard.voiceMissing && 'noVoice', !heard.voice && 'voiceUnheard'),
    alarm: first(
      setupHas.includes('quietAlarm') && 'quietAlarm',
      !heard.alarm && 'alarmUnheard',
      setup.systemAlarmRefused && 'systemAlarmRefused',
    ),
    notifications: first(setupHas.includes('noNotifications') && 'noNotifications'),
  };
}

type Flaws = ReturnType<typeof flawsOf>;
export type Topic = keyof Flaws;
export type Flaw = NonNullable<Flaws[Topic]>;

/** Every topic, those that need something changed first. */
export function findings(report: CheckReport, heard: Heard): { topic: Topic; flaw: Flaw | null }[] {
  const flaws = flawsOf(report, heard);
  return (Object.keys(flaws) as Topic[])
    .map(topic => ({ topic, flaw: flaws[topic] }))
    .sort((a, b) => Number(!a.flaw) - Number(!b.flaw));
}
