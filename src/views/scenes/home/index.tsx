import { useTranslation } from 'react-i18next';

import { useRouter } from '~/hooks/useRouter';
import { useSettingsStore } from '~/store/settings';
import { Button } from '~/views/components/button';
import { Page } from '~/views/components/page';
import { Starter } from '~/views/components/run/starter';
import { WatchButton } from '~/views/components/run/watchButton';
import { VoiceBanner } from '~/views/components/voiceBanner';

import { Allowance } from './allowance';
import { Outlook } from './outlook';

export function HomeScene() {
  const { t } = useTranslation();
  const router = useRouter();
  const sessionId = useSettingsStore(state => state.openSessionId);

  return (
    <Page tight>
      <Allowance />
      <Starter sessionId={null} />
      <Outlook />
      <Button
        kind="outline"
        icon="people-outline"
        label={t(sessionId ? 'home.continueSession' : 'screens.Session')}
        onPress={() =>
          sessionId ? router.navigate('Session', { sessionId }) : router.navigate('NewSession')
        }
      />
      <WatchButton />
      <VoiceBanner />
    </Page>
  );
}
