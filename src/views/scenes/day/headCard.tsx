import { useTranslation } from 'react-i18next';

import { useFormat } from '~/hooks/useFormat';
import { useRouter } from '~/hooks/useRouter';
import { useRunText } from '~/hooks/useRunText';
import { bestOf, refOf, type FullDay } from '~/lib/days/descents';
import { isOwn, totalsOf } from '~/lib/days/totals';
import { dotted } from '~/lib/text/format';
import { IconButton } from '~/views/components/button/iconButton';
import { Card } from '~/views/components/card';
import { Remark } from '~/views/components/coach/remark';
import { FigureGrid } from '~/views/components/figure/grid';
import { Column, Line } from '~/views/components/stack';
import { AppText } from '~/views/components/text';

export function HeadCard({ fullDay: { day, note, runs, descents } }: { fullDay: FullDay }) {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useRunText();
  const router = useRouter();
  const best = bestOf(descents);

  return (
    <Card testID="day-totals">
      <Line style={{ alignItems: 'flex-start', gap: 0 }}>
        <Column grow style={{ alignSelf: 'center' }}>
          <AppText role="heading" size="title" maxScale={1.2} weight="bold">
            {note.name || format.day(day)}
          </AppText>
          {note.name !== '' && <AppText color="muted">{format.day(day)}</AppText>}
        </Column>
        <IconButton
          icon="create-outline"
          label={t('screens.DayNote')}
          onPress={() => router.push('DayNote', { day })}
        />
        {descents.length > 0 && (
          <IconButton
            icon="share-outline"
            label={t('screens.Share')}
            onPress={() => router.push('Share', { day })}
          />
        )}
      </Line>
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
    </Card>
  );
}
