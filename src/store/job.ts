import { create } from 'zustand';

interface Job {
  kind: 'export' | 'import';
  progress: number;
  cancel(): void;
}

/** The export or import under way. */
export const useJobStore = create<{ job: Job | null }>(() => ({ job: null }));
