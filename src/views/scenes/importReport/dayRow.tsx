import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '~/hooks/useFormat';
import { useRouter } from '~/hooks/useRouter';
import { useRunText } from '~/hooks/useRunText';
import { useStored } from '~/hooks/useStored';
import { totalsOf } from '~/lib/days/totals';
import { dotted } from '~/lib/text/format';
import type { ImportedDay } from '~/lib/transfer/report';
import { LinkItem } from '~/views/components/list/link';

export function DayRow({ day, changed }: ImportedDay) {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useRunText();
  const router = useRouter();
  const { data } = useStored(useCallback(archive => archive.day(day), [day]));
  // It has been deleted since.
  if (data?.runs.length === 0) return null;

  const name = data?.note.name;
  const totals = data && totalsOf(data.runs.filter(({ state }) => state === 'finished'));
  const details = dotted([
    totals ? text.sums(totals) : false,
    !changed && t('files.report.alreadyThere'),
  ]);

  return (
    <LinkItem
      testID="import-day"
      title={name || format.day(day)}
      detail={(name ? `${format.day(day)}\n` : '') + details}
      onPress={() => router.navigate('Day', { day })}
    />
  );
}
