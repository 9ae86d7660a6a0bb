import pLimit from 'p-limit';

import { SECOND_MS } from '~/util/time';

const RETRY_MS = 3 * SECOND_MS;

type Write = () => Promise<void>;

/** Writes in order, and keeps each that fails until it succeeds or a newer one takes its key. */
export class WriteQueue {
  private readonly unsaved = new Map<string, Write>();
  private readonly waiting = new Map<string, Promise<void>>();
  private readonly failures = new Set<string>();
  private readonly inTurn = pLimit(1);
  private retryT = -Infinity;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly onFailedChange: () => void) {}

  get failed(): boolean {
    return this.failures.size > 0;
  }

  /** Resolves once it has been tried, whatever came of it. */
  put(key: string, write: Write): Promise<void> {
    this.unsaved.set(key, write);
    return this.schedule(key);
  }

  /** Retries on a locked phone, where the timer is frozen. The timer serves while the feed is off. */
  tick(now: number): void {
    // Also when the clock has been set back since the last try.
    if (!this.failed || Math.abs(now - this.retryT) < RETRY_MS) return;
    this.retryT = now;
    this.retry();
  }

  /** Forgets every write that has not begun. */
  drop(): void {
    this.unsaved.clear();
    this.failures.clear();
    clearTimeout(this.timer);
    this.onFailedChange();
  }

  /** Resolves once every write so far has been tried. */
  tried(): Promise<void> {
    return this.inTurn(() => {});
  }

  private retry(): void {
    for (const key of this.failures) void this.schedule(key);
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
    const hadFailed = this.failed;
    try {
      await write();
      this.failures.delete(key);
      if (this.unsaved.get(key) === write) this.unsaved.delete(key);
    } catch {
      if (this.unsaved.has(key)) this.failures.add(key);
    }
    clearTimeout(this.timer);
    if (this.failed) this.timer = setTimeout(() => this.retry(), RETRY_MS);
    if (this.failed !== hadFailed) this.onFailedChange();
  }
}
