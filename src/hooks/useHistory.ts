import { useCallback, useState } from 'react';

import { useLater } from './useLater';
import { useRouter } from './useRouter';
import { useStored } from './useStored';

/** A screenful. */
const FIRST_DAYS = 10;

/** The newest days, and more of them on request. */
export function useHistory() {
  const router = useRouter();
  const [wanted, setWanted] = useState(FIRST_DAYS);
  const count = useLater(wanted > FIRST_DAYS) ? wanted : FIRST_DAYS;
  const { data, failed } = useStored(useCallback(archive => archive.history(count), [count]));
  // In a browser the rows of a covered screen have no height, so its end is always in sight.
  const readMore = () => data?.more && router.isFocused() && setWanted(data.days.length * 2);
  return { page: data, failed, readMore };
}
