import { useTranslation } from 'react-i18next';

import { useFormat } from '~/hooks/useFormat';
import { facilityName } from '~/lib/text/place';
import type { Facility } from '~/model/facility';
import { useLiveStore } from '~/store/live';
import { AppText } from '~/views/components/text';

import { Hero, HeroCard } from './hero';
import { useRoom } from './useRoom';

export function LapCard({ facility }: { facility: Facility }) {
  const { t } = useTranslation();
  const format = useFormat();
  const room = useRoom();
  const runCount = useLiveStore(state => state.runCount);

  return (
    <HeroCard>
      <AppText weight="bold" centered>
        {facilityName(facility, t, format)}
      </AppText>
      <Hero label={t('live.runs')} value={format.number(runCount)} small={!room} />
    </HeroCard>
  );
}
