import { useTranslation } from 'react-i18next';

import { useOfferPro, usePro } from '~/hooks/usePro';
import { useRouter } from '~/hooks/useRouter';
import { allowsMusicLink } from '~/lib/tiers';
import { changeSettings, useSettingsStore } from '~/store/settings';
import { CheckItem } from '~/views/components/list/check';
import { LinkItem } from '~/views/components/list/link';

export function MusicRows() {
  const { t } = useTranslation();
  const router = useRouter();
  const offerPro = useOfferPro();
  const allowed = allowsMusicLink(usePro());
  const on = useSettingsStore(state => state.musicLinkEnabled) && allowed;
  const bpm = useSettingsStore(state => state.musicBpm);
  const toggle = () => {
    changeSettings({ musicLinkEnabled: !on });
    if (!on && bpm === null) router.navigate('Tempo');
  };

  return (
    <>
      <CheckItem
        checked={on}
        lead="musical-notes-outline"
        title={allowed ? t('settings.music') : t('files.proFormat', { name: t('settings.music') })}
        detail={t('settings.musicHint')}
        onPress={allowed ? toggle : () => offerPro('general', toggle)}
      />
      {on && (
        <LinkItem
          lead="pulse-outline"
          title={t('screens.Tempo')}
          detail={bpm === null ? t('tempo.unset') : t('tempo.bpm', { bpm })}
          onPress={() => router.navigate('Tempo')}
        />
      )}
    </>
  );
}
