import { useTranslation } from 'react-i18next';

import { useCoachText } from '~/hooks/useCoachText';
import { useLearner } from '~/hooks/useLearner';
import { useRouter } from '~/hooks/useRouter';
import type { Learner } from '~/lib/coaching/learner';

import { Remark, type RemarkProps } from './remark';

const LOOK = { icon: 'flag', testID: 'focus' } as const;

/** Opens the coach's screen, which is the owner's alone. */
export function useCoachLink(sessionId: string | null) {
  const router = useRouter();
  return sessionId === null ? () => router.navigate('Coach') : undefined;
}

type Props = { focus: NonNullable<Learner['focus']> } & Pick<RemarkProps, 'tight' | 'onPress'>;

/** The one thing to work on, as every screen names it. */
export function Focus({ focus, ...rest }: Props) {
  const { t } = useTranslation();
  const text = useCoachText();
  return (
    <Remark
      {...LOOK}
      {...rest}
      lead={t('coach.named', { name: text.name(focus) })}
      detail={text.standing(focus)}
    />
  );
}

/** The focus of the owner, or of a lesson's pupil. Only the owner is told how to get one. */
export function FocusRow({ sessionId, tight }: { sessionId: string | null; tight?: boolean }) {
  const { t } = useTranslation();
  const learner = useLearner(sessionId);
  const shared = { onPress: useCoachLink(sessionId), tight };
  if (learner?.focus) return <Focus focus={learner.focus} {...shared} />;
  if (!learner || sessionId !== null) return null;
  const detail = t(learner.recent.length > 0 ? 'coach.nothingToMend' : 'coach.noFocus');
  return <Remark {...LOOK} {...shared} lead={t('screens.Coach')} detail={detail} />;
}
