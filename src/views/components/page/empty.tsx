import type { ReactNode } from 'react';

import { SIZES, SPACE } from '~/util/theme';

import { Icon, type IconName } from '../icon';
import { Column } from '../stack';
import { AppText } from '../text';

export function Empty({
  icon,
  text,
  children,
}: {
  icon: IconName;
  text: string;
  children?: ReactNode;
}) {
  return (
    <Column gap="l" style={{ flexGrow: 1, justifyContent: 'center', padding: SPACE.m }}>
      <Column gap="m" style={{ alignItems: 'center' }}>
        <Icon name={icon} size={SIZES.header} />
        <AppText size="title" centered>
          {text}
        </AppText>
      </Column>
      {children}
    </Column>
  );
}
