import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '~/hooks/useFormat';
import type { SceneProps } from '~/hooks/useRouter';
import { useStored } from '~/hooks/useStored';
import { sketchOfPoints } from '~/lib/days/sketch';
import { readDescent, refOf } from '~/lib/days/descents';
import { dayOf } from '~/lib/days/totals';
import type { Archive } from '~/lib/storage/types';
import { dotted } from '~/lib/text/format';
import type { DescentRef } from '~/model/day';
import { SIZES } from '~/util/theme';
import { Card } from '~/views/components/card';
import { Page } from '~/views/components/page';
import { Empty } from '~/views/components/page/empty';
import { Pending } from '~/views/components/page/pending';
import { Line } from '~/views/components/stack';
import { Tappable } from '~/views/components/tappable';
import { AppText } from '~/views/components/text';
import { Sketch } from '~/views/components/trace/sketch';

import { FiguresCard } from './figuresCard';
import { SpeedsCard } from './speedsCard';

/** The earlier first. `null` when either is no longer there. */
async function readBoth(archive: Archive, refs: DescentRef[]) {
  const inOrder = [...refs].sort((a, b) => a.t - b.t);
  const both = await Promise.all(inOrder.map(ref => readDescent(archive, ref)));
  return both.every(detail => detail !== null) ? both : null;
}

export function SideBySideScene({ route: { params }, navigation }: SceneProps<'SideBySide'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const { data: both, failed } = useStored(
    useCallback(archive => readBoth(archive, params.refs), [params]),
  );
  if (both === null) return <Empty icon="snow-outline" text={t('descent.gone')} />;
  if (!both) return <Pending failed={failed} />;

  const names = [t('compare.earlier'), t('compare.later')];
  return (
    <Page>
      <Card>
        <Line style={{ alignItems: 'flex-start' }}>
          {both.map((detail, i) => (
            <Tappable
              key={i}
              testID="compared"
              style={{ flex: 1, alignItems: 'center' }}
              onPress={() => navigation.push('Descent', refOf(detail))}
            >
              <Sketch
                lines={sketchOfPoints(detail.points)}
                icon={detail.run.mode === 'indoor' ? 'business-outline' : 'snow-outline'}
                width={SIZES.lowChart}
              />
              <AppText weight="bold" color="accent" maxScale={1.2} centered>
                {names[i]}
              </AppText>
              <AppText size="small" color="muted" maxScale={1.2} centered>
                {`${format.day(dayOf(detail.run))}\n${dotted([
                  format.clock(detail.descent.startT, detail.run.utcOffsetMin),
                  t('descent.numbered', { number: detail.number }),
                ])}`}
              </AppText>
            </Tappable>
          ))}
        </Line>
      </Card>
      <FiguresCard both={both} names={names} />
      <SpeedsCard both={both} names={names} />
    </Page>
  );
}
