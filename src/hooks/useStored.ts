import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { Archive } from '~/lib/storage/types';
import { archive } from '~/services';
import { useRunsStore } from '~/store/runs';

export interface Stored<T> {
  /** `undefined` until the first read ends. The last value stays while the next one loads. */
  data?: T;
  failed: Error | false;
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
      (error: Error) => wanted && setStored({ failed: error }),
    );
    return () => {
      wanted = false;
    };
  }, [read, revision, focused]);

  return stored;
}

/** Whether a run is in memory only, waiting to be saved. */
export function useUnsaved(runId: string): boolean {
  // The store's revision goes up whenever the answer may have changed.
  return useRunsStore(() => archive.isHeld(runId));
}
