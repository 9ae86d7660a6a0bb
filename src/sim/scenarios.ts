import type { Sample } from '~/model/sample';
import type { Act, Mistake, Pause, Script, Ski } from './script';
import { simulate } from './simulate';
import { TECHNIQUES } from './skiing';

export const SCENARIO_NAMES = [
  'beginner',
  'carver',
  'liftDay',
  'wholeDay',
  'nurseryLesson',
  'indoorLaps',
  'hallVisit',
  'steadySpeed',
  'eightTurns',
  'fall',
  'indoorDescent',
] as const;
export type ScenarioName = (typeof SCENARIO_NAMES)[number];

const stand = (seconds: number): Act => ({ kind: 'stand', seconds });
const walk = (seconds: number): Act => ({ kind: 'walk', seconds });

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

const chairlift = (riseM: number, halts: Pause[] = []): Act[] => [
  stand(8),
  walk(12),
  stand(15),
  { kind: 'sit', seconds: 1 },
  { kind: 'lift', seconds: 240, riseM, halts },
  stand(12),
];

const gondola = (riseM: number): Act[] => [
  walk(30),
  stand(15),
  { kind: 'lift', seconds: 180, riseM, speedMs: 6, seated: false },
  stand(5),
];
const NURSERY_LAP: Act[] = [
  stand(8),
  { kind: 'lift', seconds: 65, riseM: 6, speedMs: 0.8, seated: false },
  stand(8),
  { kind: 'ski', ...TECHNIQUES.snowplough, speedMs: 2.5, turnS: 4, turns: 6, dropM: 6 },
];
const CAT_TRACK_DESCENT: Act[] = [
  { kind: 'ski', ...TECHNIQUES.skidded, turns: 20, faults: ['weakLeft'] },
  { kind: 'straight', seconds: 45, speedMs: 5, slopeDeg: 2 },
  stand(30),
  { kind: 'ski', ...TECHNIQUES.skidded, turns: 20, faults: ['weakLeft'] },
];
/** Longer than auto-stop takes. */
const BREAK_S = 11 * 60;

/** Four descents, a lunch that ends the run, two more descents, and the way home. */
export const WHOLE_DAY: Act[] = [
  walk(60),
  ...NURSERY_LAP,
  ...NURSERY_LAP,
  stand(5),
  ...gondola(450),
  { kind: 'ski', ...TECHNIQUES.skidded, turns: 40, faults: ['lateEdging', 'zShaped'] },
  ...chairlift(190),
  ...CAT_TRACK_DESCENT,
  stand(10),
  walk(45),
  { kind: 'rest', seconds: BREAK_S },
  walk(45),
  ...chairlift(200),
  { kind: 'ski', turns: 36 },
  ...chairlift(220, [{ atS: 100, seconds: 25 }]),
  { kind: 'ski', turns: 36, leanDeg: 42, speedMs: 12 },
  stand(10),
  ...gondola(-300),
  walk(60),
  stand(BREAK_S),
  {
    kind: 'drive',
    seconds: 35 * 60,
    speedMs: 15,
    riseM: -900,
    bends: 'mountain',
    halts: [
      { atS: 420, seconds: 25 },
      { atS: 1100, seconds: 40 },
    ],
  },
  stand(10),
];

const CARPET: Act = { kind: 'lift', seconds: 70, riseM: 12, speedMs: 0.9, seated: false };
/** A pupil who leans more with each descent, and learns to round the turns. */
const NURSERY_LESSON = [0, 1, 2, 3].flatMap((descent): Act[] => [
  ...(descent > 0 ? [CARPET] : []),
  stand(8),
  {
    kind: 'ski',
    ...TECHNIQUES.snowplough,
    leanDeg: 8 + 3 * descent,
    speedMs: 2.5,
    turnS: 4,
    turns: 8,
    dropM: 12,
    faults: descent < 2 ? ['zShaped'] : [],
  },
  stand(8),
]);

const VISIT = { laps: 20, dropM: 30, lowerSlopeM: 7, lowerSlopeAfter: 8 };
const VISIT_FAULTS: Mistake[][] = [['weakLeft', 'zShaped'], ['weakLeft'], ['unsteadyEdge'], []];
const hallRound = (dropM: number, ski: Partial<Ski>): Act[] => [
  { kind: 'lift', seconds: 15 + dropM, riseM: dropM, speedMs: 2.5, seated: false },
  stand(8),
  { kind: 'ski', ...TECHNIQUES.skidded, turns: 10, dropM, ...ski },
  stand(8),
];
/** Better lap by lap, though not with every one. It begins at the top. */
const HALL_VISIT = Array.from({ length: VISIT.laps }, (_, lap) => [
  ...(lap === VISIT.lowerSlopeAfter ? hallRound(VISIT.lowerSlopeM, { turns: 6, speedMs: 4 }) : []),
  ...hallRound(VISIT.dropM, {
    leanDeg: 20 + 0.7 * lap,
    skidDeg: 28 - 0.8 * lap,
    faults: VISIT_FAULTS[Math.floor(lap / 6)]!.slice(lap % 3 === 2 ? 1 : 0),
  }),
])
  .flat()
  .slice(1);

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
        faults: ['weakLeft', 'zShaped', 'traverses', 'unevenCadence'],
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
  wholeDay: { origin: { lat: 46.96, lon: 11.01, altM: 1700 }, acts: WHOLE_DAY },
  nurseryLesson: { acts: NURSERY_LESSON },
  hallVisit: { ...HALL, acts: HALL_VISIT },
  indoorLaps: {
    ...HALL,
    acts: [...HALL_DESCENT, HALL_LIFT, ...HALL_DESCENT, HALL_LIFT, ...HALL_DESCENT],
  },
  steadySpeed: {
    gps: { noiseM: 0 },
    acts: [{ kind: 'straight', seconds: Infinity, speedMs: 10, slopeDeg: 4 }],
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
