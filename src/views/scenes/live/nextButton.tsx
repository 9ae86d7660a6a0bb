import { useTranslation } from 'react-i18next';

import { useRecording } from '~/hooks/useRecording';
import { useTheme } from '~/hooks/useTheme';
import { SIZES } from '~/util/theme';
import { buttonStyles } from '~/views/components/button';
import { Icon } from '~/views/components/icon';
import { Tappable } from '~/views/components/tappable';
import { AppText } from '~/views/components/text';

/** Closes a lesson's run by hand, where no lift has. */
export function NextButton() {
  const { t } = useTranslation();
  const colors = useTheme();
  const { nextRun } = useRecording();
  const look = {
    width: SIZES.glove,
    flexDirection: 'column',
    gap: 0,
    paddingHorizontal: 0,
    paddingVertical: 0,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  } as const;

  return (
    <Tappable onPress={nextRun} style={[buttonStyles.button, buttonStyles.huge, look]}>
      <Icon name="play-skip-forward" />
      <AppText size="tiny" maxScale={1} weight="bold" color="accent" centered>
        {t('live.nextRun')}
      </AppText>
    </Tappable>
  );
}
