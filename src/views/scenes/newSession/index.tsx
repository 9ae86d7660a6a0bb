import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBeginSession } from '~/hooks/useSession';
import { Button } from '~/views/components/button';
import { Field } from '~/views/components/field';
import { Page } from '~/views/components/page';
import { AppText } from '~/views/components/text';

const LONGEST_LABEL = 80;

export function NewSessionScene() {
  const { t } = useTranslation();
  const begin = useBeginSession();
  const [pupil, setPupil] = useState('');

  return (
    <Page>
      <Field
        label={t('session.pupil')}
        maxLength={LONGEST_LABEL}
        value={pupil}
        onChangeText={setPupil}
        onSubmitEditing={() => begin(pupil)}
      />
      <Button label={t('session.begin')} onPress={() => begin(pupil)} />
      <AppText color="muted">{t('session.how')}</AppText>
    </Page>
  );
}
