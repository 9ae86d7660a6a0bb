import { useCallback } from 'react';

import type { DayTotals } from '~/model/day';

import { useStored } from './useStored';

/** The sums of the owner's stored runs of one day. `null` without any, `undefined` until read. */
export function useDayTotals(day: number): DayTotals | null | undefined {
  return useStored(useCallback(async archive => (await archive.days(day, day))[0] ?? null, [day]))
    .data;
}
