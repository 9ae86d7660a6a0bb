import { useTranslation } from 'react-i18next';

import { useChoice } from '~/hooks/useChoice';
import { useFormat } from '~/hooks/useFormat';
import { dotted } from '~/lib/text/format';
import { type Correction, type Run, secondsOf, type Segment, SEGMENT_KINDS } from '~/model/run';
import { Icon } from '~/views/components/icon';
import { ListItem } from '~/views/components/list/item';
import { SEGMENT_LOOKS } from '~/views/components/track/looks';

import { trimsAt } from './trims';

interface Props {
  run: Run;
  segment: Segment;
  onCorrect(correction: Correction): void;
}

/** A segment, which asks what it really was. */
export function SegmentRow({ run, segment, onCorrect }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const choose = useChoice();
  const { kind, startT, endT, measured, verticalM, distanceM } = segment;
  const title = dotted([format.clock(startT, run.utcOffsetMin), t(`segment.${kind}`)]);
  const moved = kind !== 'stop';
  const detail = dotted([
    format.span(secondsOf(segment)),
    moved && measured.vertical && `↕\u00a0${format.height(verticalM)}`,
    moved && measured.speed && format.distance(distanceM),
  ]);

  const ask = () =>
    choose({ title, message: t('correct.ask') }, [
      ...SEGMENT_KINDS.filter(other => other !== kind).map(other => ({
        label: t(`segment.${other}`),
        onPress: () => onCorrect({ type: 'kind', startT, endT, kind: other }),
      })),
      ...trimsAt(run, startT, endT).map(({ name, correction }) => ({
        label: t(`correct.${name}WithThis`),
        onPress: () => onCorrect(correction),
      })),
    ]);

  return (
    <ListItem
      testID="segment-row"
      lead={<Icon name={SEGMENT_LOOKS[kind].icon} color={SEGMENT_LOOKS[kind].color} />}
      title={title}
      detail={detail}
      trail={<Icon name="create-outline" color="muted" />}
      onPress={ask}
    />
  );
}
