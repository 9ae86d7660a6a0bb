import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';

import { attempt } from './attempt';

/** Heavy enough to feel through a glove. */
export function tapFeedback(): void {
  void attempt(() => impactAsync(ImpactFeedbackStyle.Heavy));
}
