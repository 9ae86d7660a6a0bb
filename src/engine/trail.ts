import { type MeasuredTurn, middleOf } from '~/model/run';
import type { Fix } from '~/model/sample';
import { byTime } from '~/util/byTime';
import { MINUTE_MS, SECOND_MS } from '~/util/time';
import type { Vector } from '~/util/vector';
import { Deliveries } from './deliveries';
import { Carriage } from './motion/carriage';
import type { MotionListener } from './motion/motionSums';
import type { Slice } from './motion/slice';
import type { Course } from './run/runBuilder';
import { Segmenter } from './segments/segmenter';
import { SKIING_MPS } from './track/limits';
import { Track } from './track/track';
import { TurnFinder } from './turns/turnFinder';
import { TurnList } from './turns/turnList';

export interface TrailOptions {
  startT: number;
  indoor: boolean;
  bpm(): number | null;
}

export interface TrailNews {
  /** From when the readings, turns or parts differ from what they were; infinite if only added to. */
  revisedT: number;
  /** Turns that have just ended, in what is so far a descent. */
  turns: MeasuredTurn[];
}

/** What has settled is let go in pieces of at least this long. */
const FORGET_MS = MINUTE_MS;
/** Three of the slowest snowplough's turns. */
const WALK_MS = 20 * SECOND_MS;

/** The last quarter of an hour or so since a Start: its track and turns, and what each stretch was. */
export class Trail implements MotionListener, Course {
  readonly track: Track;
  readonly segmenter: Segmenter;
  readonly deliveries: Deliveries;
  readonly indoor: boolean;
  private readonly carriage = new Carriage(t => this.track.speedMs(t)! > 2 * SKIING_MPS);
  private readonly turnFinder: TurnFinder;
  private readonly turnList: TurnList;
  private forgottenT: number;
  /** Still on a walk that has gone on too long to be short turns, so no turn is looked for. */
  private walking = false;

  /** `motionT` gives the time of the last motion sample. */
  constructor(
    { startT, indoor, bpm }: TrailOptions,
    private readonly motionT: () => number,
  ) {
    this.indoor = indoor;
    this.forgottenT = startT;
    this.track = new Track(startT);
    this.deliveries = new Deliveries(startT);
    this.turnList = new TurnList(this.track.points);
    this.turnFinder = new TurnFinder(shape => this.turnList.add(shape, bpm()));
    this.segmenter = new Segmenter({
      startT,
      indoor,
      points: this.track.points,
      turns: this.turns,
      carriedAt: t => this.carriage.at(t),
    });
  }

  get turns(): readonly MeasuredTurn[] {
    return this.turnList.turns;
  }

  get measuresTurns(): boolean {
    return this.deliveries.hasGyroscope;
  }

  /** The last time that any sensor showed the skier moving. */
  lastMotionT(now: number): number {
    const { parts } = this.segmenter;
    const { kind, startT } = parts[parts.length - 1]!;
    return kind === 'stop' ? Math.max(startT, this.carriage.stirredT) : now;
  }

  noteMotion(): void {
    this.deliveries.motionReached(this.motionT());
  }

  resumed(lastT: number, t: number): void {
    this.deliveries.motionResumed(lastT, t);
  }

  slice(slice: Slice): void {
    this.carriage.add(slice);
  }

  moment(t: number, ms: number | null, gyro: Vector, accel: Vector): boolean {
    this.deliveries.hasGyroscope = true;
    if (this.walking && this.carriage.stepsMs > 0) return false;
    return this.turnFinder.moment(t, ms, gyro, accel);
  }

  baro(t: number, hPa: number): void {
    this.deliveries.data.add(t);
    this.track.baro(t, hPa);
  }

  fix(fix: Fix): void {
    if (this.indoor) return;
    if (fix.t >= this.track.startT) this.deliveries.data.add(fix.t);
    this.track.fix(fix);
  }

  /** Catches up with the samples so far. */
  update(now: number): TrailNews {
    this.noteMotion();
    this.turnFinder.tick(now);
    this.track.tick(now);
    const news = this.read(now, false);
    const revisedT = this.segmenter.review(now, news.turns.length > 0);
    if (revisedT < news.revisedT) news.revisedT = revisedT;
    this.walking = this.carriage.stepsMs > WALK_MS && this.segmenter.parts.at(-1)!.kind === 'walk';
    if (news.turns.length > 0) news.turns = news.turns.filter(turn => this.isSkied(turn));
    return news;
  }

  /** The same, when no more samples will come. */
  finish(endT: number): TrailNews {
    this.turnFinder.finish();
    this.track.finish(endT);
    const { revisedT, turns } = this.read(Infinity, true);
    return { revisedT: Math.min(revisedT, this.segmenter.finish(endT)), turns };
  }

  /** Lets go of what has settled. Every run builder must have read it. */
  forgetSettled(): void {
    const t = this.segmenter.settledT;
    if (t - this.forgottenT < FORGET_MS) return;
    this.forgottenT = t;
    const { points } = this.track;
    this.segmenter.forget(points.splice(0, byTime.left(points, t)).length);
    this.turnList.forgetBefore(t);
    this.carriage.forgetBefore(t);
  }

  private isSkied(turn: MeasuredTurn): boolean {
    return this.segmenter.parts.find(part => part.endT > middleOf(turn))!.kind === 'descent';
  }

  private read(now: number, last: boolean): TrailNews {
    const { segmenter, turnList } = this;
    const readT = segmenter.readings[segmenter.readings.length - 1]?.t ?? -Infinity;
    const changedT = segmenter.read(this.track.settledT, last);
    let revisedT = Math.min(changedT > readT ? Infinity : changedT, turnList.reviseFrom(changedT));
    const turns = turnList.measure(now);
    // A turn is found seconds after its end, by when the next part may have begun.
    if (turns.length > 0 && turns[0]!.startT < segmenter.parts.at(-1)!.startT) {
      revisedT = Math.min(revisedT, turns[0]!.startT);
    }
    return { revisedT, turns };
  }
}
