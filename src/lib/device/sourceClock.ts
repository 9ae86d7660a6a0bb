import { SECOND_MS } from '~/util/time';

/** A sample that comes this much later than the promptest has been held up, or its clock is behind. */
const LATE_MS = SECOND_MS;
/** A backlog catches up. Samples that stay equally late for this long are on a clock that is behind. */
const STEADY = { withinMs: SECOND_MS / 2, forMs: SECOND_MS };

/** Relates the clock of a sensor or the receiver to the feed's, by the promptest sample seen. */
export class SourceClock {
  private late: { offsetMs: number; since: number } | null = null;

  /** `offsetMs`, added to a time of the source, gives the feed's. It is infinite while unknown. */
  constructor(public offsetMs = Infinity) {}

  /** The newest sample of a batch, stamped `sourceMs`, has arrived at `now`. */
  observe(sourceMs: number, now: number): void {
    const offsetMs = now - sourceMs;
    const { late } = this;
    if (offsetMs - this.offsetMs < LATE_MS) {
      this.offsetMs = Math.min(this.offsetMs, offsetMs);
      this.late = null;
    } else if (!late || Math.abs(offsetMs - late.offsetMs) > STEADY.withinMs) {
      this.late = { offsetMs, since: now };
    } else if (now - late.since >= STEADY.forMs) {
      this.offsetMs = Math.min(late.offsetMs, offsetMs);
      this.late = null;
    }
  }
}
