import { useTranslation } from 'react-i18next';

import type { LiveState } from '~/lib/live/state';
import { useLiveStore } from '~/store/live';
import type { ColorName } from '~/util/theme';
import { Icon, type IconName } from '~/views/components/icon';
import { LiveDot } from '~/views/components/liveDot';
import { Line } from '~/views/components/stack';
import { AppText } from '~/views/components/text';

const GPS_LOOKS = {
  searching: ['navigate-outline', 'muted'],
  weak: ['navigate-outline', 'accent'],
  good: ['navigate', 'good'],
  approximate: ['navigate-outline', 'accent'],
  off: ['close-circle-outline', 'accent'],
} satisfies Record<string, [IconName, ColorName]>;

function gpsWord({ feed, gps, plan, status }: LiveState): keyof typeof GPS_LOOKS | null {
  if (plan?.facility || !feed) return null;
  if (feed.location !== 'precise') return feed.location === 'approximate' ? 'approximate' : 'off';
  return status === 'watching' ? null : gps;
}

export function StatusLine() {
  const { t } = useTranslation();
  const gps = useLiveStore(gpsWord);
  const recording = useLiveStore(state => state.status === 'recording');
  const watchingFalls = useLiveStore(state => state.fallWatch === 'on');

  return (
    <Line style={{ flexWrap: 'wrap', justifyContent: 'space-between' }}>
      <Line>
        {(gps || recording) && <LiveDot />}
        {gps ? (
          <Status look={GPS_LOOKS[gps]} label={t(`live.gps.${gps}`)} />
        ) : (
          recording && <Status label={t('live.status.recording')} />
        )}
      </Line>
      {watchingFalls && (
        <Status look={['shield-checkmark', 'good']} label={t('live.fallWatch.on')} />
      )}
    </Line>
  );
}

function Status({ look, label }: { look?: [IconName, ColorName]; label: string }) {
  const [icon, color] = look ?? [];
  return (
    <Line gap="xs" style={{ flexShrink: 1 }}>
      {icon && <Icon name={icon} color={color} />}
      <AppText size="small" maxScale={1.3} weight="bold" color={color}>
        {label}
      </AppText>
    </Line>
  );
}
