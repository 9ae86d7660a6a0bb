import { sort } from 'd3-array';

import type { RunFile } from '~/formats/readJson';
import { part, type Step, stepThrough } from '~/formats/step';
import type { TrackDay } from '~/formats/tracks/days';
import { dayOf } from '~/lib/days/totals';
import type { Archive } from '~/lib/storage/types';
import { ifDamaged } from '~/lib/storage/values';
import type { Run, RunRecord } from '~/model/run';
import type { BackedUpSession } from '~/model/session';

import { mend } from './mend';
import { emptyReport } from './report';
import { dayOfRun, runOfDay, trackId } from './runOfDay';
import { beside, hasSkiing, type Twin, Twins } from './twins';

/** Puts the runs of one import into the archive, so that no skiing is there twice. */
export class Importer {
  readonly report = emptyReport();

  private readonly twins: Twins;
  private readonly days = new Map<number, { title: string; changed: boolean }>();
  /** The runs of backups never make way for each other. */
  private readonly restoredIds = new Set<string>();
  /** Imported runs of which a backup has brought the recording. */
  private readonly outdone = new Map<string, Run>();

  constructor(
    private readonly archive: Archive,
    private readonly utcOffsetMin: (t: number) => number,
  ) {
    this.twins = new Twins(archive);
  }

  async importDay(day: TrackDay, step: Step): Promise<void> {
    const id = await stepThrough(trackId(day.fixes), step);
    if (await this.archive.has(id)) return this.repair(id, () => this.analyse(day, step));
    const twins = await this.twins.of(day.fixes, () => true, step);
    if (twins.length === 0) return this.add(await this.analyse(day, step), day.title);
    this.alreadyThere(twins[0]!.run);
    await this.addBeside(twins, day, step);
  }

  async restore({ record: backup, session, labels }: RunFile, step: Step): Promise<void> {
    const record = { ...backup, run: { ...backup.run, countsTowardLimit: false } };
    const { id } = record.run;
    this.restoredIds.add(id);
    if (await this.archive.has(id)) await this.repair(id, async () => record, session);
    else await this.restoreNew(record, session, step);
    const hasLabels =
      labels && (labels.pupil || labels.day.name || labels.day.note || labels.pistes.length > 0);
    if (hasLabels && (await this.archive.has(id))) await this.archive.restoreLabels(record, labels);
  }

  /** Takes the new runs out again. */
  async undo(step: Step): Promise<void> {
    for (const { id } of this.report.added) {
      await this.archive.remove(id);
      await step(1);
    }
  }

  /** Makes the changes that `undo` could not take back. */
  async finish(step: Step): Promise<void> {
    const { archive, report } = this;
    for (const run of this.outdone.values()) await this.makeWay(run, () => step(1));
    for (const [day, { title, changed }] of sort(this.days, ([day]) => -day)) {
      report.days.push({ day, changed });
      if (!title) continue;
      const { note } = await archive.day(day);
      if (!note.name) await archive.setDayNote(day, { ...note, name: title });
      await step(1);
    }
  }

  private async restoreNew(
    record: RunRecord,
    session: BackedUpSession | null,
    step: Step,
  ): Promise<void> {
    const { run } = record;
    const isImport = run.mode === 'imported';
    const matters = ({ id, mode }: Run) =>
      !this.restoredIds.has(id) && run.state === 'finished' && (isImport || mode === 'imported');
    const twins = await this.twins.of(record.points, matters, step);
    if (isImport && twins.length > 0 && !record.corrected) {
      this.alreadyThere(twins[0]!.run);
      return this.addBeside(twins, await stepThrough(dayOfRun(record), step), step);
    }
    for (const { run: twin, isCorrected } of twins) {
      if (twin.mode === 'imported' && !isCorrected) this.outdone.set(twin.id, twin);
    }

    await this.add(record, '', session);
  }

  private async analyse(day: TrackDay, step: Step): Promise<RunRecord> {
    const id = await stepThrough(trackId(day.fixes), step);
    const utcOffsetMin = day.utcOffsetMin ?? this.utcOffsetMin(day.fixes[0]!.t);
    return stepThrough(runOfDay(day, id, utcOffsetMin), step);
  }

  private async add(
    record: RunRecord,
    title: string,
    session?: BackedUpSession | null,
  ): Promise<void> {
    // Before the save, since one that fails late has stored the run.
    this.report.added.push(record.run);
    await this.archive.save(record, session);
    await this.twins.added(record.run);
    this.touch(record.run, true, title);
  }

  /** Adds what a day has beyond its twins, such as the afternoon after the app was stopped. */
  private async addBeside(twins: Twin[], day: TrackDay, step: Step): Promise<void> {
    const rest = beside(twins, day);
    for (const [i, stretch] of rest.entries()) {
      const record = await this.analyse(stretch, part(step, i, rest.length));
      const isNew = hasSkiing(record.run) && !(await this.archive.has(record.run.id));
      if (isNew) await this.add(record, day.title);
    }
  }

  /** Leaves a stored run as it is, unless it is damaged and the file has anything that it lacks. */
  private async repair(
    id: string,
    fromFile: () => Promise<RunRecord>,
    session?: BackedUpSession | null,
  ): Promise<void> {
    const stored = await ifDamaged(this.archive.read(id), null);
    const mended = stored ? stored.holes && mend(stored, await fromFile()) : await fromFile();
    if (!mended) {
      if (session?.id === stored!.run.sessionId) await this.archive.saveSession(session);
      return this.alreadyThere(stored!.run);
    }
    await this.archive.save(mended, session);
    this.report.repaired++;
    this.touch(mended.run, true);
  }

  /** Of an imported run, only what no recording has stays. */
  private async makeWay(run: Run, step: Step): Promise<void> {
    const record = await ifDamaged(this.archive.read(run.id), null);
    if (!record) return;
    const day = await stepThrough(dayOfRun(record), step);
    const twins = await this.twins.of(day.fixes, ({ id }) => id !== run.id, step);
    if (twins.length === 0) return;
    await this.addBeside(twins, day, step);
    await this.archive.remove(run.id);
    await this.twins.removed(run);
    this.report.added = this.report.added.filter(({ id }) => id !== run.id);
    this.report.duplicates++;
  }

  private alreadyThere(run: Run): void {
    this.report.duplicates++;
    this.touch(run, false);
  }

  private touch(run: Run, changed: boolean, title = ''): void {
    const known = this.days.get(dayOf(run));
    this.days.set(dayOf(run), { title: known?.title || title, changed: known?.changed || changed });
  }
}
