import { useTranslation } from 'react-i18next';

import { useExport } from '~/hooks/useExport';
import { useTransfer } from '~/hooks/useTransfer';
import { ActionBar } from '~/views/components/button/bar';

export function Toolbar({ hasRuns }: { hasRuns: boolean }) {
  const { t } = useTranslation();
  const { importPicked } = useTransfer();
  const exportRuns = useExport();

  return (
    <ActionBar
      top
      actions={[
        {
          icon: 'download-outline',
          label: t('history.import'),
          onPress: () => importPicked('import'),
        },
        hasRuns
          ? { icon: 'share-outline', label: t('history.exportAll'), onPress: () => exportRuns() }
          : {
              icon: 'archive-outline',
              label: t('files.restore'),
              onPress: () => importPicked('restore'),
            },
      ]}
    />
  );
}
