import { useCallback } from 'react';

import { useStored } from './useStored';
import { useToday } from './useToday';

/** The runs that count toward today's limit. `undefined` until they are read. */
export function useRunsToday(): number | undefined {
  const day = useToday();
  return useStored(useCallback(archive => archive.countedOn(day), [day])).data;
}
