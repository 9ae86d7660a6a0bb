import { useTranslation } from 'react-i18next';

import { useFormat } from '~/hooks/useFormat';
import type { LiveState } from '~/lib/live/state';
import { known } from '~/model/run';
import { useLiveStore } from '~/store/live';
import { Figure, FigureRow } from '~/views/components/figure';
import { Line } from '~/views/components/stack';

import { Hero, HeroCard } from './hero';
import { Sparkline } from './sparkline';

/** A max stays marked as new for this many seconds. */
const NEW_MAX_S = 5;

function isNewMax({ totals: { maxSpeedMs }, recentSpeeds, doing }: LiveState): boolean {
  // A lift or a bus may be faster than any skiing.
  if (doing !== 'descent') return false;
  const setAt = recentSpeeds.findIndex(speed => speed !== null && speed >= maxSpeedMs);
  return maxSpeedMs > 0 && setAt >= recentSpeeds.length - NEW_MAX_S && setAt >= 0;
}

/** Before the first descent, a max of 0 beside a lift's speed would look like a fault. */
const speedsOf = ({ descentCount, totals }: LiveState) => (descentCount > 0 ? known(totals) : null);

// Each figure selects its own text, so a fix renders only those whose digits changed.
export function SpeedCard() {
  return (
    <HeroCard>
      {room =>
        room !== 'row' ? (
          <>
            <CurrentSpeed />
            {room === 'chart' && <Sparkline />}
            <FigureRow>
              <MaxSpeed large={room === 'chart'} />
              <AverageSpeed large={room === 'chart'} />
            </FigureRow>
          </>
        ) : (
          <Line>
            <CurrentSpeed small />
            <MaxSpeed />
            <AverageSpeed />
          </Line>
        )
      }
    </HeroCard>
  );
}

function CurrentSpeed({ small }: { small?: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const value = useLiveStore(state => format.speedFigure(state.speedMs));

  return <Hero label={t('live.speed')} value={value} unit={format.speedUnit} small={small} />;
}

function MaxSpeed({ large }: { large?: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const value = useLiveStore(state => format.speedFigure(speedsOf(state)?.maxSpeedMs ?? null));
  const isNew = useLiveStore(isNewMax);

  return (
    <Figure
      size={large ? 'display' : 'figure'}
      label={t(isNew ? 'live.newMax' : 'live.max')}
      value={value}
      unit={format.speedUnit}
      color={isNew ? 'accent' : undefined}
    />
  );
}

function AverageSpeed({ large }: { large?: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const value = useLiveStore(state => format.speedFigure(speedsOf(state)?.avgSpeedMs ?? null));

  return (
    <Figure
      size={large ? 'display' : 'figure'}
      label={t('live.average')}
      value={value}
      unit={format.speedUnit}
    />
  );
}
