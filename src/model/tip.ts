import type { Language } from './settings';

/** The ladder, from the bottom. */
export const STAGES = ['snowplough', 'ploughParallel', 'parallel', 'carving'] as const;
export type Stage = (typeof STAGES)[number];

export type Level = 'basic' | 'advanced';
export type Wording = Record<Language, string>;

export interface CoachTip {
  id: string;
  trigger: string;
  level: Level;
  /** The lowest stage at which a skier can use it. By default, any. */
  from?: Stage;
  text: Wording;
}
