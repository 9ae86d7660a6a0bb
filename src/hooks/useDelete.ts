import { useTranslation } from 'react-i18next';

import type { Run } from '~/model/run';
import { coaching, deleteAllData } from '~/services';
import { useRunsStore } from '~/store/runs';

import { changeStored } from './changeStored';
import { useChoice } from './useChoice';
import { useRunText } from './useRunText';

export function removeRuns(ids: string[], onRemoved?: () => void): Promise<boolean> {
  return changeStored(async archive => {
    for (const id of ids) {
      await coaching.letGo(id, () => archive.remove(id));
      if (id === useRunsStore.getState().lastRecordedId) {
        useRunsStore.setState({ lastRecordedId: null });
      }
    }
    onRemoved?.();
  }, 'errors.delete');
}

/** Deleting, each kind after a question. */
export function useDelete() {
  const { t } = useTranslation();
  const text = useRunText();
  const choose = useChoice();

  const confirm = (title: string, message: string, label: string, onPress: () => void) =>
    choose({ title, message }, [{ label, destructive: true, onPress }]);
  const confirmRuns = (ids: string[], which: string, onDeleted?: () => void) =>
    confirm(
      t('delete.runTitle', { count: ids.length }),
      `${which}\n${t('delete.runBody')}`,
      t('delete.confirm', { count: ids.length }),
      () => removeRuns(ids, onDeleted),
    );

  return {
    deleteRun: (run: Run, onDeleted?: () => void) =>
      confirmRuns([run.id], text.going(run), onDeleted),
    /** Of these, nothing is known but that they are there. */
    deleteDamaged: (ids: string[], onDeleted?: () => void) =>
      confirmRuns(ids, t('history.damaged', { count: ids.length }), onDeleted),
    deletePupil: (name: string, remove: () => void) =>
      confirm(
        t('delete.pupilTitle', { name }),
        `${t('delete.pupilBody')}\n${t('delete.runBody')}`,
        t('pupil.delete'),
        remove,
      ),
    deleteAll: () =>
      confirm(t('delete.allTitle'), t('delete.allBody'), t('delete.confirmAll'), () =>
        changeStored(deleteAllData, 'errors.delete'),
      ),
  };
}
