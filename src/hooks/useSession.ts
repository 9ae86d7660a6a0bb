import { useCallback } from 'react';
import { v4 as uuid } from 'uuid';

import { errorText } from '~/lib/text/errorText';
import { archive } from '~/services';
import { showNotice } from '~/store/notice';
import { changeSettings } from '~/store/settings';

import { useRouter } from './useRouter';
import { useStored } from './useStored';

export function useSession(id: string) {
  return useStored(useCallback(stored => stored.session(id), [id]));
}

export function useBeginSession() {
  const router = useRouter();

  return async (pupil: string) => {
    const sessionId = uuid();
    try {
      await archive.saveSession({
        id: sessionId,
        startedAt: Date.now(),
        pupilLabel: pupil.trim() || null,
      });
    } catch (error) {
      return showNotice({
        tone: 'error',
        text: errorText(error, 'errors.write'),
        detail: String(error),
      });
    }
    changeSettings({ openSessionId: sessionId });
    router.replace('Session', { sessionId });
  };
}
