import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';

import type { Archive } from '~/lib/storage/types';
import { isKept } from '~/model/run';
import type { Pupil } from '~/model/pupil';
import { recorder } from '~/services';
import { showNotice } from '~/store/notice';
import { changeSettings, useSettingsStore } from '~/store/settings';

import { changeStored } from './changeStored';
import { useRouter } from './useRouter';

/** Beginning and ending a lesson. No run carries on across either. */
export function useLesson() {
  const { t } = useTranslation();
  const router = useRouter();

  async function closeRun() {
    const closed = await recorder.endPlan();
    if (closed.some(({ run }) => isKept(run)))
      showNotice({ tone: 'info', text: t('session.runClosed') });
  }

  async function endOpen(archive: Archive) {
    const { openSessionId } = useSettingsStore.getState();
    if (openSessionId === null) return;
    // A run of the owner's, started from Home meanwhile, is no part of it.
    if (recorder.plan?.sessionId === openSessionId) await closeRun();
    changeSettings({ openSessionId: null });
    await archive.endSession(openSessionId);
  }

  return {
    end: () => changeStored(endOpen),
    /** With a pupil who is stored already, or a new one. */
    async begin(pupil: Pupil) {
      const id = uuid();
      const begun = await changeStored(async archive => {
        await closeRun();
        await endOpen(archive);
        await archive.savePupil(pupil);
        await archive.beginSession({ id, startedAt: Date.now(), pupilId: pupil.id });
        changeSettings({ openSessionId: id });
      });
      if (!begun) return;
      router.popToTop();
      router.push('Session', { sessionId: id });
    },
  };
}
