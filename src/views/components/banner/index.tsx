import type { ReactNode } from 'react';

import { useTheme } from '~/hooks/useTheme';
import { SIZES, SPACE } from '~/util/theme';

import { Button } from '../button';
import { Icon, type IconName } from '../icon';
import { Column, Line } from '../stack';
import { AppText } from '../text';

interface Props {
  text: string;
  detail?: string;
  icon?: IconName;
  action?: { label: string; onPress(): void };
  trail?: ReactNode;
  /** For where it must leave room for other things. */
  tight?: boolean;
}

/** Something the user should know, with the way to fix it where there is one. */
export function Banner({
  text,
  detail,
  icon = 'information-circle-outline',
  action,
  trail,
  tight,
}: Props) {
  const look = {
    backgroundColor: useTheme().accentSoft,
    borderRadius: SIZES.corner,
    padding: tight ? SPACE.s : SPACE.m,
  };

  return (
    <Column gap="s" style={look}>
      <Line role="alert">
        <Icon name={icon} />
        <Column grow>
          <AppText
            size={tight ? 'small' : 'body'}
            weight={detail ? 'bold' : 'regular'}
            maxScale={1.3}
          >
            {text}
          </AppText>
          {detail && (
            <AppText size="small" maxScale={1.3}>
              {detail}
            </AppText>
          )}
        </Column>
        {trail}
      </Line>
      {action && <Button kind="outline" {...action} />}
    </Column>
  );
}
