import { hasPosition, type RunRecord, type TrackPoint } from '~/model/run';
import type { Session } from '~/model/session';

import { csvChunks } from './csv';
import { type CsvDialect, EXCEL, RFC_4180 } from './csvDialect';
import { FileError } from './errors';
import { gpxChunks } from './gpx';
import { jsonChunks } from './json';
import type { Labels } from './labels';
import { fileStamp } from './timeText';

export const EXPORT_FORMATS = ['csv', 'csv-excel', 'gpx', 'json'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

interface ExportedFile {
  name: string;
  mimeType: string;
  /** Made as they are read, and readable once. */
  chunks: Iterable<string>;
}

/** What a file has beside the run and its lesson. */
interface Extras {
  /** The number of the run's first descent. They count on through its day or lesson. */
  firstDescent?: number;
  labels?: Labels;
}

interface Writer {
  extension: string;
  mimeType: string;
  write(
    record: RunRecord,
    session: Session | null,
    first: number,
    labels?: Labels,
  ): Iterable<string>;
}

const csv = (dialect: CsvDialect): Writer => ({
  extension: 'csv',
  mimeType: 'text/csv',
  write: (record, session, first) => csvChunks(record, session, first, dialect),
});
const WRITERS: Record<ExportFormat, Writer> = {
  csv: csv(RFC_4180),
  'csv-excel': csv(EXCEL),
  gpx: { extension: 'gpx', mimeType: 'application/gpx+xml', write: gpxChunks },
  json: { extension: 'json', mimeType: 'application/json', write: jsonChunks },
};

/** Whether a run can be exported as GPX. */
export function hasPositions(points: readonly TrackPoint[]): boolean {
  return points.some(hasPosition);
}

export function exportRun(
  record: RunRecord,
  session: Session | null,
  format: ExportFormat,
  { firstDescent = 1, labels }: Extras = {},
): ExportedFile {
  if (format === 'gpx' && !hasPositions(record.points)) {
    throw new FileError('export', 'noPositions');
  }
  const { extension, mimeType, write } = WRITERS[format];
  const stamp = fileStamp(record.run.startedAt, record.run.utcOffsetMin);
  const name = `run-${stamp}${record.holes ? '-partial' : ''}.${extension}`;
  return { name, mimeType, chunks: write(record, session, firstDescent, labels) };
}
