import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '~/hooks/useFormat';
import { dotted } from '~/lib/text/format';
import { known, type Descent, type Run } from '~/model/run';
import { SECOND_MS } from '~/util/time';
import { Badge } from '~/views/components/badge';
import { Card } from '~/views/components/card';
import { Stat } from '~/views/components/card/stat';
import { Icon } from '~/views/components/icon';
import { ListItem } from '~/views/components/list/item';
import { Inset } from '~/views/components/page/inset';
import { AppText } from '~/views/components/text';

import { SubscoreList } from './subscoreList';

interface Props {
  run: Run;
  descent: Descent;
  number: number;
  noScoreText: string;
}

/** A descent's figures and score. It opens in place to its subscores. */
export function DescentRow({ run, descent, number, noScoreText }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const { turnCount, verticalM, distanceM, maxSpeedMs, avgSpeedMs } = known(descent);
  const title = [
    format.clock(descent.startT, run.utcOffsetMin),
    turnCount !== null && t('run.turns', { count: turnCount }),
  ];
  const details = [
    descent.style !== null && t(`style.${descent.style}`),
    verticalM !== null && format.drop(verticalM),
    distanceM !== null && format.distance(distanceM),
    maxSpeedMs !== null && `${t('live.max')}\u00a0${format.speed(maxSpeedMs)}`,
  ];

  return (
    <>
      <ListItem
        testID="descent-row"
        aria-expanded={open}
        lead={<Badge value={format.number(number)} />}
        title={dotted(title)}
        detail={dotted(details)}
        value={format.number(descent.score)}
        subvalue={t('run.score')}
        trail={<Icon name={open ? 'chevron-up' : 'chevron-down'} color="muted" />}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <Inset>
          <Card testID="descent-detail">
            <Stat
              icon="time-outline"
              label={t('run.time')}
              value={format.duration((descent.endT - descent.startT) / SECOND_MS)}
            />
            {avgSpeedMs !== null && (
              <Stat
                icon="analytics-outline"
                label={t('run.avgSpeed')}
                value={format.speed(avgSpeedMs)}
              />
            )}
            {descent.subscores ? (
              <SubscoreList run={run} descent={descent} />
            ) : (
              <AppText color="muted">{noScoreText}</AppText>
            )}
          </Card>
        </Inset>
      )}
    </>
  );
}
