import { useTranslation } from 'react-i18next';

import { useFormat } from '~/hooks/useFormat';
import { dotted } from '~/lib/text/format';
import type { Turn } from '~/model/run';

import { Ordinal } from '../badge';
import { ListItem } from '../list/item';

interface Props {
  turn: Turn;
  index: number;
  /** Why it is listed apart from the others. */
  note?: string;
  lit?: boolean;
  onPress?: () => void;
}

export function TurnRow({ turn, index, note, ...rest }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { side, edgeAngleDeg, radiusM, quality } = turn;

  return (
    <ListItem
      testID={note ? 'noted-turn' : 'turn-row'}
      lead={<Ordinal number={index + 1} />}
      title={dotted([note ?? false, t(`turn.${side}`)])}
      detail={dotted([
        edgeAngleDeg !== null && t('turn.edge', { degrees: format.number(edgeAngleDeg) }),
        radiusM !== null && t('turn.radius', { radius: format.radius(radiusM) }),
      ])}
      value={quality === null ? undefined : format.number(quality)}
      subvalue={t('turn.quality')}
      {...rest}
    />
  );
}
