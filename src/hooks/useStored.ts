import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { Archive } from '~/lib/storage/types';
import { archive } from '~/services';
import { useRunsStore } from '~/store/runs';

export interface Stored<T> {
  /** `undefined` until the first read ends. The last value stays while the next one loads. */
  data?: T;
  failed: boolean;
}

/** Reads from the archive, and again when it changes. `read` must keep its identity between renders. */
export function useStored<T>(read: (archive: Archive) => Promise<T>): Stored<T> {
  const revision = useRunsStore(state => state.revision);
  const focused = useIsFocused();
  const [stored, setStored] = useState<Stored<T>>({ failed: false });

  useEffect(() => {
    if (!focused) return;
    let wanted = true;
    read(archive).then(
      data => wanted && setStored({ data, failed: false }),
      () => wanted && setStored({ failed: true }),
    );
    return () => {
      wanted = false;
    };
  }, [read, revision, focused]);

  return stored;
}
