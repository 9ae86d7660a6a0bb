import { useTheme } from '~/hooks/useTheme';
import { SIZES, SPACE } from '~/util/theme';

import { Column } from '../stack';
import { AppText } from '../text';
import { Slope } from '.';

/** The head of a page of rows that has something to offer. It takes the page's spare height. */
export function Poster({ title, text }: { title: string; text: string }) {
  const { brand, brandDeep } = useTheme();

  return (
    <>
      <Column style={{ flexGrow: 1, minHeight: SIZES.glove, backgroundColor: brand }}>
        <Slope />
      </Column>
      <Column gap="s" style={{ padding: SPACE.l, backgroundColor: brandDeep }}>
        <AppText role="heading" size="figure" maxScale={1} weight="heavy" color="onBrand">
          {title}
        </AppText>
        <AppText maxScale={1.3} color="onBrand">
          {text}
        </AppText>
      </Column>
    </>
  );
}
