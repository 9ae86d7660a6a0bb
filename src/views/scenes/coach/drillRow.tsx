import { useTranslation } from 'react-i18next';

import { usePro } from '~/hooks/usePro';
import { useRouter } from '~/hooks/useRouter';
import type { Drill } from '~/lib/coaching/drills';
import { dotted } from '~/lib/text/format';
import { gives } from '~/lib/tiers';
import { useCoachingStore } from '~/store/coaching';
import { useSettingsStore } from '~/store/settings';
import { LinkItem } from '~/views/components/list/link';

const ICONS = {
  running: 'play-circle',
  pro: 'lock-closed-outline',
  passed: 'checkmark-circle',
} as const;

export function DrillRow({ drill }: { drill: Drill }) {
  const { t } = useTranslation();
  const router = useRouter();
  const language = useSettingsStore(state => state.language);
  const locked = !gives(usePro(), drill);
  const state = useCoachingStore(({ owner }) => {
    if (owner.drillId === drill.id) return 'running';
    return locked ? 'pro' : owner.passedDrills.includes(drill.id) && 'passed';
  });

  return (
    <LinkItem
      testID="drill-row"
      lead={state ? ICONS[state] : 'school-outline'}
      title={drill.name[language]}
      detail={dotted([state && t(`drill.${state}`), drill.purpose[language]])}
      onPress={() => router.navigate('Drill', { drillId: drill.id })}
    />
  );
}
