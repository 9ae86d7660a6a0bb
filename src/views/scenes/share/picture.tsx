import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useWidth } from '~/hooks/useWidth';
import type { Sketch as Lines } from '~/model/day';
import { SIZES } from '~/util/theme';
import { FigureGrid } from '~/views/components/figure';
import { Picture } from '~/views/components/picture';
import { Note } from '~/views/components/text';
import { Sketch } from '~/views/components/trace/sketch';

interface Props extends Pick<ComponentProps<typeof FigureGrid>, 'figures'> {
  fileName: string;
  title: string;
  when: string;
  lines: Lines;
}

export function TracePicture({ lines, figures, ...rest }: Props) {
  const { t } = useTranslation();
  const [width, onLayout] = useWidth();
  const privacy = <Note>{t('share.privacy')}</Note>;

  return (
    <Picture {...rest} below={privacy}>
      {lines.length > 0 && (
        <View onLayout={onLayout}>
          {width > 0 && (
            <Sketch lines={lines} icon="snow-outline" width={width} height={SIZES.trace} />
          )}
        </View>
      )}
      <FigureGrid figures={figures} color="onBrand" fixed />
    </Picture>
  );
}
