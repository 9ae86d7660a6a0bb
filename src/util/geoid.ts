import ROWS from '../../assets/geoid.json';

const along = (from: number, to: number, share: number) => from + (to - from) * share;

/**
 * How far sea level lies above the WGS 84 ellipsoid, from which receivers measure height: about
 * 50 m in the Alps and -15 m in the Rockies. scripts/make-geoid.mjs has the layout of the table.
 */
export function seaLevelM(lat: number, lon: number): number {
  const [y, x] = [lat + 90, lon + 180];
  const [row, column] = [Math.min(Math.floor(y), 179), Math.min(Math.floor(x), 359)];
  const inRow = (index: number) => {
    const bytes = atob(ROWS[index] ?? '');
    const signed = (at: number) => (bytes.charCodeAt(at) << 24) >> 24;
    return along(signed(column), signed(column + 1), x - column);
  };
  return along(inRow(row), inRow(row + 1), y - row);
}
