import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { speaker } from '~/lib/device/speaker';
import { useCoachingStore } from '~/store/coaching';
import { useSettingsStore } from '~/store/settings';

import { Banner } from '../banner';

/** Prompts to install the offline voice while tips are on and it is missing. */
export function VoiceBanner() {
  const { t } = useTranslation();
  const missing = useCoachingStore(state => state.voiceMissing);
  const wanted = useSettingsStore(state => state.verbosity !== 'off');
  const [byHand, setByHand] = useState(false);
  if (!missing || !wanted) return null;

  const install = {
    label: t('voice.install'),
    onPress: async () => setByHand(!(await speaker.openInstaller())),
  };
  return (
    <Banner
      icon="volume-mute-outline"
      text={t(byHand ? 'voice.directions' : 'voice.missing')}
      action={byHand ? undefined : install}
    />
  );
}
