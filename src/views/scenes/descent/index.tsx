import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLater } from '~/hooks/useLater';
import type { SceneProps } from '~/hooks/useRouter';
import { useStored } from '~/hooks/useStored';
import { type FullDescent, readDescent, refOf } from '~/lib/days/descents';
import { holding } from '~/lib/days/stretch';
import { middleOf, type Turn } from '~/model/run';
import { Picked } from '~/views/components/chart/cursor';
import { DescentStepper } from '~/views/components/descent/stepper';
import { TurnRow } from '~/views/components/descent/turnRow';
import { Rows } from '~/views/components/list/rows';
import { Footer } from '~/views/components/page';
import { Empty } from '~/views/components/page/empty';
import { Pending } from '~/views/components/page/pending';
import { Column } from '~/views/components/stack';

import { Overview } from './overview';

export function DescentScene({ route: { params }, navigation }: SceneProps<'Descent'>) {
  const { t } = useTranslation();
  const { data, failed } = useStored(
    useCallback(archive => readDescent(archive, params), [params]),
  );
  if (data === null) return <Empty icon="snow-outline" text={t('descent.gone')} />;
  if (!data) return <Pending failed={failed} />;

  const { series, number } = data;
  return (
    <Column grow>
      <Turns detail={data} />
      {series.length > 1 && (
        <Footer>
          <DescentStepper
            series={series}
            number={number}
            title={t('descent.ofAll', { number, total: series.length })}
            onChoose={found => navigation.setParams(refOf(found))}
          />
        </Footer>
      )}
    </Column>
  );
}

/** The turn list under all the rest. It shares the picked time with the trace and the charts. */
function Turns({ detail }: { detail: FullDescent }) {
  const { descent, turns } = detail;
  const later = useLater();
  const list = useRef<FlashListRef<Turn>>(null);
  const trackY = useRef(0);
  const [time, setTime] = useState(NaN);
  // A step to the next descent leaves the picked time behind.
  const picked = holding([descent], time) ? time : null;
  const lit = holding(turns, time);

  const show = useCallback((turn: Turn) => {
    setTime(middleOf(turn));
    list.current?.scrollToOffset({ offset: trackY.current, animated: true });
  }, []);
  const header = useMemo(
    () => (
      <Overview
        detail={detail}
        whole={later}
        onPick={setTime}
        onShow={show}
        onTrackAt={y => (trackY.current = y)}
      />
    ),
    [detail, later, show],
  );

  return (
    <Picked value={picked}>
      <Rows
        ref={list}
        data={later ? turns : null}
        extraData={lit}
        renderItem={({ item, index }) => (
          <TurnRow turn={item} index={index} lit={item === lit} onPress={() => show(item)} />
        )}
        ListHeaderComponent={header}
      />
    </Picked>
  );
}
