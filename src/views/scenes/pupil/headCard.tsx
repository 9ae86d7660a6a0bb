import { useTranslation } from 'react-i18next';

import { useRouter } from '~/hooks/useRouter';
import { type Learner, stageOf } from '~/lib/coaching/learner';
import type { Pupil } from '~/model/pupil';
import { IconButton } from '~/views/components/button/iconButton';
import { Card } from '~/views/components/card';
import { Focus } from '~/views/components/coach/focus';
import { Column, Line } from '~/views/components/stack';
import { AppText } from '~/views/components/text';

export function HeadCard({ pupil, learner }: { pupil: Pupil; learner: Learner | null }) {
  const { t } = useTranslation();
  const router = useRouter();
  const stage = learner && stageOf(learner);

  return (
    <Card testID="pupil">
      <Line style={{ alignItems: 'flex-start' }}>
        <Column grow style={{ alignSelf: 'center' }}>
          <AppText role="heading" size="title" maxScale={1.2} weight="bold">
            {pupil.name || t('session.noLabel')}
          </AppText>
          {stage && (
            <AppText weight="bold" color="accent">
              {t(`coach.stage.${stage}`)}
            </AppText>
          )}
        </Column>
        <IconButton
          icon="create-outline"
          label={t('screens.PupilNotes')}
          onPress={() => router.push('PupilNotes', { pupilId: pupil.id })}
        />
      </Line>
      {pupil.notes !== '' && <AppText>{pupil.notes}</AppText>}
      {learner?.focus && <Focus focus={learner.focus} />}
    </Card>
  );
}
