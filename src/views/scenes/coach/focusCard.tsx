import { useTranslation } from 'react-i18next';

import { useCoachText } from '~/hooks/useCoachText';
import { usePro } from '~/hooks/usePro';
import { useRouter } from '~/hooks/useRouter';
import { drillForFocus } from '~/lib/coaching/drills';
import { stageOf } from '~/lib/coaching/learner';
import { tipsFor } from '~/lib/coaching/tips';
import { dotted } from '~/lib/text/format';
import { coaching } from '~/services';
import { useCoachingStore } from '~/store/coaching';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { Inset } from '~/views/components/page/inset';
import { Column } from '~/views/components/stack';
import { AppText } from '~/views/components/text';

export function FocusCard() {
  const { t } = useTranslation();
  const text = useCoachText();
  const router = useRouter();
  const pro = usePro();
  const learner = useCoachingStore(state => state.owner);
  const { focus } = learner;
  if (!focus) {
    return (
      <Inset>
        <Card title={t('coach.focus')}>
          <AppText>
            {t(learner.recent.length > 0 ? 'coach.nothingToMend' : 'coach.noFocus')}
          </AppText>
        </Card>
      </Inset>
    );
  }

  const stage = stageOf(learner) ?? 'snowplough';
  const [tip] = tipsFor(focus.fault, stage, pro);
  const drill = drillForFocus(learner, pro);
  return (
    <Inset>
      <Card testID="focus-card">
        <Column gap="xs">
          <AppText size="small" weight="bold" color="accent">
            {dotted([
              t('coach.focus'),
              focus.descents > 0 && t('coach.held', { count: focus.descents }),
            ])}
          </AppText>
          <AppText role="heading" size="title" weight="bold" maxScale={1.3}>
            {text.name(focus)}
          </AppText>
          <AppText weight="bold" color="muted">
            {text.standing(focus)}
          </AppText>
        </Column>
        {tip && <AppText>{tip.text[text.language]}</AppText>}
        {drill && (
          <Button
            icon="school"
            label={t('drill.named', { name: drill.name[text.language] })}
            onPress={() => router.navigate('Drill', { drillId: drill.id })}
          />
        )}
        <Button kind="outline" label={t('coach.skip')} onPress={() => coaching.owner.skipFocus()} />
      </Card>
    </Inset>
  );
}
