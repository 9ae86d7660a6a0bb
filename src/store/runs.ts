import { createScreenStore } from './screenStore';

interface RunsState {
  /** Goes up whenever stored runs or sessions change, so that screens read them again. */
  revision: number;
  /** The newest run that was kept since Start was last pressed. */
  lastRecordedId: string | null;
}

export const useRunsStore = createScreenStore<RunsState>({ revision: 0, lastRecordedId: null });

export function runsChanged(): void {
  useRunsStore.setState(({ revision }) => ({ revision: revision + 1 }));
}
