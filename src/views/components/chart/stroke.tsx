import { Path, type PathProps } from 'react-native-svg';

import { pathThrough, type Spot } from './path';

export function Stroke({ spots, ...rest }: PathProps & { spots: readonly (Spot | null)[] }) {
  return (
    <Path
      d={pathThrough(spots)}
      fill="none"
      strokeWidth={2}
      strokeLinecap="round"
      strokeLinejoin="round"
      {...rest}
    />
  );
}
