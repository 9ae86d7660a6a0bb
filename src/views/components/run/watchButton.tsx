import { useTranslation } from 'react-i18next';

import { useRecording } from '~/hooks/useRecording';
import { useLiveStore } from '~/store/live';

import { Button } from '../button';

/** Switches on fall detection without a run, unless it is on already. */
export function WatchButton() {
  const { t } = useTranslation();
  const { watch } = useRecording();
  const idle = useLiveStore(state => state.status === 'idle');
  if (!idle) return null;

  return (
    <Button
      kind="outline"
      icon="shield-checkmark-outline"
      label={t('home.watchOnly')}
      onPress={watch}
    />
  );
}
