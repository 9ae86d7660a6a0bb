import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { Archive } from '~/lib/storage/types';
import { useRunsStore } from '~/store/runs';

import { useStored } from './useStored';

let reads = { revision: -1, byId: new Map<string, ReturnType<Archive['session']>>() };

/** Every row of a lesson asks for it, and one read serves them all. */
function readSession(archive: Archive, id: string) {
  const { revision } = useRunsStore.getState();
  if (reads.revision !== revision) reads = { revision, byId: new Map() };
  if (!reads.byId.has(id)) reads.byId.set(id, archive.session(id));
  return reads.byId.get(id)!;
}

export function useSession(id: string | null) {
  return useStored(
    useCallback(async archive => (id === null ? null : readSession(archive, id)), [id]),
  );
}

/** Whose lesson it is. `null` for the owner's own run, and until it is read. */
export function usePupilName(sessionId: string | null): string | null {
  const { t } = useTranslation();
  const session = useSession(sessionId).data?.session;
  // A list reuses its rows for other runs.
  return session?.id === sessionId ? (session.pupilLabel ?? t('session.noLabel')) : null;
}
