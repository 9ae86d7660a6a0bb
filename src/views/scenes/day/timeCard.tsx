import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '~/hooks/useFormat';
import { useTheme } from '~/hooks/useTheme';
import { PASTIMES, timeSpent } from '~/lib/days/timeSpent';
import type { RunOverview } from '~/lib/storage/types';
import { SPACE } from '~/util/theme';
import { Card } from '~/views/components/card';
import { Icon } from '~/views/components/icon';
import { Column, Line } from '~/views/components/stack';
import { AppText } from '~/views/components/text';
import { SEGMENT_LOOKS } from '~/views/components/track/looks';

const { descent, lift, stop, walk } = SEGMENT_LOOKS;
const LOOKS = {
  skiing: descent,
  lifts: lift,
  rest: stop,
  other: { ...walk, icon: 'ellipsis-horizontal' },
} as const;

/** How the day was spent: a bar, and under it its parts in the same order. */
export function TimeCard({ overviews }: { overviews: RunOverview[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useTheme();
  const spent = timeSpent(overviews);
  const parts = PASTIMES.filter(name => spent[name] > 0);

  return (
    <Card testID="time-spent" style={{ gap: SPACE.s }}>
      <Line style={{ gap: 2, height: SPACE.s, alignItems: 'stretch' }}>
        {parts.map(name => (
          <View
            key={name}
            style={{ flex: spent[name], backgroundColor: colors[LOOKS[name].color] }}
          />
        ))}
      </Line>
      <Line style={{ flexWrap: 'wrap', justifyContent: 'space-between' }}>
        {parts.map(name => {
          const [label, time] = [t(`day.spent.${name}`), format.span(spent[name])];
          return (
            <Column key={name} accessible role="group" aria-label={`${label}: ${time}`}>
              <AppText weight="bold" maxScale={1.2} tabular>
                {time}
              </AppText>
              <Line gap="xs">
                <Icon name={LOOKS[name].icon} color={LOOKS[name].color} size={SPACE.l} />
                <AppText size="small" maxScale={1.2} color="muted">
                  {label}
                </AppText>
              </Line>
            </Column>
          );
        })}
      </Line>
    </Card>
  );
}
