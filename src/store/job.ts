import { createScreenStore } from './screenStore';

interface Job {
  kind: 'export' | 'import';
  progress: number;
  cancel(): void;
}

/** The export or import under way. */
export const useJobStore = createScreenStore<{ job: Job | null }>({ job: null });
