import type { Run } from '~/model/run';
import type { CoachTip } from '~/model/tip';

export function nextFocus(_run: Run, _pro: boolean): CoachTip | null {
  return null;
}
