import { SIZES } from '~/util/theme';

import { Icon } from '../icon';
import { Line } from '../stack';
import { Tappable } from '../tappable';
import { AppText } from '../text';

interface Props {
  text: string | null;
  /** Stands in until something is picked. */
  hint?: string;
  /** Opens what is picked. */
  onOpen?: () => void;
}

/** What a chart reads at its cursor. Its height stays, so that the chart stays under the finger. */
export function Reading({ text, hint, onOpen }: Props) {
  const face = (
    <Line testID="reading" aria-live="polite" style={{ minHeight: SIZES.touch }}>
      <AppText
        size="small"
        maxScale={1.2}
        weight={text ? 'bold' : 'regular'}
        color={text ? 'text' : 'muted'}
        tabular
        style={{ flex: 1 }}
      >
        {text ?? hint}
      </AppText>
      {onOpen && <Icon name="chevron-forward" />}
    </Line>
  );
  return onOpen ? <Tappable onPress={onOpen}>{face}</Tappable> : face;
}
