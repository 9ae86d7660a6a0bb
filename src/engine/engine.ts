import type { Fix, SampleSink } from '~/model/sample';
import { activityAt, activityBy } from './falls/activity';
import { type Fall, FallDetector } from './falls/fallDetector';
import { motionSums } from './motion/motionSums';
import { Receiver } from './track/receiver';
import { Trail, type TrailOptions } from './trail';
import { isPressure, Timeframe, validFix } from './validator';

interface Options {
  /** The feed's clock, against which samples are checked. */
  now(): number;
  /** The skier pressed neither Start nor the watch for this, and may have put the phone down. */
  unasked(): boolean;
  onFall(fall: Fall): void;
  /** After the engine has had it. */
  onFix(): void;
  onTick(now: number): void;
}

interface Input extends SampleSink {
  /** Once the feed runs and its clock is set. */
  started(now: number): void;
  tick(now: number): void;
}

/** Everything that is made of the samples. It always watches for falls; the rest needs a trail. */
export class Engine {
  /**
   * The one door for samples. Whatever passes is finite, in range, and not from the future; all but
   * fixes, which may come late, also move forward in time.
   */
  readonly input: Input;
  readonly falls: FallDetector;
  readonly receiver = new Receiver();
  trail: Trail | null = null;
  private readonly motion: ReturnType<typeof motionSums>;
  private readonly timeframe: Timeframe;
  private baroT = -Infinity;
  private tickT = -Infinity;

  constructor(private readonly options: Options) {
    this.falls = new FallDetector(options.onFall, {
      unasked: () => options.unasked(),
      activityAt: (impactT, now) =>
        this.trail
          ? activityAt(this.trail, impactT, now, options.unasked())
          : activityBy(this.receiver, impactT, now),
    });
    this.timeframe = new Timeframe(options.now);
    this.motion = motionSums(this.timeframe, this.falls);
    this.input = {
      started: now => this.timeframe.started(now),
      accel: this.motion.accel,
      gyro: this.motion.gyro,
      baro: (t, hPa) => this.baro(t, hPa),
      fix: fix => this.fix(fix),
      tick: now => this.tick(now),
    };
  }

  /** Begins a new trail, in place of any other. */
  follow(options: TrailOptions): Trail {
    this.trail = new Trail(options, this.motion.lastT);
    this.motion.listen(this.trail);
    return this.trail;
  }

  /** Goes back to watching for falls alone. */
  unfollow(): void {
    this.trail?.noteMotion();
    this.trail = null;
    this.motion.listen(null);
  }

  private baro(t: number, hPa: number): void {
    if (!(t > this.baroT && this.timeframe.holds(t) && isPressure(hPa))) return;
    this.baroT = t;
    this.trail?.baro(Math.round(t), hPa);
  }

  private fix(given: Fix): void {
    const fix = given.t > 0 && this.timeframe.hasCome(given.t) && validFix(given);
    if (!fix) return;
    this.receiver.add(fix);
    this.trail?.fix(fix);
    this.options.onFix();
  }

  private tick(now: number): void {
    if (!(now >= this.tickT && this.timeframe.holds(now))) return;
    this.tickT = now;
    this.options.onTick(Math.round(now));
  }
}
