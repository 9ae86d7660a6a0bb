import { View } from 'react-native';

import { useTheme } from '~/hooks/useTheme';
import { SIZES } from '~/util/theme';

import { AppText } from '../text';

export function Badge({ value, large }: { value: string; large?: boolean }) {
  const size = large ? SIZES.badge * 2.4 : SIZES.badge;
  const circle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: useTheme().brand,
  };

  return (
    <View testID="badge" style={[circle, { alignItems: 'center', justifyContent: 'center' }]}>
      <AppText
        size={large ? 'display' : value.length > 3 ? 'small' : 'body'}
        maxScale={1}
        weight="heavy"
        color="onBrand"
      >
        {value}
      </AppText>
    </View>
  );
}
