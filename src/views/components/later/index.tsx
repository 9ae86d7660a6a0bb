import type { ReactNode } from 'react';

import { useLater } from '~/hooks/useLater';

/** Holds back what lies below the first screenful. */
export function Later({ children }: { children: ReactNode }) {
  return useLater() && children;
}
