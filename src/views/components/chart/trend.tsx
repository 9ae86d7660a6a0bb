import { least, max, range } from 'd3-array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Line } from 'react-native-svg';

import { useFormat } from '~/hooks/useFormat';
import { useTheme } from '~/hooks/useTheme';
import { dotted } from '~/lib/text/format';

import { Column } from '../stack';
import { AppText, Note } from '../text';
import { Picked } from './cursor';
import { type Axis, Plot } from './plot';
import { Reading } from './reading';
import { Series, SeriesKeys } from './series';

export const LEAST_READINGS = 2;
const MOST_TICKS = 4;

export interface TrendProps<Row> {
  title: string;
  unit: string;
  rows: Row[];
  xAxis: Axis;
  xOf(row: Row): number;
  nameOf(row: Row): string;
  /** One or two. A row that gives `null` is a gap in the line. */
  series: { name: string; read(row: Row): number | null }[];
  /** Follows a figure that is read out, such as "°". */
  suffix?: string;
  yMax?: number;
  height?: number;
  /** Rows on different scales are not joined, and not set against each other. */
  scaleOf?(row: Row): number | null;
  /** What it reads before any tap. By default, the last that has a figure. */
  first?: Row;
  onOpen(row: Row): void;
  /** Stands in for a chart of too few readings. */
  tooFew?: string;
}

/** An axis over whole numbers, with evenly spaced ticks that include the last. */
export function countingAxis(first: number, last: number, label: Axis['label']): Axis {
  const step = Math.max(1, Math.ceil((last - first + 1) / MOST_TICKS));
  return { range: [first, last], ticks: range(last, first - 1, -step).reverse(), label };
}

/** For each row, whether its scale differs from that of the last row that had one. */
function scaleChanges(scales: (number | null)[]): boolean[] {
  let last: number | null = null;
  return scales.map(scale => {
    const changed = scale !== null && last !== null && scale !== last;
    last = scale ?? last;
    return changed;
  });
}

/** A figure from one day or descent to the next. A tap reads it, and the reading opens it. */
export function Trend<Row>(props: TrendProps<Row>) {
  const { title, unit, rows, xAxis, xOf, nameOf, series, yMax, height, scaleOf, onOpen } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useTheme();
  const [pickedX, setPickedX] = useState<number>();
  const readings = series.map(({ read }) => rows.map(read));
  const values = readings[0]!.filter(value => value !== null);
  if (values.length < LEAST_READINGS) return <AppText color="muted">{props.tooFew}</AppText>;

  const picked =
    rows.find(row => xOf(row) === pickedX) ??
    props.first ??
    rows[readings[0]!.findLastIndex(value => value !== null)]!;
  const changed = scaleChanges(rows.map(row => scaleOf?.(row) ?? null));
  const course = (all: (number | null)[], index: number) => {
    const alike = all.slice(Math.max(0, changed.lastIndexOf(true))).filter(value => value !== null);
    return t('progress.chart', {
      title: series.length > 1 ? `${title}, ${series[index]!.name}` : title,
      first: format.number(alike[0] ?? null),
      last: format.number(alike.at(-1) ?? null),
    });
  };
  const figure = (value: number | null) =>
    format.number(value) + (value === null ? '' : (props.suffix ?? ''));
  const readingOf = (row: Row) =>
    dotted([nameOf(row), ...series.map(({ name, read }) => `${name} ${figure(read(row))}`)]);

  return (
    <Column gap="xs">
      <Reading text={readingOf(picked)} onOpen={() => onOpen(picked)} />
      <Picked value={xOf(picked)}>
        <Plot
          label={readings.map(course).join('. ')}
          xAxis={xAxis}
          yRange={[0, yMax ?? max(readings.flat(), value => value)!]}
          yUnit={unit}
          height={height}
          onPick={at => setPickedX(xOf(least(rows, row => Math.abs(xOf(row) - at))!))}
        >
          {({ x, y, top, bottom }) => (
            <>
              {rows.map((row, i) => {
                const at = changed[i] && (x(xOf(row)) + x(xOf(rows[i - 1]!))) / 2;
                const rule = at && { x1: at, x2: at, y1: top, y2: bottom, stroke: colors.muted };
                return rule && <Line key={i} testID="scale-mark" {...rule} strokeDasharray="4 4" />;
              })}
              {readings.map((all, index) => (
                <Series
                  key={index}
                  index={index}
                  spots={all.flatMap((value, i) => {
                    const spot = value === null ? null : ([x(xOf(rows[i]!)), y(value)] as const);
                    return changed[i] ? [null, spot] : [spot];
                  })}
                />
              ))}
            </>
          )}
        </Plot>
      </Picked>
      {series.length > 1 && <SeriesKeys names={series.map(({ name }) => name)} />}
      {changed.includes(true) && <Note>{t('progress.scalesChanged')}</Note>}
    </Column>
  );
}
