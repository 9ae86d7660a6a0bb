import type { Sample } from '~/model/sample';
import type { Script, Act } from './script';
import { simulate } from './simulate';
import { TECHNIQUES } from './skiing';

export const SCENARIO_NAMES = [
  'beginner',
  'carver',
  'liftDay',
  'indoorLaps',
  'steadySpeed',
  'eightTurns',
  'fall',
  'indoorDescent',
] as const;
export type ScenarioName = (typeof SCENARIO_NAMES)[number];

const stand = (seconds: number): Act => ({ kind: 'stand', seconds });

/** Near sea level, where 80 m are 9.6 hPa. */
const HALL = { origin: { lat: 51.2, lon: 6.6, altM: 50 }, rates: { fix: 0 } };
const HALL_DROP_M = 80;
const HALL_DESCENT: Act[] = [
  stand(5),
  { kind: 'ski', ...TECHNIQUES.skidded, turns: 20, dropM: HALL_DROP_M },
  stand(10),
];
const HALL_LIFT: Act = {
  kind: 'lift',
  seconds: 110,
  riseM: HALL_DROP_M,
  speedMs: 2.5,
  seated: false,
};

const chairlift = (riseM: number, halts: { atS: number; seconds: number }[] = []): Act[] => [
  stand(8),
  { kind: 'walk', seconds: 12 },
  stand(15),
  { kind: 'sit', seconds: 1 },
  { kind: 'lift', seconds: 240, riseM, halts },
  stand(12),
];

const SCRIPTS: Record<ScenarioName, Script> = {
  beginner: {
    acts: [
      stand(3),
      {
        kind: 'ski',
        ...TECHNIQUES.snowplough,
        leanDeg: 12,
        turnS: 4,
        turns: 14,
        slopeDeg: 8,
        faults: ['weakLeft', 'lateEdging', 'traverses', 'unevenCadence'],
      },
      stand(4),
    ],
  },
  carver: {
    acts: [
      stand(2),
      { kind: 'straight', seconds: 4, speedMs: 9 },
      { kind: 'ski', turns: 16 },
      { kind: 'ski', turns: 14, leanDeg: 42, speedMs: 12 },
      stand(6),
    ],
  },
  liftDay: {
    acts: [
      stand(5),
      { kind: 'ski', ...TECHNIQUES.skidded, turns: 56, faults: ['lateEdging'] },
      ...chairlift(225),
      { kind: 'ski', ...TECHNIQUES.skidded, turns: 30, moguls: true, slopeDeg: 18 },
      { kind: 'straight', seconds: 12, speedMs: 16 },
      { kind: 'jump' },
      { kind: 'ski', turns: 12 },
      ...chairlift(270, [{ atS: 100, seconds: 25 }]),
      { kind: 'ski', turns: 44, leanDeg: 40, speedMs: 11 },
      stand(10),
    ],
  },
  indoorLaps: {
    ...HALL,
    acts: [...HALL_DESCENT, HALL_LIFT, ...HALL_DESCENT, HALL_LIFT, ...HALL_DESCENT],
  },
  steadySpeed: {
    gps: { noiseM: 0 },
    acts: [{ kind: 'straight', seconds: Infinity, speedMs: 10, slopeDeg: 0 }],
  },
  // Long enough for the run to count.
  eightTurns: { acts: [stand(2), { kind: 'ski', turns: 8, turnS: 2.6 }, stand(5)] },
  fall: {
    acts: [
      { kind: 'ski', ...TECHNIQUES.skidded, turns: 4 },
      { kind: 'straight', seconds: 3, speedMs: 1.5 },
      { kind: 'fall', peakG: 5 },
      { kind: 'lie', seconds: 120 },
    ],
  },
  indoorDescent: { ...HALL, acts: HALL_DESCENT },
};

export const SCENARIOS = Object.fromEntries(
  SCENARIO_NAMES.map(name => [name, (startT: number) => simulate({ ...SCRIPTS[name], startT })]),
) as Record<ScenarioName, (startT: number) => Iterable<Sample>>;
