import { SPACE } from '~/util/theme';

import { AppText } from '../text';

export function SectionTitle({ title }: { title: string }) {
  return (
    <AppText
      role="heading"
      weight="bold"
      style={{ padding: SPACE.m, paddingTop: SPACE.l, paddingBottom: SPACE.s }}
    >
      {title}
    </AppText>
  );
}
