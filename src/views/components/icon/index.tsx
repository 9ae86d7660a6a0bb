import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';

import { useTheme } from '~/hooks/useTheme';
import { SIZES, type ColorName } from '~/util/theme';

export type IconName = IoniconsIconName;

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
}

export function Icon({ name, color = 'accent', size = SIZES.icon }: Props) {
  return <Ionicons aria-hidden name={name} size={size} color={useTheme()[color]} />;
}
