import { FlashList } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { SceneProps } from '~/hooks/useRouter';
import { useStored } from '~/hooks/useStored';
import { Page } from '~/views/components/page';
import { Pending } from '~/views/components/page/pending';

import { DeleteButton } from './actions';
import { Overview } from './overview';
import { TurnRow } from './turnRow';

const TURNS_PER_PAGE = 100;

export function SummaryScene({ route: { params } }: SceneProps<'Summary'>) {
  const { runId } = params;
  const { bottom } = useSafeAreaInsets();
  const [wanted, setWanted] = useState(TURNS_PER_PAGE);
  const overview = useStored(useCallback(archive => archive.overview(runId), [runId]));
  const turns = useStored(useCallback(archive => archive.turns(runId, 0, wanted), [runId, wanted]));

  if (!overview.data) {
    const { failed } = overview;
    return (
      <Page rows footer={failed && <DeleteButton runId={runId} />}>
        <Pending failed={failed} />
      </Page>
    );
  }
  const { turnCount } = overview.data.run;
  return (
    <FlashList
      data={turns.data}
      renderItem={({ item, index }) => <TurnRow turn={item} index={index} />}
      ListHeaderComponent={<Overview runId={runId} quick={overview.data} />}
      ListFooterComponent={turns.failed ? <Pending failed={turns.failed} /> : null}
      contentContainerStyle={{ paddingBottom: bottom }}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => wanted < turnCount && setWanted(wanted * 2)}
    />
  );
}
