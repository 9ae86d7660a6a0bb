import { useTranslation } from 'react-i18next';

import { useRouter } from '~/hooks/useRouter';
import { useLiveStore } from '~/store/live';
import { useRunsStore } from '~/store/runs';
import { Button } from '~/views/components/button';
import { Empty } from '~/views/components/page/empty';

/** Live Run while it only watches for falls, or after that has ended too. */
export function NotRecording() {
  const { t } = useTranslation();
  const router = useRouter();
  const watching = useLiveStore(state => state.status === 'watching');
  const runId = useRunsStore(state => state.lastRecordedId);

  return (
    <Empty
      icon={watching ? 'shield-checkmark' : 'moon-outline'}
      text={t(watching ? 'live.watching' : 'live.idle')}
    >
      {runId && (
        <Button
          kind="outline"
          label={t('live.lastRun')}
          onPress={() => router.navigate('Summary', { runId })}
        />
      )}
    </Empty>
  );
}
