import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSharePicture } from '~/hooks/useSharePicture';
import { useTheme } from '~/hooks/useTheme';
import { SIZES, SPACE } from '~/util/theme';

import { Button } from '../button';
import { Logo } from '../logo';
import { Page } from '../page';
import { Column, Line } from '../stack';
import { AppText } from '../text';

/** The text of a picture does not follow the text size. */
export const INK = { color: 'onBrand', maxScale: 1 } as const;

interface Props {
  fileName: string;
  title: string;
  when: string;
  children: ReactNode;
  /** On the screen, and not in the picture. */
  above?: ReactNode;
  below?: ReactNode;
}

/** A picture as it will be shared, over the button that shares it. */
export function Picture({ fileName, title, when, children, above, below }: Props) {
  const { t } = useTranslation();
  const colors = useTheme();
  const { view, busy, share } = useSharePicture(fileName);

  return (
    <Page
      footer={
        <Button icon="share-outline" label={t('share.action')} disabled={busy} onPress={share} />
      }
    >
      {above}
      <View
        ref={view}
        testID="picture"
        collapsable={false}
        style={{ backgroundColor: colors.brand, padding: SPACE.l, gap: SPACE.l }}
      >
        <Column>
          <AppText {...INK} size="figure" weight="heavy">
            {title}
          </AppText>
          <AppText {...INK}>{when}</AppText>
        </Column>
        {children}
        <Line style={{ justifyContent: 'center' }}>
          <Logo size={SIZES.icon} color="onBrand" />
          <AppText {...INK} size="small" weight="bold">
            {t('app.name')}
          </AppText>
        </Line>
      </View>
      {below}
    </Page>
  );
}
