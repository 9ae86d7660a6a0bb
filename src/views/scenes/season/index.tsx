import { useTranslation } from 'react-i18next';

import type { SceneProps } from '~/hooks/useRouter';
import { useRunText } from '~/hooks/useRunText';
import { useSeason } from '~/hooks/useSeason';
import type { Season } from '~/model/day';
import { LEAST_READINGS } from '~/views/components/chart/trend';
import { Later } from '~/views/components/later';
import { Page } from '~/views/components/page';
import { Empty } from '~/views/components/page/empty';
import { Pending } from '~/views/components/page/pending';
import { Trends } from '~/views/components/season/trends';
import { Stepper } from '~/views/components/stepper';

import { Records } from './records';
import { TotalsCard } from './totalsCard';

export function SeasonScene({ route: { params }, navigation }: SceneProps<'Season'>) {
  const { t } = useTranslation();
  const text = useRunText();
  const { data, failed } = useSeason(params);
  if (!data) return <Pending failed={failed} />;

  const { all, season } = data;
  const { days } = season;
  const index = all.findIndex(
    ({ year, hemisphere }) => year === season.year && hemisphere === season.hemisphere,
  );
  const goTo = (other: Season | undefined) => other && (() => navigation.setParams(other));

  return (
    <Page>
      <Stepper
        title={text.season(season)}
        back={{ label: t('season.earlier'), onPress: goTo(all[index + 1]) }}
        on={{ label: t('season.later'), onPress: goTo(all[index - 1]) }}
      />
      {days.length === 0 ? (
        <Empty icon="snow-outline" text={t('season.empty')} />
      ) : (
        <>
          <TotalsCard season={season} />
          <Records records={season.records} />
          {days.length >= LEAST_READINGS && (
            <Later>
              <Trends days={days} firstDay={days[0]!.day} lastDay={days.at(-1)!.day} />
            </Later>
          )}
        </>
      )}
    </Page>
  );
}
