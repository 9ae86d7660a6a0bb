import { useTranslation } from 'react-i18next';

import { useFormat } from '~/hooks/useFormat';
import type { LiveState } from '~/lib/recorder/types';
import { useLiveStore } from '~/store/live';
import { Figure, FigureRow } from '~/views/components/figure';

import { Hero, HeroCard } from './hero';
import { Sparkline } from './sparkline';

/** A max stays marked as new for this many seconds. */
const NEW_MAX_S = 5;

const hasSpeed = (state: LiveState) => state.speedMs !== null || state.maxSpeedMs > 0;

function isNewMax({ maxSpeedMs, recentSpeeds }: LiveState): boolean {
  const setAt = recentSpeeds.findIndex(speed => speed !== null && speed >= maxSpeedMs);
  return maxSpeedMs > 0 && setAt >= recentSpeeds.length - NEW_MAX_S && setAt >= 0;
}

// Each figure selects its own text, so a fix renders only those whose digits changed.
export function SpeedCard() {
  return (
    <HeroCard>
      <CurrentSpeed />
      <Sparkline />
      <FigureRow>
        <MaxSpeed />
        <AverageSpeed />
      </FigureRow>
    </HeroCard>
  );
}

function CurrentSpeed() {
  const { t } = useTranslation();
  const format = useFormat();
  const value = useLiveStore(state => format.speedFigure(state.speedMs));

  return <Hero label={t('live.speed')} value={value} unit={format.speedUnit} />;
}

function MaxSpeed() {
  const { t } = useTranslation();
  const format = useFormat();
  const value = useLiveStore(state =>
    format.speedFigure(hasSpeed(state) ? state.maxSpeedMs : null),
  );
  const isNew = useLiveStore(isNewMax);

  return (
    <Figure
      large
      label={t(isNew ? 'live.newMax' : 'live.max')}
      value={value}
      unit={format.speedUnit}
      color={isNew ? 'accent' : undefined}
    />
  );
}

function AverageSpeed() {
  const { t } = useTranslation();
  const format = useFormat();
  const value = useLiveStore(state =>
    format.speedFigure(hasSpeed(state) ? state.avgSpeedMs : null),
  );

  return <Figure large label={t('live.average')} value={value} unit={format.speedUnit} />;
}
