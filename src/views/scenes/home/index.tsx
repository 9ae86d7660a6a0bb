import { useTranslation } from 'react-i18next';

import { useRecording } from '~/hooks/useRecording';
import { useRouter } from '~/hooks/useRouter';
import { useLiveStore } from '~/store/live';
import { useSettingsStore } from '~/store/settings';
import { Button } from '~/views/components/button';
import { Page } from '~/views/components/page';
import { Starter } from '~/views/components/run/starter';
import { VoiceBanner } from '~/views/components/voiceBanner';

import { Today } from './today';

export function HomeScene() {
  const { t } = useTranslation();
  const router = useRouter();
  const { watch } = useRecording();
  const idle = useLiveStore(state => state.status === 'idle');
  const sessionId = useSettingsStore(state => state.openSessionId);

  return (
    <Page>
      <Today />
      <Starter sessionId={null} />
      <Button
        kind="outline"
        icon="people-outline"
        label={t(sessionId ? 'home.continueSession' : 'screens.Session')}
        onPress={() =>
          sessionId ? router.navigate('Session', { sessionId }) : router.navigate('NewSession')
        }
      />
      {idle && (
        <Button
          kind="outline"
          icon="shield-checkmark-outline"
          label={t('home.watchOnly')}
          onPress={watch}
        />
      )}
      <VoiceBanner />
    </Page>
  );
}
