import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';

import { useTheme } from '~/hooks/useTheme';
import { SIZES, SPACE, type ColorName } from '~/util/theme';

import { Icon, type IconName } from '../icon';
import { Column, Line } from '../stack';
import { Tappable } from '../tappable';
import { AppText, Note } from '../text';

interface Props extends Omit<PressableProps, 'style' | 'children'> {
  title: string;
  detail?: string;
  /** A badge, or the name of an icon. */
  lead?: IconName | ReactElement;
  /** The main figure, at the right, over a smaller `subvalue`. */
  value?: string;
  subvalue?: string;
  /** Singles the row out, under its detail. */
  tag?: { icon: IconName; text: string };
  /** Shades the row that is picked elsewhere on the screen. */
  lit?: boolean;
  trail?: ReactNode;
  color?: ColorName;
}

/** A white full-width row. */
export function ListItem(props: Props) {
  const { title, detail, lead, value, subvalue, tag, lit, trail, color, ...rest } = props;
  const colors = useTheme();
  const backgroundColor = lit ? colors.accentSoft : colors.surface;
  const style = [styles.row, { backgroundColor, borderColor: colors.border }];
  const content = (
    <>
      {typeof lead === 'string' ? <Icon name={lead} color={color} /> : lead}
      <Column grow>
        <AppText color={color}>{title}</AppText>
        {Boolean(detail) && <Note>{detail}</Note>}
        {tag && (
          <Line gap="xs">
            <Icon name={tag.icon} size={SPACE.l} />
            <AppText size="small" weight="bold" color="accent">
              {tag.text}
            </AppText>
          </Line>
        )}
      </Column>
      {value && (
        <Column style={styles.figures}>
          <AppText weight="bold" tabular maxScale={1.3}>
            {value}
          </AppText>
          {subvalue && (
            <AppText size="small" color="muted" tabular maxScale={1.3}>
              {subvalue}
            </AppText>
          )}
        </Column>
      )}
      {trail}
    </>
  );

  return rest.onPress ? (
    <Tappable style={style} {...rest}>
      {content}
    </Tappable>
  ) : (
    <View accessible={!trail} testID={rest.testID} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    minHeight: SIZES.header,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    borderBottomWidth: SIZES.hairline,
  },
  figures: { alignItems: 'flex-end', maxWidth: '45%' },
});
