import { useTranslation } from 'react-i18next';

import { useFormat } from '~/hooks/useFormat';
import { facilityName } from '~/lib/text/place';
import type { Facility } from '~/model/facility';
import { useLiveStore } from '~/store/live';
import { AppText } from '~/views/components/text';

import { Hero, HeroCard } from './hero';

export function LapCard({ facility }: { facility: Facility }) {
  const { t } = useTranslation();
  const format = useFormat();
  const runCount = useLiveStore(state => state.runCount);

  return (
    <HeroCard>
      {room => (
        <>
          {room !== 'row' && (
            <AppText weight="bold" maxScale={1.2} centered>
              {facilityName(facility, t, format)}
            </AppText>
          )}
          <Hero label={t('hall.lapCount')} value={format.number(runCount)} small={room === 'row'} />
        </>
      )}
    </HeroCard>
  );
}
