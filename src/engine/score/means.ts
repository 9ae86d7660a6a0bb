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

  plus(other: Means<Name>): Means<Name> {
    const both = new Means<Name>();
    const sums = (both.sums = { ...this.sums });
    const counts = (both.counts = { ...this.counts });
    for (const name in other.sums) {
      sums[name] = (sums[name] ?? 0) + other.sums[name]!;
      counts[name] = (counts[name] ?? 0) + other.counts[name]!;
    }
    return both;
  }
}
