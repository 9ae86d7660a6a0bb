import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { fileStamp } from '~/formats/timeText';
import { useFormat } from '~/hooks/useFormat';
import type { SceneProps } from '~/hooks/useRouter';
import { useRunText } from '~/hooks/useRunText';
import { useStored } from '~/hooks/useStored';
import { sketchOfPoints } from '~/lib/days/sketch';
import { readDescent, readFullDay } from '~/lib/days/descents';
import { joined } from '~/lib/days/stretch';
import { totalsOf } from '~/lib/days/totals';
import type { Archive } from '~/lib/storage/types';
import type { DescentRef } from '~/model/day';
import { endOfRun, estimatesTurns, secondsOf } from '~/model/run';
import { Empty } from '~/views/components/page/empty';
import { Pending } from '~/views/components/page/pending';

import { TracePicture } from './picture';

export function ShareScene({ route: { params } }: SceneProps<'Share'>) {
  return 'day' in params ? <DayPicture day={params.day} /> : <DescentPicture of={params} />;
}

async function readDay(archive: Archive, day: number) {
  const { note, own } = await readFullDay(archive, day);
  const runs = own.map(({ run }) => run);
  const lists = await Promise.all(
    runs.map(run => archive.points(run.id, run.startedAt, endOfRun(run))),
  );
  return { name: note.name, runs, lines: sketchOfPoints(joined(lists)) };
}

function DayPicture({ day }: { day: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useRunText();
  const { data, failed } = useStored(useCallback(archive => readDay(archive, day), [day]));
  if (!data) return <Pending failed={failed} />;
  const { name, runs, lines } = data;
  if (!runs[0]) return <Empty icon="snow-outline" text={t('day.empty')} />;

  return (
    <TracePicture
      fileName={`day-${fileStamp(runs[0].startedAt, runs[0].utcOffsetMin)}`}
      title={name || t('screens.Day')}
      when={format.day(day)}
      lines={lines}
      figures={text.dayHeadlines(totalsOf(runs))}
    />
  );
}

async function readNamed(archive: Archive, ref: DescentRef) {
  const detail = await readDescent(archive, ref);
  return (
    detail && { ...detail, piste: (await archive.pisteNames(ref.runId))[detail.descent.startT] }
  );
}

function DescentPicture({ of }: { of: DescentRef }) {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useRunText();
  const { data, failed } = useStored(useCallback(archive => readNamed(archive, of), [of]));
  if (data === null) return <Empty icon="snow-outline" text={t('descent.gone')} />;
  if (!data) return <Pending failed={failed} />;
  const { run, descent, number, piste, points } = data;

  return (
    <TracePicture
      fileName={`descent-${fileStamp(descent.startT, run.utcOffsetMin)}`}
      title={piste ?? t('descent.numbered', { number })}
      when={text.when(run, descent.startT)}
      lines={sketchOfPoints(points)}
      figures={[
        descent.score !== null && { label: t('run.score'), value: format.number(descent.score) },
        ...text.headlines(descent, estimatesTurns(run)),
        {
          label: t('run.time'),
          value: format.duration(secondsOf(descent)),
        },
      ]}
    />
  );
}
