import { createScreenStore } from './screenStore';

export type JobKind = 'export' | 'import' | 'restore';

interface Job {
  kind: JobKind;
  progress: number;
  cancel(): void;
}

/** The export or import under way. While its picker is open, it is busy without a `job` to show. */
export const useJobStore = createScreenStore<{ job: Job | null; isBusy: boolean }>({
  job: null,
  isBusy: false,
});
