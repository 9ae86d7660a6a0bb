// The fields of points and turns. Storage, the JSON file, its schema and the CSV follow from these
// tables, in their order.
import { DECIMALS, PHASES, SIDES, type TrackPoint, type Turn, type TurnMeasures } from './run';

export interface NumberColumn {
  kind: 'number';
  decimals: number;
  nullable: boolean;
  range?: readonly [low: number, high: number];
}

export type Column = (
  | NumberColumn
  | { kind: 'time' }
  | { kind: 'flag' }
  | { kind: 'choice'; options: readonly string[] }
  /** An object with columns of its own, or `null`. */
  | { kind: 'group'; columns: Record<string, Column> }
) & {
  /** Its heading in the CSV, for a column that has the value as it is. */
  csv?: string;
};

type ColumnFor<Value> = [Value] extends [number]
  ? { kind: 'time' } | { nullable: false }
  : [Value] extends [number | null]
    ? { nullable: true }
    : [Value] extends [boolean]
      ? { kind: 'flag' }
      : [Value] extends [string]
        ? { options: readonly Value[] }
        : { columns: Columns<NonNullable<Value>> };

/** A column of the right kind for every field, so that a new field cannot be left out. */
export type Columns<Row> = { [Name in keyof Row]: Column & ColumnFor<Row[Name]> };

/** A row, to code that goes by its columns. */
export type Fields = Record<string, unknown>;

const TIME = { kind: 'time' } as const;
const number = (decimals: number) => ({ kind: 'number', decimals, nullable: false }) as const;
const maybe = (decimals: number) => ({ kind: 'number', decimals, nullable: true }) as const;

export const POINT_COLUMNS: Columns<TrackPoint> = {
  t: TIME,
  lat: { ...maybe(DECIMALS.lat), range: [-90, 90], csv: 'latitude_deg' },
  lon: { ...maybe(DECIMALS.lon), range: [-180, 180], csv: 'longitude_deg' },
  altM: { ...maybe(DECIMALS.altM), csv: 'altitude_m' },
  speedMs: { ...maybe(DECIMALS.speedMs), csv: 'speed_m_s' },
  pressureHpa: { ...maybe(DECIMALS.pressureHpa), csv: 'pressure_hpa' },
  phase: { kind: 'choice', options: PHASES },
  afterGap: { kind: 'flag' },
};

const MEASURE_COLUMNS: Columns<TurnMeasures> = {
  seconds: number(DECIMALS.seconds),
  arcDeg: number(DECIMALS.arcDeg),
  changeS: number(DECIMALS.changeS),
  centre: number(DECIMALS.centre),
  waver: number(DECIMALS.waver),
  jolt: number(DECIMALS.jolt),
  pivot: number(DECIMALS.pivot),
  straightS: number(DECIMALS.straightS),
  carve: number(DECIMALS.carve),
  gainMps2: maybe(DECIMALS.gainMps2),
  beats: maybe(DECIMALS.beats),
};

export const TURN_COLUMNS: Columns<Turn> = {
  side: { kind: 'choice', options: SIDES, csv: 'turn_side' },
  startT: TIME,
  endT: TIME,
  edgeAngleDeg: { ...maybe(DECIMALS.edgeAngleDeg), csv: 'turn_edge_angle_deg' },
  radiusM: { ...maybe(DECIMALS.radiusM), csv: 'turn_radius_m' },
  quality: { ...maybe(0), range: [0, 100], csv: 'turn_quality' },
  measures: { kind: 'group', columns: MEASURE_COLUMNS },
};
