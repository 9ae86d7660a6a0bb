import { ROWS_PER_CHUNK } from '~/formats/chunks';
import { EXCEL, RFC_4180 } from '~/formats/csvDialect';
import { FileError } from '~/formats/errors';
import { type ExportFormat, exportRun, hasPositions } from '~/formats/export';
import { part, type Step } from '~/formats/step';
import { summaryFiles, type SummaryRow } from '~/formats/summaryCsv';
import { fileStamp } from '~/formats/timeText';
import { ZipWriter } from '~/formats/zipWriter';
import type { Files } from '~/lib/ports/files';
import type { Archive } from '~/lib/storage/types';
import { ifDamaged } from '~/lib/storage/values';
import { isDescent, type Run, type RunRecord } from '~/model/run';
import type { Session } from '~/model/session';

import { Cancelled, orFail } from './job';
import { shareFile } from './shareFile';

export interface TransferParts {
  archive: Archive;
  files: Files;
  utcOffsetMin: (t: number) => number;
}

export interface Exported {
  /** Stored runs of which nothing could be read, and which are missing from the zip. */
  skipped: number;
  /** Runs that went without their damaged part. */
  partial: number;
}

/** `null` in place of a record that is damaged. Any other failure ends the export. */
function unlessDamaged<T>(reading: Promise<T>): Promise<T | null> {
  return orFail('export', 'damagedRun', () => ifDamaged(reading, null));
}

/** Reading a run that was deleted meanwhile fails just as reading a damaged one does. */
async function isDeleted(archive: Archive, id: string): Promise<boolean> {
  return !(await orFail('export', 'damagedRun', () => archive.has(id)));
}

/** Reads each session once, however many runs it has. */
function sessionReader(archive: Archive): (run: Run) => Promise<Session | null> {
  const known = new Map<string, Session | null>();
  return async ({ sessionId }) => {
    if (sessionId === null) return null;
    if (!known.has(sessionId)) {
      known.set(sessionId, (await unlessDamaged(archive.session(sessionId)))?.session ?? null);
    }
    return known.get(sessionId) ?? null;
  };
}

/** Only a backup has them. */
async function labelsFor(archive: Archive, record: RunRecord, format: ExportFormat) {
  if (format !== 'json') return undefined;
  return (await unlessDamaged(archive.labelsOf(record))) ?? undefined;
}

/** Gives the names `run-….csv`, `run-…-2.csv` and so on to runs of the same minute. */
function distinctNames(): (name: string) => string {
  const uses = new Map<string, number>();
  return name => {
    const use = (uses.get(name) ?? 0) + 1;
    uses.set(name, use);
    return use === 1 ? name : name.replace('.', `-${use}.`);
  };
}

/** Passes a run's chunks on, counting them for the progress bar. */
async function write(
  chunks: Iterable<string>,
  rows: number,
  append: (chunk: string) => Promise<void>,
  step: Step,
): Promise<void> {
  let written = 0;
  for (const chunk of chunks) {
    await append(chunk);
    written += ROWS_PER_CHUNK;
    await step(Math.min(1, written / (rows + ROWS_PER_CHUNK)));
  }
}

export async function exportOne(
  { archive, files }: TransferParts,
  id: string,
  format: ExportFormat,
  step: Step,
): Promise<Exported> {
  const record = await unlessDamaged(archive.read(id));
  if (!record)
    throw (await isDeleted(archive, id)) ? new Cancelled() : new FileError('export', 'damagedRun');
  const file = exportRun(
    record,
    await sessionReader(archive)(record.run),
    format,
    await labelsFor(archive, record, format),
  );
  await shareFile(files, file, async append => {
    await write(file.chunks, record.points.length, append, step);
    await step(1);
  });
  return { skipped: 0, partial: record.holes ? 1 : 0 };
}

/** A run without positions goes into a GPX zip as CSV, so that the zip still holds every run. */
function formatFor({ points }: RunRecord, format: ExportFormat): ExportFormat {
  return format === 'gpx' && !hasPositions(points) ? 'csv' : format;
}

export async function exportAll(
  { archive, files, utcOffsetMin }: TransferParts,
  format: ExportFormat,
  step: Step,
): Promise<Exported> {
  const { runs, damagedIds } = await orFail('export', 'damagedRun', () => archive.newest(Infinity));
  const damaged = damagedIds.length;
  if (runs.length === 0) throw new FileError('export', damaged > 0 ? 'damagedRun' : 'noRuns');
  const now = Date.now();
  const name = `ski-runs-${fileStamp(now, utcOffsetMin(now))}.zip`;

  return shareFile(files, { name, mimeType: 'application/zip' }, async append => {
    const zip = new ZipWriter(append);
    const sessionOf = sessionReader(archive);
    const distinct = distinctNames();
    const rows: SummaryRow[] = [];
    let partial = 0;
    const parts = runs.length + 1;

    for (const [i, run] of [...runs].reverse().entries()) {
      const record = await unlessDamaged(archive.read(run.id));
      if (!record && (await isDeleted(archive, run.id))) continue;
      const session = await sessionOf(run);
      let file = null;
      if (record?.holes) partial++;
      if (record) {
        const exported = exportRun(
          record,
          session,
          formatFor(record, format),
          await labelsFor(archive, record, format),
        );
        file = distinct(exported.name);
        const stepOfRun = part(step, i, parts);
        await zip.add(file, put => write(exported.chunks, record.points.length, put, stepOfRun));
      }
      const descents = record?.segments.filter(isDescent) ?? [];
      // Reading a run of format 1 has counted its descents.
      rows.push({
        run: record?.run ?? run,
        descents,
        file,
        pupilLabel: session?.pupilLabel ?? null,
      });
    }

    const dialect = format === 'csv-excel' ? EXCEL : RFC_4180;
    const summaries = summaryFiles(rows, dialect);
    for (const [i, { file, chunks, rowCount }] of summaries.entries()) {
      const stepOfFile = part(part(step, runs.length, parts), i, summaries.length);
      await zip.add(file, put => write(chunks, rowCount, put, stepOfFile));
    }
    await zip.end();
    await step(1);
    return { skipped: damaged + rows.filter(row => row.file === null).length, partial };
  });
}
