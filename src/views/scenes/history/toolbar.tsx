import { useTranslation } from 'react-i18next';

import { useExport } from '~/hooks/useExport';
import { useTransfer } from '~/hooks/useTransfer';
import { SPACE } from '~/util/theme';
import { Button } from '~/views/components/button';
import { Line } from '~/views/components/stack';

export function Toolbar({ hasRuns }: { hasRuns: boolean }) {
  const { t } = useTranslation();
  const { importPicked } = useTransfer();
  const exportRuns = useExport();
  const wide = { kind: 'outline', style: { flexGrow: 1 } } as const;

  return (
    <Line style={{ flexWrap: 'wrap', padding: SPACE.s }}>
      <Button
        {...wide}
        icon="download-outline"
        label={t('history.import')}
        onPress={() => importPicked('import')}
      />
      {hasRuns ? (
        <Button
          {...wide}
          icon="share-outline"
          label={t('history.exportAll')}
          onPress={() => exportRuns()}
        />
      ) : (
        <Button
          {...wide}
          icon="archive-outline"
          label={t('files.restore')}
          onPress={() => importPicked('restore')}
        />
      )}
    </Line>
  );
}
