import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { changeStored } from '~/hooks/changeStored';
import { useDelete } from '~/hooks/useDelete';
import { useLesson } from '~/hooks/useLesson';
import type { SceneProps } from '~/hooks/useRouter';
import { useStored } from '~/hooks/useStored';
import { useSettingsStore } from '~/store/settings';
import { Button } from '~/views/components/button';
import { Page } from '~/views/components/page';
import { Empty } from '~/views/components/page/empty';
import { Pending } from '~/views/components/page/pending';

import { HeadCard } from './headCard';
import { Lessons } from './lessons';

export function PupilScene({ route: { params }, navigation }: SceneProps<'Pupil'>) {
  const { t } = useTranslation();
  const { pupilId } = params;
  const lesson = useLesson();
  const { deletePupil } = useDelete();
  const openId = useSettingsStore(state => state.openSessionId);
  const { data, failed } = useStored(useCallback(archive => archive.pupil(pupilId), [pupilId]));
  if (data === null) return <Empty icon="person-outline" text={t('pupil.gone')} />;
  if (!data) return <Pending failed={failed} />;

  const { pupil, learner, lessons } = data;
  const open = lessons.find(({ session }) => session.id === openId)?.session;
  const remove = async () => {
    if (open && !(await lesson.end())) return;
    if (await changeStored(archive => archive.removePupil(pupilId), 'errors.delete'))
      navigation.popToTop();
  };

  return (
    <Page>
      <HeadCard pupil={pupil} learner={learner} />
      <Button
        icon="play"
        label={t(open ? 'home.continueSession' : 'session.begin')}
        onPress={() =>
          open
            ? navigation.navigate('Session', { sessionId: open.id }, { pop: true })
            : lesson.begin(pupil)
        }
      />
      <Lessons lessons={lessons} />
      <Button
        kind="danger"
        icon="trash-outline"
        label={t('pupil.delete')}
        onPress={() => deletePupil(pupil.name || t('session.noLabel'), remove)}
      />
    </Page>
  );
}
