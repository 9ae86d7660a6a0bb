import type { ReactNode } from 'react';

import { SPACE } from '~/util/theme';

import { Column } from '../stack';

/** Gives cards and buttons their margin on a page of rows. */
export function Inset({ children }: { children: ReactNode }) {
  return (
    <Column gap="m" style={{ padding: SPACE.m }}>
      {children}
    </Column>
  );
}
