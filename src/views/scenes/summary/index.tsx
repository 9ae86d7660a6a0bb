import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDelete } from '~/hooks/useDelete';
import { useLater } from '~/hooks/useLater';
import type { SceneProps } from '~/hooks/useRouter';
import { useStored } from '~/hooks/useStored';
import { descentsOf, firstNumberOf, refOf } from '~/lib/days/descents';
import type { Archive } from '~/lib/storage/types';
import { Button } from '~/views/components/button';
import { DescentStepper } from '~/views/components/descent/stepper';
import { TurnRow } from '~/views/components/descent/turnRow';
import { Rows } from '~/views/components/list/rows';
import { SectionTitle } from '~/views/components/list/sectionTitle';
import { Page } from '~/views/components/page';
import { Empty } from '~/views/components/page/empty';
import { Inset } from '~/views/components/page/inset';
import { Pending } from '~/views/components/page/pending';

import { Overview } from './overview';

async function readRun(archive: Archive, runId: string) {
  if (!(await archive.has(runId))) return null;
  const overview = await archive.overview(runId);
  return { overview, descents: descentsOf([overview], await firstNumberOf(archive, overview.run)) };
}

export function SummaryScene({ route: { params }, navigation }: SceneProps<'Summary'>) {
  const { runId } = params;
  const { t } = useTranslation();
  const { deleteDamaged } = useDelete();
  const { data, failed } = useStored(useCallback(archive => readRun(archive, runId), [runId]));
  const [chosen, setChosen] = useState<number>();
  const later = useLater(Boolean(data));
  // A day's thousand turns are listed a descent at a time.
  const listed = later
    ? (data?.descents.find(({ number }) => number === chosen) ?? data?.descents[0])
    : undefined;
  const turns = useStored(
    useCallback(async archive => listed && (await archive.descent(refOf(listed)))?.turns, [listed]),
  );

  if (data === null) return <Empty icon="trash-outline" text={t('summary.gone')} />;
  if (!data) {
    const remove = () => deleteDamaged([runId], navigation.goBack);
    return (
      <Page
        rows
        footer={
          failed && (
            <Button
              kind="danger"
              icon="trash-outline"
              label={t('delete.action')}
              onPress={remove}
            />
          )
        }
      >
        <Pending failed={failed} />
      </Page>
    );
  }
  const { overview, descents } = data;
  return (
    <Rows
      data={turns.data}
      renderItem={({ item, index }) => <TurnRow turn={item} index={index} />}
      ListHeaderComponent={
        <>
          <Overview quick={overview} descents={descents} />
          {listed && overview.run.turnCount > 0 && (
            <>
              <SectionTitle title={t('run.turnCount')} />
              {descents.length > 1 && (
                <Inset>
                  <DescentStepper
                    series={descents}
                    number={listed.number}
                    title={t('descent.numbered', { number: listed.number })}
                    onChoose={({ number }) => setChosen(number)}
                  />
                </Inset>
              )}
            </>
          )}
        </>
      }
      ListFooterComponent={turns.failed ? <Pending failed={turns.failed} /> : null}
    />
  );
}
