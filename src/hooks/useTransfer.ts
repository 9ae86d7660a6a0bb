import { useTranslation } from 'react-i18next';

import { FileError } from '~/formats/errors';
import type { ExportFormat } from '~/formats/export';
import { errorText } from '~/lib/text/errorText';
import type { Job } from '~/lib/transfer/job';
import { transfer } from '~/services';
import { useJobStore } from '~/store/job';
import { showNotice } from '~/store/notice';
import { runsChanged } from '~/store/runs';

const OUTCOMES = ['imported', 'repaired', 'partial', 'skipped'] as const;
type Outcome = (typeof OUTCOMES)[number];

/** Runs exports and imports under the header's progress bar, and reports how they ended. */
export function useTransfer() {
  const { t } = useTranslation();

  /** A sentence for each outcome that any run had. */
  const tell = (counts: Partial<Record<Outcome, number>>) =>
    OUTCOMES.filter(outcome => counts[outcome])
      .map(outcome => t(`files.${outcome}`, { count: counts[outcome] }))
      .join(' ');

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
          : { tone: 'error', text: errorText(error, 'errors.write'), detail: String(error) },
      );
    } finally {
      useJobStore.setState({ job: null });
    }
  }

  return {
    /** Without a run's id, all runs. */
    share: (format: ExportFormat, runId?: string) =>
      run('export', async job => {
        const { skipped, partial } = await (runId
          ? transfer.shareRun(runId, format, job)
          : transfer.shareAll(format, job));
        const text = tell({ skipped, partial });
        if (text) showNotice({ tone: 'error', text });
      }),

    importFile: () =>
      run('import', async job => {
        const { status, added, repaired } = await transfer.importPicked(job).finally(runsChanged);
        if (status !== 'imported') return;
        const text = tell({ imported: added.length, repaired }) || t('files.duplicate');
        showNotice({ tone: 'info', text });
      }),
  };
}
