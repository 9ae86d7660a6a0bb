import type { Labels } from '~/formats/labels';
import type { AlertState } from '~/lib/alert/state';
import type { Learner } from '~/lib/coaching/learner';
import type {
  DayNote,
  DayTotals,
  DescentRef,
  Piste,
  Season,
  SeasonTotals,
  Sketch,
} from '~/model/day';
import type { Pupil } from '~/model/pupil';
import type {
  Correction,
  Descent,
  FallOutcome,
  Run,
  RunRecord,
  TrackPoint,
  Turn,
} from '~/model/run';
import type { BackedUpSession, Session } from '~/model/session';

/** All that Run Summary draws. Its points are a few hundred, however long the run. */
export interface RunOverview extends Omit<RunRecord, 'turns' | 'corrected'> {
  /** How many can be undone. */
  corrections: number;
}

export interface RunPage {
  /** Newest first. */
  runs: Run[];
  /** Whether older runs exist. */
  more: boolean;
  /** Stored runs of which nothing could be read. `remove` accepts them. */
  damagedIds: string[];
}

export interface ListedDay {
  day: number;
  name: string;
  /** Every kept run, lessons and held runs too. Newest first. */
  runs: Run[];
  /** By run id. */
  sketches: Record<string, Sketch>;
}

export interface DayPage extends Omit<RunPage, 'runs'> {
  /** Newest first, and each whole. */
  days: ListedDay[];
}

export interface SkiDay {
  note: DayNote;
  /** Every kept run, oldest first. */
  runs: Run[];
}

/** `segments` are the run's. The other lists are the descent's, with the points at both its ends. */
export interface DescentDetail extends Omit<RunRecord, 'holes' | 'corrected'> {
  descent: Descent;
  corrections: number;
}

export type LessonStart = Pick<Session, 'id' | 'startedAt' | 'pupilId'>;

export interface Lesson {
  session: Session;
  /** Every kept run, also those that do not count. Oldest first. */
  runs: Run[];
}

export interface ListedPupil extends Pupil {
  /** An open lesson counts before it has a run. */
  lessonCount: number;
  /** The local day of their last run. */
  lastDay: number | null;
}

export interface PupilFile {
  pupil: Pupil;
  /** `null` until their coach has learned something. */
  learner: Learner | null;
  /** Oldest first. */
  lessons: Lesson[];
}

/**
 * Stored runs, lessons and pupils. Calls take effect in the order made, but later ones may pass
 * `piste`, and a query that has runs of format 1 to convert. A failed write rejects and leaves what
 * was stored whole. A damaged run is read as far as it can be, and has `holes`. A read of one that
 * is missing, or of which nothing is left, rejects with `DamagedRecordError`. On a store that a
 * later release wrote, every promise but that of `clear` rejects with `NewerFormatError`.
 */
export interface Archive {
  /** Rejects with `NewerFormatError`, and for no other cause. */
  ready(): Promise<void>;
  /**
   * Clears up after a kill, and ends each run that it cut off. Resolves to all of them, also those
   * that `isKept` leaves out of the store. One that cannot be saved is held, for `saveHeld`.
   */
  open(): Promise<Run[]>;
  /** Converts what is left of format 1, so that no query has to, and drops ownerless piste names. */
  tidy(): Promise<void>;

  /**
   * Keeps a run that is still recording, at a cost that follows what has changed since the last
   * call. The lists may go on changing after it, but no row may: a revised row and every row after
   * it must be new objects, since the first change is found by identity, from the end.
   * `record.run` is the run as it would be if it ended now, so its state is `finished` or
   * `discarded`. It stays out of every list until `save`, or until the next launch's `open`.
   */
  checkpoint(record: RunRecord): Promise<void>;
  /** Forgets a recording that turned out to be no run. */
  dropCheckpoint(id: string): Promise<void>;
  /**
   * Stores an ended run, whole or not at all, in place of any with its id. It joins its session
   * and the day's count. One that `isKept` leaves out only ends its recording. With its `session`
   * from a backup, it does `saveSession` too: both or neither.
   */
  save(record: RunRecord, session?: BackedUpSession | null): Promise<void>;
  /**
   * Takes an ended run into memory at once. Until it is saved or removed it is listed, read and
   * counted like a stored one, but for `lastScored`, `days` and the seasons. The recorder may close a
   * run again minutes later, which does nothing once it has been deleted, corrected or moved.
   */
  hold(record: RunRecord): void;
  /** Does nothing for a run that is no longer held. */
  saveHeld(id: string): Promise<void>;
  isHeld(id: string): boolean;
  setFallOutcome(runId: string, fallId: string, outcome: FallOutcome): Promise<void>;
  /** Trims both texts, and cuts them to their limits. */
  setDayNote(day: number, note: DayNote): Promise<void>;
  /** Rejects with `CorrectionError` and changes nothing, if the correction cannot be made. */
  correct(id: string, correction: Correction): Promise<void>;
  /** Takes back the last one. It rejects likewise. */
  undoCorrection(id: string): Promise<void>;
  /**
   * A day's note goes with its last run, and a piste's name with its last descent. So do a closed
   * lesson and a pupil, but a pupil with an open lesson stays until it ends.
   */
  remove(id: string): Promise<void>;
  /**
   * Gives a run to the owner, or to a pupil's lesson of its day, which is made if need be. For the
   * lesson that it leaves it is as if deleted. One being recorded rejects with `CorrectionError`.
   */
  moveRun(runId: string, pupilId: string | null): Promise<void>;
  /** Removes everything in the store. */
  clear(): Promise<void>;

