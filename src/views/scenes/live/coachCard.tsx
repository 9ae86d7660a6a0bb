import { useTranslation } from 'react-i18next';

import { useCoachText } from '~/hooks/useCoachText';
import { useLearner } from '~/hooks/useLearner';
import { findDrill } from '~/lib/coaching/drills';
import { useCoachingStore } from '~/store/coaching';
import { useLiveStore } from '~/store/live';
import { SPACE } from '~/util/theme';
import { Card } from '~/views/components/card';
import { FocusRow, useCoachLink } from '~/views/components/coach/focus';
import { Remark, type RemarkProps } from '~/views/components/coach/remark';

/** The tip or debrief while it holds, and else the drill or the focus. */
export function CoachCard() {
  const { t } = useTranslation();
  const text = useCoachText();
  const sessionId = useLiveStore(state => state.plan?.sessionId ?? null);
  const remark = useCoachingStore(state => state.remark);
  const attempt = useCoachingStore(state => state.attempt);
  const learner = useLearner(sessionId);
  const openCoach = useCoachLink(sessionId);
  const drill = findDrill(learner?.drillId ?? null);

  let said: RemarkProps | null = null;
  if (remark && 'tip' in remark) {
    said = { testID: 'tip', icon: 'chatbubble-ellipses', lead: remark.tip.text[text.language] };
  } else if (remark) {
    const [lead, detail] = text.debrief(remark.debrief);
    said = { testID: 'debrief', icon: 'clipboard', lead, detail };
  } else if (drill) {
    const lead = t('drill.named', { name: drill.name[text.language] });
    const detail = attempt?.drill === drill ? text.tally(attempt) : t('drill.waiting');
    said = { testID: 'drill', icon: 'school', lead, detail };
  }
  if (!said && sessionId && !learner?.focus) return null;

  return (
    <Card style={{ paddingVertical: SPACE.xs, paddingHorizontal: SPACE.s }}>
      {said ? (
        <Remark tight onPress={openCoach} {...said} />
      ) : (
        <FocusRow tight sessionId={sessionId} />
      )}
    </Card>
  );
}
