import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useHistory } from '~/hooks/useHistory';
import type { SceneProps } from '~/hooks/useRouter';
import { useStored } from '~/hooks/useStored';
import { isAt, readFullDay, refOf } from '~/lib/days/descents';
import { isOwn } from '~/lib/days/totals';
import type { DescentRef } from '~/model/day';
import { DayRow } from '~/views/components/day/row';
import { DescentRow } from '~/views/components/descent/row';
import { Rows } from '~/views/components/list/rows';
import { SectionTitle } from '~/views/components/list/sectionTitle';
import { Empty } from '~/views/components/page/empty';
import { Pending } from '~/views/components/page/pending';

import { SamePiste } from './samePiste';

/** Chooses the descent to set beside one: from the same piste, or from any day. */
export function PickDescentScene({ route: { params }, navigation }: SceneProps<'PickDescent'>) {
  const { t } = useTranslation();
  const { page, failed, readMore } = useHistory();
  const [chosenDay, setOpenDay] = useState<number | null>();
  const ownDay = page?.days.find(({ runs }) => runs.some(({ id }) => id === params.runId))?.day;
  const openDay = chosenDay === undefined ? (ownDay ?? null) : chosenDay;
  const { data: fullDay } = useStored(
    useCallback(
      async archive => (openDay === null ? null : readFullDay(archive, openDay)),
      [openDay],
    ),
  );
  if (!page) return <Pending failed={failed} />;

  const choose = (other: DescentRef) => navigation.replace('SideBySide', { refs: [other, params] });
  const days = page.days.filter(({ runs }) =>
    runs.some(run => isOwn(run) && run.descentCount > (run.id === params.runId ? 1 : 0)),
  );
  if (days.length === 0 && !page.more) {
    return <Empty icon="git-compare-outline" text={t('compare.empty')} />;
  }
  const others = fullDay?.descents.filter(found => !isAt(found, params)) ?? [];
  const rows = days.flatMap(listed => [
    listed,
    ...(listed.day === openDay && listed.day === fullDay?.day ? others : []),
  ]);

  return (
    <Rows
      data={rows}
      getItemType={row => ('descent' in row ? 'descent' : 'day')}
      renderItem={({ item }) => {
        if ('descent' in item) return <DescentRow {...item} onPress={() => choose(refOf(item))} />;
        const open = item.day === openDay;
        const toggle = () => setOpenDay(open ? null : item.day);
        return (
          <DayRow
            listed={item}
            open={open}
            toggleLabel={t('summary.descents')}
            onToggle={toggle}
            onPress={toggle}
          />
        );
      }}
      ListHeaderComponent={
        <>
          <SamePiste of={params} onChoose={choose} />
          <SectionTitle title={t('compare.anyDay')} />
        </>
      }
      onEndReached={readMore}
    />
  );
}
