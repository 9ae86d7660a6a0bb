import { range } from 'd3-array';

import type { Stretch } from '~/lib/days/stretch';
import type { Format } from '~/lib/text/format';
import { MINUTE_MS, SECOND_MS } from '~/util/time';

import type { Axis } from '../chart/plot';

/** Steps that read well on a clock. */
const STEPS_S = [5, 10, 15, 30, 60, 120, 300, 600, 900, 1800, 3600, 7200, 10800, 21600, 43200];
const MOST_TICKS = 4;
/** A shorter stretch reads better as the time since its start. */
const BY_CLOCK_MS = 15 * MINUTE_MS;

export function timeAxis({ range: [from, to], startT, runs }: Stretch, format: Format): Axis {
  const { utcOffsetMin } = runs[0]!;
  const byClock = to - from >= BY_CLOCK_MS;
  const spanS = (to - from) / SECOND_MS;
  const stepMs = (STEPS_S.find(step => spanS / step < MOST_TICKS) ?? spanS) * SECOND_MS;
  const origin = byClock ? -utcOffsetMin * MINUTE_MS : startT;
  return {
    range: [from, to],
    ticks: range(origin + Math.ceil((from - origin) / stepMs) * stepMs, to + 1, stepMs),
    label: time =>
      byClock ? format.clock(time, utcOffsetMin) : format.duration((time - startT) / SECOND_MS),
  };
}
