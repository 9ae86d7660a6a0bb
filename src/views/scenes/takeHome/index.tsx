import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { fileStamp } from '~/formats/timeText';
import { useLearner } from '~/hooks/useLearner';
import { usePro } from '~/hooks/usePro';
import type { SceneProps } from '~/hooks/useRouter';
import { useSession } from '~/hooks/useSession';
import { compareRuns, LEAST_RUNS, pairingOf, scoredRuns } from '~/lib/lesson/comparison';
import { dayOfLesson } from '~/lib/lesson/day';
import { nextDrill } from '~/lib/lesson/nextDrill';
import { createFormat } from '~/lib/text/format';
import { showsSubscore } from '~/lib/tiers';
import { LANGUAGE_NAMES, LANGUAGES } from '~/model/settings';
import { useSettingsStore } from '~/store/settings';
import { Empty } from '~/views/components/page/empty';
import { Pending } from '~/views/components/page/pending';
import { Picture } from '~/views/components/picture';
import { Toggle } from '~/views/components/toggle';

import { Content } from './content';

/** A lesson's before and after as a picture, in the pupil's language. */
export function TakeHomeScene({ route: { params } }: SceneProps<'TakeHome'>) {
  const { t, i18n } = useTranslation();
  const pro = usePro();
  const [language, setLanguage] = useState(useSettingsStore(state => state.language));
  const units = useSettingsStore(state => state.units);
  const learner = useLearner(params.sessionId);
  const { data, failed } = useSession(params.sessionId);
  if (data === undefined) return <Pending failed={failed} />;
  const runs = scoredRuns(data?.runs ?? []);
  if (!data || runs.length < LEAST_RUNS) {
    return <Empty icon="git-compare-outline" text={t('comparison.tooFew')} />;
  }

  const { session } = data;
  const words = i18n.getFixedT(language);
  const { changes } = compareRuns(pairingOf(runs, params.split));
  return (
    <Picture
      fileName={`lesson-${fileStamp(session.startedAt, runs[0]!.utcOffsetMin)}`}
      title={session.pupilLabel ?? words('takeHome.title')}
      when={createFormat(language, units).day(dayOfLesson(session, runs))}
      above={
        <Toggle
          label={t('settings.language')}
          options={LANGUAGES}
          chosen={language}
          nameOf={code => code.toUpperCase()}
          spokenAs={code => LANGUAGE_NAMES[code]}
          onChoose={setLanguage}
        />
      }
    >
      <Content
        language={language}
        changes={changes.filter(({ name }) => showsSubscore(pro, name))}
        drill={learner && nextDrill(learner, pro)}
      />
    </Picture>
  );
}
