import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '~/hooks/useFormat';
import { useRunText } from '~/hooks/useRunText';
import { caveatOf } from '~/lib/text/caveat';
import { dotted } from '~/lib/text/format';
import type { Descent, Run } from '~/model/run';

import { Badge } from '../badge';
import { Card } from '../card';
import { CardHead } from '../card/head';
import { Column } from '../stack';
import { Note } from '../text';
import { Stats } from './stats';

interface Props {
  run: Run;
  /** Without it, the whole run. */
  descent?: Descent;
  title: string;
  /** Under the figures. */
  children?: ReactNode;
}

/** The head of a run's screen, or a descent's: its score and its figures. */
export function ScoreCard({ run, descent, title, children }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useRunText();
  const { score, style } = descent ?? run;
  const count = run.descentCount;
  const caveat = caveatOf(run, descent);

  return (
    <Card>
      <CardHead
        title={title}
        when={text.when(run, descent?.startT)}
        kind={
          dotted([
            !descent && count > 1 && t('descent.count', { count }),
            style !== null && t(`style.${style}`),
          ]) || null
        }
        lead={
          <Column accessible role="group" aria-label={`${t('run.score')}: ${format.number(score)}`}>
            <Badge large score={score} />
          </Column>
        }
      />
      <Stats run={run} descent={descent} />
      {caveat && <Note>{t(`summary.noScore.${caveat}`)}</Note>}
      {children}
    </Card>
  );
}
