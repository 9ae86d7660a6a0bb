/** Running means of named values. A `null` is left out. */
export class Means<Name extends string> {
  private sums: Partial<Record<Name, number>> = {};
  private counts: Partial<Record<Name, number>> = {};

  add(values: Readonly<Record<Name, number | null>>): void {
    const { sums, counts } = this;
    for (const name in values) {
      const value = values[name];
      if (value === null) continue;
      sums[name] = (sums[name] ?? 0) + value;
      counts[name] = (counts[name] ?? 0) + 1;
    }
  }

  /** `null` with fewer values than `fewest`. */
  of(name: Name, fewest = 1): number | null {
    const count = this.counts[name] ?? 0;
    return count < fewest ? null : this.sums[name]! / count;
  }

  clone(): Means<Name> {
    const copy = new Means<Name>();
    copy.sums = { ...this.sums };
    copy.counts = { ...this.counts };
    return copy;
  }
}
