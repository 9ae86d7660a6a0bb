import { useTranslation } from 'react-i18next';

import { useCoachText } from '~/hooks/useCoachText';
import { usePro } from '~/hooks/usePro';
import { useRouter } from '~/hooks/useRouter';
import { drillForFocus, findDrill } from '~/lib/coaching/drills';
import { useCoachingStore } from '~/store/coaching';
import { SPACE } from '~/util/theme';
import { Card } from '~/views/components/card';
import { FocusRow } from '~/views/components/coach/focus';
import { Remark } from '~/views/components/coach/remark';
import { SeasonLine } from '~/views/components/season/line';

import { Today } from './today';

/** Today so far, what to work on, and the season. */
export function Outlook() {
  return (
    <Card style={{ gap: SPACE.s, paddingVertical: SPACE.s }}>
      <Today />
      <FocusRow sessionId={null} />
      <DrillLine />
      <SeasonLine />
    </Card>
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
  if (!drill) return null;

  return (
    <Remark
      testID="home-drill"
      icon="school"
      lead={t('drill.named', { name: drill.name[language] })}
      onPress={() => router.navigate('Drill', { drillId: drill.id })}
    />
  );
}
