import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Failure, ImportedDay } from '~/lib/transfer/report';
import { useImportsStore } from '~/store/imports';
import { Rows } from '~/views/components/list/rows';
import { SectionTitle } from '~/views/components/list/sectionTitle';

import { DayRow } from './dayRow';
import { FailureRow } from './failureRow';
import { Outcomes } from './outcomes';

type Row = string | Failure | ImportedDay;

const typeOf = (row: Row) => (typeof row === 'string' ? 'title' : 'day' in row ? 'day' : 'failure');

function renderRow({ item }: { item: Row }) {
  if (typeof item === 'string') return <SectionTitle title={item} />;
  return 'day' in item ? <DayRow key={item.day} {...item} /> : <FailureRow {...item} />;
}

export function ImportReportScene() {
  const { t } = useTranslation();
  const report = useImportsStore(state => state.report);
  const rows = useMemo(
    () =>
      (['failures', 'days'] as const).flatMap((list): Row[] => {
        const items = report?.[list] ?? [];
        return items.length > 0
          ? [t(`files.report.${list}`, { count: items.length }), ...items]
          : [];
      }),
    [report, t],
  );
  if (!report) return null;

  return (
    <Rows
      tabIndex={0}
      data={rows}
      renderItem={renderRow}
      getItemType={typeOf}
      ListHeaderComponent={<Outcomes report={report} />}
    />
  );
}
