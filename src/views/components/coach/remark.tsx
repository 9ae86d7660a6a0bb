import { useRouter } from '~/hooks/useRouter';
import { SIZES } from '~/util/theme';

import { Icon, type IconName } from '../icon';
import { Column, Line } from '../stack';
import { Tappable } from '../tappable';
import { AppText } from '../text';

export interface RemarkProps {
  icon: IconName;
  lead: string;
  detail?: string;
  testID: string;
  /** Leads to the coach's screen. */
  linked?: boolean;
  /** For where it must leave room for other things. */
  tight?: boolean;
}

/** One thing that the coach has to say. */
export function Remark({ icon, lead, detail, testID, linked, tight }: RemarkProps) {
  const router = useRouter();
  const maxScale = tight ? 1.15 : undefined;
  const content = (
    <Line accessible={!linked} testID={testID} style={{ minHeight: SIZES.touch }}>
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
      {linked && <Icon name="chevron-forward" color="muted" />}
    </Line>
  );

  return linked ? <Tappable onPress={() => router.navigate('Coach')}>{content}</Tappable> : content;
}
