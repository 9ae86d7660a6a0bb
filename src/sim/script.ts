// What a simulation is told to do.
import type { Placement } from './placement';

/** Mistakes that a coach would name. Each changes one thing about otherwise clean turns. */
export type Mistake =
  | 'weakLeft'
  | 'weakRight'
  | 'lateEdging'
  | 'unsteadyEdge'
  | 'zShaped'
  | 'unfinished'
  | 'traverses'
  | 'unevenCadence'
  | 'runaway'
  | 'noisyBody';

export interface Technique {
  /** The greatest lean in a turn. With the speed, it sets how tightly the path bends. */
  leanDeg: number;
  /** One turn, left or right. */
  turnS: number;
  speedMs: number;
  /** How much further across the slope than the path the skis point when a turn ends. */
  skidDeg: number;
}

/** How steeply the path descends: `dropM` over the whole act, or else `slopeDeg`. */
export interface Gradient {
  slopeDeg?: number;
  dropM?: number;
}

/** Linked turns, the first to the left. What is not given is a carver's. */
export type Ski = Partial<Technique> &
  Gradient & { kind: 'ski'; faults?: readonly Mistake[]; moguls?: boolean } & (
    { turns: number } | { seconds: number }
  );

/** A pause, timed from the start of the act or script that has it. */
export interface Pause {
  atS: number;
  seconds: number;
}

/** Any ride on a cable or a belt: a chair, a gondola, a carpet or a funicular. */
export interface Lift {
  kind: 'lift';
  /** The whole ride, halts included. */
  seconds: number;
  /** Negative on the way down. */
  riseM: number;
  speedMs?: number;
  /** False for a drag lift, a carpet or a gondola. */
  seated?: boolean;
  halts?: readonly Pause[];
}

/** A car or a bus, from rest to rest, with the skier seated. */
export interface Drive {
  kind: 'drive';
  /** The whole ride, halts included. It must be finite. */
  seconds: number;
  /** On the open road. Bends and traffic slow it. */
  speedMs: number;
  riseM?: number;
  /** By default `straight`: a main road's long, slight bends. */
  bends?: 'straight' | 'town' | 'mountain';
  halts?: readonly Pause[];
  /** Scales the road's vibration. */
  rough?: number;
}

export interface Walk {
  kind: 'walk';
  seconds: number;
  speedMs?: number;
  riseM?: number;
}

/** Drops onto a seat with a bump, and stays. */
export interface Sit {
  kind: 'sit';
  seconds: number;
  peakG?: number;
  /** By default, what a blow of a tenth of a second stops. Real sits of 2 to 3 g show 0.5 to 2.1. */
  landingMps?: number;
}

/** The phone is taken out and put on a table, lies there for `seconds`, and is pocketed again. */
export interface Table {
  kind: 'table';
  seconds: number;
  /** The click as it meets the table, 3 s into the act. */
  peakG?: number;
  faceDown?: boolean;
}

/** Ends on the ground and at rest. Follow it with `lie` to stay down. */
export interface Wipeout {
  kind: 'fall';
  peakG?: number;
  landingMps?: number;
  tumbleS?: number;
  /** By default, as long as the snow takes to stop the skier. */
  slideS?: number;
}

/** An act takes its first moments to reach its speed and posture. `seconds` may be infinite. */
export type Act =
  | Ski
  | Lift
  | Drive
  | Walk
  | Sit
  | Table
  | Wipeout
  | ({ kind: 'straight'; seconds: number; speedMs: number } & Gradient)
  | { kind: 'stand' | 'lie'; seconds: number }
  /** Sits down gently, and stays nearly still. */
  | { kind: 'rest'; seconds: number }
  | { kind: 'jump'; airS?: number; peakG?: number };

/** The phone against the body. At zero it lies flat: x forward, y left, z up. */
export interface Orientation {
  yawDeg: number;
  pitchDeg: number;
  rollDeg: number;
}

export interface Place {
  lat: number;
  lon: number;
  altM: number;
}

export interface Script {
  acts: Iterable<Act>;
  startT?: number;
  seed?: number;
  origin?: Place;
  /** The weather: pressure at the origin. By default, the standard atmosphere's. */
  originHpa?: number;
  /** Where the phone is carried, which matters in turns only. By default, on the calf. */
  placement?: Placement;
  phone?: Orientation;
  /** The phone slips to another orientation in the pocket. */
  shift?: { atS: number; to: Orientation };
  /** In Hz; 0 leaves a stream out. */
  rates?: { accel?: number; gyro?: number; baro?: number; fix?: number };
  /** With `speed` or `altitude` false, the fixes leave that out. In an outage there are none. */
  gps?: { noiseM?: number; speed?: boolean; altitude?: boolean; outages?: readonly Pause[] };
  /** Scales the body's shaking and the sensors' noise; 0 gives ideal readings. */
  noise?: number;
}
