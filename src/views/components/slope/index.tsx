import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '~/hooks/useTheme';

const PEAKS = 'M0 96 52 54 84 78 148 18 196 66 228 44 290 92 332 52 400 104V300H0z';
const SNOW = 'M0 132C90 128 150 150 230 176S350 214 400 218V300H0z';
const TRACK = 'M-10 204C60 200 20 232 84 230S120 258 190 254 230 290 330 310';

/** Peaks and a pair of carved tracks, tone on tone. It fills a ground of the brand's colour. */
export function Slope() {
  const { brandDeep, onBrand } = useTheme();
  const track = {
    d: TRACK,
    fill: 'none',
    stroke: onBrand,
    strokeOpacity: 0.3,
    strokeWidth: 2.5,
    vectorEffect: 'non-scaling-stroke',
  } as const;

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}>
      <Svg width="100%" height="100%" viewBox="0 0 400 300" preserveAspectRatio="none">
        <Path d={PEAKS} fill={brandDeep} opacity={0.3} />
        <Path d={SNOW} fill={brandDeep} opacity={0.4} />
        <Path {...track} />
        <Path {...track} transform="translate(8 -7)" />
      </Svg>
    </View>
  );
}
