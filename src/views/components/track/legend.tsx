import { useTranslation } from 'react-i18next';

import { useTheme } from '~/hooks/useTheme';
import type { Stretch } from '~/lib/days/stretch';
import { isDescent } from '~/model/run';

import { Key, KEY, KeyLine, Keys } from '../chart/key';
import { FallMark } from './fallMark';
import { GRADES, PASSAGES, phaseLook } from './looks';

interface Props {
  stretch: Stretch;
  /** Whether there is a trace, and a speed chart. */
  mapped?: boolean;
  averaged?: boolean;
}

export function Legend({ stretch: { segments, turns, falls }, mapped, averaged }: Props) {
  const { t } = useTranslation();
  const colors = useTheme();
  const band = KEY.width / colors.speedBands.length;
  const skied = segments.some(isDescent);

  return (
    <Keys>
      {turns.length > 0 &&
        GRADES.map(({ name, least, strokeWidth }, i) => (
          <Key
            key={name}
            label={t('chart.grade', { least, most: (GRADES[i - 1]?.least ?? 101) - 1 })}
          >
            <KeyLine stroke={colors[name]} strokeWidth={strokeWidth} />
          </Key>
        ))}
      {skied && segments.length > 1 && (
        <Key label={t('segment.descent')}>
          <KeyLine stroke={colors.accentSoft} strokeWidth={KEY.height} />
          <KeyLine {...phaseLook('skiing', colors)} />
        </Key>
      )}
      {PASSAGES.filter(kind => segments.some(segment => segment.kind === kind)).map(kind => (
        <Key key={kind} label={t(`segment.${kind}`)}>
          <KeyLine stroke={colors[`${kind}Soft`]} strokeWidth={KEY.height} />
          <KeyLine {...phaseLook(kind, colors)} strokeLinecap="round" />
        </Key>
      ))}
      {skied && mapped && turns.length === 0 && (
        <Key label={t('summary.slowToFast')}>
          {colors.speedBands.map((color, i) => (
            <KeyLine key={color} x1={i * band} stroke={color} strokeWidth={2 + i} />
          ))}
        </Key>
      )}
      {skied && averaged && (
        <Key label={t('run.avgSpeed')}>
          <KeyLine stroke={colors.text} strokeWidth={1} strokeDasharray="2 3" />
        </Key>
      )}
      {falls.length > 0 && (
        <Key label={t('summary.fall')}>
          <FallMark at={[KEY.width / 2, KEY.height / 2]} />
        </Key>
      )}
    </Keys>
  );
}
