import { useTranslation } from 'react-i18next';

import { useCoachText } from '~/hooks/useCoachText';
import { useLearner } from '~/hooks/useLearner';

import { Remark } from './remark';

/** The one thing to work on, as every screen names it. The owner's leads to the coach. */
export function FocusRow({ sessionId, tight }: { sessionId: string | null; tight?: boolean }) {
  const { t } = useTranslation();
  const text = useCoachText();
  const learner = useLearner(sessionId);
  const shared = { icon: 'flag', testID: 'focus', linked: sessionId === null, tight } as const;
  if (learner?.focus) {
    const { focus } = learner;
    return (
      <Remark
        {...shared}
        lead={t('coach.named', { name: text.name(focus) })}
        detail={text.standing(focus)}
      />
    );
  }
  if (!learner) return null;
  const detail = t(learner.recent.length > 0 ? 'coach.nothingToMend' : 'coach.noFocus');
  return <Remark {...shared} lead={t('screens.Coach')} detail={detail} />;
}
