import { createContext, useContext } from 'react';
import { Line } from 'react-native-svg';

import { useTheme } from '~/hooks/useTheme';

/** The x that is picked in the charts below. As a context, so that a drag redraws only the cursors. */
export const Picked = createContext<number | null>(null);

export function Cursor({ x, top, bottom }: { x(at: number): number; top: number; bottom: number }) {
  const picked = useContext(Picked);
  const { text } = useTheme();
  if (picked === null) return null;
  return (
    <Line x1={x(picked)} x2={x(picked)} y1={top} y2={bottom} stroke={text} strokeWidth={1.5} />
  );
}
