import pLimit from 'p-limit';

type Write = () => Promise<void>;

/** Writes in order, and keeps each that fails until it succeeds or a newer one takes its key. */
export class WriteQueue {
  private readonly unsaved = new Map<string, Write>();
  private readonly waiting = new Map<string, Promise<void>>();
  private readonly failures = new Set<string>();
  private readonly inTurn = pLimit(1);

  constructor(private readonly onTried: () => void) {}

  get failed(): boolean {
    return this.failures.size > 0;
  }

  /** Resolves once it has been tried, whatever came of it. */
  put(key: string, write: Write): Promise<void> {
    this.unsaved.set(key, write);
    return this.schedule(key);
  }

  retry(): void {
    for (const key of this.failures) void this.schedule(key);
  }

  /** Forgets every write that has not begun. */
  drop(): void {
    this.unsaved.clear();
    this.failures.clear();
  }

  /** Resolves once every write so far has been tried. */
  tried(): Promise<void> {
    return this.inTurn(() => {});
  }

  private schedule(key: string): Promise<void> {
    const attempt = this.waiting.get(key) ?? this.inTurn(() => this.attempt(key));
    this.waiting.set(key, attempt);
    return attempt;
  }

  private async attempt(key: string): Promise<void> {
    this.waiting.delete(key);
    const write = this.unsaved.get(key);
    if (!write) return;
    try {
      await write();
      this.failures.delete(key);
      if (this.unsaved.get(key) === write) this.unsaved.delete(key);
    } catch {
      if (this.unsaved.has(key)) this.failures.add(key);
    }
    this.onTried();
  }
}
