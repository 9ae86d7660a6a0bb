import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '~/hooks/useFormat';
import { usePro } from '~/hooks/usePro';
import type { SceneProps } from '~/hooks/useRouter';
import { useSession } from '~/hooks/useSession';
import { compareRuns } from '~/lib/lesson/comparison';
import { showsSubscore } from '~/lib/tiers';
import { Banner } from '~/views/components/banner';
import { ListItem } from '~/views/components/list/item';
import { Page } from '~/views/components/page';
import { Empty } from '~/views/components/page/empty';
import { Inset } from '~/views/components/page/inset';
import { Pending } from '~/views/components/page/pending';
import { MoreWithPro } from '~/views/components/score/moreWithPro';
import { Toggle } from '~/views/components/toggle';
import { AppText } from '~/views/components/text';

const SPLITS = ['ends', 'thirds'] as const;

export function ComparisonScene({ route }: SceneProps<'Comparison'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const pro = usePro();
  const [split, setSplit] = useState<(typeof SPLITS)[number]>('ends');
  const { data, failed } = useSession(route.params.sessionId);
  if (!data) return <Pending failed={failed || data === null} />;

  const comparison = compareRuns(data.runs, split);
  if (!comparison) return <Empty icon="git-compare-outline" text={t('comparison.tooFew')} />;
  const rows = comparison.rows.filter(({ name }) => name === 'score' || showsSubscore(pro, name));

  return (
    <Page rows>
      <Inset>
        <Toggle
          label={t('session.compare')}
          options={SPLITS}
          chosen={split}
          nameOf={name => t(`comparison.${name}`)}
          onChoose={setSplit}
        />
        <AppText color="muted">{t('comparison.basis', { count: comparison.runsEachSide })}</AppText>
        {comparison.scalesDiffer && <Banner text={t('comparison.scalesDiffer')} />}
      </Inset>
      {rows.map(({ name, before, after, delta }) => (
        <ListItem
          key={name}
          testID={`delta-${name}`}
          title={name === 'score' ? t('run.score') : t(`subscore.${name}.name`)}
          detail={t('comparison.change', {
            before: format.number(before),
            after: format.number(after),
          })}
          trail={
            <AppText
              size="figure"
              maxScale={1}
              weight="heavy"
              color={delta && delta > 0 ? 'good' : 'muted'}
              tabular
            >
              {format.signed(delta)}
            </AppText>
          }
        />
      ))}
      {rows.length < comparison.rows.length && (
        <Inset>
          <MoreWithPro />
        </Inset>
      )}
    </Page>
  );
}
