import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '~/hooks/useFormat';
import type { Descent, Run } from '~/model/run';

import { Badge } from '../badge';
import { Card } from '../card';
import { Column, Line } from '../stack';
import { AppText } from '../text';
import { SubscoreList } from './subscoreList';

interface Props {
  run: Run;
  /** Without it, the whole run. */
  descent?: Descent;
  title: string;
  when: string;
  /** Between the score and the subscores. */
  children?: ReactNode;
}

/** Why there is no score, or the run does not count. */
function caveatOf(run: Run, descent?: Descent) {
  const { state, mode, turnCount, descentCount, noScoreReason } = run;
  if (state === 'discarded') return mode === 'indoor' && turnCount > 0 ? 'lowerSlope' : 'uncounted';
  if (descentCount === 0) return 'noDescent';
  if (noScoreReason || descent?.score !== null) return noScoreReason;
  // Release 1.0 scored whole runs, and knew no styles.
  return run.style === null ? 'olderRun' : 'noTurns';
}

export function ScoreCard({ run, descent, title, when, children }: Props) {
  const { t } = useTranslation();
  const { score, style } = descent ?? run;
  const shown = useFormat().number(score);
  const caveat = caveatOf(run, descent);

  return (
    <Card>
      <Line gap="l">
        <Column accessible role="group" aria-label={`${t('run.score')}: ${shown}`}>
          <Badge large value={shown} />
        </Column>
        <Column grow>
          <AppText testID="title" size="title" maxScale={1.2} weight="bold">
            {title}
          </AppText>
          <AppText color="muted" maxScale={1.2}>
            {when}
          </AppText>
          {style && (
            <AppText testID="style" weight="bold" color="accent" maxScale={1.2}>
              {t(`style.${style}`)}
            </AppText>
          )}
        </Column>
      </Line>
      {caveat && <AppText color="muted">{t(`summary.noScore.${caveat}`)}</AppText>}
      {children}
      <SubscoreList run={run} descent={descent} />
    </Card>
  );
}
