import { useTranslation } from 'react-i18next';

import { useFormat } from '~/hooks/useFormat';
import { useLiveStore } from '~/store/live';
import { Card } from '~/views/components/card';
import { FigureRow } from '~/views/components/figure';

import { LiveFigure } from './liveFigure';

export function TechniqueCard() {
  const { t } = useTranslation();
  const format = useFormat();
  const outdoor = useLiveStore(state => !state.plan?.facility);
  const located = useLiveStore(state => state.feed?.location === 'precise');
  const lesson = useLiveStore(state => Boolean(state.plan?.sessionId));

  return (
    <Card>
      <FigureRow>
        <LiveFigure label={t('run.score')} read={state => format.number(state.score)} />
        <LiveFigure label={t('run.turnCount')} read={state => format.number(state.turnCount)} />
        <LiveFigure label={t('run.time')} read={state => format.duration(state.elapsedS)} />
      </FigureRow>
      {outdoor && (
        <FigureRow>
          <LiveFigure
            label={t('run.distance')}
            read={state => (located ? format.distance(state.distanceM) : format.number(null))}
          />
          <LiveFigure label={t('run.vertical')} read={state => format.height(state.verticalM)} />
          {lesson && (
            <LiveFigure label={t('live.runs')} read={state => format.number(state.runCount)} />
          )}
        </FigureRow>
      )}
    </Card>
  );
}
