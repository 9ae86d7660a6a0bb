import { useTranslation } from 'react-i18next';

import { useFormat } from '~/hooks/useFormat';
import { useRouter } from '~/hooks/useRouter';
import { useRunText } from '~/hooks/useRunText';
import { bestOf, refOf, type FullDay } from '~/lib/days/descents';
import { isOwn, totalsOf } from '~/lib/days/totals';
import { dotted } from '~/lib/text/format';
import { ActionBar } from '~/views/components/button/bar';
import { Card } from '~/views/components/card';
import { CardHead } from '~/views/components/card/head';
import { Remark } from '~/views/components/coach/remark';
import { FigureGrid } from '~/views/components/figure';
import { AppText } from '~/views/components/text';

export function HeadCard({ fullDay: { day, note, runs, descents } }: { fullDay: FullDay }) {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useRunText();
  const router = useRouter();
  const best = bestOf(descents);

  return (
    <Card testID="day-totals">
      <CardHead
        title={note.name || format.day(day)}
        when={note.name ? format.day(day) : undefined}
      />
      {note.note !== '' && <AppText testID="day-note">{note.note}</AppText>}
      {descents.length > 0 ? (
        <FigureGrid figures={text.dayHeadlines(totalsOf(runs.filter(isOwn)))} />
      ) : (
        <AppText color="muted">{t('day.noDescent')}</AppText>
      )}
      {best && (
        <Remark
          testID="best-descent"
          icon="trophy"
          lead={`${t(`record.${best.by}`)}: ${text.record(best.by, best.descent[best.by]!)}`}
          detail={dotted([
            t('descent.numbered', { number: best.number }),
            format.clock(best.descent.startT, best.run.utcOffsetMin),
          ])}
          onPress={() => router.push('Descent', refOf(best))}
        />
      )}
      <ActionBar
        actions={[
          {
            icon: 'create-outline',
            label: t('screens.DayNote'),
            onPress: () => router.push('DayNote', { day }),
          },
          descents.length > 0 && {
            icon: 'image-outline',
            label: t('screens.Share'),
            onPress: () => router.push('Share', { day }),
          },
        ]}
      />
    </Card>
  );
}
