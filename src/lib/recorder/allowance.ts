import { dayOf } from '~/lib/days/totals';
import { runsLeft } from '~/lib/tiers';
import type { Run } from '~/model/run';
import { localDay } from '~/util/time';

export interface AllowanceOptions {
  /** The stored count for a local day. */
  countedOn(day: number): Promise<number>;
  isPro(): boolean;
  utcOffsetMin(t: number): number;
}

/** The daily limit, answered from memory so that it holds mid-recording and with runs unsaved. */
export class Allowance {
  private readonly counted = new Map<number, number>();

  constructor(private readonly options: AllowanceOptions) {}

  /** Learns the stored count for the day of `t`. Storage that fails costs nobody a run. */
  async load(t: number): Promise<void> {
    const day = this.dayAt(t);
    const known = this.counted.get(day) ?? 0;
    const stored = await this.options.countedOn(day).catch(() => 0);
    this.add(day, Math.max(0, stored - known));
  }

  allowsRunAt(t: number): boolean {
    return runsLeft(this.options.isPro(), this.counted.get(this.dayAt(t)) ?? 0) > 0;
  }

  count(run: Run): void {
    if (run.countsTowardLimit) this.add(dayOf(run), 1);
  }

  reset(): void {
    this.counted.clear();
  }

  private add(day: number, runs: number): void {
    this.counted.set(day, (this.counted.get(day) ?? 0) + runs);
  }

  private dayAt(t: number): number {
    return localDay(t, this.options.utcOffsetMin(t));
  }
}
