import { useCallback } from 'react';

import { seasonSpan } from '~/lib/days/seasons';
import type { Season } from '~/model/day';

import { readOnce } from './readOnce';
import { useStored } from './useStored';
import { useToday } from './useToday';

/**
 * All seasons, newest first, and the totals of one. By default that is the newest that has begun,
 * so that a run with a wrong date does not hide it.
 */
export function useSeason(wanted?: Season) {
  const today = useToday();
  return useStored(
    useCallback(
      async archive => {
        const all = await readOnce('seasons', () => archive.seasons());
        const one =
          wanted ?? all.find(season => seasonSpan(season).firstDay <= today) ?? all.at(-1);
        if (!one) return null;
        const key = `season ${one.hemisphere} ${one.year}`;
        return { all, season: await readOnce(key, () => archive.season(one)) };
      },
      [wanted, today],
    ),
  );
}
