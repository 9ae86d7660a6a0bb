import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBin } from '~/hooks/useBin';
import { useDelete } from '~/hooks/useDelete';
import { useHistory } from '~/hooks/useHistory';
import { useRouter } from '~/hooks/useRouter';
import { useTheme } from '~/hooks/useTheme';
import { SPACE } from '~/util/theme';
import { Banner } from '~/views/components/banner';
import { Button } from '~/views/components/button';
import { DayRow } from '~/views/components/day/row';
import { Rows } from '~/views/components/list/rows';
import { Page } from '~/views/components/page';
import { Empty } from '~/views/components/page/empty';
import { Pending } from '~/views/components/page/pending';
import { ListingRow } from '~/views/components/run/listing';
import { Column } from '~/views/components/stack';
import { AppText } from '~/views/components/text';

import { entriesOf, type Entry } from './entries';
import { MonthHeader } from './monthHeader';
import { Toolbar } from './toolbar';

export function HistoryScene() {
  const { t } = useTranslation();
  const colors = useTheme();
  const router = useRouter();
  const { deleteDamaged } = useDelete();
  const { page, failed, readMore } = useHistory();
  const { binned, bin } = useBin(page?.days.flatMap(({ runs }) => runs) ?? []);
  const [opened, setOpened] = useState<Record<number, boolean>>({});
  const entries = useMemo(
    () => entriesOf(page?.days ?? [], (day, i) => opened[day] ?? i === 0, binned),
    [page, opened, binned],
  );
  const sticky = useMemo(
    () => entries.flatMap((entry, i) => (entry.type === 'month' ? [i] : [])),
    [entries],
  );
  if (!page) return <Pending failed={failed} />;

  const renderEntry = ({ item }: { item: Entry }) => {
    if (item.type === 'month') return <MonthHeader day={item.day} />;
    if (item.type !== 'day') {
      return (
        <Column style={{ paddingLeft: SPACE.m, backgroundColor: colors.surface }}>
          <ListingRow entry={item} bin={bin} />
        </Column>
      );
    }
    const { listed, open } = item;
    return (
      <DayRow
        listed={listed}
        open={open}
        toggleLabel={t('day.runs')}
        onToggle={() => setOpened({ ...opened, [listed.day]: !open })}
        onPress={() => router.push('Day', { day: listed.day })}
      />
    );
  };

  return (
    <Column grow>
      <Toolbar hasRuns={entries.length > 0} />
      {page.damagedIds.length > 0 && (
        <Banner
          icon="warning-outline"
          text={t('history.damaged', { count: page.damagedIds.length })}
          action={{ label: t('delete.action'), onPress: () => deleteDamaged(page.damagedIds) }}
        />
      )}
      {entries.length ? (
        <Column grow style={{ overflow: 'hidden' }}>
          <Rows
            data={entries}
            renderItem={renderEntry}
            keyExtractor={entry => entry.key}
            getItemType={entry => entry.type}
            stickyHeaderIndices={sticky}
            onEndReached={readMore}
          />
        </Column>
      ) : (
        <Page rows>
          <Empty icon="snow-outline" text={t('history.empty')}>
            <Button
              label={t('history.toHome')}
              onPress={() => router.navigate('Tabs', { screen: 'Home' })}
            />
            <AppText color="muted" centered>
              {t('history.bringOver')}
            </AppText>
          </Empty>
        </Page>
      )}
    </Column>
  );
}
