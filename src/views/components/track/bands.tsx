import { Path } from 'react-native-svg';

import { useTheme } from '~/hooks/useTheme';
import type { Stretch } from '~/lib/days/stretch';
import { clamp } from '~/util/math';

import type { Scales } from '../chart/plot';
import { FallMark } from './fallMark';
import { PASSAGES } from './looks';

export interface ChartProps {
  stretch: Stretch;
  height?: number;
  onPick(t: number): void;
}

const SHADES = [
  ['descent', 'accentSoft'],
  ...PASSAGES.map(kind => [kind, `${kind}Soft`] as const),
] as const;

export const pointsInRange = ({ points, range: [from, to] }: Stretch) =>
  points.filter(({ t }) => t >= from && t <= to);

/** Shades a chart by its segments, where it has more than one, and marks the falls. */
export function Bands({ stretch, scales }: { stretch: Stretch; scales: Scales }) {
  const colors = useTheme();
  const { segments, range, falls } = stretch;
  const { x, top, bottom } = scales;
  const across = (t: number) => x(clamp(t, ...range)).toFixed(1);

  return (
    <>
      {segments.length > 1 &&
        SHADES.map(([shaded, color]) => (
          <Path
            key={shaded}
            fill={colors[color]}
            opacity={0.8}
            d={segments
              .filter(({ kind }) => kind === shaded)
              .map(
                ({ startT, endT }) =>
                  `M${across(startT)} ${top}H${across(endT)}V${bottom}H${across(startT)}z`,
              )
              .join('')}
          />
        ))}
      {falls
        .filter(({ t }) => t === clamp(t, ...range))
        .map(fall => (
          <FallMark key={fall.id} at={[x(fall.t), bottom]} />
        ))}
    </>
  );
}
