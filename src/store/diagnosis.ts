import type { CheckState } from '~/lib/diagnosis/phoneCheck';
import type { TraceFile } from '~/lib/ports/traceFile';

import { createScreenStore } from './screenStore';

interface DiagnosisState {
  check: CheckState;
  /** The trace that can be shared, or `writing` while its run is recorded. */
  trace: ReturnType<TraceFile['describe']> | 'writing';
}

export const useDiagnosisStore = createScreenStore<DiagnosisState>({
  check: { stage: 'idle' },
  trace: null,
});
