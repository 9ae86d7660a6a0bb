import { useEffect, useState } from 'react';

import { feed } from '~/lib/device/feed';

/** Whether this phone has a barometer; `undefined` while it is being asked. */
export function useBarometer(): boolean | undefined {
  const [present, setPresent] = useState<boolean>();
  useEffect(() => void feed.probe().then(status => setPresent(status.barometer)), []);
  return present;
}
