import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { SceneProps } from '~/hooks/useRouter';
import { useStored } from '~/hooks/useStored';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '~/model/day';
import { TextForm } from '~/views/components/form';
import { Pending } from '~/views/components/page/pending';

export function PupilNotesScene({ route: { params } }: SceneProps<'PupilNotes'>) {
  const { t } = useTranslation();
  const { pupilId } = params;
  const { data, failed } = useStored(useCallback(archive => archive.pupil(pupilId), [pupilId]));
  if (!data) return <Pending failed={failed || data === null} />;

  return (
    <TextForm
      fields={[
        { name: 'name', label: t('pupil.name'), maxLength: MAX_NAME_LENGTH },
        { name: 'notes', label: t('pupil.notes'), maxLength: MAX_NOTE_LENGTH, multiline: true },
      ]}
      stored={data.pupil}
      write={(archive, { name, notes }) => archive.savePupil({ id: pupilId, name, notes })}
    />
  );
}
