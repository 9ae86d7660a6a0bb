import type { FallWatch } from '~/model/live';

export interface Fall {
  t: number;
  peakG: number;
}

/** A peak above 4 g, then 2 s of near stillness. */
export class FallDetector {
  private impact: Fall | null = null;
  private stillFromT = 0;
  private lastT = -Infinity;
  private vibratesToT = -Infinity;

  constructor(private readonly onFall: (fall: Fall) => void) {}

  accel(t: number, x: number, y: number, z: number): void {
    const g = Math.sqrt(x * x + y * y + z * z);
    if (!(t > this.lastT && g < 100)) return;
    if (g > 4) this.impact = { t, peakG: g };
    const moving = Math.abs(g - 1) > 0.3 && t > this.vibratesToT;
    if (moving || g > 4 || t - this.lastT > 500) this.stillFromT = t;
    this.lastT = t;
    const { impact } = this;
    if (!impact || t - this.stillFromT < 2000) return;
    this.impact = null;
    if (this.stillFromT - impact.t <= 500) this.onFall(impact);
  }

  gyro(_t: number, _x: number, _y: number, _z: number): void {}

  tick(_now: number): void {}

  ignoreVibration(_fromT: number, toT: number): void {
    this.vibratesToT = toT;
  }

  watch(now: number, accelRangeG: number | null): FallWatch {
    if (accelRangeG !== null && accelRangeG < 3.9) return 'rangeTooSmall';
    return now - this.lastT < 3000 ? 'on' : 'starting';
  }
}
