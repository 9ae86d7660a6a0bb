import { useTranslation } from 'react-i18next';

import { usePro } from '~/hooks/usePro';
import { useRunsToday } from '~/hooks/useRunsToday';
import { FREE_RUNS_PER_DAY, runsLeft } from '~/lib/tiers';

import { Icon } from '../icon';
import { Line } from '../stack';
import { AppText } from '../text';

/** Tells a free user, beside Start, that here every descent is a run. */
export function FreeRuns({ each }: { each: 'lap' | 'descent' }) {
  const { t } = useTranslation();
  const used = useRunsToday();
  const left = runsLeft(usePro(), used ?? 0);
  if (left === Infinity || used === undefined) return null;

  return (
    <Line>
      <Icon name="information-circle-outline" />
      <AppText size="small" maxScale={1.1}>
        {`${t(`pro.each.${each}`, { runs: FREE_RUNS_PER_DAY })} ${t('pro.left', { count: left })}`}
      </AppText>
    </Line>
  );
}
