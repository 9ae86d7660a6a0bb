import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { DRILLS } from '~/lib/coaching/drills';
import { STAGES } from '~/model/tip';
import { SectionTitle } from '~/views/components/list/sectionTitle';
import { Page } from '~/views/components/page';

import { DrillRow } from './drillRow';
import { FocusCard } from './focusCard';
import { StageOptions } from './stageOptions';

export function CoachScene() {
  const { t } = useTranslation();

  return (
    <Page rows>
      <FocusCard />
      <StageOptions />
      {STAGES.map(stage => (
        <Fragment key={stage}>
          <SectionTitle title={t('drill.all', { stage: t(`coach.stage.${stage}`) })} />
          {DRILLS.filter(drill => drill.stage === stage).map(drill => (
            <DrillRow key={drill.id} drill={drill} />
          ))}
        </Fragment>
      ))}
    </Page>
  );
}
