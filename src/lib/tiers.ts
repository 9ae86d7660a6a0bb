// Everything that differs between the free tier and Pro. Fall detection does not.
import type { SubscoreName } from '~/model/run';
import type { Level } from '~/model/tip';

export const FREE_RUNS_PER_DAY = 3;

export function runsLeft(pro: boolean, runsToday: number): number {
  return pro ? Infinity : Math.max(0, FREE_RUNS_PER_DAY - runsToday);
}

export function showsSubscore(pro: boolean, name: 'score' | SubscoreName): boolean {
  return pro || name === 'score' || name === 'edgeControl' || name === 'turnQuality';
}

/** Rhythm enters the score, and a score must not fall for a reason that the skier cannot see. */
export function allowsMusicLink(pro: boolean): boolean {
  return showsSubscore(pro, 'rhythm');
}

/** For tips and drills. */
export function gives(pro: boolean, { level }: { level: Level }): boolean {
  return pro || level === 'basic';
}

export function allowsExport(pro: boolean, what: { json: boolean; allRuns: boolean }): boolean {
  return pro || !(what.json || what.allRuns);
}
