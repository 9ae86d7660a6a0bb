import { useTheme } from '~/hooks/useTheme';
import { SIZES, SPACE } from '~/util/theme';

import { Icon, type IconName } from '../icon';
import { Line } from '../stack';
import { Tappable } from '../tappable';
import { AppText } from '../text';

interface Action {
  icon: IconName;
  label: string;
  color?: 'danger';
  onPress(): void;
}

interface Props {
  actions: (Action | false)[];
  /** At the top of a screen, and not at the foot of a card. */
  top?: boolean;
}

/** What can be done with the thing that a card or a screen shows. */
export function ActionBar({ actions, top }: Props) {
  const colors = useTheme();
  const look = top
    ? { borderBottomWidth: SIZES.hairline, backgroundColor: colors.surface }
    : { borderTopWidth: SIZES.hairline, margin: -SPACE.m, marginTop: 0 };

  return (
    <Line style={[look, { gap: 0, alignItems: 'flex-start', borderColor: colors.border }]}>
      {actions
        .filter(action => action !== false)
        .map(({ icon, label, color, onPress }) => (
          <Tappable
            key={label}
            onPress={onPress}
            style={{ flex: 1, alignItems: 'center', paddingVertical: SPACE.s }}
          >
            <Icon name={icon} color={color} />
            <AppText size="small" maxScale={1.1} weight="bold" color={color ?? 'accent'} centered>
              {label}
            </AppText>
          </Tappable>
        ))}
    </Line>
  );
}
