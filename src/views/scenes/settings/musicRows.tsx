import { useTranslation } from 'react-i18next';

import { useRouter } from '~/hooks/useRouter';
import { changeSettings, useSettingsStore } from '~/store/settings';
import { CheckItem } from '~/views/components/list/check';
import { LinkItem } from '~/views/components/list/link';

export function MusicRows() {
  const { t } = useTranslation();
  const router = useRouter();
  const on = useSettingsStore(state => state.musicLinkEnabled);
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
        title={t('settings.music')}
        detail={t('settings.musicHint')}
        onPress={toggle}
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
