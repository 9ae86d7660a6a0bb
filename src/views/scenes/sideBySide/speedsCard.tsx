import { least, max } from 'd3-array';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '~/hooks/useFormat';
import { speedProfile } from '~/lib/days/profile';
import { dotted } from '~/lib/text/format';
import { Card } from '~/views/components/card';
import { Picked } from '~/views/components/chart/cursor';
import { Plot } from '~/views/components/chart/plot';
import { Reading } from '~/views/components/chart/reading';
import { Series, SeriesKeys } from '~/views/components/chart/series';

import type { Compared } from './figuresCard';

/** The speeds of both, from top to bottom. */
export function SpeedsCard({ both, names }: Compared) {
  const { t } = useTranslation();
  const format = useFormat();
  const [picked, setPicked] = useState<number | null>(null);
  const profiles = useMemo(() => both.map(({ points }) => speedProfile(points)), [both]);
  if (profiles.some(profile => profile.length === 0)) return null;

  const percent = (share: number) => t('compare.percent', { percent: format.number(100 * share) });
  const readingAt = (at: number) =>
    dotted([
      percent(at),
      ...profiles.map(
        (profile, i) =>
          `${names[i]} ${format.speed(least(profile, ({ share }) => Math.abs(share - at))!.speedMs)}`,
      ),
    ]);

  return (
    <Card title={t('compare.speeds')}>
      <Picked value={picked}>
        <Plot
          label={t('compare.speeds')}
          xAxis={{ range: [0, 1], ticks: [0, 0.25, 0.5, 0.75, 1], label: percent }}
          yRange={[0, format.inSpeedUnit(max(profiles.flat(), row => row.speedMs)!)]}
          yUnit={format.speedUnit}
          onPick={setPicked}
        >
          {({ x, y }) =>
            profiles.map((profile, index) => (
              <Series
                key={index}
                index={index}
                marked={false}
                spots={profile.map(({ share, speedMs }) => [
                  x(share),
                  y(format.inSpeedUnit(speedMs)),
                ])}
              />
            ))
          }
        </Plot>
      </Picked>
      <SeriesKeys names={names} />
      <Reading text={picked === null ? null : readingAt(picked)} hint={t('chart.hint')} />
    </Card>
  );
}
