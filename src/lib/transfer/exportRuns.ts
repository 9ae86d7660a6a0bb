import { ROWS_PER_CHUNK } from '~/formats/chunks';
import { EXCEL, RFC_4180 } from '~/formats/csvDialect';
import { FileError } from '~/formats/errors';
import { type ExportFormat, exportRun, hasPositions } from '~/formats/export';
import { SKIERS_FILE, skiersJson } from '~/formats/json';
import type { Skiers } from '~/formats/labels';
import { part, type Step } from '~/formats/step';
import { summaryFiles, type SummaryRow } from '~/formats/summaryCsv';
import { fileStamp } from '~/formats/timeText';
import { ZipWriter } from '~/formats/zipWriter';
import { NEWCOMER } from '~/lib/coaching/learner';
import type { Files } from '~/lib/ports/files';
import type { Archive } from '~/lib/storage/types';
import { ifDamaged } from '~/lib/storage/values';
import { isDescent, type RunRecord } from '~/model/run';

import { Cancelled, orFail } from './job';
import type { Phone } from './phone';
import { shareFile } from './shareFile';
import { surroundingsIn } from './surroundings';

export interface Exported {
  /** Stored runs of which nothing could be read, and which are missing from the zip. */
  skipped: number;
  /** Runs that went without their damaged part. */
  partial: number;
}

const orDamaged = <T>(reading: Promise<T>) => orFail('export', 'damagedRun', () => reading);

/** `null` for a run of which nothing is left. Any other failure ends the export. */
async function readRun(archive: Archive, id: string): Promise<RunRecord | 'deleted' | null> {
  const record = await orDamaged(ifDamaged(archive.read(id), null));
  // Reading a run that was deleted meanwhile fails just as reading a damaged one does.
  return record ?? ((await orDamaged(archive.has(id))) ? null : 'deleted');
}

/** Only a backup has them. */
async function labelsFor(archive: Archive, record: RunRecord, format: ExportFormat) {
  if (format !== 'json') return undefined;
  return orDamaged(ifDamaged(archive.labelsOf(record), undefined));
}

/** The file of one run. */
export async function fileOf(archive: Archive, record: RunRecord, format: ExportFormat) {
  const { session, firstDescent } = await orDamaged(surroundingsIn(archive)(record.run));
  const labels = await labelsFor(archive, record, format);
  return exportRun(record, session, format, { firstDescent, labels });
}

/** What no run's file has. `null` when there is nothing of the kind. */
async function skiersBeside(pupilIds: Set<string>, { archive, ownerCoach }: Phone) {
  const skiers: Skiers = { owner: null, pupils: [] };
  if (ownerCoach && ownerCoach.learner !== NEWCOMER) skiers.owner = ownerCoach.learner;
  for (const { id } of await archive.pupils()) {
    const file = pupilIds.has(id) ? null : await archive.pupil(id);
    if (file) skiers.pupils.push({ ...file.pupil, learner: file.learner });
  }
  return skiers.owner || skiers.pupils.length > 0 ? skiers : null;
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
  { archive }: Phone,
  files: Files,
  id: string,
  format: ExportFormat,
  step: Step,
): Promise<Exported> {
  const record = await readRun(archive, id);
  if (record === 'deleted') throw new Cancelled();
  if (!record) throw new FileError('export', 'damagedRun');
  const file = await fileOf(archive, record, format);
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
  phone: Phone,
  files: Files,
  format: ExportFormat,
  step: Step,
): Promise<Exported> {
  const { archive, utcOffsetMin } = phone;
  const { runs, damagedIds } = await orDamaged(archive.newest(Infinity));
  const damaged = damagedIds.length;
  const pupilIds = new Set<string>();
  const otherSkiers = async () =>
    format === 'json' ? orDamaged(skiersBeside(pupilIds, phone)) : null;
  if (runs.length === 0 && !(await otherSkiers())?.pupils.length) {
    throw new FileError('export', damaged > 0 ? 'damagedRun' : 'noRuns');
  }
  const now = Date.now();
  const name = `ski-runs-${fileStamp(now, utcOffsetMin(now))}.zip`;

  return shareFile(files, { name, mimeType: 'application/zip' }, async append => {
    const zip = new ZipWriter(append);
    const surroundingsOf = surroundingsIn(archive);
    const distinct = distinctNames();
    const rows: SummaryRow[] = [];
    let partial = 0;
    const parts = runs.length + 1;

    for (const [i, listed] of [...runs].reverse().entries()) {
      const record = await readRun(archive, listed.id);
      if (record === 'deleted') continue;
      // Reading a run of format 1 has counted its descents.
      const run = record?.run ?? listed;
      const { session, firstDescent } = await orDamaged(surroundingsOf(run));
      let file = null;
      if (record) {
        const labels = await labelsFor(archive, record, format);
        const { name, chunks } = exportRun(record, session, formatFor(record, format), {
          firstDescent,
          labels,
        });
        file = distinct(name);
        await zip.add(file, put => write(chunks, record.points.length, put, part(step, i, parts)));
        if (record.holes) partial++;
        if (labels?.pupil) pupilIds.add(labels.pupil.id);
      }
      const descents = record?.segments.filter(isDescent) ?? [];
      rows.push({ run, descents, firstDescent, file, pupilLabel: session?.pupilLabel ?? null });
    }

    const skiers = await otherSkiers();
    if (skiers) await zip.add(SKIERS_FILE, put => put(skiersJson(skiers)));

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
