import { useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '~/hooks/useFormat';
import type { FullDescent } from '~/lib/days/descents';
import { heightsOf, holding, stretchOfDescent } from '~/lib/days/stretch';
import { dotted } from '~/lib/text/format';
import type { Turn } from '~/model/run';
import { SIZES } from '~/util/theme';
import { Card } from '~/views/components/card';
import { Picked } from '~/views/components/chart/cursor';
import { HeightChart } from '~/views/components/track/heightChart';
import { Legend } from '~/views/components/track/legend';
import { isMapped, TrackMap } from '~/views/components/track/map';
import { TrackReading } from '~/views/components/track/reading';
import { SpeedChart } from '~/views/components/track/speedChart';
import { TurnChart } from '~/views/components/track/turnChart';
import { Column } from '~/views/components/stack';

/** A descent's trace and charts, with the turn at the picked time. */
export function LineCard({ detail, onPick }: { detail: FullDescent; onPick(t: number): void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const picked = useContext(Picked);
  const stretch = useMemo(() => stretchOfDescent(detail), [detail]);
  const mapped = isMapped(stretch);
  const hasTurns = stretch.turns.length > 0;
  const hasHeights = heightsOf(stretch) !== null;
  if (!mapped && !hasTurns && !hasHeights) return null;

  const turn = picked === null ? undefined : holding(detail.turns, picked);
  const chart = { stretch, onPick, height: SIZES.lowChart };
  const wordsFor = (found: Turn) =>
    dotted([
      t('turn.numbered', { number: detail.turns.indexOf(found) + 1 }),
      t(`turn.${found.side}`),
      found.edgeAngleDeg !== null && t('turn.edge', { degrees: format.number(found.edgeAngleDeg) }),
      found.quality !== null && `${t('turn.quality')}\u00a0${format.number(found.quality)}`,
    ]);

  return (
    <Card testID="track">
      <Column gap="xs">
        {mapped && <TrackMap stretch={stretch} lit={turn} onPick={onPick} />}
        <TrackReading
          stretch={stretch}
          points={stretch.points}
          picked={picked}
          what={turn && wordsFor(turn)}
        />
        {hasTurns && <TurnChart {...chart} />}
        {mapped && <SpeedChart {...chart} />}
        {hasHeights && <HeightChart {...chart} />}
      </Column>
      <Legend stretch={stretch} mapped={mapped} averaged={mapped} />
    </Card>
  );
}
