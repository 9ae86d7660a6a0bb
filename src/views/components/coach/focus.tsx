import { useTranslation } from 'react-i18next';

import { useCoachText } from '~/hooks/useCoachText';
import { useLearner } from '~/hooks/useLearner';
import { useRouter } from '~/hooks/useRouter';

import { Remark } from './remark';

/** Opens the coach's screen, which is the owner's alone. */
export function useCoachLink(sessionId: string | null) {
  const router = useRouter();
  return sessionId === null ? () => router.navigate('Coach') : undefined;
}

/** The one thing to work on, as every screen names it. */
export function FocusRow({ sessionId, tight }: { sessionId: string | null; tight?: boolean }) {
  const { t } = useTranslation();
  const text = useCoachText();
  const learner = useLearner(sessionId);
  const onPress = useCoachLink(sessionId);
  const shared = { icon: 'flag', testID: 'focus', onPress, tight } as const;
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
