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

/** Lets a titled section of rows run from edge to edge on a page of cards. */
export function Outset({ children }: { children: ReactNode }) {
  return <Column style={{ marginHorizontal: -SPACE.m, marginTop: -SPACE.m }}>{children}</Column>;
}
