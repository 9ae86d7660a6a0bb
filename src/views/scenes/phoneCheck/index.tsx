import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecording } from '~/hooks/useRecording';
import { phoneCheck } from '~/services';
import { useDiagnosisStore } from '~/store/diagnosis';
import { Banner } from '~/views/components/banner';
import { Button } from '~/views/components/button';
import { ListItem } from '~/views/components/list/item';
import { Page } from '~/views/components/page';
import { Inset } from '~/views/components/page/inset';
import { AppText } from '~/views/components/text';

import { Outcome } from './outcome';
import { STEP_ICONS, StepPage } from './step';

const STEPS = ['left', 'right', 'locked'] as const;

export function PhoneCheckScene() {
  const { t } = useTranslation();
  const { checkPhone } = useRecording();
  const check = useDiagnosisStore(state => state.check);

  useEffect(() => () => phoneCheck.cancel(), []);

  if (check.stage === 'done') return <Outcome report={check.report} onRepeat={checkPhone} />;
  if (check.stage !== 'idle')
    return <StepPage step={check.stage} secondsLeft={check.secondsLeft} />;
  return (
    <Page rows footer={<Button huge label={t('check.start')} onPress={checkPhone} />}>
      <Inset>
        <AppText>{t('check.intro')}</AppText>
      </Inset>
      {STEPS.map(step => (
        <ListItem key={step} lead={STEP_ICONS[step]} title={t(`check.say.${step}`)} />
      ))}
      <Inset>
        <Banner icon="volume-high-outline" text={t('check.loud')} />
      </Inset>
    </Page>
  );
}
