import type { ReactNode } from 'react';

import { SIZES, SPACE } from '~/util/theme';

import { Card } from '../card';
import { Icon, type IconName } from '../icon';
import { Column, Line } from '../stack';
import { Tappable } from '../tappable';
import { AppText } from '../text';

export interface RemarkProps {
  icon: IconName;
  lead: string;
  detail?: string;
  testID: string;
  /** Makes it a link. */
  onPress?: () => void;
  /** For where it must leave room for other things. */
  tight?: boolean;
}

/** One thing worth saying, within a card. */
export function Remark({ icon, lead, detail, testID, onPress, tight }: RemarkProps) {
  const maxScale = tight ? 1.15 : undefined;
  const content = (
    <Line accessible={!onPress} testID={testID} style={{ minHeight: SIZES.touch }}>
      <Icon name={icon} />
      <Column grow>
        <AppText weight="bold" size={tight && detail ? 'small' : 'body'} maxScale={maxScale}>
          {lead}
        </AppText>
        {Boolean(detail) && (
          <AppText size="small" maxScale={maxScale}>
            {detail}
          </AppText>
        )}
      </Column>
      {onPress && <Icon name="chevron-forward" color="muted" />}
    </Line>
  );

  return onPress ? <Tappable onPress={onPress}>{content}</Tappable> : content;
}

export function RemarkCard({ children }: { children: ReactNode }) {
  return <Card style={{ gap: SPACE.s, paddingVertical: SPACE.s }}>{children}</Card>;
}
