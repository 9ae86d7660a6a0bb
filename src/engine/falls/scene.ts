import type { Slice } from '~/engine/motion/slice';
import type { Vector } from '~/util/vector';
import type { ActivePosture } from './activePosture';
import type { Activity } from './activity';

/** What is known beyond the motion. */
export interface Circumstances {
  /** Nobody asked for this watch, so the phone may well have been put down. */
  unasked(): boolean;
  activityAt(impactT: number, now: number): Activity;
}

/** What is known when a stillness has lasted long enough. */
export interface Scene {
  /** The recent past, up to now. */
  slices: readonly Slice[];
  /** Which way is up, now that the phone is still. */
  posture: Vector;
  active: ActivePosture;
  circumstances: Circumstances;
  /** When the last fall was reported, and which way was up before it. */
  lastFall: { t: number; upright: Vector | undefined } | null;
}
