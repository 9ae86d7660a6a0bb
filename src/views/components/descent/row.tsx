import { useTranslation } from 'react-i18next';

import { useFormat } from '~/hooks/useFormat';
import { useRunText } from '~/hooks/useRunText';
import type { DayDescent } from '~/lib/days/descents';
import { dotted } from '~/lib/text/format';
import { known } from '~/model/run';

import { Ordinal } from '../badge';
import { Icon } from '../icon';
import { ListItem } from '../list/item';

interface Props extends DayDescent {
  piste?: string;
  /** Why it stands out among the others. */
  mark?: string;
  onPress(): void;
}

export function DescentRow({ run, descent, number, piste, mark, onPress }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useRunText();
  const { verticalM, distanceM, maxSpeedMs } = known(descent);
  const outdoor = run.mode !== 'indoor';
  const details = [
    verticalM !== null && format.drop(verticalM),
    outdoor && distanceM !== null && format.distance(distanceM),
    outdoor && maxSpeedMs !== null && `${t('live.max')}\u00a0${format.speed(maxSpeedMs)}`,
  ];

  return (
    <ListItem
      testID="descent-row"
      lead={<Ordinal number={number} />}
      title={dotted([
        format.clock(descent.startT, run.utcOffsetMin),
        piste ?? text.turns(descent, run),
      ])}
      detail={dotted(details)}
      tag={mark ? { icon: 'trophy', text: mark } : undefined}
      value={descent.score === null ? undefined : format.number(descent.score)}
      subvalue={t('run.score')}
      trail={descent.score === null && <Icon name="chevron-forward" color="muted" />}
      onPress={onPress}
    />
  );
}
