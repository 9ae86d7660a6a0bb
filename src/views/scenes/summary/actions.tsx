import { useTranslation } from 'react-i18next';

import { useDelete } from '~/hooks/useDelete';
import { useExport } from '~/hooks/useExport';
import { useRouter } from '~/hooks/useRouter';
import { Button } from '~/views/components/button';
import { Line } from '~/views/components/stack';

export function Actions({ runId, hasPositions }: { runId: string; hasPositions: boolean }) {
  const { t } = useTranslation();
  const exportRun = useExport();

  return (
    <Line style={{ flexWrap: 'wrap' }}>
      <Button
        icon="share-outline"
        label={t('summary.export')}
        onPress={() => exportRun({ id: runId, hasPositions })}
        style={{ flexGrow: 1 }}
      />
      <DeleteButton runId={runId} />
    </Line>
  );
}

export function DeleteButton({ runId }: { runId: string }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { deleteRuns } = useDelete();

  return (
    <Button
      kind="danger"
      icon="trash-outline"
      label={t('delete.action')}
      onPress={() => deleteRuns([runId], router.goBack)}
      style={{ flexGrow: 1 }}
    />
  );
}
