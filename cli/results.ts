// What a replay or an import makes of one file.
import type { Source } from '~/formats/content';
import { replay, type ReplayOptions } from '~/lib/replay/replay';
import { createArchive } from '~/lib/storage/archive';
import { createMemoryStore } from '~/lib/storage/memoryStore';
import type { Archive } from '~/lib/storage/types';
import { importFiles } from '~/lib/transfer/importFiles';
import { RunningJob } from '~/lib/transfer/job';
import { emptyReport, type ImportReport } from '~/lib/transfer/report';
import type { RunRecord } from '~/model/run';
import type { Sample } from '~/model/sample';
import { deviceOffsetMin } from '~/util/time';

export interface Result extends Pick<ImportReport, 'duplicates' | 'leftOut' | 'failures'> {
  /** Oldest first. Each is read when it is needed, as several seasons would not fit in memory. */
  runs: (() => Promise<RunRecord>)[];
  /** Has the runs that count, with their days and lessons. */
  archive: Archive;
}

export async function replayed(samples: Iterable<Sample>, options: ReplayOptions): Promise<Result> {
  const archive = createArchive(createMemoryStore());
  const records = await replay(samples, options);
  for (const record of records) if (record.run.state === 'finished') archive.hold(record);
  return { ...emptyReport(), archive, runs: records.map(record => async () => record) };
}

export async function imported(name: string, source: Source): Promise<Result> {
  const archive = createArchive(createMemoryStore());
  const job = new RunningJob({ onProgress() {}, signal: new AbortController().signal });
  const picked = { name, open: async () => source, discard() {} };
  const report = await importFiles({ archive, utcOffsetMin: deviceOffsetMin }, [picked], job);
  const runs = report.added.toSorted((a, b) => a.startedAt - b.startedAt);
  return { ...report, archive, runs: runs.map(run => () => archive.read(run.id)) };
}

/** A file that gave no run fails as a whole, with its first failure. */
export function errorOf(file: string, { runs, failures: [first] }: Result): string | undefined {
  if (!first || runs.length > 0) return undefined;
  const within = first.file.slice(file.length + 1);
  return first.error.message + (within && ` in ${within}`);
}
