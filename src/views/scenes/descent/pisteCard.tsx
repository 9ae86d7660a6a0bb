import { useTranslation } from 'react-i18next';

import { useFormat } from '~/hooks/useFormat';
import { useRouter } from '~/hooks/useRouter';
import { dotted } from '~/lib/text/format';
import type { PisteVisit } from '~/model/day';
import { SIZES } from '~/util/theme';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { countingAxis, LEAST_READINGS, Trend } from '~/views/components/chart/trend';
import { AppText } from '~/views/components/text';

import type { Piste } from './usePiste';

/** More would be a smear. The others are found under Compare. */
const MOST_CHARTED = 60;

const refTo = ({ runId, t }: PisteVisit) => ({ runId, t });

/** The same piste, then and now. */
export function PisteCard({ piste: { name, visits, own } }: { piste: Piste }) {
  const { t } = useTranslation();
  const format = useFormat();
  const router = useRouter();
  const rows = visits.slice(-MOST_CHARTED);
  const scored = rows.filter(({ score }) => score !== null).length >= LEAST_READINGS;
  const series = scored
    ? { name: t('run.score'), read: ({ score }: PisteVisit) => score }
    : {
        name: t('run.maxSpeed'),
        read: ({ maxSpeedMs }: PisteVisit) => maxSpeedMs && format.inSpeedUnit(maxSpeedMs),
      };

  return (
    <Card title={name || t('piste.title')} testID="piste">
      <AppText>{t('piste.times', { count: visits.length })}</AppText>
      {rows.length >= LEAST_READINGS && (
        <Trend
          title={series.name}
          unit={scored ? series.name : dotted([series.name, format.speedUnit])}
          suffix={scored ? undefined : `\u00a0${format.speedUnit}`}
          rows={rows}
          xAxis={countingAxis(0, rows.length - 1, index =>
            format.number(visits.length - rows.length + index + 1),
          )}
          xOf={visit => rows.indexOf(visit)}
          nameOf={visit =>
            dotted([format.day(visit.day), format.clock(visit.startT, visit.utcOffsetMin)])
          }
          series={[series]}
          first={rows[rows.indexOf(own) - 1] ?? rows.at(-1)}
          yMax={scored ? 100 : undefined}
          height={SIZES.lowChart}
          scaleOf={scored ? visit => visit.scoreVersion : undefined}
          onOpen={visit =>
            visit === own
              ? router.push('PickDescent', refTo(own))
              : router.push('SideBySide', { refs: [refTo(visit), refTo(own)] })
          }
        />
      )}
      <Button
        kind="outline"
        icon="create-outline"
        label={t(name ? 'piste.rename' : 'piste.name')}
        onPress={() => router.push('PisteName', refTo(own))}
      />
    </Card>
  );
}
