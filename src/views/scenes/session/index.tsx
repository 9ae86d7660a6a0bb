import { useTranslation } from 'react-i18next';

import { useBin } from '~/hooks/useBin';
import { useFormat } from '~/hooks/useFormat';
import { useLesson } from '~/hooks/useLesson';
import type { SceneProps } from '~/hooks/useRouter';
import { useSession } from '~/hooks/useSession';
import { dayOfLesson } from '~/lib/lesson/day';
import { useSettingsStore } from '~/store/settings';
import { Button } from '~/views/components/button';
import { FocusRow } from '~/views/components/coach/focus';
import { LinkItem } from '~/views/components/list/link';
import { Footer, Page } from '~/views/components/page';
import { Empty } from '~/views/components/page/empty';
import { Inset } from '~/views/components/page/inset';
import { Pending } from '~/views/components/page/pending';
import { FreeRuns } from '~/views/components/run/freeRuns';
import { NumberedRuns } from '~/views/components/run/numbered';
import { Starter } from '~/views/components/run/starter';
import { Column } from '~/views/components/stack';
import { AppText } from '~/views/components/text';

export function SessionScene({ route, navigation }: SceneProps<'Session'>) {
  const { sessionId } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const lesson = useLesson();
  const { data, failed } = useSession(sessionId);
  const { binned, bin } = useBin(data?.runs ?? []);
  const open = useSettingsStore(state => state.openSessionId === sessionId);

  const end = async () => (await lesson.end()) && navigation.goBack();
  const footer = open && <Button kind="outline" label={t('session.end')} onPress={end} />;
  if (!data) {
    return (
      <Page rows footer={footer}>
        {data === null ? (
          <Empty icon="people-outline" text={t('session.gone')} />
        ) : (
          <Pending failed={failed} />
        )}
      </Page>
    );
  }

  const { session } = data;
  const runs = data.runs.filter(({ id }) => !binned.includes(id));
  const counted = runs.filter(({ state }) => state === 'finished');
  const header = (
    <>
      <LinkItem
        testID="pupil-row"
        lead="person-outline"
        title={session.pupilLabel ?? t('session.noLabel')}
        detail={format.day(dayOfLesson(session, runs))}
        onPress={() => navigation.navigate('Pupil', { pupilId: session.pupilId }, { pop: true })}
      />
      <Inset>
        {open && <FreeRuns each="descent" />}
        {open && <Starter sessionId={sessionId} />}
        <FocusRow sessionId={sessionId} />
        <Button
          kind={open ? 'outline' : 'solid'}
          icon="git-compare-outline"
          label={t('session.compare')}
          onPress={() => navigation.navigate('Comparison', { sessionId })}
        />
        {runs.length === 0 && <AppText color="muted">{t('session.how')}</AppText>}
      </Inset>
    </>
  );

  return (
    <Column grow>
      <NumberedRuns
        rows={runs.length > 0 ? [t('session.runs', { count: counted.length }), ...runs] : []}
        nameOf={run =>
          counted.includes(run) && t('session.run', { number: counted.indexOf(run) + 1 })
        }
        onSwiped={bin}
        header={header}
      />
      {footer && <Footer>{footer}</Footer>}
    </Column>
  );
}
