import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useStored } from '~/hooks/useStored';
import { isOwn } from '~/lib/days/totals';
import { useRunsStore } from '~/store/runs';
import { RemarkCard } from '~/views/components/coach/remark';
import { Today } from '~/views/components/day/today';
import { SectionTitle } from '~/views/components/list/sectionTitle';
import { Outset } from '~/views/components/page/inset';
import { RunRow } from '~/views/components/run/row';

/** The newest run since Start, as History lists it, and the day that it belongs to. */
export function LastRun() {
  const { t } = useTranslation();
  const id = useRunsStore(state => state.lastRecordedId);
  const { data: run } = useStored(
    useCallback(async archive => (id === null ? null : (await archive.overview(id)).run), [id]),
  );
  if (!run) return null;

  return (
    <>
      {isOwn(run) && (
        <RemarkCard>
          <Today />
        </RemarkCard>
      )}
      <Outset>
        <SectionTitle title={t('live.lastRun')} />
        <RunRow run={run} />
      </Outset>
    </>
  );
}
