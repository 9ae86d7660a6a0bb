import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '~/hooks/useFormat';
import { usePro } from '~/hooks/usePro';
import { useStored } from '~/hooks/useStored';
import { useToday } from '~/hooks/useToday';
import type { Archive } from '~/lib/storage/types';
import { FREE_RUNS_PER_DAY } from '~/lib/tiers';
import { Card } from '~/views/components/card';
import { FocusRow } from '~/views/components/coach/focus';
import { Figure, FigureRow } from '~/views/components/figure';

const readLastScored = (archive: Archive) => archive.lastScored();

export function Today() {
  const { t } = useTranslation();
  const format = useFormat();
  const pro = usePro();
  const day = useToday();
  const last = useStored(readLastScored).data;
  const counted = useStored(useCallback(archive => archive.countedOn(day), [day])).data;
  const used = format.number(counted ?? null);

  return (
    <Card>
      <FigureRow>
        <Figure large label={t('home.lastScore')} value={format.number(last?.score ?? null)} />
        <Figure
          large
          label={t('home.runsToday')}
          value={pro ? used : `${used}/${FREE_RUNS_PER_DAY}`}
        />
      </FigureRow>
      <FocusRow sessionId={null} />
    </Card>
  );
}
