import { useTranslation } from 'react-i18next';

import { useTheme } from '~/hooks/useTheme';
import { changeSettings, useSettingsStore } from '~/store/settings';
import { SIZES } from '~/util/theme';
import { buttonStyles } from '~/views/components/button';
import { Icon } from '~/views/components/icon';
import { Tappable } from '~/views/components/tappable';

export function MuteButton() {
  const { t } = useTranslation();
  const colors = useTheme();
  const muted = useSettingsStore(state => state.muted);
  const look = {
    width: SIZES.glove,
    borderColor: colors.accent,
    backgroundColor: muted ? colors.accentSoft : colors.surface,
  };

  return (
    <Tappable
      aria-label={t(muted ? 'live.unmute' : 'live.mute')}
      onPress={() => changeSettings({ muted: !muted })}
      style={[buttonStyles.button, buttonStyles.huge, look]}
    >
      <Icon name={muted ? 'volume-mute' : 'volume-high'} size={SIZES.icon * 1.4} />
    </Tappable>
  );
}
