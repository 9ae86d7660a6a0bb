import { useTranslation } from 'react-i18next';

import { useFormat } from '~/hooks/useFormat';
import { usePro } from '~/hooks/usePro';
import { useRunsToday } from '~/hooks/useRunsToday';
import { useStored } from '~/hooks/useStored';
import type { Archive } from '~/lib/storage/types';
import { FREE_RUNS_PER_DAY } from '~/lib/tiers';
import { SPACE } from '~/util/theme';
import { DAY_MS } from '~/util/time';
import { Card } from '~/views/components/card';
import { Figure, FigureRow } from '~/views/components/figure';

/** A run with a wrong date must not stand there for good. A day's leeway covers a clock that was ahead. */
const readLastScored = (archive: Archive) => archive.lastScored(Date.now() + DAY_MS);

/** The last score, and the runs used today. */
export function Allowance() {
  const { t } = useTranslation();
  const format = useFormat();
  const pro = usePro();
  const last = useStored(readLastScored).data;
  const counted = useRunsToday();
  const used = format.number(counted ?? null);

  return (
    <Card style={{ paddingVertical: SPACE.s }}>
      <FigureRow>
        <Figure label={t('home.lastScore')} value={format.number(last?.score ?? null)} />
        <Figure label={t('home.runsToday')} value={pro ? used : `${used}/${FREE_RUNS_PER_DAY}`} />
      </FigureRow>
    </Card>
  );
}
