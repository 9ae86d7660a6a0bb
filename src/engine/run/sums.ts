import type { Figures, Scoring } from '~/model/run';
import { round } from '~/util/math';
import { averageSpeed } from './odometer';

export const NO_FIGURES: Figures = {
  distanceM: 0,
  verticalM: 0,
  maxSpeedMs: 0,
  avgSpeedMs: 0,
  movingS: 0,
  turnCount: 0,
  measured: { speed: false, vertical: false, turns: false },
};

export function sumOf(a: Figures, b: Figures): Figures {
  const distanceM = a.distanceM + b.distanceM;
  const movingS = round(a.movingS + b.movingS, 3);
  const maxSpeedMs = Math.max(a.maxSpeedMs, b.maxSpeedMs);
  return {
    distanceM,
    verticalM: a.verticalM + b.verticalM,
    maxSpeedMs,
    avgSpeedMs: averageSpeed(distanceM, movingS, maxSpeedMs),
    movingS,
    turnCount: a.turnCount + b.turnCount,
    measured: {
      speed: a.measured.speed || b.measured.speed,
      vertical: a.measured.vertical || b.measured.vertical,
      turns: a.measured.turns || b.measured.turns,
    },
  };
}

/** `Object.assign`, spelt out: this runs twice a second, and without a JIT that costs five times as much. */
export function withSums<Head extends object>(head: Head, figures: Figures, scoring: Scoring) {
  const all = head as Head & Figures & Scoring;
  all.distanceM = figures.distanceM;
  all.verticalM = figures.verticalM;
  all.maxSpeedMs = figures.maxSpeedMs;
  all.avgSpeedMs = figures.avgSpeedMs;
  all.movingS = figures.movingS;
  all.turnCount = figures.turnCount;
  all.measured = figures.measured;
  all.score = scoring.score;
  all.subscores = scoring.subscores;
  all.scoreVersion = scoring.scoreVersion;
  all.style = scoring.style;
  return all;
}
