import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useRouter } from '~/hooks/useRouter';
import { useStored } from '~/hooks/useStored';
import { bestOf, type DayDescent, refOf } from '~/lib/days/descents';
import { isScoredWhole } from '~/lib/text/caveat';

import { SectionTitle } from '../list/sectionTitle';
import { Inset, Outset } from '../page/inset';
import { Note } from '../text';
import { DescentRow } from './row';

/** The descents of a day or a run, on a page of cards. Each opens its own screen. */
export function DescentList({ descents }: { descents: DayDescent[] }) {
  const { t } = useTranslation();
  const router = useRouter();
  const best = bestOf(descents);
  const { data: pistes } = useStored(
    useCallback(
      async archive => {
        const ids = new Set(descents.map(({ run }) => run.id));
        const names = await Promise.all([...ids].map(id => archive.pisteNames(id)));
        return Object.assign({}, ...names) as (typeof names)[number];
      },
      [descents],
    ),
  );
  if (descents.length === 0) return null;

  return (
    <Outset>
      <SectionTitle title={t('summary.descents')} />
      {descents.map(found => (
        <DescentRow
          key={found.number}
          {...found}
          piste={pistes?.[found.descent.startT]}
          mark={best?.number === found.number ? t(`record.${best.by}`) : undefined}
          onPress={() => router.push('Descent', refOf(found))}
        />
      ))}
      {descents.some(({ run, descent }) => isScoredWhole(run) && descent.score === null) && (
        <Inset>
          <Note>{t('summary.scoredWhole')}</Note>
        </Inset>
      )}
    </Outset>
  );
}
