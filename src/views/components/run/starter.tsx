import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecording } from '~/hooks/useRecording';
import { useRouter } from '~/hooks/useRouter';
import { useLiveStore } from '~/store/live';
import { SIZES } from '~/util/theme';

import { Button } from '../button';
import { Slope } from '../slope';
import { Toggle } from '../toggle';

const MODES = ['outdoor', 'indoor'] as const;

/** The Outdoor and Indoor toggle with Start Run, or the way back to a recording under way. */
export function Starter({ sessionId }: { sessionId: string | null }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { start } = useRecording();
  const recording = useLiveStore(
    ({ status, plan }) =>
      status === 'recording' && (sessionId === null || plan?.sessionId === sessionId),
  );
  const [mode, setMode] = useState<(typeof MODES)[number]>('outdoor');
  const big = {
    huge: true,
    backdrop: <Slope />,
    style: {
      flexGrow: 1,
      minHeight: SIZES.start,
      maxHeight: 2.5 * SIZES.start,
      borderWidth: 0,
      overflow: 'hidden' as const,
    },
  };

  if (recording)
    return (
      <Button
        {...big}
        icon="pulse"
        label={t('home.backToRun')}
        onPress={() => router.navigate('Live')}
      />
    );
  return (
    <>
      <Toggle
        label={t('home.mode')}
        options={MODES}
        chosen={mode}
        nameOf={name => t(`mode.${name}`)}
        onChoose={setMode}
      />
      <Button
        {...big}
        icon="play"
        label={t('home.start')}
        onPress={() =>
          mode === 'indoor'
            ? router.navigate('IndoorSetup', { sessionId })
            : start({ facility: null, sessionId })
        }
      />
    </>
  );
}
