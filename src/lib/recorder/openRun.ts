import { v4 as uuid } from 'uuid';

import type { Engine } from '~/engine/engine';
import type { Fall } from '~/engine/falls/fallDetector';
import { recordOf, type RunLabel } from '~/engine/run/record';
import { RunBuilder } from '~/engine/run/runBuilder';
import { wholeCourse } from '~/engine/run/wholeCourse';
import type { Trail } from '~/engine/trail';
import type { Position } from '~/model/live';
import { DECIMALS, type FallEvent, MIN_RUN_S, type RunRecord } from '~/model/run';
import { round } from '~/util/math';
import { SECOND_MS } from '~/util/time';
import type { RunPlan } from './duty';

/** A descent in a hall is a counted lap from this share of the hall's drop. */
const LAP_SHARE = 0.3;

/** What the runs of one Start share. */
export interface RunContext {
  engine: Engine;
  trail: Trail;
  plan: RunPlan;
  /** The phone has an accelerometer or a gyroscope, so their silence is a gap. */
  expectsMotion: boolean;
  utcOffsetMin(t: number): number;
  toldOfLowerSlope: boolean;
}

/** A run that is still being recorded. */
export class OpenRun {
  readonly id = uuid();
  readonly falls: FallEvent[] = [];
  /** A lift has followed, which shows that there was a slope, however short. */
  confirmed = false;

  constructor(
    private readonly context: RunContext,
    public builder: RunBuilder,
    /** From when its data counts toward the 20 s: in a lesson, the wait at the top does too. */
    private readonly dataFromT = builder.startT,
  ) {}

  /** Whether it would be finished, and not discarded, if it ended here. */
  get stands(): boolean {
    const { trail, plan } = this.context;
    const { totals, endT } = this.builder;
    const { verticalM, turnCount } = totals.figures;
    const skied = verticalM > 0 || turnCount > 0;
    if (plan.facility && verticalM >= LAP_SHARE * plan.facility.dropM) return true;
    // A hall's beginners are taught on its lower slope.
    if (plan.facility && !(plan.sessionId && skied)) return false;
    if (this.confirmed && skied) return true;
    return trail.deliveries.data.coveredMs(this.dataFromT, endT) >= MIN_RUN_S * SECOND_MS;
  }

  /** Its lists are the builder's own, and go on changing. */
  record(): RunRecord {
    const { trail, plan, expectsMotion, utcOffsetMin } = this.context;
    const { builder, stands } = this;
    const gapMs = expectsMotion
      ? trail.deliveries.motion.missingMs(builder.startT, builder.endT)
      : 0;
    // A lesson's glide to the lift is in no comparison, so it must not use up a free run.
    const glide =
      plan.sessionId !== null && trail.measuresTurns && builder.totals.scoring.score === null;
    const label: RunLabel = {
      ...uncounted(this.id, plan, utcOffsetMin(builder.startT)),
      state: stands ? 'finished' : 'discarded',
      countsTowardLimit: stands && builder.totals.descentCount > 0 && !glide,
      sensorGapS: Math.round(gapMs / SECOND_MS),
    };
    return recordOf(builder, label, this.falls.slice());
  }
}

export function fallEventOf({ t, peakG }: Fall, position: Position | null): FallEvent {
  return {
    id: uuid(),
    t: Math.round(t),
    peakG: round(peakG, 2),
    outcome: 'noResponse',
    lat: position && round(position.lat, DECIMALS.lat),
    lon: position && round(position.lon, DECIMALS.lon),
  };
}

/** The uncounted run that carries a fall from outside any run. */
export function runOfFall(fall: FallEvent, plan: RunPlan | null, utcOffsetMin: number): RunRecord {
  const { t, lat, lon } = fall;
  const point = { t, lat, lon, altM: null, speedMs: null, pressureHpa: null, afterGap: false };
  const builder = new RunBuilder(wholeCourse(t, [point], []), t).update(t);
  return recordOf(builder, uncounted(uuid(), plan, utcOffsetMin), [fall]);
}

function uncounted(id: string, plan: RunPlan | null, utcOffsetMin: number): RunLabel {
  return {
    id,
    utcOffsetMin,
    mode: plan?.facility ? 'indoor' : 'outdoor',
    facilityId: plan?.facility?.code ?? null,
    sessionId: plan?.sessionId ?? null,
    state: 'discarded',
    countsTowardLimit: false,
    sensorGapS: 0,
  };
}
