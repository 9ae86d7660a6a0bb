/** Running means of numbered values. */
export class Means {
  /** `sums` is plain data: a count, a sum and a sum of squares for each. */
  constructor(readonly sums: number[]) {}

  static of(size: number): Means {
    return new Means(new Array<number>(3 * size).fill(0));
  }

  /** A `null` is left out. */
  add(index: number, value: number | null): void {
    if (value === null) return;
    const { sums } = this;
    const at = 3 * index;
    sums[at]!++;
    sums[at + 1]! += value;
    sums[at + 2]! += value * value;
  }

  /** `null` with fewer values than `fewest`. */
  mean(index: number, fewest = 1): number | null {
    const count = this.sums[3 * index]!;
    return count < fewest ? null : this.sums[3 * index + 1]! / count;
  }

  /** The standard error of that mean. */
  error(index: number): number {
    const count = this.sums[3 * index]!;
    const mean = this.sums[3 * index + 1]! / count;
    const variance = Math.max(0, this.sums[3 * index + 2]! - count * mean * mean) / (count - 1);
    return Math.sqrt(variance / count);
  }

  plus({ sums: others }: Means): Means {
    const sums = this.sums.slice();
    for (let i = 0; i < sums.length; i++) sums[i]! += others[i]!;
    return new Means(sums);
  }
}
