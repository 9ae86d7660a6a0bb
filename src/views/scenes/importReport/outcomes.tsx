import { useTranslation } from 'react-i18next';

import type { ImportReport } from '~/lib/transfer/report';
import { ListItem } from '~/views/components/list/item';

/** A row for each outcome that any run had. */
export function Outcomes({ report }: { report: ImportReport }) {
  const { t } = useTranslation();
  const { added, repaired, pupils, duplicates, leftOut } = report;

  return (
    <>
      {added.length > 0 && (
        <ListItem
          lead="checkmark-circle-outline"
          title={t('files.imported', { count: added.length })}
        />
      )}
      {added.length + repaired + pupils === 0 && (
        <ListItem lead="information-circle-outline" title={t('files.report.nothingNew')} />
      )}
      {repaired > 0 && (
        <ListItem lead="build-outline" title={t('files.repaired', { count: repaired })} />
      )}
      {pupils > 0 && (
        <ListItem lead="people-outline" title={t('files.report.pupils', { count: pupils })} />
      )}
      {duplicates > 0 && (
        <ListItem lead="copy-outline" title={t('files.report.duplicates', { count: duplicates })} />
      )}
      {leftOut > 0 && (
        <ListItem
          lead="bicycle-outline"
          title={t('files.report.leftOut', { count: leftOut })}
          detail={t('files.report.leftOutHint')}
        />
      )}
    </>
  );
}
