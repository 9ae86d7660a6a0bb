import { useTranslation } from 'react-i18next';

import { blindnessOf } from '~/model/live';
import { useLiveStore } from '~/store/live';
import { Empty } from '~/views/components/page/empty';

import { LastRun } from './lastRun';

/** Live Run while it only watches for falls, or after that has ended too. */
export function NotRecording() {
  const { t } = useTranslation();
  const watching = useLiveStore(state => state.status === 'watching');
  const blind = useLiveStore(state => blindnessOf(state.fallWatch) !== null);

  return (
    <>
      {!blind && (
        <Empty
          icon={watching ? 'shield-checkmark' : 'moon-outline'}
          text={t(watching ? 'live.watching' : 'live.idle')}
        />
      )}
      <LastRun />
    </>
  );
}
