import { sort } from 'd3-array';

import type { Skiers } from '~/formats/labels';
import type { RunFile } from '~/formats/readJson';
import { part, type Step, stepThrough } from '~/formats/step';
import type { TrackDay } from '~/formats/tracks/days';
import { dayOf } from '~/lib/days/totals';
import type { Archive } from '~/lib/storage/types';
import { ifDamaged } from '~/lib/storage/values';
import type { Run, RunRecord } from '~/model/run';
import type { BackedUpSession } from '~/model/session';

import { mend } from './mend';
import type { Phone } from './phone';
import { emptyReport } from './report';
import { runOfTrack, trackId, trackOfRun } from './trackRun';
import { beside, hasSkiing, type Twin, Twins } from './twins';

/** What a run brings with it: its track's title, or its backup's lesson. */
interface Origin {
  title?: string;
  session?: BackedUpSession | null;
}

/**
 * Puts what one import has found into the archive, so that no skiing is there twice. Until `commit`
 * it removes nothing. Each step also holds for a run that is stored already, so that importing
 * again completes what a kill has cut short.
 */
export class Importer {
  readonly report = emptyReport();
  /** Of the backups so far. They are stored by `complete`. */
  readonly skiers: Skiers[] = [];

  private readonly archive: Archive;
  private readonly twins: Twins;
  private readonly days = new Map<number, { title: string; changed: boolean }>();
  /** The runs of backups never make way for each other. */
  private readonly restoredIds = new Set<string>();
  /** Imported runs of which a backup may have brought the recording. */
  private readonly copyIds = new Set<string>();
  /** Those of them that `commit` removes. */
  private readonly replacedIds = new Set<string>();
  private readonly pupilIds: string[] = [];

  constructor(private readonly phone: Phone) {
    this.archive = phone.archive;
    this.twins = new Twins(phone.archive);
  }

  async importDay(day: TrackDay, step: Step): Promise<void> {
    const { title } = day;
    const id = await stepThrough(trackId(day.fixes), step);
    const analysed = () => this.analyse(day, id, step);
    if (await this.archive.has(id)) return this.repair(id, analysed, { title });
    const twins = await this.twins.of(day.fixes, () => true, step);
    if (twins.length === 0) return this.add(await analysed(), { title });
    this.alreadyThere(twins, title);
    await this.addBeside(twins, day, step);
  }

  async restore({ record: backup, session, labels }: RunFile, step: Step): Promise<void> {
    const { archive } = this;
    const record = { ...backup, run: { ...backup.run, countsTowardLimit: false } };
    const { id, mode } = record.run;
    this.restoredIds.add(id);
    if (mode !== 'imported' && !record.holes) await this.findCopies(record, step);

    if (await archive.has(id)) await this.repair(id, async () => record, { session });
    else if (mode === 'imported') await this.restoreImport(record, session, step);
    else await this.add(record, { session });

    const hasLabels =
      labels && (labels.pupil || labels.day.name || labels.day.note || labels.pistes.length > 0);
    if (hasLabels && (await archive.has(id))) await archive.restoreLabels(record, labels);
  }

  /** After the last file: all that is left to write. */
  async complete(step: Step): Promise<void> {
    const { archive, report } = this;
    const pause = () => step(1);
    for (const id of this.copyIds) if (!this.restoredIds.has(id)) await this.replace(id, pause);

    for (const [day, { title, changed }] of sort(this.days, ([day]) => -day)) {
      report.days.push({ day, changed });
      if (!title) continue;
      const { note } = await archive.day(day);
      if (!note.name) await archive.setDayNote(day, { ...note, name: title });
      await pause();
    }

    for (const { learner, ...pupil } of this.skiers.flatMap(({ pupils }) => pupils)) {
      const stored = await archive.pupil(pupil.id);
      if (!stored) {
        report.pupils = this.pupilIds.push(pupil.id);
        await archive.savePupil(pupil);
      }
      if (learner && !stored?.learner) await archive.saveLearner(pupil.id, learner);
      await pause();
    }
  }

