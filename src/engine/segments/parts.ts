import type { SegmentKind } from '~/model/run';
import { MINUTE_MS, SECOND_MS } from '~/util/time';

/** A segment before it is measured. The one under way ends at infinity. */
export interface Part {
  kind: SegmentKind;
  startT: number;
  endT: number;
  /** It no longer rests on a first impression. */
  sure: boolean;
}

/** Without motion for this long, a descent is over, and so is a run. */
export const LONGEST_HALT_MS = 10 * MINUTE_MS;

/** How long each kind may pause and still be one segment. */
const PAUSE_MS: Record<SegmentKind, number> = {
  descent: LONGEST_HALT_MS,
  vehicle: 5 * MINUTE_MS,
  walk: 30 * SECOND_MS,
  lift: 0,
  stop: 0,
};

/**
 * Joins pieces into parts. This is the rule of what a descent is: skiing, with all that lies
 * between it and more skiing, until a sure lift, walk or ride. They are added to `parts`.
 */
export function partsOf(pieces: readonly Part[], parts: Part[] = []): Part[] {
  for (const { kind, startT, endT, sure } of pieces) {
    const lastIndex = joinedIndex(parts, kind, startT);
    const last = parts[lastIndex];
    if (last) {
      parts.length = lastIndex + 1;
      last.endT = endT;
      last.sure ||= sure;
    } else {
      parts.push({ kind, startT, endT, sure });
    }
  }
  return parts;
}

function joinedIndex(parts: readonly Part[], kind: SegmentKind, startT: number): number {
  for (let i = parts.length - 1; i >= 0 && startT - parts[i]!.endT <= PAUSE_MS[kind]; i--) {
    const part = parts[i]!;
    if (part.kind === kind) return i;
    if (part.kind !== 'stop' && (part.sure || kind !== 'descent')) break;
  }
  return -1;
}

/** Whether the descent at `index` has been ended by a sure lift, walk or ride. */
export function isClosed(parts: readonly Part[], index: number): boolean {
  for (let i = index + 1; i < parts.length; i++) {
    if (parts[i]!.sure || parts[i]!.kind === 'descent') return true;
  }
  return false;
}

/** The first time at which two lists of parts differ in kind. */
export function firstDifferenceT(a: readonly Part[], b: readonly Part[]): number {
  for (let i = 0; i < a.length && i < b.length; i++) {
    if (a[i]!.kind !== b[i]!.kind) return a[i]!.startT;
    if (a[i]!.endT !== b[i]!.endT) return Math.min(a[i]!.endT, b[i]!.endT);
  }
  return Infinity;
}
