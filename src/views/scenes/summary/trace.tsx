import { pairs } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '~/hooks/useTheme';
import { useWidth } from '~/hooks/useWidth';
import type { RunOverview } from '~/lib/storage/types';
import type { TrackPoint } from '~/model/run';
import { SIZES, SPACE } from '~/util/theme';
import { Stroke } from '~/views/components/chart/stroke';

import { FallMark } from './fallMark';
import { framedPlaces } from './framing';
import { isPassage, PASSAGE_LOOKS, PASSAGES, type Passage } from './passages';
import { fitPlaces, isPlaced } from './projection';

export function Trace({
  overview: { run, points, falls },
  picked,
}: {
  overview: RunOverview;
  picked: TrackPoint | undefined;
}) {
  const { t } = useTranslation();
  const colors = useTheme();
  const [width, onLayout] = useWidth();
  const placed = points.filter(isPlaced);
  const project = fitPlaces(framedPlaces(placed), width, SIZES.trace, SPACE.l);
  const fastest = colors.speedBands.length - 1;

  const bandOf = ({ phase, speedMs }: TrackPoint) =>
    isPassage(phase)
      ? phase
      : Math.min(fastest, Math.floor(((speedMs ?? 0) / (run.maxSpeedMs || 1)) * (fastest + 1)));
  const legs = pairs(placed);
  /** The legs of one band. Those that follow each other join up, so that dashes run on. */
  const spotsOf = (band: number | Passage) => {
    const drawn = legs.map(([, to]) => !to.afterGap && bandOf(to) === band);
    return legs.flatMap(([from, to], i) =>
      drawn[i] ? [...(drawn[i - 1] ? [] : [null, project(from)]), project(to)] : [],
    );
  };
  const ring = picked && isPlaced(picked) ? project(picked) : null;

  return (
    <View
      accessible
      role="img"
      aria-label={t('summary.trace')}
      onLayout={onLayout}
      style={{ height: SIZES.trace, backgroundColor: colors.page, borderRadius: SIZES.corner }}
    >
      {width > 0 && (
        <Svg width={width} height={SIZES.trace}>
          {PASSAGES.map(kind => (
            <Stroke
              key={kind}
              {...PASSAGE_LOOKS[kind]}
              stroke={colors[kind]}
              spots={spotsOf(kind)}
            />
          ))}
          {colors.speedBands.map((color, band) => (
            <Stroke key={color} stroke={color} strokeWidth={3} spots={spotsOf(band)} />
          ))}
          {falls.filter(isPlaced).map(fall => (
            <FallMark key={fall.id} at={project(fall)} />
          ))}
          {ring && (
            <Circle
              testID="picked-spot"
              cx={ring[0]}
              cy={ring[1]}
              r={7}
              fill={colors.surface}
              stroke={colors.text}
              strokeWidth={3}
            />
          )}
        </Svg>
      )}
    </View>
  );
}
