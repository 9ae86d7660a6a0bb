import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { SceneProps } from '~/hooks/useRouter';
import { useStored } from '~/hooks/useStored';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '~/model/day';
import { TextForm } from '~/views/components/form';
import { Pending } from '~/views/components/page/pending';

export function DayNoteScene({ route: { params } }: SceneProps<'DayNote'>) {
  const { t } = useTranslation();
  const { day } = params;
  const { data, failed } = useStored(useCallback(archive => archive.day(day), [day]));
  if (!data) return <Pending failed={failed} />;

  return (
    <TextForm
      fields={[
        { name: 'name', label: t('day.name'), maxLength: MAX_NAME_LENGTH },
        { name: 'note', label: t('day.note'), maxLength: MAX_NOTE_LENGTH, multiline: true },
      ]}
      stored={data.note}
      write={(archive, note) => archive.setDayNote(day, note)}
    />
  );
}
