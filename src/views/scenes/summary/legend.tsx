import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Line as Rule } from 'react-native-svg';

import { useTheme } from '~/hooks/useTheme';
import { Line } from '~/views/components/stack';
import { AppText } from '~/views/components/text';

import { FallMark } from './fallMark';
import { PASSAGE_LOOKS, type Passage } from './passages';

const KEY = { width: 28, height: 18 };

interface Props {
  skied: boolean;
  passages: Passage[];
  falls: boolean;
}

export function Legend({ skied, passages, falls }: Props) {
  const { t } = useTranslation();
  const colors = useTheme();
  const rule = { x2: KEY.width, y1: KEY.height / 2, y2: KEY.height / 2 };
  const band = KEY.width / colors.speedBands.length;

  return (
    <Line aria-hidden gap="m" style={{ flexWrap: 'wrap' }}>
      {skied && (
        <>
          <Key label={t('summary.slowToFast')}>
            {colors.speedBands.map((color, i) => (
              <Rule key={color} {...rule} x1={i * band} stroke={color} strokeWidth={5} />
            ))}
          </Key>
          <Key label={t('live.average')}>
            <Rule {...rule} stroke={colors.text} strokeDasharray="2 3" />
          </Key>
        </>
      )}
      {passages.map(kind => (
        <Key key={kind} label={t(`segment.${kind}`)}>
          <Rule {...rule} stroke={colors[`${kind}Soft`]} strokeWidth={KEY.height} />
          <Rule {...rule} {...PASSAGE_LOOKS[kind]} stroke={colors[kind]} strokeLinecap="round" />
        </Key>
      ))}
      {falls && (
        <Key label={t('summary.fall')}>
          <FallMark at={[KEY.width / 2, KEY.height / 2]} />
        </Key>
      )}
    </Line>
  );
}

function Key({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Line gap="xs">
      <Svg {...KEY}>{children}</Svg>
      <AppText size="small" color="muted">
        {label}
      </AppText>
    </Line>
  );
}
