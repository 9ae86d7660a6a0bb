import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '~/hooks/useFormat';
import { useStored } from '~/hooks/useStored';
import { standingOn } from '~/lib/days/findings';
import { type FullDescent, refOf } from '~/lib/days/descents';
import { isOwn } from '~/lib/days/totals';

/** The piste of one of the owner's descents, read once it is `due`, and what to say of it. */
export function usePiste(detail: FullDescent, due: boolean) {
  const { t } = useTranslation();
  const format = useFormat();
  const { data } = useStored(
    useCallback(
      async archive => (due && isOwn(detail.run) ? archive.piste(refOf(detail)) : null),
      [detail, due],
    ),
  );
  // Until the next descent's piste is read, the last one's may not hold it.
  const standing = data && standingOn(data.visits, refOf(detail));
  if (!standing) return null;

  const { own, nth, rival, best } = standing;
  const time = t('piste.nth', { count: nth, ordinal: true });
  const words = {
    icon: best ? ('trophy' as const) : ('repeat' as const),
    lead: best ? t('piste.best', { time }) : time,
    detail: rival
      ? t(best ? 'piste.nextBest' : 'piste.rival', {
          score: rival.score,
          day: format.day(rival.day),
        })
      : undefined,
  };
  return { ...data, own, words: data.visits.length > 1 ? words : null };
}

export type Piste = NonNullable<ReturnType<typeof usePiste>>;
