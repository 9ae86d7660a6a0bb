import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import type { Archive } from '~/lib/storage/types';
import { archive } from '~/services';
import { useRunsStore } from '~/store/runs';

export interface Stored<T> {
  /** `undefined` until the first read ends. The last value stays while the next one loads. */
  data?: T;
  failed: Error | false;
}

/**
 * Reads from the archive, and again when it has changed and the screen is in front. A screen that
 * is only covered or uncovered does not render. `read` must keep its identity between renders.
 */
export function useStored<T>(read: (archive: Archive) => Promise<T>): Stored<T> {
  const revision = useRunsStore(state => state.revision);
  const [stored, setStored] = useState<Stored<T>>({ failed: false });
  const shown = useRef<{ read: typeof read; revision: number }>(null);

  useFocusEffect(
    useCallback(() => {
      if (shown.current?.read === read && shown.current.revision === revision) return;
      shown.current = null;
      let wanted = true;
      read(archive).then(
        data => {
          if (!wanted) return;
          shown.current = { read, revision };
          setStored({ data, failed: false });
        },
        (error: Error) => wanted && setStored({ failed: error }),
      );
      return () => {
        wanted = false;
      };
    }, [read, revision]),
  );

  return stored;
}

/** Whether a run is in memory only, waiting to be saved. */
export function useUnsaved(runId: string): boolean {
  // The store's revision goes up whenever the answer may have changed.
  return useRunsStore(() => archive.isHeld(runId));
}
