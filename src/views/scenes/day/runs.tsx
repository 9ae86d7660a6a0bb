import { useTranslation } from 'react-i18next';

import { listingOf } from '~/lib/days/listing';
import type { Run } from '~/model/run';
import { SectionTitle } from '~/views/components/list/sectionTitle';
import { Outset } from '~/views/components/page/inset';
import { ListingRow } from '~/views/components/run/listing';

export function Runs({ runs }: { runs: Run[] }) {
  const { t } = useTranslation();
  return (
    <Outset>
      <SectionTitle title={t('day.runs')} />
      {listingOf(runs).map(entry => (
        <ListingRow key={entry.key} entry={entry} />
      ))}
    </Outset>
  );
}
