import Svg, { Path } from 'react-native-svg';

import { useTheme } from '~/hooks/useTheme';
import type { ColorName } from '~/util/theme';

import logo from '../../../../assets/images/logo.json';

export function Logo({ size, color }: { size: number; color: ColorName }) {
  const stroke = useTheme()[color];
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${logo.size} ${logo.size}`}>
      <Path
        d={logo.paths.join(' ')}
        fill="none"
        stroke={stroke}
        strokeWidth={logo.strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
