import { create } from 'zustand';

interface RunsState {
  /** Goes up whenever stored runs or sessions change, so that screens read them again. */
  revision: number;
  /** The newest run that the current or last recording has finished. */
  lastRecordedId: string | null;
}

export const useRunsStore = create<RunsState>(() => ({ revision: 0, lastRecordedId: null }));

export function runsChanged(): void {
  useRunsStore.setState(({ revision }) => ({ revision: revision + 1 }));
}
