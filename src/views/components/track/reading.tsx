import { useTranslation } from 'react-i18next';

import { useFormat } from '~/hooks/useFormat';
import { heightsOf, isIndoor, type Stretch } from '~/lib/days/stretch';
import { dotted } from '~/lib/text/format';
import type { TrackPoint } from '~/model/run';
import { byTime } from '~/util/byTime';
import { MINUTE_MS } from '~/util/time';

import { Reading } from '../chart/reading';
import { timeAxis } from './timeAxis';

/** Further from the picked time than this, a point does not tell of it. */
const NEAR_MS = 2 * MINUTE_MS;

interface Props {
  stretch: Stretch;
  points: TrackPoint[];
  picked: number | null;
  /** What the skier was doing then. */
  what: string | undefined;
  hint?: string;
  onOpen?: () => void;
}

export function TrackReading({ stretch, points, picked, what, hint, onOpen }: Props) {
  const { t } = useTranslation();
  const format = useFormat();

  const readingAt = (time: number) => {
    const nearest = points[byTime.center(points, time)];
    const point = nearest && Math.abs(nearest.t - time) <= NEAR_MS ? nearest : undefined;
    const heightM = (point && heightsOf(stretch)?.of(point)) ?? null;
    const speedMs = isIndoor(stretch) ? null : (point?.speedMs ?? null);
    const figures = dotted([
      timeAxis(stretch, format).label(time),
      speedMs !== null && format.speed(speedMs),
      heightM !== null && format.height(heightM),
    ]);
    return what ? `${what}\n${figures}` : figures;
  };

  return (
    <Reading
      text={picked === null ? null : readingAt(picked)}
      hint={hint ?? t(isIndoor(stretch) ? 'chart.hint' : 'summary.dragHint')}
      onOpen={onOpen}
    />
  );
}
