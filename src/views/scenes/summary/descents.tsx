import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Descent, Run } from '~/model/run';
import { ListItem } from '~/views/components/list/item';
import { SectionTitle } from '~/views/components/list/sectionTitle';
import { Outset } from '~/views/components/page/inset';

import { DescentRow } from './descentRow';

/** More would push the chart out of reach, and slow the opening of a long day. */
const FIRST_SHOWN = 8;

export function Descents({ run, descents }: { run: Run; descents: Descent[] }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(FIRST_SHOWN);
  if (!descents.length) return null;

  const scoredAsWhole = run.score !== null && descents.every(({ score }) => score === null);
  const whyNoScore = scoredAsWhole ? 'olderRun' : (run.noScoreReason ?? 'noTurns');
  return (
    <Outset>
      <SectionTitle title={t('summary.descents')} />
      {descents.slice(0, shown).map((descent, i) => (
        <DescentRow
          key={descent.startT}
          run={run}
          descent={descent}
          number={i + 1}
          noScoreText={t(`summary.noScore.${whyNoScore}`)}
        />
      ))}
      {descents.length > shown && (
        <ListItem
          lead="chevron-down"
          color="accent"
          title={t('summary.allDescents', { total: descents.length })}
          onPress={() => setShown(Infinity)}
        />
      )}
    </Outset>
  );
}
