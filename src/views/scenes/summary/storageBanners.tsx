import { useTranslation } from 'react-i18next';

import { useFormat } from '~/hooks/useFormat';
import { useUnsaved } from '~/hooks/useStored';
import type { RunOverview } from '~/lib/storage/types';
import { dotted } from '~/lib/text/format';
import type { Hole } from '~/model/run';
import { MINUTE_MS } from '~/util/time';
import { Banner } from '~/views/components/banner';

/** The heading under which each is shown. Points are the run itself, and need none. */
const LOST = {
  turns: 'run.turnCount',
  segments: 'summary.descents',
  summary: 'summary.falls',
} as const;

/** Says that the run is not saved yet, or which part of it is damaged. */
export function StorageBanners({ overview: { run, holes } }: { overview: RunOverview }) {
  const { t } = useTranslation();
  const format = useFormat();
  const unsaved = useUnsaved(run.id);

  const times = ({ startT, endT }: Hole) =>
    t('summary.hole', {
      from: format.clock(startT, run.utcOffsetMin),
      to: format.clock(Math.ceil(endT / MINUTE_MS) * MINUTE_MS, run.utcOffsetMin),
    });
  const ofPoints = (holes ?? []).filter(({ lost }) => lost === 'points').map(times);
  // A recording loses all its lists at once, which needs saying only once.
  const ofOthers = (holes ?? []).flatMap(hole =>
    hole.lost === 'points' || ofPoints.includes(times(hole))
      ? []
      : dotted([t(LOST[hole.lost]), times(hole)]),
  );

  return (
    <>
      {unsaved && <Banner icon="warning-outline" text={t('summary.unsaved')} />}
      {holes && (
        <Banner
          icon="warning-outline"
          text={t('summary.damaged')}
          detail={[...ofPoints, ...ofOthers].join('\n') || undefined}
        />
      )}
    </>
  );
}
