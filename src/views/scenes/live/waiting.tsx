import { useTranslation } from 'react-i18next';

import { useLiveStore } from '~/store/live';
import { useRunsStore } from '~/store/runs';
import { Card } from '~/views/components/card';
import { Icon, type IconName } from '~/views/components/icon';
import { Line } from '~/views/components/stack';
import { AppText } from '~/views/components/text';

import { LastRun } from './lastRun';

/** Live Run between one run and the next. */
export function Waiting() {
  const { t } = useTranslation();
  const kept = useRunsStore(state => state.lastRecordedId !== null);
  const saveFailed = useLiveStore(state => state.saveFailed);

  return (
    <>
      <Card>
        {kept && !saveFailed && <Fact icon="checkmark-circle" text={t('live.waiting.saved')} />}
        <Fact icon="play-circle" text={t('live.waiting.next')} />
      </Card>
      <LastRun />
    </>
  );
}

function Fact({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Line gap="m">
      <Icon name={icon} />
      <AppText maxScale={1.2}>{text}</AppText>
    </Line>
  );
}
