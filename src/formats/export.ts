import { hasPosition, type RunRecord, type TrackPoint } from '~/model/run';
import type { Session } from '~/model/session';

import { csvChunks } from './csv';
import { EXCEL, RFC_4180 } from './csvDialect';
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

interface Writer {
  extension: string;
  mimeType: string;
  write(record: RunRecord, session: Session | null, labels?: Labels): Iterable<string>;
}

const CSV = { extension: 'csv', mimeType: 'text/csv' };
const WRITERS: Record<ExportFormat, Writer> = {
  csv: { ...CSV, write: (record, session) => csvChunks(record, session, RFC_4180) },
  'csv-excel': { ...CSV, write: (record, session) => csvChunks(record, session, EXCEL) },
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
  labels?: Labels,
): ExportedFile {
  if (format === 'gpx' && !hasPositions(record.points)) {
    throw new FileError('export', 'noPositions');
  }
  const { extension, mimeType, write } = WRITERS[format];
  const stamp = fileStamp(record.run.startedAt, record.run.utcOffsetMin);
  const name = `run-${stamp}${record.holes ? '-partial' : ''}.${extension}`;
  return { name, mimeType, chunks: write(record, session, labels) };
}
