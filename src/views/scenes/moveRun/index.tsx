import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { changeStored } from '~/hooks/changeStored';
import { useChoice } from '~/hooks/useChoice';
import type { SceneProps } from '~/hooks/useRouter';
import { useRunText } from '~/hooks/useRunText';
import { useStored } from '~/hooks/useStored';
import type { Archive } from '~/lib/storage/types';
import { coaching } from '~/services';
import { OptionItem } from '~/views/components/list/option';
import { Page } from '~/views/components/page';
import { Inset } from '~/views/components/page/inset';
import { Pending } from '~/views/components/page/pending';
import { AppText } from '~/views/components/text';

async function readChoices(archive: Archive, runId: string) {
  const { run } = await archive.overview(runId);
  const lesson = run.sessionId === null ? null : await archive.session(run.sessionId);
  const from = lesson && (await archive.pupil(lesson.session.pupilId));
  const isLast = from?.lessons.every(({ runs }) => runs.every(({ id }) => id === runId)) ?? false;
  return { run, fromId: from?.pupil.id ?? null, isLast, pupils: await archive.pupils() };
}

export function MoveRunScene({ route: { params }, navigation }: SceneProps<'MoveRun'>) {
  const { t } = useTranslation();
  const text = useRunText();
  const choose = useChoice();
  const { runId } = params;
  const { data, failed } = useStored(useCallback(archive => readChoices(archive, runId), [runId]));
  if (!data) return <Pending failed={failed} />;

  const { run, fromId, isLast, pupils } = data;
  const moveTo = (pupilId: string | null) => {
    if (pupilId === fromId) return navigation.goBack();
    const move = async () =>
      (await changeStored(archive =>
        coaching.letGo(runId, () => archive.moveRun(runId, pupilId)),
      )) && navigation.goBack();
    if (!isLast) return move();
    choose({ title: t('session.moveLast'), message: t('delete.lastOfPupil') }, [
      { label: t('session.move'), destructive: true, onPress: move },
    ]);
  };

  return (
    <Page rows>
      <Inset>
        <AppText color="muted">{text.which(run)}</AppText>
      </Inset>
      <View role="radiogroup" aria-label={t('screens.MoveRun')}>
        <OptionItem
          title={t('session.own')}
          chosen={fromId === null}
          onPress={() => moveTo(null)}
        />
        {pupils.map(pupil => (
          <OptionItem
            key={pupil.id}
            title={pupil.name || t('session.noLabel')}
            detail={text.taught(pupil)}
            chosen={pupil.id === fromId}
            onPress={() => moveTo(pupil.id)}
          />
        ))}
      </View>
    </Page>
  );
}
