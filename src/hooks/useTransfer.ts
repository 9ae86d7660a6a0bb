import { Platform } from 'react-native';

import { FileError } from '~/formats/errors';
import type { ExportFormat } from '~/formats/export';
import { i18n } from '~/lib/i18n';
import { errorText, fileErrorText } from '~/lib/text/errorText';
import type { Job } from '~/lib/transfer/job';
import { transfer } from '~/services';
import { useImportsStore } from '~/store/imports';
import { type JobKind, useJobStore } from '~/store/job';
import { showNotice } from '~/store/notice';
import { runsChanged } from '~/store/runs';

/** The bar is drawn again only when it has moved by one of these. */
const PROGRESS_STEPS = 100;

function wordsFor(error: unknown) {
  if (!(error instanceof FileError))
    return { text: errorText(error, 'errors.write'), detail: String(error) };
  const words = fileErrorText(error);
  // No freeing of the computer's disk would help there.
  const overQuota = error.reason === 'diskFull' && Platform.OS === 'web';
  return overQuota ? { ...words, detail: i18n.t('files.browserFull') } : words;
}

async function run(kind: JobKind, work: (job: Job) => Promise<void>): Promise<void> {
  if (useJobStore.getState().isBusy) return;
  useJobStore.setState({ isBusy: true });
  const controller = new AbortController();
  const cancel = () => controller.abort();
  function onProgress(fraction: number): void {
    const progress = Math.floor(fraction * PROGRESS_STEPS) / PROGRESS_STEPS;
    if (progress === useJobStore.getState().job?.progress) return;
    useJobStore.setState({ job: { kind, progress, cancel } });
  }
  showNotice(null);
  try {
    await work({ onProgress, signal: controller.signal });
  } catch (error) {
    showNotice({ tone: 'error', ...wordsFor(error) });
  } finally {
    useJobStore.setState({ job: null, isBusy: false });
  }
}

async function finish(importing: ReturnType<typeof transfer.importPicked>): Promise<void> {
  const { status, ...report } = await importing.finally(runsChanged);
  if (status === 'imported') useImportsStore.setState({ report, isNews: true });
}

const actions = {
  /** Without a run's id, all runs. */
  share: (format: ExportFormat, runId?: string) =>
    run('export', async job => {
      const counts = await (runId
        ? transfer.shareRun(runId, format, job)
        : transfer.shareAll(format, job));
      const text = (['partial', 'skipped'] as const)
        .filter(outcome => counts[outcome] > 0)
        .map(outcome => i18n.t(`files.${outcome}`, { count: counts[outcome] }))
        .join(' ');
      if (text) showNotice({ tone: 'error', text });
    }),

  /** The files' content decides what is done with them, and `kind` only what the bar says. */
  importPicked: (kind: 'import' | 'restore') =>
    run(kind, job => finish(transfer.importPicked(job))),

  importOpened: () =>
    run('import', job => {
      const { opened } = useImportsStore.getState();
      useImportsStore.setState({ opened: [] });
      return finish(transfer.importOpened(opened, job));
    }),
};

/** Runs exports and imports under the header's progress bar, and reports how they ended. */
export function useTransfer() {
  return actions;
}
