import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { readOnce } from './readOnce';
import { useStored } from './useStored';

export function useSession(id: string | null) {
  return useStored(
    useCallback(
      async archive => (id === null ? null : readOnce(`session ${id}`, () => archive.session(id))),
      [id],
    ),
  );
}

/** Whose lesson it is. `null` for the owner's own run, and until it is read. */
export function usePupilName(sessionId: string | null): string | null {
  const { t } = useTranslation();
  const session = useSession(sessionId).data?.session;
  // A list reuses its rows for other runs.
  return session?.id === sessionId ? (session.pupilLabel ?? t('session.noLabel')) : null;
}
