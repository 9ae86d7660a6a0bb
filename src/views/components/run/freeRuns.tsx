import { useTranslation } from 'react-i18next';

import { useOfferPro, usePro } from '~/hooks/usePro';
import { useRunsToday } from '~/hooks/useRunsToday';
import { FREE_RUNS_PER_DAY, runsLeft } from '~/lib/tiers';

import { Banner } from '../banner';
import { IconButton } from '../button/iconButton';

/** Tells a free user, before Start, that here every descent is a run. */
export function FreeRuns({ each }: { each: 'lap' | 'descent' }) {
  const { t } = useTranslation();
  const offerPro = useOfferPro();
  const used = useRunsToday();
  const left = runsLeft(usePro(), used ?? 0);
  if (left === Infinity) return null;

  return (
    <Banner
      tight
      text={t(`pro.each.${each}`, { runs: FREE_RUNS_PER_DAY })}
      detail={used === undefined ? undefined : t('pro.left', { count: left })}
      trail={
        <IconButton icon="star-outline" label={t('pro.get')} onPress={() => offerPro('general')} />
      }
    />
  );
}
