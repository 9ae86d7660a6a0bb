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
  /** `null` after a first tap, and `undefined` before any. */
  const [tapped, setTapped] = useState<number | null>();
  const musicBpm = parseBpm(typed);

  const tap = () => {
    const bpm = taps.tap(Date.now());
    setTapped(bpm);
    if (bpm !== null) setTyped(String(bpm));
  };
  const type = (text: string) => {
    setTapped(undefined);
    setTyped(text);
  };
  // A number that is too low may be one that is still being typed.
  const wrong = musicBpm === null && (refused || Boolean(tapped) || parseInt(typed) > MAX_BPM);
  const save = () => {
    if (musicBpm === null) return setRefused(true);
    changeSettings({ musicBpm });
    navigation.goBack();
  };

  return (
    <Page>
      <Button
        huge
        kind="outline"
        icon="musical-notes"
        label={
          tapped === undefined
            ? t('tempo.tap')
            : tapped === null
              ? t('tempo.again')
              : t('tempo.bpm', { bpm: tapped })
        }
        onPress={tap}
        style={{ minHeight: SIZES.start }}
      />
      <Field
        label={t('tempo.label')}
        inputMode="numeric"
        value={typed}
        error={wrong ? t('tempo.invalid', { min: MIN_BPM, max: MAX_BPM }) : undefined}
        onChangeText={type}
        onSubmitEditing={save}
      />
      <Button label={t('common.save')} onPress={save} />
      <AppText color="muted">{t('tempo.how')}</AppText>
    </Page>
  );
}
