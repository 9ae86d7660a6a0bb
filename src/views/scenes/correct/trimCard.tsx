import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { holding, stretchOfRuns } from '~/lib/days/stretch';
import type { RunOverview } from '~/lib/storage/types';
import { type Correction, endOfRun } from '~/model/run';
import { ButtonRow } from '~/views/components/button/row';
import { Card } from '~/views/components/card';
import { Picked } from '~/views/components/chart/cursor';
import { HeightChart } from '~/views/components/track/heightChart';
import { Legend } from '~/views/components/track/legend';
import { TrackReading } from '~/views/components/track/reading';

import { trimsAt } from './trims';

interface Props {
  overview: RunOverview;
  onCorrect(correction: Correction): void;
}

/** The whole run, drive home included, to be cut at any moment. */
export function TrimCard({ overview, onCorrect }: Props) {
  const { t } = useTranslation();
  const [time, setTime] = useState(NaN);
  const { run } = overview;
  const stretch = useMemo(
    () => ({ ...stretchOfRuns([overview]), range: [run.startedAt, endOfRun(run)] as const }),
    [overview, run],
  );
  const segment = holding(overview.segments, time);
  const picked = segment ? Math.round(time) : null;

  return (
    <Card title={t('correct.trim')}>
      <Picked value={picked}>
        <HeightChart stretch={stretch} onPick={setTime} />
      </Picked>
      <Legend stretch={stretch} />
      <TrackReading
        stretch={stretch}
        points={stretch.points}
        picked={picked}
        hint={t('correct.pickHint')}
        what={segment && t(`segment.${segment.kind}`)}
      />
      {picked !== null && (
        <ButtonRow
          buttons={trimsAt(run, picked).map(({ name, correction }) => ({
            icon: 'cut-outline',
            label: t(`correct.${name}Here`),
            onPress() {
              setTime(NaN);
              onCorrect(correction);
            },
          }))}
        />
      )}
    </Card>
  );
}