  /** Also true of a damaged run. */
  has(id: string): Promise<boolean>;
  /** Like `overview`, it converts a run of format 1, whose `descentCount` may then change. */
  read(id: string): Promise<RunRecord>;
  /** Quick, because it leaves most chunks of a long run unread, and so may miss damage. */
  overview(id: string): Promise<RunOverview>;
  /** Checks the chunks that `overview` may have left. Gives the true overview if any is damaged. */
  inspect(id: string): Promise<RunOverview | null>;
  /** Of the turns that can be read. */
  turns(id: string, from: number, count: number): Promise<Turn[]>;
  /** In full detail, with those at both ends. */
  points(id: string, startT: number, endT: number): Promise<TrackPoint[]>;
  /** `null` when the run is gone, or no descent holds that time. */
  descent(ref: DescentRef): Promise<DescentDetail | null>;
  /** The newest `count` runs; `Infinity` gives all. */
  newest(count: number): Promise<RunPage>;
  /** The newest `dayCount` days that have runs. */
  history(dayCount: number): Promise<DayPage>;
  day(day: number): Promise<SkiDay>;
  /** The owner's newest run with a score, of those that had started by `untilT`. */
  lastScored(untilT: number): Promise<Run | null>;
  /** Those with a run of the owner's, oldest first. */
  days(firstDay: number, lastDay: number): Promise<DayTotals[]>;
  /** Those with a descent of the owner's. The one that was skied last comes first. */
  seasons(): Promise<Season[]>;
  season(season: Season): Promise<SeasonTotals>;
  /** Runs counted toward the limit on a local day, deleted ones included. */
  countedOn(day: number): Promise<number>;

  /** `null` for a descent that is gone, or has no line. A lesson's is not among its own visits. */
  piste(ref: DescentRef): Promise<Piste | null>;
  /** An empty name removes it. */
  namePiste(ref: DescentRef, name: string): Promise<void>;
  /** By the `startT` of each descent that has one. */
  pisteNames(runId: string): Promise<Record<number, string>>;
  /** For the run's backup, with its pupil. */
  labelsOf(record: RunRecord): Promise<Labels>;
  /** Stores those that the phone does not have yet. The run must be stored first. */
  restoreLabels(record: RunRecord, labels: Labels): Promise<void>;

  /** Most recently taught first, and then by name. */
  pupils(): Promise<ListedPupil[]>;
  pupil(id: string): Promise<PupilFile | null>;
  /** Adds or renames. Trims both texts, and cuts them to their limits. */
  savePupil(pupil: Pupil): Promise<void>;
  /** With all their lessons and runs, which go on counting toward the limit. */
  removePupil(id: string): Promise<void>;
  /** Of a lesson's pupil; `null` without the lesson. Rejects when a stored one cannot be read now. */
  learnerOf(sessionId: string): Promise<{ pupilId: string; learner: Learner | null } | null>;
  /** Does nothing for a pupil who is gone. */
  saveLearner(pupilId: string, learner: Learner): Promise<void>;

  /** Opens a lesson. The pupil must be stored first. */
  beginSession(start: LessonStart): Promise<void>;
  /**
   * Without a run the lesson goes, and so does a pupil who has no other. One who has notes and
   * never had a run stays.
   */
  endSession(id: string): Promise<void>;
  /** For stored runs from a backup: their lesson, closed, and its pupil, unless the phone has them. */
  saveSession(session: BackedUpSession): Promise<void>;
  session(id: string): Promise<Lesson | null>;

  /** The alert to bring back after a kill. */
  saveAlert(alert: AlertState | null): Promise<void>;
  alert(): Promise<AlertState | null>;
}
