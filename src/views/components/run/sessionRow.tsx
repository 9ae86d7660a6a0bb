import { useTranslation } from 'react-i18next';

import { useRouter } from '~/hooks/useRouter';
import { usePupilName } from '~/hooks/useSession';

import { LinkItem } from '../list/link';

export function SessionRow({ sessionId }: { sessionId: string }) {
  const { t } = useTranslation();
  const router = useRouter();
  const pupil = usePupilName(sessionId);

  return (
    <LinkItem
      testID="session-row"
      lead="people-outline"
      color="accent"
      title={t('screens.Session')}
      detail={pupil ?? undefined}
      onPress={() => router.navigate('Session', { sessionId })}
    />
  );
}
