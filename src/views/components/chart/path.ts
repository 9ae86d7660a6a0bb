export type Spot = readonly [x: number, y: number];

/** An SVG path through the spots, broken at each `null`. A lone spot draws as a dot. */
export function pathThrough(spots: readonly (Spot | null)[]): string {
  return spots
    .map((spot, i) => {
      if (!spot) return '';
      const at = `${spot[0].toFixed(1)} ${spot[1].toFixed(1)}`;
      return spots[i - 1] ? `L${at}` : `M${at}h0`;
    })
    .join('');
}
