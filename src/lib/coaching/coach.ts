import { type Fault, Habits } from '~/engine/score/habits';
import type { MeasuredTurn } from '~/model/run';
import type { Verbosity } from '~/model/settings';
import type { CoachTip } from '~/model/tip';
import { MINUTE_MS, SECOND_MS } from '~/util/time';
import { tipsFor } from './tips';

interface Options {
  verbosity: Verbosity;
  pro: boolean;
  indoor: boolean;
}

/** Three to each side. They are all turns made since the last tip. */
const TURNS_JUDGED = 6;
/** Turns from before a break this long say nothing of the skiing now. */
const BREAK_MS = MINUTE_MS;
const QUIET_MS = { key: 45 * SECOND_MS, detailed: 15 * SECOND_MS };
/** A fault is named again only after this many quiet spells, so that the skier can work on it. */
const SPELLS_BEFORE_REPEAT = 2;

/** The trigger of the praise for losing each fault. */
export const PRAISE: Record<Fault, string> = {
  lowEdge: 'betterEdging',
  lateEdging: 'betterEdging',
  unsteadyEdge: 'betterEdging',
  skidding: 'betterEdging',
  weakLeft: 'betterSymmetry',
  weakRight: 'betterSymmetry',
  zShaped: 'betterShape',
  unfinished: 'betterShape',
  traverses: 'betterFlow',
  unevenCadence: 'betterFlow',
  noisyBody: 'betterCalm',
  runaway: 'betterSpeed',
  behindBeat: 'betterRhythm',
  aheadOfBeat: 'betterRhythm',
};

/** Trading a fault for its opposite earns no praise. */
const OPPOSITE: Partial<Record<Fault, Fault>> = {
  weakLeft: 'weakRight',
  weakRight: 'weakLeft',
  behindBeat: 'aheadOfBeat',
  aheadOfBeat: 'behindBeat',
};

/** Decides, turn by turn, whether to say something. Its clock is the turns' own time. */
export class Coach {
  private recent: MeasuredTurn[] = [];
  private spokeT = -Infinity;
  /** When each fault was last named, until it is praised as gone. */
  private readonly namedT = new Map<Fault, number>();
  private readonly timesSaid = new Map<string, number>();
  private lastTip: CoachTip | null = null;

  constructor(private readonly options: () => Options) {}

  hear(turn: MeasuredTurn): CoachTip | null {
    const { startT, endT: now } = turn;
    const paused = startT - (this.recent.at(-1)?.endT ?? startT) > BREAK_MS;
    this.recent = paused ? [turn] : [...this.recent.slice(1 - TURNS_JUDGED), turn];

    const { verbosity, pro, indoor } = this.options();
    if (verbosity === 'off' || this.recent.length < TURNS_JUDGED) return null;
    const quietMs = QUIET_MS[verbosity];
    if (now - this.spokeT < quietMs) return null;

    const habits = new Habits();
    for (const heard of this.recent) habits.add(heard);
    const faults = habits.faults(indoor);
    for (const fault of this.namedT.keys()) {
      if (!habits.isRidOf(fault) || faults.includes(OPPOSITE[fault] ?? fault)) continue;
      this.namedT.delete(fault);
      const praise = this.say(PRAISE[fault], pro, now);
      if (praise) return praise;
    }
    for (const fault of faults) {
      if (now - (this.namedT.get(fault) ?? -Infinity) < SPELLS_BEFORE_REPEAT * quietMs) continue;
      const tip = this.say(fault, pro, now);
      if (!tip) continue;
      this.namedT.set(fault, now);
      return tip;
    }
    return null;
  }

  /** For a new run. The wordings carry on in turn, so that runs do not all open alike. */
  reset(): void {
    this.recent = [];
    this.spokeT = -Infinity;
    this.namedT.clear();
  }

  /** The trigger's next wording, unless this tier has none or it was the last thing said. */
  private say(trigger: string, pro: boolean, now: number): CoachTip | null {
    const tips = tipsFor(trigger, pro);
    const said = this.timesSaid.get(trigger) ?? 0;
    const tip = tips[said % tips.length];
    if (!tip || tip === this.lastTip) return null;
    this.timesSaid.set(trigger, said + 1);
    this.lastTip = tip;
    this.spokeT = now;
    this.recent = [];
    return tip;
  }
}
