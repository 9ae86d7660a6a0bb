import { type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet } from 'react-native';

import { UNKNOWN } from '~/lib/text/format';
import { SPACE } from '~/util/theme';
import { Card } from '~/views/components/card';
import { Column } from '~/views/components/stack';
import { AppText, HERO_HEIGHT } from '~/views/components/text';

/** The height that the card needs for a row of figures; for a hero above that; and for a chart too. */
const NEEDED = { row: 104, hero: HERO_HEIGHT + 72, chart: HERO_HEIGHT + 128 };
type Room = keyof typeof NEEDED;

/**
 * The card that takes the height which banners, the coach and the controls leave. Its content is
 * told what there is room for, and lies out of the flow so as to add no height of its own.
 */
export function HeroCard({ children }: { children(room: Room): ReactNode }) {
  const [room, setRoom] = useState<Room>();
  const measure = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A hidden screen measures 0 in a browser.
    if (layout.height === 0) return;
    setRoom((['chart', 'hero'] as const).find(name => layout.height >= NEEDED[name]) ?? 'row');
  };

  return (
    <Card style={{ flexGrow: 1, minHeight: NEEDED.row }} onLayout={measure}>
      <Column style={[styles.content, !room && { opacity: 0 }]}>{children(room ?? 'row')}</Column>
    </Card>
  );
}

interface Props {
  label: string;
  value: string;
  unit?: string;
  /** For a screen without room. */
  small?: boolean;
}

/** The one figure to be read at arm's length. A unit takes the place of the label. */
export function Hero({ label, value, unit, small }: Props) {
  return (
    <Column
      accessible
      role="group"
      aria-label={`${label}: ${value} ${unit ?? ''}`.trim()}
      style={small && unit ? { flex: 1.2 } : null}
    >
      <AppText
        size={small ? 'smallHero' : 'hero'}
        {...(value === UNKNOWN ? { color: 'muted' } : { weight: 'heavy' })}
        centered
        tabular
      >
        {value}
      </AppText>
      <AppText
        size={small ? 'small' : 'title'}
        maxScale={unit ? 1 : 1.2}
        weight="bold"
        color="muted"
        centered
        style={unit && !small ? styles.beside : null}
      >
        {unit ?? label}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  content: {
    position: 'absolute',
    top: SPACE.xs,
    bottom: SPACE.xs,
    left: SPACE.m,
    right: SPACE.m,
    justifyContent: 'space-evenly',
  },
  // Out of the flow, so that the figure stays centred.
  beside: { position: 'absolute', right: 0, bottom: '8%' },
});
