import { useTranslation } from 'react-i18next';

import { useRouter } from '~/hooks/useRouter';
import { useTheme } from '~/hooks/useTheme';
import { dotted } from '~/lib/text/format';
import { blindnessOf } from '~/model/live';
import { useLiveStore } from '~/store/live';
import { SPACE } from '~/util/theme';
import { Icon } from '~/views/components/icon';
import { LiveDot } from '~/views/components/liveDot';
import { Line } from '~/views/components/stack';
import { Tappable } from '~/views/components/tappable';
import { AppText } from '~/views/components/text';

/** Shows on every other screen that the recorder is on, and leads back to Live Run. */
export function LiveStrip() {
  const { t } = useTranslation();
  const router = useRouter();
  const colors = useTheme();
  const status = useLiveStore(state => state.status);
  const blind = useLiveStore(state => blindnessOf(state.fallWatch) !== null);
  if (status === 'idle') return null;

  return (
    <Tappable
      style={{ backgroundColor: colors.brandDeep }}
      onPress={() => router.navigate('Live', undefined, { pop: true })}
    >
      <Line style={{ flexGrow: 1, paddingHorizontal: SPACE.l }}>
        <LiveDot color="onBrand" />
        <AppText weight="bold" color="onBrand" maxScale={1.15} style={{ flex: 1 }}>
          {dotted([
            !(blind && status === 'watching') && t(`live.status.${status}`),
            blind && t('live.status.blind'),
          ])}
        </AppText>
        <Icon name="chevron-forward" color="onBrand" />
      </Line>
    </Tappable>
  );
}
