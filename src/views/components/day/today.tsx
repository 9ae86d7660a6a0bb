import { useIsFocused } from '@react-navigation/native';
import { max } from 'd3-array';
import { useTranslation } from 'react-i18next';

import { NO_FIGURES, sumOf } from '~/engine/run/sums';
import { useDayTotals } from '~/hooks/useDayTotals';
import { useFormat } from '~/hooks/useFormat';
import { useRouter } from '~/hooks/useRouter';
import { useToday } from '~/hooks/useToday';
import { IDLE, type LiveState } from '~/lib/live/state';
import { dotted } from '~/lib/text/format';
import { known } from '~/model/run';
import { useLiveStore } from '~/store/live';

import { Remark } from '../coach/remark';

/** A lap or a lesson's descent is stored as it ends. A day's run is open for hours. */
export const isOpenDay = ({ status, plan }: LiveState) =>
  status === 'recording' && !plan?.facility && !plan?.sessionId;

/** The day's stored runs, and the one that is being recorded. */
export function Today() {
  const { t } = useTranslation();
  const format = useFormat();
  const router = useRouter();
  const day = useToday();
  const focused = useIsFocused();
  const stored = useDayTotals(day);
  const live = useLiveStore(state => (focused && isOpenDay(state) ? state : IDLE));

  const count = (stored?.descentCount ?? 0) + live.descentCount;
  const { verticalM } = known(sumOf(stored ?? NO_FIGURES, live.totals));
  const best = max([stored?.records.score?.value, live.bestScore], score => score);
  const figures = [
    t('descent.count', { count }),
    verticalM !== null && format.drop(verticalM),
    best !== undefined && t('home.best', { score: best }),
  ];

  return (
    <Remark
      testID="today"
      icon="sunny"
      lead={t('home.today')}
      detail={count > 0 ? dotted(figures) : stored === undefined ? undefined : t('home.nothingYet')}
      onPress={stored ? () => router.push('Day', { day }) : undefined}
    />
  );
}
