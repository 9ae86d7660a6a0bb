// A short ski day that differs with each seed, full of what passes for a fall.
import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

import type { Act, Script, Ski } from './script';
import { TECHNIQUES } from './skiing';

/** Longer than auto-stop takes. */
const MEAL_S = 11 * 60;

class Dice {
  private readonly random;

  constructor(seed: number) {
    this.random = xoroshiro128plus(seed);
    // Close seeds start alike.
    this.random.jump();
  }

  between(least: number, most: number): number {
    return least + (most - least) * uniformFloat32(this.random);
  }

  oneOf<T>(...choices: T[]): T {
    return choices[Math.floor(this.between(0, choices.length))]!;
  }
}

const stand = (dice: Dice): Act => ({ kind: 'stand', seconds: dice.between(5, 25) });
const walk = (dice: Dice): Act => ({ kind: 'walk', seconds: dice.between(15, 60) });

/** As hard as the quick sits of the public recordings, where a harder blow stops more speed. */
function sit(dice: Dice, seconds: number): Act {
  const peakG = dice.between(1.8, 3.2);
  return { kind: 'sit', seconds, peakG, landingMps: (peakG - 1) * dice.between(0.4, 0.9) };
}

function lift(dice: Dice): Act[] {
  const seconds = dice.between(70, 110);
  const ride = { kind: 'lift', seconds, riseM: seconds * dice.between(0.7, 1.2) } as const;
  const chair = { ...ride, speedMs: dice.between(2.3, 5) };
  return dice.oneOf<Act[]>(
    [stand(dice), sit(dice, 1), chair],
    [stand(dice), walk(dice), stand(dice), sit(dice, 1), chair],
    [
      stand(dice),
      walk(dice),
      stand(dice),
      sit(dice, 8),
      { ...ride, speedMs: 6 },
      walk(dice),
      stand(dice),
    ],
    [stand(dice), { ...ride, speedMs: 3, seated: false }],
  );
}

function fall(dice: Dice): Act[] {
  const blow = { peakG: dice.between(2.5, 9), landingMps: dice.between(1.5, 4) };
  const ending = dice.oneOf({}, { slideS: dice.between(2, 8) }, { tumbleS: dice.between(1, 3) });
  return [{ kind: 'fall', ...blow, ...ending }, { kind: 'lie', seconds: 15 }, stand(dice)];
}

/** The fall comes after `turns`. It is drawn either way, so that the rest of the day is the same. */
function descent(dice: Dice, falls: boolean, turns = Math.round(dice.between(1, 12))): Act[] {
  const ski: Ski = { kind: 'ski', ...dice.oneOf(...Object.values(TECHNIQUES)), turns: 8 };
  const wipeout = fall(dice);
  const jump: Act = { kind: 'jump', peakG: dice.between(3, 7) };
  return [
    { ...ski, turns },
    ...(falls ? wipeout : []),
    ski,
    ...dice.oneOf<Act[]>([jump], [stand(dice)], []),
    { ...ski, moguls: dice.oneOf(false, false, true) },
  ];
}

/** A click above 4 g alerts while a run is recorded, so the harder ones come after auto-stop. */
function lunch(dice: Dice): Act[] {
  const table = (mostG: number, seconds: number): Act => ({
    kind: 'table',
    seconds,
    peakG: dice.between(mostG - 2, mostG),
    faceDown: dice.oneOf(false, true),
  });
  const rest = (seconds: number): Act => ({ kind: 'rest', seconds });
  return [
    ...[stand(dice), walk(dice), stand(dice), sit(dice, 15), table(3.8, 30), rest(MEAL_S)],
    ...[table(7, 40), rest(10), table(7, 6), walk(dice), stand(dice), sit(dice, 20)],
    ...[walk(dice), stand(dice)],
  ];
}

function bus(dice: Dice): Act[] {
  const rough = dice.between(1, 3);
  const drive: Act = { kind: 'drive', seconds: 120, speedMs: 12, bends: 'town', rough };
  return [stand(dice), walk(dice), stand(dice), sit(dice, dice.between(2, 20)), drive, walk(dice)];
}

/**
 * The bus, three lifts, four descents, lunch and the bus again, with the phone any way round in a
 * trouser pocket. With `falls` each descent has one, and that after lunch comes in the first turn.
 */
export function variedDay(seed: number, { falls }: { falls: boolean }): Script {
  const dice = new Dice(seed);
  const angle = () => dice.between(-180, 180);
  const lap = () => [...lift(dice), ...descent(dice, falls)];
  return {
    seed,
    phone: { yawDeg: angle(), pitchDeg: angle(), rollDeg: angle() },
    rates: { accel: dice.oneOf(50, 100), gyro: dice.oneOf(50, 25, 0), baro: dice.oneOf(1, 0) },
    acts: [
      ...[...bus(dice), ...lap(), ...lap()],
      ...[...lunch(dice), ...descent(dice, falls, 1)],
      ...[...lap(), ...bus(dice)],
    ],
  };
}
