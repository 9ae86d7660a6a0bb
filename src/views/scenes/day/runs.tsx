import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { lessonBegunAt } from '~/lib/days/descents';
import type { Run } from '~/model/run';
import { SectionTitle } from '~/views/components/list/sectionTitle';
import { Outset } from '~/views/components/page/inset';
import { RunRow } from '~/views/components/run/row';
import { SessionRow } from '~/views/components/run/sessionRow';

export function Runs({ runs }: { runs: Run[] }) {
  const { t } = useTranslation();
  return (
    <Outset>
      <SectionTitle title={t('day.runs')} />
      {runs.map((run, i) => {
        const sessionId = lessonBegunAt(runs, i);
        return (
          <Fragment key={run.id}>
            {sessionId && <SessionRow sessionId={sessionId} />}
            <RunRow run={run} />
          </Fragment>
        );
      })}
    </Outset>
  );
}
