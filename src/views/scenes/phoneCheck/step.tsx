import { useTranslation } from 'react-i18next';

import type { CheckStep } from '~/lib/diagnosis/phoneCheck';
import { phoneCheck } from '~/services';
import { SIZES } from '~/util/theme';
import { Button } from '~/views/components/button';
import { Icon, type IconName } from '~/views/components/icon';
import { Page } from '~/views/components/page';
import { Column } from '~/views/components/stack';
import { AppText } from '~/views/components/text';

export const STEP_ICONS: Record<CheckStep, IconName> = {
  left: 'arrow-undo',
  right: 'arrow-redo',
  locked: 'lock-closed',
};

export function StepPage({ step, secondsLeft }: { step: CheckStep; secondsLeft: number }) {
  const { t } = useTranslation();

  return (
    <Page
      footer={
        <Button kind="outline" label={t('common.cancel')} onPress={() => phoneCheck.cancel()} />
      }
    >
      <Column grow gap="l" style={{ alignItems: 'center', justifyContent: 'center' }}>
        <Icon name={STEP_ICONS[step]} size={SIZES.glove} />
        <AppText role="alert" size="title" weight="bold" centered>
          {t(`check.say.${step}`)}
        </AppText>
        <AppText role="timer" size="display" maxScale={1} weight="heavy" color="muted" tabular>
          {secondsLeft}
        </AppText>
      </Column>
    </Page>
  );
}
