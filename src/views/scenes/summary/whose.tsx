import { useTranslation } from 'react-i18next';

import { useRouter } from '~/hooks/useRouter';
import { usePupilName } from '~/hooks/useSession';
import { useStored } from '~/hooks/useStored';
import type { Archive } from '~/lib/storage/types';
import type { Run } from '~/model/run';
import { Remark } from '~/views/components/coach/remark';

const readTeaches = async (archive: Archive) => (await archive.pupils()).length > 0;

/** Says whose run it is, on a phone that has pupils, and leads to moving it. */
export function Whose({ run }: { run: Run }) {
  const { t } = useTranslation();
  const router = useRouter();
  const pupil = usePupilName(run.sessionId);
  const teaches = useStored(readTeaches).data;
  if (run.sessionId === null ? !teaches : pupil === null) return null;

  return (
    <Remark
      testID="whose"
      icon="person"
      lead={pupil ?? t('session.own')}
      detail={t('session.moveHint')}
      onPress={() => router.push('MoveRun', { runId: run.id })}
    />
  );
}
