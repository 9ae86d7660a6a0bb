import type { MeasuredTurn } from '~/engine/turns/measure';
import type { Subscores } from '~/model/run';

export class ScoreCard {
  private count = 0;
  private quality = 0;

  add({ turn }: MeasuredTurn): void {
    this.count++;
    this.quality += turn.quality;
  }

  clone(): ScoreCard {
    return Object.assign(new ScoreCard(), this);
  }

  result(_indoor: boolean): {
    score: number | null;
    subscores: Subscores | null;
    workOn: string[];
  } {
    if (this.count === 0) return { score: null, subscores: null, workOn: [] };
    const turnQuality = Math.round(this.quality / this.count);
    const unmeasured = { edgeControl: null, rhythm: null, balance: null, speedControl: null };
    return { score: turnQuality, subscores: { turnQuality, ...unmeasured }, workOn: [] };
  }
}
