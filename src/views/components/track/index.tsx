import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRouter } from '~/hooks/useRouter';
import { useStored } from '~/hooks/useStored';
import { type DayDescent, refOf } from '~/lib/days/descents';
import { heightsOf, holding, joined, type Stretch } from '~/lib/days/stretch';
import { endOfRun } from '~/model/run';
import { SIZES } from '~/util/theme';

import { Card } from '../card';
import { Picked } from '../chart/cursor';
import { Column } from '../stack';
import { HeightChart } from './heightChart';
import { Legend } from './legend';
import { isMapped, TrackMap } from './map';
import { TrackReading } from './reading';
import { SpeedChart } from './speedChart';

interface Props {
  stretch: Stretch;
  descents: DayDescent[];
  withSpeed?: boolean;
}

/** The charts and the trace of a day or a run. They share the picked time, which opens its descent. */
export function TrackCard({ stretch, descents, withSpeed }: Props) {
  const { t } = useTranslation();
  const router = useRouter();
  const [picked, setPicked] = useState<number | null>(null);
  const [zoomed, setZoomed] = useState(false);
  const { runs } = stretch;
  const { data: detail } = useStored(
    useCallback(
      async archive => {
        if (!zoomed) return undefined;
        const lists = runs.map(run => archive.points(run.id, run.startedAt, endOfRun(run)));
        return joined(await Promise.all(lists));
      },
      [runs, zoomed],
    ),
  );

  const mapped = isMapped(stretch);
  const speed = withSpeed && mapped;
  const segment = picked === null ? undefined : holding(stretch.segments, picked);
  const found = descents.find(({ descent }) => descent.startT === segment?.startT);
  const chart = { stretch, onPick: setPicked, height: speed ? SIZES.lowChart : SIZES.chart };
  if (!mapped && !heightsOf(stretch) && stretch.segments.length < 2) return null;

  return (
    <Card testID="track">
      <Picked value={picked}>
        <Column gap="xs">
          {mapped && (
            <TrackMap
              stretch={stretch}
              detail={detail}
              lit={stretch.segments.length > 1 ? segment : undefined}
              onPick={setPicked}
              onZoom={() => setZoomed(true)}
            />
          )}
          <TrackReading
            stretch={stretch}
            points={detail ?? stretch.points}
            picked={picked}
            what={
              found
                ? t('descent.numbered', { number: found.number })
                : segment && t(`segment.${segment.kind}`)
            }
            onOpen={found && (() => router.push('Descent', refOf(found)))}
          />
          {speed && <SpeedChart {...chart} />}
          {(!speed || heightsOf(stretch)) && <HeightChart {...chart} />}
        </Column>
      </Picked>
      <Legend stretch={stretch} mapped={mapped} averaged={speed} />
    </Card>
  );
}
