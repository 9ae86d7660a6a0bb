import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Run } from '~/model/run';
import { offerUndo } from '~/store/notice';

import { removeRuns } from './useDelete';
import { useRunText } from './useRunText';

/** Takes a run out of a list at once, and out of storage when the time to undo that is over. */
export function useBin(listed: readonly Run[]) {
  const { t } = useTranslation();
  const text = useRunText();
  const [binned, setBinned] = useState<string[]>([]);
  const putBack = (id: string) => setBinned(ids => ids.filter(other => other !== id));
  // A run may be restored later, under the same id.
  const gone = binned.find(id => !listed.some(run => run.id === id));
  if (gone) putBack(gone);

  const bin = (run: Run) => {
    setBinned(ids => [...ids, run.id]);
    offerUndo(
      { text: t('delete.done'), detail: text.going(run) },
      () => putBack(run.id),
      () => removeRuns([run.id]).then(removed => removed || putBack(run.id)),
    );
  };
  return { binned, bin };
}
