import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDelete } from '~/hooks/useDelete';
import { useRouter } from '~/hooks/useRouter';
import { useStored } from '~/hooks/useStored';
import { Banner } from '~/views/components/banner';
import { Button } from '~/views/components/button';
import { Empty } from '~/views/components/page/empty';
import { Pending } from '~/views/components/page/pending';
import { Column } from '~/views/components/stack';

import { DayHeader } from './dayHeader';
import { entriesOf, type Entry } from './entries';
import { SessionRow } from './sessionRow';
import { SwipeRow } from './swipeRow';
import { Toolbar } from './toolbar';

const FIRST_PAGE = 50;

function renderEntry({ item }: { item: Entry }) {
  if (item.type === 'day') return <DayHeader day={item.day} />;
  if (item.type === 'session') return <SessionRow key={item.key} sessionId={item.sessionId} />;
  return <SwipeRow run={item.run} />;
}

export function HistoryScene() {
  const { t } = useTranslation();
  const router = useRouter();
  const { deleteRuns } = useDelete();
  const [wanted, setWanted] = useState(FIRST_PAGE);
  const { data: page, failed } = useStored(
    useCallback(archive => archive.newest(wanted), [wanted]),
  );
  const entries = useMemo(() => entriesOf(page?.runs ?? []), [page]);
  const sticky = useMemo(
    () => entries.flatMap((entry, i) => (entry.type === 'day' ? [i] : [])),
    [entries],
  );
  if (!page) return <Pending failed={failed} />;

  return (
    <Column grow>
      <Toolbar hasRuns={entries.length > 0} />
      {page.damagedIds.length > 0 && (
        <Banner
          icon="warning-outline"
          text={t('history.damaged', { count: page.damagedIds.length })}
          action={{ label: t('delete.action'), onPress: () => deleteRuns(page.damagedIds) }}
        />
      )}
      {entries.length ? (
        <Column grow style={{ overflow: 'hidden' }}>
          <FlashList
            data={entries}
            renderItem={renderEntry}
            keyExtractor={entry => entry.key}
            getItemType={entry => entry.type}
            stickyHeaderIndices={sticky}
            maintainVisibleContentPosition={{ disabled: true }}
            onEndReached={() => page.more && setWanted(page.runs.length * 2)}
          />
        </Column>
      ) : (
        <Empty icon="snow-outline" text={t('history.empty')}>
          <Button
            label={t('history.toHome')}
            onPress={() => router.navigate('Tabs', { screen: 'Home' })}
          />
        </Empty>
      )}
    </Column>
  );
}
