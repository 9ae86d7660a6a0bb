import { type FallOutcome, isKept, type Run, type RunRecord } from '~/model/run';

import type { Pages } from '../catalog/pages';
import { answered, pin, remove, save } from './changes';

/** Ended runs that are not saved yet. Each hides any stored run with its id. */
export class Held {
  private readonly records = new Map<string, RunRecord>();

  constructor(private readonly pages: Pages) {}

  get(id: string): RunRecord | undefined {
    return this.records.get(id);
  }

  runs(): Run[] {
    return [...this.records.values()].map(({ run }) => run).filter(isKept);
  }

  /** `stored` with these in the place of their earlier selves, in no order. */
  among(stored: readonly Run[]): Run[] {
    return [...stored.filter(({ id }) => !this.records.has(id)), ...this.runs()];
  }

  add(record: RunRecord): void {
    this.records.set(record.run.id, record);
  }

  answer(id: string, outcomeOf: (fallId: string) => FallOutcome | undefined): void {
    const record = this.get(id);
    if (record) this.add(answered(record, outcomeOf));
  }

  async save(id: string): Promise<void> {
    const record = this.get(id);
    if (!record) return;
    // Only a recording that a kill cut off can have holes.
    await (record.holes ? pin : save)(this.pages, record);
    // It may have closed again meanwhile.
    if (this.get(id) === record) this.records.delete(id);
  }

  /** Removes the run from memory and from the store. */
  async remove(id: string): Promise<void> {
    await remove(this.pages, id, this.get(id)?.run);
    this.records.delete(id);
  }

  clear(): void {
    this.records.clear();
  }
}
