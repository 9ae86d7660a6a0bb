import type { MeasuredTurn, Style } from '~/model/run';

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
  constructor(
    private readonly counts: Record<Style, number> = { snowplough: 0, skidded: 0, carved: 0 },
  ) {}

  add(turn: MeasuredTurn): void {
    this.counts[styleOfTurn(turn)]++;
  }

  plus({ counts: other }: StyleCount): StyleCount {
    const { snowplough, skidded, carved } = this.counts;
    return new StyleCount({
      snowplough: snowplough + other.snowplough,
      skidded: skidded + other.skidded,
      carved: carved + other.carved,
    });
  }

  /** The style of most turns, and the humbler of two that tie. */
  commonest(): Style | null {
    const { snowplough, skidded, carved } = this.counts;
    if (carved > skidded && carved > snowplough) return 'carved';
    if (skidded > snowplough) return 'skidded';
    return snowplough > 0 ? 'snowplough' : null;
  }
}

/** `null` without turns. */
export function styleOf(turns: readonly MeasuredTurn[]): Style | null {
  const count = new StyleCount();
  for (const turn of turns) count.add(turn);
  return count.commonest();
}
