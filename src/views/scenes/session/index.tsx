import { useTranslation } from 'react-i18next';

import { useFormat } from '~/hooks/useFormat';
import type { SceneProps } from '~/hooks/useRouter';
import { useSession } from '~/hooks/useSession';
import { changeSettings, useSettingsStore } from '~/store/settings';
import { deviceOffsetMin, localDay } from '~/util/time';
import { Button } from '~/views/components/button';
import { ListItem } from '~/views/components/list/item';
import { SectionTitle } from '~/views/components/list/sectionTitle';
import { Page } from '~/views/components/page';
import { Inset } from '~/views/components/page/inset';
import { Pending } from '~/views/components/page/pending';
import { RunRow } from '~/views/components/run/row';
import { Starter } from '~/views/components/run/starter';

export function SessionScene({ route, navigation }: SceneProps<'Session'>) {
  const { sessionId } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const { data, failed } = useSession(sessionId);
  const open = useSettingsStore(state => state.openSessionId === sessionId);

  const end = () => {
    changeSettings({ openSessionId: null });
    navigation.goBack();
  };
  const footer = open && <Button kind="outline" label={t('session.end')} onPress={end} />;

  if (!data) {
    return (
      <Page rows footer={footer}>
        <Pending failed={failed || data === null} />
      </Page>
    );
  }
  const { session, runs } = data;
  const utcOffsetMin = runs[0]?.utcOffsetMin ?? deviceOffsetMin(session.startedAt);
  return (
    <Page rows footer={footer}>
      <ListItem
        lead="person-outline"
        title={session.pupilLabel ?? t('session.noLabel')}
        detail={format.day(localDay(session.startedAt, utcOffsetMin))}
      />
      <Inset>
        <Starter sessionId={sessionId} />
        <Button
          kind="outline"
          icon="git-compare-outline"
          label={t('session.compare')}
          onPress={() => navigation.navigate('Comparison', { sessionId })}
        />
      </Inset>
      <SectionTitle title={t('session.runs', { count: runs.length })} />
      {runs.map(run => (
        <RunRow key={run.id} run={run} />
      ))}
    </Page>
  );
}
