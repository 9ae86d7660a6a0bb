export interface Lap {
  startT: number;
  endT: number;
  verticalM: number;
}

export interface LapListener {
  onCounted(startT: number): void;
  onClosed(lap: Lap): void;
}

export class LapCounter {
  open: { startT: number; verticalM: number } | null = null;
  private top = { t: 0, m: Infinity };
  private bottomT = 0;

  constructor(
    private readonly dropM: number,
    private readonly listener: LapListener,
  ) {}

  baro(t: number, hPa: number): void {
    const m = hPa * 8.3;
    const depth = m - this.top.m;
    if (this.open) {
      if (depth > this.open.verticalM) [this.open.verticalM, this.bottomT] = [depth, t];
      if (this.open.verticalM - depth > 0.3 * this.dropM) this.finish();
    } else if (depth < 0.5) {
      this.top = { t, m: Math.min(m, this.top.m) };
    } else if (depth >= 0.3 * this.dropM) {
      this.open = { startT: this.top.t, verticalM: depth };
      this.bottomT = t;
      this.listener.onCounted(this.top.t);
    }
  }

  tick(_now: number): void {}

  finish(): void {
    const open = this.open;
    this.open = null;
    this.top.m = Infinity;
    if (open) this.listener.onClosed({ ...open, endT: this.bottomT });
  }
}