  /** Takes the new runs and pupils out again. */
  async undo(pause: () => Promise<void>): Promise<void> {
    for (const id of this.pupilIds) await this.archive.removePupil(id);
    for (const { id } of [...this.report.added].reverse()) {
      await this.archive.remove(id);
      await pause();
    }
  }

  /** What `undo` could not take back. A full disk does not stop it. */
  async commit(pause: () => Promise<void>): Promise<void> {
    const { report, replacedIds } = this;
    for (const id of replacedIds) {
      await this.archive.remove(id);
      await pause();
    }
    report.added = report.added.filter(({ id }) => !replacedIds.has(id));
    report.duplicates += replacedIds.size;
    for (const { owner } of this.skiers) if (owner) await this.phone.ownerCoach?.restore(owner);
  }

  /** A copy that the skier has corrected, or given to a pupil, is more than a copy. */
  private async findCopies({ run, points }: RunRecord, step: Step): Promise<void> {
    if (run.state !== 'finished') return;
    const isCopy = ({ mode, sessionId }: Run) => mode === 'imported' && sessionId === null;
    for (const twin of await this.twins.of(points, isCopy, step)) {
      if (!twin.isCorrected) this.copyIds.add(twin.run.id);
    }
  }

  /** Like the file that it came from, unless the skier has corrected it. */
  private async restoreImport(
    record: RunRecord,
    session: BackedUpSession | null,
    step: Step,
  ): Promise<void> {
    const isOlder = ({ id }: Run) => !this.restoredIds.has(id);
    const twins = record.corrected ? [] : await this.twins.of(record.points, isOlder, step);
    if (twins.length === 0) return this.add(record, { session });
    this.alreadyThere(twins);
    await this.addBeside(twins, await stepThrough(trackOfRun(record), step), step);
  }

  private analyse(day: TrackDay, id: string, step: Step): Promise<RunRecord> {
    const utcOffsetMin = day.utcOffsetMin ?? this.phone.utcOffsetMin(day.fixes[0]!.t);
    return stepThrough(runOfTrack(day, id, utcOffsetMin), step);
  }

  private async add(record: RunRecord, { title, session }: Origin): Promise<void> {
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
      const id = await stepThrough(trackId(stretch.fixes), step);
      if (await this.archive.has(id)) continue;
      const record = await this.analyse(stretch, id, part(step, i, rest.length));
      if (hasSkiing(record.run)) await this.add(record, { title: day.title });
    }
  }

  /** Leaves a stored run as it is, unless it is damaged and the file has anything that it lacks. */
  private async repair(
    id: string,
    fromFile: () => Promise<RunRecord>,
    { title, session }: Origin,
  ): Promise<void> {
    const stored = await ifDamaged(this.archive.read(id), null);
    const mended = stored ? stored.holes && mend(stored, await fromFile()) : await fromFile();
    if (!mended) {
      if (session?.id === stored!.run.sessionId) await this.archive.saveSession(session);
      return this.alreadyThere([stored!], title);
    }
    await this.archive.save(mended, session);
    this.report.repaired++;
    this.touch(mended.run, true, title);
  }

  /** Of an imported run, only what no recording has stays. */
  private async replace(id: string, step: Step): Promise<void> {
    const record = await ifDamaged(this.archive.read(id), null);
    if (!record) return;
    const day = await stepThrough(trackOfRun(record), step);
    const stays = (run: Run) =>
      run.id !== id && (!this.copyIds.has(run.id) || this.restoredIds.has(run.id));
    const twins = await this.twins.of(day.fixes, stays, step);
    if (twins.length === 0) return;
    await this.addBeside(twins, day, step);
    this.replacedIds.add(id);
  }

  /** A file does not name a day that the app has recorded, unless it adds to it. */
  private alreadyThere(twins: { run: Run }[], title = ''): void {
    const imported = twins.find(({ run }) => run.mode === 'imported');
    this.report.duplicates++;
    this.touch((imported ?? twins[0]!).run, false, imported ? title : '');
  }

  private touch(run: Run, changed: boolean, title = ''): void {
    const known = this.days.get(dayOf(run));
    this.days.set(dayOf(run), { title: known?.title || title, changed: known?.changed || changed });
  }
}
