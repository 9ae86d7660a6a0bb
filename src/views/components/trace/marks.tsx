import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '~/hooks/useFormat';
import { useTheme } from '~/hooks/useTheme';
import { SPACE } from '~/util/theme';

import { Icon } from '../icon';
import { Column, Line } from '../stack';
import { AppText } from '../text';

const LONGEST_BAR = 90;

export function ScaleBar({ scale }: { scale: number }) {
  const { m, text } = useFormat().roundLength(LONGEST_BAR / scale);
  const bar = {
    width: m * scale,
    height: SPACE.s,
    borderColor: useTheme().muted,
    borderWidth: 1.5,
    borderTopWidth: 0,
  };
  return (
    <Line gap="xs" style={{ position: 'absolute', left: SPACE.s, bottom: SPACE.xs }}>
      <View testID="scale-bar" style={bar} />
      <AppText testID="scale" size="tiny" maxScale={1.2} color="muted">
        {text}
      </AppText>
    </Line>
  );
}

export function North() {
  const { t } = useTranslation();
  return (
    <Column aria-hidden style={{ alignItems: 'center', paddingTop: SPACE.s }}>
      <Icon name="arrow-up" color="muted" size={SPACE.l} />
      <AppText size="tiny" maxScale={1.2} weight="bold" color="muted">
        {t('map.north')}
      </AppText>
    </Column>
  );
}
