import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSharePicture } from '~/hooks/useSharePicture';
import { useTheme } from '~/hooks/useTheme';
import { useWidth } from '~/hooks/useWidth';
import type { Sketch as Lines } from '~/model/day';
import { SIZES, SPACE } from '~/util/theme';
import { Button } from '~/views/components/button';
import { FigureGrid } from '~/views/components/figure/grid';
import { Logo } from '~/views/components/logo';
import { Page } from '~/views/components/page';
import { Column, Line } from '~/views/components/stack';
import { AppText } from '~/views/components/text';
import { Sketch } from '~/views/components/trace/sketch';

interface Props extends Pick<ComponentProps<typeof FigureGrid>, 'figures'> {
  fileName: string;
  title: string;
  when: string;
  lines: Lines;
}

/** The picture as it will be shared, over the button that shares it. */
export function Picture({ fileName, title, when, lines, figures }: Props) {
  const { t } = useTranslation();
  const colors = useTheme();
  const { view, busy, share } = useSharePicture(fileName);
  const [width, onLayout] = useWidth();
  const ink = { color: 'onBrand', maxScale: 1 } as const;

  return (
    <Page
      footer={
        <Button icon="share-outline" label={t('share.action')} disabled={busy} onPress={share} />
      }
    >
      <View
        ref={view}
        testID="picture"
        collapsable={false}
        style={{ backgroundColor: colors.brand, padding: SPACE.l, gap: SPACE.l }}
      >
        <Column>
          <AppText {...ink} size="figure" weight="heavy">
            {title}
          </AppText>
          <AppText {...ink}>{when}</AppText>
        </Column>
        {lines.length > 0 && (
          <View onLayout={onLayout}>
            {width > 0 && (
              <Sketch lines={lines} icon="snow-outline" width={width} height={SIZES.trace} />
            )}
          </View>
        )}
        <FigureGrid figures={figures} color="onBrand" fixed />
        <Line style={{ justifyContent: 'center' }}>
          <Logo size={SIZES.icon} color="onBrand" />
          <AppText {...ink} size="small" weight="bold">
            {t('app.name')}
          </AppText>
        </Line>
      </View>
      <AppText size="small" color="muted">
        {t('share.privacy')}
      </AppText>
    </Page>
  );
}
