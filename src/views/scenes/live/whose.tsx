import { useTranslation } from 'react-i18next';

import { usePupilName } from '~/hooks/useSession';
import { useLiveStore } from '~/store/live';
import { useSettingsStore } from '~/store/settings';
import { Icon } from '~/views/components/icon';
import { Line } from '~/views/components/stack';
import { AppText } from '~/views/components/text';

/** Names the pupil, and while a lesson is open also the owner. */
export function Whose() {
  const { t } = useTranslation();
  const sessionId = useLiveStore(state => state.plan?.sessionId ?? null);
  const teaching = useSettingsStore(state => state.openSessionId !== null);
  const name = usePupilName(sessionId) ?? (teaching && sessionId === null && t('session.own'));
  if (!name) return null;

  return (
    <Line testID="whose" gap="xs">
      <Icon name="person" />
      <AppText weight="bold" maxScale={1.2} numberOfLines={1}>
        {name}
      </AppText>
    </Line>
  );
}
