import { useTranslation } from 'react-i18next';

import { useFormat } from '~/hooks/useFormat';
import { useTheme } from '~/hooks/useTheme';
import { useLiveStore } from '~/store/live';
import { SIZES, SPACE } from '~/util/theme';
import { Icon } from '~/views/components/icon';
import { Column, Line } from '~/views/components/stack';
import { AppText } from '~/views/components/text';
import { SEGMENT_LOOKS } from '~/views/components/track/looks';

const LOOKS = { ...SEGMENT_LOOKS, waiting: { icon: 'hourglass', color: 'muted' } } as const;
/** A longer name would leave no room for a time of hours. */
const LONG_NAME = 11;
const TEXT = { size: 'figure', maxScale: 1, weight: 'heavy', color: 'surface' } as const;

/** What is happening now, by colour, icon and word. Descents count on from the `earlier` ones. */
export function NowBand({ earlier }: { earlier: number }) {
  const { t } = useTranslation();
  const now = useLiveStore(state => (state.status === 'waiting' ? state.status : state.doing));
  const number = useLiveStore(state => earlier + (state.descentCount || 1));
  const { icon, color } = LOOKS[now];
  const name =
    now === 'descent'
      ? t('descent.numbered', { number })
      : t(now === 'waiting' ? 'live.waiting.title' : `segment.${now}`);
  const look = {
    backgroundColor: useTheme()[color],
    borderRadius: SIZES.corner,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.xs,
  };

  return (
    <Line style={look}>
      <Icon name={icon} color="surface" size={SIZES.icon * 1.2} />
      <AppText
        {...TEXT}
        size={name.length > LONG_NAME ? 'title' : 'figure'}
        testID="now"
        style={{ flex: 1 }}
      >
        {name}
      </AppText>
      {now !== 'waiting' && <Elapsed />}
    </Line>
  );
}

function Elapsed() {
  const { t } = useTranslation();
  const format = useFormat();
  const time = useLiveStore(state => format.duration(state.elapsedS));

  return (
    <Column accessible role="group" aria-label={`${t('run.time')}: ${time}`}>
      <AppText {...TEXT} size="title" tabular>
        {time}
      </AppText>
    </Column>
  );
}
