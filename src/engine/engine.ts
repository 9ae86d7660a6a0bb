import type { Fix } from '~/model/sample';
import { activityAt } from './falls/activity';
import { type Fall, FallDetector } from './falls/fallDetector';
import { MotionSums } from './motion/motionSums';
import { Receiver } from './track/receiver';
import { Trail, type TrailOptions } from './trail';
import { Validator } from './validator';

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

/** Everything that is made of the samples. It always watches for falls; the rest needs a trail. */
export class Engine {
  /** Where the feed delivers. */
  readonly input: Validator;
  readonly falls: FallDetector;
  readonly receiver = new Receiver();
  trail: Trail | null = null;
  private readonly motion: MotionSums;

  constructor(private readonly options: Options) {
    this.falls = new FallDetector(options.onFall, {
      unasked: () => options.unasked(),
      activityAt: (impactT, now) =>
        this.trail && activityAt(this.trail, impactT, now, options.unasked()),
    });
    this.motion = new MotionSums(this.falls);
    this.input = new Validator(options.now, this.motion, {
      baro: (t, hPa) => this.trail?.baro(t, hPa),
      fix: fix => this.fix(fix),
      tick: now => {
        this.noteDeliveries();
        options.onTick(now);
      },
    });
  }

  /** Begins a new trail, in place of any other. */
  follow(options: TrailOptions): Trail {
    this.trail = new Trail(options);
    this.motion.listen(this.trail);
    return this.trail;
  }

  /** Goes back to watching for falls alone. */
  unfollow(): void {
    this.noteDeliveries();
    this.trail = null;
    this.motion.listen(null);
  }

  private noteDeliveries(): void {
    this.trail?.deliveries.motionReached(this.motion.lastT);
  }

  private fix(fix: Fix): void {
    this.receiver.add(fix);
    this.trail?.fix(fix);
    this.options.onFix();
  }
}
