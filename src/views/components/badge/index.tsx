import { View } from 'react-native';

import { useFormat } from '~/hooks/useFormat';
import { useTheme } from '~/hooks/useTheme';
import { type ColorName, SIZES } from '~/util/theme';

import { AppText } from '../text';

/** A filled circle is always a score. */
export function Badge({ score, large }: { score: number | null; large?: boolean }) {
  const text = useFormat().number(score);
  if (score === null) return <Circle text={text} fill="page" ink="muted" />;
  return <Circle text={text} fill="brand" ink="onBrand" large={large} />;
}

/** The place of a descent or a turn among the others. */
export function Ordinal({ number }: { number: number }) {
  return <Circle text={String(number)} fill="page" ink="text" />;
}

function Circle(props: { text: string; fill: ColorName; ink: ColorName; large?: boolean }) {
  const { text, fill, ink, large } = props;
  const size = large ? SIZES.badge * 2.2 : SIZES.badge;
  const look = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: useTheme()[fill],
    alignItems: 'center',
    justifyContent: 'center',
  } as const;

  return (
    <View testID="badge" style={look}>
      <AppText
        size={large ? 'display' : text.length > 3 ? 'small' : 'body'}
        maxScale={1}
        weight="heavy"
        color={ink}
      >
        {text}
      </AppText>
    </View>
  );
}
