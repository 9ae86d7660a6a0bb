import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { changeStored } from '~/hooks/changeStored';
import { useChoice } from '~/hooks/useChoice';
import { useRouter } from '~/hooks/useRouter';
import type { Archive } from '~/lib/storage/types';
import { offerUndo } from '~/store/notice';

import { Button } from '../button';
import { Field } from '../field';
import { Page } from '../page';

interface Props<Name extends string> {
  fields: { name: Name; label: string; maxLength: number; multiline?: boolean }[];
  stored: Record<Name, string>;
  write(archive: Archive, texts: Record<Name, string>): Promise<void>;
}

/** Edits stored texts. Leaving asks about what is typed, and saving can be undone. */
export function TextForm<Name extends string>({ fields, stored, write }: Props<Name>) {
  const { t } = useTranslation();
  const router = useRouter();
  const choose = useChoice();
  const [before] = useState(stored);
  const [texts, setTexts] = useState(stored);
  const [done, setDone] = useState(false);
  const changed = fields.some(({ name }) => texts[name] !== before[name]);

  const save = async () => {
    if (changed) {
      if (!(await changeStored(archive => write(archive, texts)))) return;
      offerUndo({ text: t('common.saved') }, () => changeStored(archive => write(archive, before)));
    }
    setDone(true);
  };
  usePreventRemove(changed && !done, () =>
    choose({ title: t('common.keepChanges') }, [
      { label: t('common.save'), onPress: save },
      { label: t('common.discard'), destructive: true, onPress: () => setDone(true) },
    ]),
  );
  useEffect(() => {
    if (done) router.goBack();
  }, [done, router]);

  return (
    <Page>
      {fields.map(({ name, ...field }) => (
        <Field
          key={name}
          {...field}
          autoCorrect
          value={texts[name]}
          onChangeText={text => setTexts({ ...texts, [name]: text })}
          onSubmitEditing={field.multiline ? undefined : save}
        />
      ))}
      <Button label={t('common.save')} onPress={save} />
    </Page>
  );
}
