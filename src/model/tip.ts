import type { Language } from './settings';

export interface CoachTip {
  id: string;
  trigger: string;
  level: 'basic' | 'advanced';
  text: Record<Language, string>;
}
