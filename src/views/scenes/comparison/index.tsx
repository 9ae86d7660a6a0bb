import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePro } from '~/hooks/usePro';
import type { SceneProps } from '~/hooks/useRouter';
import { useSession } from '~/hooks/useSession';
import {
  compareRuns,
  LEAST_RUNS,
  pairingOf,
  scoredRuns,
  type Split,
} from '~/lib/lesson/comparison';
import { showsSubscore } from '~/lib/tiers';
import { Banner } from '~/views/components/banner';
import { Button } from '~/views/components/button';
import { Page } from '~/views/components/page';
import { Empty } from '~/views/components/page/empty';
import { Inset } from '~/views/components/page/inset';
import { Pending } from '~/views/components/page/pending';
import { BasisNote } from '~/views/components/score/basisNote';
import { MoreWithPro } from '~/views/components/score/moreWithPro';

import { ChangeRow } from './changeRow';
import { Charts } from './charts';
import { Chooser } from './chooser';

export function ComparisonScene({ route: { params }, navigation }: SceneProps<'Comparison'>) {
  const { t } = useTranslation();
  const pro = usePro();
  const { sessionId } = params;
  const { data, failed } = useSession(sessionId);
  const runs = useMemo(() => scoredRuns(data?.runs ?? []), [data]);
  const [split, setSplit] = useState<Split>({ by: 'ends' });
  if (data === undefined) return <Pending failed={failed} />;
  if (!data || runs.length < LEAST_RUNS) {
    return <Empty icon="git-compare-outline" text={t('comparison.tooFew')} />;
  }

  const pairing = pairingOf(runs, split);
  const { changes, leftOut, scalesDiffer } = compareRuns(pairing);
  const shown = changes.filter(({ name }) => showsSubscore(pro, name));
  const numberOf = (id: string) => data.session.runIds.indexOf(id) + 1;

  return (
    <Page rows>
      <Inset>
        <Chooser
          runs={runs}
          numberOf={numberOf}
          split={split}
          pairing={pairing}
          onChoose={setSplit}
        />
        {scalesDiffer && <Banner text={t('comparison.scalesDiffer')} />}
        <BasisNote leftOut={leftOut} />
      </Inset>
      {shown.map(change => (
        <ChangeRow key={change.name} change={change} />
      ))}
      <Inset>
        {shown.length < changes.length && <MoreWithPro />}
        <Button
          icon="image-outline"
          label={t('screens.TakeHome')}
          onPress={() => navigation.push('TakeHome', { sessionId, split })}
        />
        <Charts runs={runs} numberOf={numberOf} />
      </Inset>
    </Page>
  );
}
