import { Path } from 'react-native-svg';

import { useTheme } from '~/hooks/useTheme';

import { Key, KEY, KeyLine, Keys } from './key';
import type { Spot } from './path';
import { Stroke } from './stroke';

/** Solid with dots, and dashed with squares, so that colour is not all that tells two apart. */
const LOOKS = [
  { color: 'accent', dashes: undefined, mark: 'm-3.5 0a3.5 3.5 0 0 0 7 0a3.5 3.5 0 0 0-7 0' },
  { color: 'text', dashes: '5 5', mark: 'm-3-3h6v6h-6z' },
] as const;

interface Props {
  /** Which of a chart's one or two series. */
  index: number;
  spots: (Spot | null)[];
  marked?: boolean;
}

/** A line through readings, broken at each `null`. */
export function Series({ index, spots, marked = true }: Props) {
  const { color, dashes, mark } = LOOKS[index]!;
  const ink = useTheme()[color];
  const markAt = (spot: Spot | null) => (spot ? `M${spot[0]} ${spot[1]}${mark}` : '');
  return (
    <>
      <Stroke stroke={ink} strokeDasharray={dashes} spots={spots} />
      {marked && <Path fill={ink} d={spots.map(markAt).join('')} />}
    </>
  );
}

export function SeriesKeys({ names }: { names: string[] }) {
  const colors = useTheme();
  return (
    <Keys>
      {names.map((name, index) => (
        <Key key={index} label={name}>
          <KeyLine stroke={colors[LOOKS[index]!.color]} strokeDasharray={LOOKS[index]!.dashes} />
          <Series index={index} spots={[[KEY.width / 2, KEY.height / 2]]} />
        </Key>
      ))}
    </Keys>
  );
}
