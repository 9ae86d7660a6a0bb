// Lines are filed by their tops, in rows of latitude that are cut into roughly square cells.
// The keys are stored, so the grid is fixed.
import { METRES_PER_DEG } from '~/util/geo';
import { RAD_PER_DEG } from '~/util/math';
import type { Line } from './line';
import { SAME_PISTE } from './sameLine';

/** 1.1 km. */
const CELL_DEG = 0.01;
/** A tenth more than a match needs, since the map is not quite flat. */
const REACH_DEG = (1.1 * SAME_PISTE.endsM) / METRES_PER_DEG;

function rowOf(lat: number): number {
  return Math.floor((lat + 90) / CELL_DEG);
}

function keyOf(row: number, lon: number): string {
  const middleLat = (row + 0.5) * CELL_DEG - 90;
  const columns = Math.max(1, Math.floor((360 * Math.cos(middleLat * RAD_PER_DEG)) / CELL_DEG));
  const turns = (lon + 180) / 360;
  return `${row}x${Math.floor((turns - Math.floor(turns)) * columns)}`;
}

/** The key under which a line is filed: digits around an `x`. */
export function cellOf({ lat, lon }: Line): string {
  return keyOf(rowOf(lat), lon);
}

/** The keys under which every line that matches this one is filed: mostly one, at most four. */
export function cellsNear({ lat, lon }: Line): string[] {
  const lonReach = REACH_DEG / Math.cos(lat * RAD_PER_DEG);
  const rows = [rowOf(lat - REACH_DEG), rowOf(lat + REACH_DEG)];
  const keys = rows.flatMap(row => [keyOf(row, lon - lonReach), keyOf(row, lon + lonReach)]);
  return [...new Set(keys)];
}
