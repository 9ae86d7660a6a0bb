import { useTranslation } from 'react-i18next';

import { useFormat } from '~/hooks/useFormat';
import { findFacility } from '~/lib/indoor/facilities';
import { facilityName } from '~/lib/text/place';
import type { Run } from '~/model/run';
import { localDay } from '~/util/time';
import { Badge } from '~/views/components/badge';
import { Card } from '~/views/components/card';
import { FocusRow } from '~/views/components/coach/focus';
import { Column, Line } from '~/views/components/stack';
import { AppText } from '~/views/components/text';

import { SubscoreList } from './subscoreList';

/** Why the run has no score, or does not count. */
function caveatOf({ state, mode, turnCount, descentCount, noScoreReason }: Run) {
  if (state === 'discarded') return mode === 'indoor' && turnCount > 0 ? 'lowerSlope' : 'uncounted';
  return descentCount === 0 ? 'noDescent' : noScoreReason;
}

export function ScoreCard({ run }: { run: Run }) {
  const { t } = useTranslation();
  const format = useFormat();
  const facility = run.facilityId === null ? null : findFacility(run.facilityId);
  const score = format.number(run.score);
  const caveat = caveatOf(run);

  return (
    <Card>
      <Line gap="l">
        <Column accessible role="group" aria-label={`${t('run.score')}: ${score}`}>
          <Badge large value={score} />
        </Column>
        <Column grow>
          <AppText size="title" maxScale={1.2} weight="bold">
            {facility ? facilityName(facility, t, format) : t(`mode.${run.mode}`)}
          </AppText>
          <AppText color="muted" maxScale={1.2}>
            {`${format.day(localDay(run.startedAt, run.utcOffsetMin))}\n${format.clock(run.startedAt, run.utcOffsetMin)}`}
          </AppText>
          {run.style && (
            <AppText testID="style" weight="bold" color="accent" maxScale={1.2}>
              {t(`style.${run.style}`)}
            </AppText>
          )}
        </Column>
      </Line>
      {caveat && <AppText color="muted">{t(`summary.noScore.${caveat}`)}</AppText>}
      {run.score !== null && <FocusRow sessionId={run.sessionId} />}
      <SubscoreList run={run} />
    </Card>
  );
}
