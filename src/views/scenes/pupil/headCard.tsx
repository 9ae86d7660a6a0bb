import { useTranslation } from 'react-i18next';

import { useRouter } from '~/hooks/useRouter';
import { type Learner, stageOf } from '~/lib/coaching/learner';
import type { Pupil } from '~/model/pupil';
import { IconButton } from '~/views/components/button/iconButton';
import { Card } from '~/views/components/card';
import { CardHead } from '~/views/components/card/head';
import { Focus } from '~/views/components/coach/focus';
import { AppText } from '~/views/components/text';

export function HeadCard({ pupil, learner }: { pupil: Pupil; learner: Learner | null }) {
  const { t } = useTranslation();
  const router = useRouter();
  const stage = learner && stageOf(learner);

  return (
    <Card testID="pupil">
      <CardHead
        title={pupil.name || t('session.noLabel')}
        kind={stage && t(`coach.stage.${stage}`)}
        trail={
          <IconButton
            icon="create-outline"
            label={t('screens.PupilNotes')}
            onPress={() => router.push('PupilNotes', { pupilId: pupil.id })}
          />
        }
      />
      {pupil.notes !== '' && <AppText>{pupil.notes}</AppText>}
      {learner?.focus && <Focus focus={learner.focus} />}
    </Card>
  );
}
