import type { MeasuredTurn } from '~/engine/turns/measure';
import type { Verbosity } from '~/model/settings';
import type { CoachTip } from '~/model/tip';

export class Coach {
  constructor(readonly options: () => { verbosity: Verbosity; pro: boolean; indoor: boolean }) {}

  hear(_measured: MeasuredTurn): CoachTip | null {
    return null;
  }

  reset(): void {}
}
