import type { Sketch } from '~/model/day';
import type { TrackPoint } from '~/model/run';

/** The skiing and the lifts alone. Walks and drives would show where the skier stays. */
export function sketchOfPoints(points: TrackPoint[], { acrossGaps = false } = {}): Sketch {
  const sketch: Sketch = [];
  let line: Sketch[number] | null = null;
  for (let i = 0; i < points.length; i++) {
    const { lat, lon, speedMs, phase, afterGap } = points[i]!;
    if (afterGap && !acrossGaps) line = null;
    if (lat === null || lon === null || speedMs === null || phase === 'stopped') continue;
    const kind = phase === 'skiing' ? 'descent' : phase === 'lift' ? phase : null;
    if (!line || line.kind !== kind) {
      line = kind && { kind, points: [] };
      if (line) sketch.push(line);
    }
    line?.points.push({ lat, lon });
  }
  return sketch;
}
