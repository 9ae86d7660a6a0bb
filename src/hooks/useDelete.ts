import { useTranslation } from 'react-i18next';

import { errorText } from '~/lib/text/errorText';
import { archive, deleteAllData } from '~/services';
import { showNotice } from '~/store/notice';
import { runsChanged, useRunsStore } from '~/store/runs';

import { useChoice } from './useChoice';

/** Deleting, each kind after a question. */
export function useDelete() {
  const { t } = useTranslation();
  const choose = useChoice();

  const confirm = (title: string, message: string, label: string, remove: () => Promise<void>) => {
    const onPress = () =>
      remove().catch(error =>
        showNotice({
          tone: 'error',
          text: errorText(error, 'errors.delete'),
          detail: String(error),
        }),
      );
    choose({ title, message }, [{ label, destructive: true, onPress }]);
  };

  return {
    deleteRuns: (ids: string[], onDeleted?: () => void) =>
      confirm(
        t('delete.runTitle', { count: ids.length }),
        t('delete.runBody'),
        t('delete.confirm', { count: ids.length }),
        async () => {
          for (const id of ids) await archive.remove(id);
          if (ids.some(id => id === useRunsStore.getState().lastRecordedId)) {
            useRunsStore.setState({ lastRecordedId: null });
          }
          onDeleted?.();
          runsChanged();
        },
      ),
    deleteAll: () =>
      confirm(t('delete.allTitle'), t('delete.allBody'), t('delete.confirmAll'), deleteAllData),
  };
}
