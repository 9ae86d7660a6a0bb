import { useCallback, useState } from 'react';

import { useStored } from './useStored';

/** A screenful. */
const FIRST_DAYS = 10;

/** The newest days, and more of them on request. */
export function useHistory() {
  const [wanted, setWanted] = useState(FIRST_DAYS);
  const { data, failed } = useStored(useCallback(archive => archive.history(wanted), [wanted]));
  return { page: data, failed, readMore: () => data?.more && setWanted(data.days.length * 2) };
}
