import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';

import { useChoice } from '~/hooks/useChoice';
import { useLesson } from '~/hooks/useLesson';
import type { SceneProps } from '~/hooks/useRouter';
import { useRunText } from '~/hooks/useRunText';
import { useStored } from '~/hooks/useStored';
import type { Archive } from '~/lib/storage/types';
import { MAX_NAME_LENGTH } from '~/model/day';
import { Button } from '~/views/components/button';
import { Field } from '~/views/components/field';
import { LinkItem } from '~/views/components/list/link';
import { Rows } from '~/views/components/list/rows';
import { SectionTitle } from '~/views/components/list/sectionTitle';
import { Inset } from '~/views/components/page/inset';
import { Pending } from '~/views/components/page/pending';
import { AppText } from '~/views/components/text';

const readPupils = (archive: Archive) => archive.pupils();
const folded = (name: string) => name.trim().toLowerCase();

/** Adds a pupil, or picks one. What is typed narrows the list. */
export function NewSessionScene({ navigation }: SceneProps<'NewSession'>) {
  const { t } = useTranslation();
  const text = useRunText();
  const choose = useChoice();
  const lesson = useLesson();
  const { data: pupils = [], failed } = useStored(readPupils);
  const [name, setName] = useState('');
  const found = pupils.filter(pupil => folded(pupil.name).includes(folded(name)));

  const begin = () => {
    const add = () => lesson.begin({ id: uuid(), name, notes: '' });
    const namesake = found.find(pupil => pupil.name !== '' && folded(pupil.name) === folded(name));
    if (!namesake) return add();
    choose({ title: t('pupil.known', { name: namesake.name }), message: text.taught(namesake) }, [
      { label: t('pupil.same'), onPress: () => lesson.begin(namesake) },
      { label: t('pupil.another'), onPress: add },
    ]);
  };

  return (
    <Rows
      data={found}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      renderItem={({ item }) => (
        <LinkItem
          testID="pupil-row"
          lead="person-outline"
          title={item.name || t('session.noLabel')}
          detail={text.taught(item)}
          onPress={() => navigation.push('Pupil', { pupilId: item.id })}
        />
      )}
      ListHeaderComponent={
        <>
          <Inset>
            <Field
              label={t('session.pupil')}
              maxLength={MAX_NAME_LENGTH}
              value={name}
              onChangeText={setName}
              onSubmitEditing={begin}
            />
            <Button label={t('session.begin')} onPress={begin} />
            {pupils.length === 0 && <AppText color="muted">{t('session.how')}</AppText>}
          </Inset>
          {found.length > 0 && <SectionTitle title={t('pupil.all')} />}
          {failed && <Pending failed={failed} />}
        </>
      }
    />
  );
}
