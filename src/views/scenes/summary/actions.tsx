import { useTranslation } from 'react-i18next';

import { hasPositions } from '~/formats/export';
import { useDelete } from '~/hooks/useDelete';
import { useExport } from '~/hooks/useExport';
import { useRouter } from '~/hooks/useRouter';
import type { RunOverview } from '~/lib/storage/types';
import { ActionBar } from '~/views/components/button/bar';

export function Actions({ overview: { run, points, holes } }: { overview: RunOverview }) {
  const { t } = useTranslation();
  const router = useRouter();
  const exportRun = useExport();
  const { deleteRun } = useDelete();

  return (
    <ActionBar
      actions={[
        {
          icon: 'share-outline',
          label: t('summary.export'),
          onPress: () => exportRun({ id: run.id, hasPositions: hasPositions(points) }),
        },
        !holes &&
          run.state === 'finished' && {
            icon: 'cut-outline',
            label: t('screens.Correct'),
            onPress: () => router.push('Correct', { runId: run.id }),
          },
        {
          color: 'danger',
          icon: 'trash-outline',
          label: t('delete.action'),
          onPress: () => deleteRun(run, router.goBack),
        },
      ]}
    />
  );
}
