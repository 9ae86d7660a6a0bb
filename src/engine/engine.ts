import type { Fix, SampleSink } from '~/model/sample';
import { Activity, GLANCE_MS } from './activity';
import { type ClosedSpan, type Divider, OneRun, RunPerDescent, RunPerLap } from './dividers';
import type { FallDetector } from './falls/fallDetector';
import type { Swing, Trail } from './tally';
import { Track } from './track/track';
import { type MeasuredTurn, measureTurn } from './turns/measure';
import { TurnFinder, type TurnShape } from './turns/turnFinder';

export interface Terrain {
  /** The hall's drop; `null` outdoors. */
  dropM: number | null;
  /** Outdoors, whether each lift ride closes a run. */
  splitAtLifts: boolean;
}

interface Options extends Terrain {
  startT: number;
  /** It outlives the engine, so that no fall is lost between watching and recording. */
  falls: FallDetector;
  bpm(): number | null;
  /** At once, by the track so far. The run's own turns are measured again as it settles. */
  onTurn(turn: MeasuredTurn): void;
}

/** Everything that is made of the samples from one Start on. They must be finite and in range. */
export class Engine implements SampleSink, Trail {
  readonly startT: number;
  readonly track: Track;
  readonly swings: Swing[] = [];
  readonly activity: Activity;
  readonly divider: Divider;

  private readonly falls: FallDetector;
  private readonly turnFinder = new TurnFinder(shape => this.found(shape));
  private accelGlanceT = -Infinity;
  private gyroGlanceT = -Infinity;
  private motionSampleT = NaN;

  constructor(private readonly options: Options) {
    const { startT, dropM } = options;
    this.startT = startT;
    this.falls = options.falls;
    this.track = new Track(startT);
    this.activity = new Activity(startT);
    if (dropM !== null) this.divider = new RunPerLap(dropM);
    else if (options.splitAtLifts) this.divider = new RunPerDescent(this.track, startT);
    else this.divider = new OneRun(startT);
  }

  /** The last movement that any sensor saw. */
  get lastMotionT(): number {
    return Math.max(this.activity.lastMovedT, this.track.lastMotionT);
  }

  accel(t: number, x: number, y: number, z: number): void {
    this.falls.accel(t, x, y, z);
    this.turnFinder.accel(t, x, y, z);
    this.motionSampleT = t;
    if (t < this.accelGlanceT) return;
    this.accelGlanceT = t + GLANCE_MS;
    this.activity.accel(t, x, y, z);
  }

  gyro(t: number, x: number, y: number, z: number): void {
    this.falls.gyro(t, x, y, z);
    this.turnFinder.gyro(t, x, y, z);
    this.motionSampleT = t;
    if (t < this.gyroGlanceT) return;
    this.gyroGlanceT = t + GLANCE_MS;
    this.activity.gyro(t, x, y, z);
  }

  baro(t: number, hPa: number): void {
    this.activity.data.add(t);
    this.track.baro(t, hPa);
    this.divider.baro?.(t, hPa);
  }

  fix(fix: Fix): void {
    if (this.options.dropM !== null) return;
    if (fix.t >= this.startT) this.activity.data.add(fix.t);
    this.track.fix(fix);
  }

  /** Once a played-back feed has `ended`, time closes what is open but adds no points. */
  tick(now: number, ended = false): void {
    this.falls.tick(now);
    this.turnFinder.tick(now);
    if (!ended) this.track.tick(now);
    if (this.motionSampleT > this.activity.motion.lastT)
      this.activity.delivered(this.motionSampleT);
  }

  /** Ends the recording, and gives the runs that this closes. */
  finish(endT: number): ClosedSpan[] {
    this.turnFinder.finish();
    this.track.finish();
    return this.divider.finish(endT);
  }

  private found(shape: TurnShape): void {
    const bpm = this.options.bpm();
    this.swings.push({ shape, bpm });
    const measured = measureTurn(shape, this.track.points, bpm);
    if (!measured || this.track.gps(shape.endT) === 'lift') return;
    this.activity.moved(shape.endT);
    this.options.onTurn(measured);
  }
}
