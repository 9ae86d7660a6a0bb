import { useTranslation } from 'react-i18next';

import { useCoachText } from '~/hooks/useCoachText';
import { usePro } from '~/hooks/usePro';
import { useRouter } from '~/hooks/useRouter';
import { drillForFocus, findDrill } from '~/lib/coaching/drills';
import { useCoachingStore } from '~/store/coaching';
import { FocusRow } from '~/views/components/coach/focus';
import { Remark, RemarkCard } from '~/views/components/coach/remark';
import { Today } from '~/views/components/day/today';
import { SeasonLine } from '~/views/components/season/line';

/** Today so far, what to work on, and the season. */
export function Outlook() {
  return (
    <RemarkCard>
      <Today />
      <FocusRow sessionId={null} />
      <DrillLine />
      <SeasonLine />
    </RemarkCard>
  );
}

/** The drill under way, or else the one for the focus. */
function DrillLine() {
  const { t } = useTranslation();
  const { language } = useCoachText();
  const router = useRouter();
  const pro = usePro();
  const drill = useCoachingStore(
    ({ owner }) => findDrill(owner.drillId) ?? drillForFocus(owner, pro),
  );
  const chosen = useCoachingStore(({ owner }) => owner.drillId !== null);
  if (!drill) return null;

  return (
    <Remark
      testID="home-drill"
      icon="school"
      lead={t('drill.named', { name: drill.name[language] })}
      detail={chosen ? t('drill.waiting') : undefined}
      onPress={() => router.navigate('Drill', { drillId: drill.id })}
    />
  );
}
