import { least } from 'd3-array';
import { useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle } from 'react-native-svg';

import { useTheme } from '~/hooks/useTheme';
import { isIndoor, type Stretch } from '~/lib/days/stretch';
import { hasPosition, type TrackPoint } from '~/model/run';
import { type Colors, SIZES } from '~/util/theme';

import { Picked } from '../chart/cursor';
import { type Layer, Trace } from '../trace';
import { type Ground, groundAround } from '../trace/camera';
import { groundAtTime, type Step, stepsOf, strandsBetween, strandsByLook } from '../trace/strands';
import { FallMark } from './fallMark';
import { gradeOf, GRADES, isPassage, PASSAGES, phaseLook } from './looks';

interface Props {
  stretch: Stretch;
  /** All the points, once they are read. */
  detail?: TrackPoint[];
  /** The turn or segment that holds the picked time. */
  lit: { startT: number; endT: number } | undefined;
  onPick(t: number): void;
  onZoom?: () => void;
}

export const isMapped = (stretch: Stretch) =>
  !isIndoor(stretch) && stretch.points.some(point => hasPosition(point) && point.speedMs !== null);

/** The way to and from the slopes may run off the edge. */
function framed(steps: Step[]): Step[] {
  return steps.some(({ point }) => point.phase === 'skiing')
    ? steps.filter(({ point }) => point.phase === 'skiing' || point.phase === 'lift')
    : steps;
}

/** Skiing by its turns' quality where there are any, and else by its speed. */
function layersOf(steps: Step[], { figures, turns }: Stretch, colors: Colors): Layer[] {
  const bands = turns.length > 0 ? [colors.muted] : colors.speedBands;
  const byLook = strandsByLook(steps, ({ point: { phase, speedMs } }) =>
    isPassage(phase)
      ? phase
      : Math.min(
          bands.length - 1,
          Math.floor((speedMs! / (figures.maxSpeedMs || 1)) * bands.length),
        ),
  );
  return [
    ...PASSAGES.map(kind => ({ strands: byLook.get(kind) ?? [], look: phaseLook(kind, colors) })),
    ...bands.map((stroke, band) => ({
      strands: byLook.get(band) ?? [],
      look: { stroke, strokeWidth: 1.5 + 0.7 * band },
    })),
    ...GRADES.map(grade => ({
      strands: turns
        .filter(turn => gradeOf(turn.quality) === grade)
        .flatMap(({ startT, endT }) => strandsBetween(steps, startT, endT)),
      look: {
        stroke: colors[grade.name],
        strokeWidth: grade.strokeWidth,
        strokeLinecap: 'butt' as const,
      },
    })),
  ];
}

/** The trace of a stretch that `isMapped`. */
export function TrackMap({ stretch, detail, lit, onPick, onZoom }: Props) {
  const { t } = useTranslation();
  const colors = useTheme();
  const picked = useContext(Picked);
  const groundOf = useMemo(() => groundAround(stretch.points.find(hasPosition)!), [stretch]);
  const rough = useMemo(() => stepsOf(stretch.points, groundOf), [stretch, groundOf]);
  const frame = useMemo(() => framed(rough), [rough]);
  const steps = useMemo(
    () => (detail ? stepsOf(detail, groundOf) : rough),
    [detail, groundOf, rough],
  );
  const layers = useMemo(() => layersOf(steps, stretch, colors), [steps, stretch, colors]);
  const focus = picked === null ? null : groundAtTime(steps, picked);
  const halo = lit && {
    strands: strandsBetween(steps, lit.startT, lit.endT),
    look: { stroke: colors.text, strokeOpacity: 0.25, strokeWidth: 14 },
  };

  const pickNear = ({ east, north }: Ground, scale: number) => {
    const offM = (step: Step) => Math.hypot(step.east - east, step.north - north);
    const nearest = least(steps, offM)!;
    if (offM(nearest) * scale <= SIZES.touch) onPick(nearest.t);
  };

  return (
    <Trace
      label={t('summary.trace')}
      frame={frame}
      layers={layers}
      halo={halo ?? null}
      focus={focus}
      onTap={pickNear}
      onZoom={onZoom}
    >
      {project => {
        const [cx, cy] = focus ? project(focus) : [];
        const ring = { cx, cy, r: 6, fill: colors.surface, stroke: colors.text, strokeWidth: 3 };
        return (
          <>
            {stretch.falls.filter(hasPosition).map(fall => (
              <FallMark key={fall.id} at={project(groundOf(fall))} />
            ))}
            {focus && <Circle testID="picked-spot" {...ring} />}
          </>
        );
      }}
    </Trace>
  );
}
