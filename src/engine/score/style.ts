import { type MeasuredTurn, type Style, STYLES } from '~/model/run';

/** A little over half, since real skidders' best turns reach the middle of the scale. */
const CARVED = 0.55;
/** A wedge keeps the skier upright between the skis; parallel skis need more edge to turn on. */
const PARALLEL_EDGE_DEG = 20;

function styleOfTurn({ edgeAngleDeg, measures }: MeasuredTurn): Style {
  if (measures.carve >= CARVED) return 'carved';
  return edgeAngleDeg < PARALLEL_EDGE_DEG ? 'snowplough' : 'skidded';
}

/** Counts turns by style. A mean would call a day of snowploughing and carving skidded. */
export class StyleCount {
  private readonly counts: Record<Style, number> = { snowplough: 0, skidded: 0, carved: 0 };

  add(turn: MeasuredTurn): void {
    this.counts[styleOfTurn(turn)]++;
  }

  plus(other: StyleCount): StyleCount {
    const both = new StyleCount();
    for (const style of STYLES) both.counts[style] = this.counts[style] + other.counts[style];
    return both;
  }

  /** The style of most turns, and the humbler of two that tie. */
  commonest(): Style | null {
    const { counts } = this;
    const style = STYLES.reduce((most, next) => (counts[next] > counts[most] ? next : most));
    return counts[style] > 0 ? style : null;
  }
}

/** `null` without turns. */
export function styleOf(turns: readonly MeasuredTurn[]): Style | null {
  const count = new StyleCount();
  for (const turn of turns) count.add(turn);
  return count.commonest();
}
