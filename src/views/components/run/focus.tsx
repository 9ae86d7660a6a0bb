import { useTranslation } from 'react-i18next';

import { usePro } from '~/hooks/usePro';
import { nextFocus } from '~/lib/coaching/tips';
import type { Run } from '~/model/run';
import { useSettingsStore } from '~/store/settings';

import { Icon } from '../icon';
import { Column, Line } from '../stack';
import { AppText } from '../text';

/** The one thing to work on after this run. */
export function Focus({ run }: { run: Run }) {
  const { t } = useTranslation();
  const language = useSettingsStore(state => state.language);
  const tip = nextFocus(run, usePro());
  if (!tip) return null;

  return (
    <Line accessible gap="m" testID="focus">
      <Icon name="flag" />
      <Column grow>
        <AppText size="small" weight="bold" color="accent">
          {t('summary.workOn')}
        </AppText>
        <AppText>{tip.text[language]}</AppText>
      </Column>
    </Line>
  );
}
