import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useStored } from '~/hooks/useStored';
import { useRunsStore } from '~/store/runs';
import { SPACE } from '~/util/theme';
import { SectionTitle } from '~/views/components/list/sectionTitle';
import { RunRow } from '~/views/components/run/row';
import { Column } from '~/views/components/stack';

/** The newest run since Start, as History lists it. */
export function LastRun() {
  const { t } = useTranslation();
  const id = useRunsStore(state => state.lastRecordedId);
  const { data: run } = useStored(
    useCallback(async archive => (id === null ? null : (await archive.overview(id)).run), [id]),
  );
  if (!run) return null;

  return (
    <Column style={{ marginHorizontal: -SPACE.m }}>
      <SectionTitle title={t('live.lastRun')} />
      <RunRow run={run} />
    </Column>
  );
}
