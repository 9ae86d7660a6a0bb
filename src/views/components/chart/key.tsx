import type { ReactNode } from 'react';
import Svg, { Line as Rule, type LineProps } from 'react-native-svg';

import { Line } from '../stack';
import { AppText } from '../text';

export const KEY = { width: 28, height: 18 };

export function Keys({ children }: { children: ReactNode }) {
  return (
    <Line aria-hidden style={{ flexWrap: 'wrap', columnGap: KEY.height }} gap="xs">
      {children}
    </Line>
  );
}

/** One entry of a legend. */
export function Key({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Line gap="xs" style={{ flexShrink: 1 }}>
      <Svg {...KEY}>{children}</Svg>
      <AppText size="small" color="muted" maxScale={1.3}>
        {label}
      </AppText>
    </Line>
  );
}

export function KeyLine(props: LineProps) {
  const middle = KEY.height / 2;
  return <Rule x2={KEY.width} y1={middle} y2={middle} strokeWidth={2} {...props} />;
}
