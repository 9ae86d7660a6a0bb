import { useTranslation } from 'react-i18next';

import { useFormat } from '~/hooks/useFormat';
import { useRouter } from '~/hooks/useRouter';
import { useRunText } from '~/hooks/useRunText';
import { RECORDS, type SeasonTotals } from '~/model/day';
import { LinkItem } from '~/views/components/list/link';
import { SectionTitle } from '~/views/components/list/sectionTitle';
import { Outset } from '~/views/components/page/inset';

const ICONS = {
  score: 'trophy-outline',
  maxSpeedMs: 'speedometer-outline',
  verticalM: 'trending-down-outline',
  distanceM: 'map-outline',
} as const;

/** Each opens the descent that holds it. */
export function Records({ records }: Pick<SeasonTotals, 'records'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useRunText();
  const router = useRouter();
  if (RECORDS.every(name => !records[name])) return null;

  return (
    <Outset>
      <SectionTitle title={t('season.records')} />
      {RECORDS.map(name => {
        const best = records[name];
        return (
          best && (
            <LinkItem
              key={name}
              testID={`record-${name}`}
              lead={ICONS[name]}
              title={t(`record.${name}`)}
              detail={format.day(best.day)}
              value={text.record(name, best.value)}
              onPress={() => router.push('Descent', { runId: best.runId, t: best.t })}
            />
          )
        );
      })}
    </Outset>
  );
}
