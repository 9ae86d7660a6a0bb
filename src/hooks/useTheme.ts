import { useColorScheme } from 'react-native';

import { PALETTES, type Colors } from '~/util/theme';

export function useTheme(): Colors {
  return PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];
}
