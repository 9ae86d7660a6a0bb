import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SceneProps } from '~/hooks/useRouter';
import { MAX_BPM, MIN_BPM, parseBpm, TapTempo } from '~/lib/rhythm/tapTempo';
import { changeSettings, useSettingsStore } from '~/store/settings';
import { SIZES } from '~/util/theme';
import { Button } from '~/views/components/button';
import { Field } from '~/views/components/field';
import { Page } from '~/views/components/page';
import { AppText } from '~/views/components/text';

export function TempoScene({ navigation }: SceneProps<'Tempo'>) {
  const { t } = useTranslation();
  const [taps] = useState(() => new TapTempo());
  const [typed, setTyped] = useState(String(useSettingsStore(state => state.musicBpm) ?? ''));
  const [refused, setRefused] = useState(false);
  const musicBpm = parseBpm(typed);

  const tap = () => setTyped(String(taps.tap(Date.now()) ?? typed));
  const save = () => {
    if (musicBpm === null) return setRefused(true);
    changeSettings({ musicBpm });
    navigation.goBack();
  };

  return (
    <Page>
      <Field
        label={t('tempo.label')}
        inputMode="numeric"
        value={typed}
        error={
          refused && musicBpm === null
            ? t('tempo.invalid', { min: MIN_BPM, max: MAX_BPM })
            : undefined
        }
        onChangeText={setTyped}
        onSubmitEditing={save}
      />
      <Button
        huge
        kind="outline"
        icon="musical-notes"
        label={t('tempo.tap')}
        onPress={tap}
        style={{ minHeight: SIZES.start }}
      />
      <Button label={t('common.save')} onPress={save} />
      <AppText color="muted">{t('tempo.how')}</AppText>
    </Page>
  );
}
