import { useTranslation } from 'react-i18next';

import { dayOf } from '~/lib/days/totals';
import { tapFeedback } from '~/lib/device/haptics';
import { requestPermission } from '~/lib/device/permissions';
import type { RunPlan } from '~/lib/recorder/duty';
import { errorText } from '~/lib/text/errorText';
import { MIN_RUN_S } from '~/model/run';
import { alerts, archive, phoneCheck, recorder } from '~/services';
import { useLiveStore } from '~/store/live';
import { showNotice } from '~/store/notice';
import { useRunsStore } from '~/store/runs';

import { useOfferPro } from './usePro';
import { useRouter } from './useRouter';

/** The recorder's commands, each followed by the screen that it leads to. */
export function useRecording() {
  const { t } = useTranslation();
  const router = useRouter();
  const offerPro = useOfferPro();

  /** Live Run opens over Home or the session, so that Back skips the screens that led to it. */
  const backTo = (sessionId: string | null) => {
    if (sessionId) router.navigate('Session', { sessionId }, { pop: true });
    else router.navigate('Tabs', undefined, { pop: true });
  };

  const arm = async (switchOn: () => Promise<void>) => {
    tapFeedback();
    showNotice(null);
    try {
      // "Allow once" runs out. Where the user has decided for good, nothing is shown.
      await requestPermission('location');
      await requestPermission('systemAlarm');
      await switchOn();
    } catch (error) {
      showNotice({ tone: 'error', text: errorText(error, 'errors.start'), detail: String(error) });
    }
  };

  const start = (plan: RunPlan): Promise<void> =>
    arm(async () => {
      if ((await recorder.start(plan)) === 'limitReached')
        return offerPro('limit', () => start(plan));
      backTo(plan.sessionId);
      router.navigate('Live');
    });

  const watch = () =>
    arm(async () => {
      await recorder.watch();
      backTo(null);
      router.navigate('Live');
    });

  const stop = async () => {
    const { plan, status } = useLiveStore.getState();
    tapFeedback();
    const closed = await recorder.stop();
    backTo(plan?.sessionId ?? null);
    if (status === 'watching') return;
    const runId = useRunsStore.getState().lastRecordedId;
    if (runId && plan?.facility && !plan.sessionId) {
      const day = dayOf((await archive.overview(runId)).run);
      return router.navigate('Hall', { day, facilityId: plan.facility.code });
    }
    if (runId) return router.navigate('Summary', { runId });
    if (status !== 'recording') return;
    const count = closed.reduce((turns, { run }) => turns + run.turnCount, 0);
    const text = plan?.facility
      ? t('live.noLap')
      : t('live.discarded', { count, seconds: MIN_RUN_S });
    showNotice({ tone: 'info', text });
  };

  return {
    start,
    watch,
    stop,
    nextRun() {
      tapFeedback();
      void recorder.nextRun();
    },
    testAlert: () => arm(() => alerts.test()),
    checkPhone: () => arm(() => phoneCheck.run()),
  };
}
