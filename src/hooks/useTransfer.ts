import { useTranslation } from 'react-i18next';

import { FileError } from '~/formats/errors';
import type { ExportFormat } from '~/formats/export';
import type { Job } from '~/lib/transfer/job';
import { transfer } from '~/services';
import { useJobStore } from '~/store/job';
import { showNotice } from '~/store/notice';
import { runsChanged } from '~/store/runs';

/** Runs exports and imports under the header's progress bar, and reports how they ended. */
export function useTransfer() {
  const { t } = useTranslation();

  async function run(kind: 'export' | 'import', work: (job: Job) => Promise<void>) {
    if (useJobStore.getState().job) return;
    const controller = new AbortController();
    const onProgress = (progress: number) =>
      useJobStore.setState({ job: { kind, progress, cancel: () => controller.abort() } });
    showNotice(null);
    try {
      await work({ onProgress, signal: controller.signal });
    } catch (error) {
      showNotice(
        error instanceof FileError
          ? {
              tone: 'error',
              text: t(`files.failed.${error.kind}`),
              detail: t(`files.reason.${error.reason}`),
            }
          : { tone: 'error', text: t('errors.write'), detail: String(error) },
      );
    } finally {
      useJobStore.setState({ job: null });
    }
  }

  return {
    /** Without a run's id, all runs. */
    share: (format: ExportFormat, runId?: string) =>
      run('export', async job => {
        const { skipped } = await (runId
          ? transfer.shareRun(runId, format, job)
          : transfer.shareAll(format, job));
        if (skipped) showNotice({ tone: 'error', text: t('files.skipped', { count: skipped }) });
      }),

    importFile: () =>
      run('import', async job => {
        const { status, added } = await transfer.importPicked(job).finally(runsChanged);
        if (status !== 'imported') return;
        const text = added.length
          ? t('files.imported', { count: added.length })
          : t('files.duplicate');
        showNotice({ tone: 'info', text });
      }),
  };
}
