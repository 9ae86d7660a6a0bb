import { useTranslation } from 'react-i18next';

import { useCoachText } from '~/hooks/useCoachText';
import { useOfferPro, usePro } from '~/hooks/usePro';
import type { SceneProps } from '~/hooks/useRouter';
import { findDrill } from '~/lib/coaching/drills';
import { gives } from '~/lib/tiers';
import { coaching } from '~/services';
import { useCoachingStore } from '~/store/coaching';
import { useLiveStore } from '~/store/live';
import { showNotice } from '~/store/notice';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { Page } from '~/views/components/page';
import { Column } from '~/views/components/stack';
import { AppText } from '~/views/components/text';

import { Picture } from './picture';

export function DrillScene({ route, navigation }: SceneProps<'Drill'>) {
  const { t } = useTranslation();
  const text = useCoachText();
  const offerPro = useOfferPro();
  const drill = findDrill(route.params.drillId)!;
  const open = gives(usePro(), drill);
  const running = useCoachingStore(state => state.owner.drillId === drill.id);
  const { language } = text;

  // Nothing is judged until a run is being recorded, so the next step is Start.
  const begin = () => {
    coaching.owner.chooseDrill(drill.id);
    const recording = useLiveStore.getState().status === 'recording';
    if (recording) navigation.navigate('Live', undefined, { pop: true });
    else navigation.popTo('Tabs', { screen: 'Home' });
    showNotice({ tone: 'info', text: t(recording ? 'drill.sound' : 'drill.startRun') });
  };

  const facts = {
    where: t(`drill.terrain.${drill.terrain}`),
    how: open && drill.how[language],
    mark: `${text.passMark(drill)} ${t('drill.sound')}`,
  };

  const footer = running ? (
    <Button
      kind="outline"
      label={t('drill.end')}
      onPress={() => coaching.owner.chooseDrill(null)}
    />
  ) : open ? (
    <Button huge label={t('drill.start')} onPress={begin} />
  ) : (
    <Button icon="lock-closed" label={t('drill.unlock')} onPress={() => offerPro('general')} />
  );

  return (
    <Page footer={footer}>
      <Card title={drill.name[language]}>
        <AppText color="muted">{drill.purpose[language]}</AppText>
        <Picture drawing={drill.drawing} label={t('drill.picture')} />
        {(['how', 'where', 'mark'] as const).map(
          name =>
            facts[name] && (
              <Column key={name} accessible>
                <AppText size="small" weight="bold" color="accent">
                  {t(`drill.${name}`)}
                </AppText>
                <AppText>{facts[name]}</AppText>
              </Column>
            ),
        )}
      </Card>
    </Page>
  );
}
