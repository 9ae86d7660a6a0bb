// Wires the `Archive` of types.ts. Below it, rows/ packs lists into values, runs/ and recording/ keep
// a saved run and one under way, days/ and lessons/ what is around them, and catalog/ finds them all.
import { correcting, undoing } from '~/engine/run/correct';
import type { AlertState } from '~/lib/alert/state';
import type { KeyValueStore } from '~/lib/ports/keyValueStore';
import type { Hemisphere } from '~/model/day';

import { Calls } from './calls';
import { Pages } from './catalog/pages';
import { ALL_DAYS } from './catalog/pending';
import { days, season, seasons } from './catalog/progress';
import { countedOn, lastScored, newest, newestDays } from './catalog/queries';
import { withCatalog } from './catalog/rebuild';
import { roster } from './catalog/roster';
import { labelsOf, restoreLabels } from './days/labels';
import { DayLists } from './days/lists';
import { writeNote } from './days/notes';
import { Pistes } from './days/pistes';
import { NewerFormatError } from './errors';
import { FormatGuard } from './format';
import { ALERT_KEY } from './keys';
import { saveInSession, saveSession } from './lessons/backup';
import { beginSession, endSession, runIdsOf, savePupil } from './lessons/changes';
import { learnerOf, saveLearner } from './lessons/learners';
import { listPupils, pupilFile, readLesson } from './lessons/lists';
import { dropPupil, sweep } from './lessons/sweep';
import { Journal } from './recording/journal';
import { recover } from './recording/recovery';
import { answerFalls, checkNumbers, checkpoint, dropCheckpoint, save } from './runs/changes';
import { amend, removeRun } from './runs/edits';
import { Held } from './runs/held';
import { moveRun } from './runs/move';
import { Reader } from './runs/reader';
import { eraseSpared, readSpared, writeSpared } from './spared';
import type { Archive } from './types';

interface Options {
  /** Whose seasons apply while no day has positions. */
  hemisphere?: Hemisphere;
}

export function createArchive(unguarded: KeyValueStore, options: Options = {}): Archive {
  const { hemisphere = 'north' } = options;
  const format = new FormatGuard(unguarded);
  const { store } = format;
  const pages = new Pages(store);
  const held = new Held(pages);
  const reader = new Reader(pages, held);
  const lists = new DayLists(pages, held, reader);
  const calls = new Calls(unguarded, format, pages, reader);
  const { call, query, settled } = calls;
  const pistes = new Pistes(calls, pages, held, reader);
  /** The recordings under way, as of the latest call made rather than the latest carried out. */
  const journals = new Map<string, Journal>();

  /** The runs that the skier has deleted, corrected or moved since launch. */
  const handled = new Set<string>();

  /** A call that may leave a lesson or a pupil without a run. */
  const change = <T>(job: () => Promise<T>) => call(() => job().finally(() => sweep(pages, held)));
  /** A query of lessons or pupils. The roster is read first, as that may take a rebuild. */
  const swept = <T>(job: () => Promise<T>) =>
    query(async () => {
      await roster(pages);
      await sweep(pages, held);
      return job();
    });

  function ending(id: string, job: () => Promise<void>): Promise<void> {
    journals.delete(id);
    return change(job);
  }

  /** One that is refused leaves the run to the recorder. */
  async function handle(id: string, done: Promise<void>): Promise<void> {
    await done;
    handled.add(id);
  }

  async function remove(id: string): Promise<void> {
    await handle(
      id,
      ending(id, () => removeRun(pages, held, id)),
    );
    // The run is gone, whatever comes of this. The next `tidy` does what it leaves.
    await pistes.tidy(id).catch(() => {});
  }

  return {
    async ready() {
      // Once the number is known, Start need not wait for other calls.
      if (format.checked) return;
      await call(async () => {}).catch((error: unknown) => {
        if (error instanceof NewerFormatError) throw error;
      });
    },
    open() {
      const live = [...journals.keys()];
      return change(() => recover(pages, held, live));
    },
    async tidy() {
      await swept(async () => {});
      await settled(ALL_DAYS, async () => {});
      await pistes.tidy();
    },

    async checkpoint(record) {
      const { id } = record.run;
      checkNumbers(record.run);
      const journal = journals.get(id) ?? new Journal(store, id);
      journals.set(id, journal);
      journal.follow(record);
      return call(() => checkpoint(pages, journal));
    },
    dropCheckpoint: id => ending(id, () => dropCheckpoint(pages, id)),
    save: (record, session) =>
      ending(record.run.id, () =>
        session?.id === record.run.sessionId
          ? saveInSession(pages, record, session)
          : save(pages, record),
      ),
    hold(record) {
      if (!handled.has(record.run.id)) held.add(record);
    },
    saveHeld: id => ending(id, () => held.save(id)),
    isHeld: id => held.get(id) !== undefined,
    setFallOutcome: (runId, fallId, outcome) =>
      call(() => {
        const outcomeOf = (id: string) => (id === fallId ? outcome : undefined);
        held.answer(runId, outcomeOf);
        return answerFalls(pages, runId, outcomeOf);
      }),
    setDayNote: (day, note) => call(() => writeNote(store, day, note)),
    correct: (id, correction) =>
      handle(
        id,
        call(() => amend(pages, held, reader, id, record => correcting(record, correction))),
      ),
    undoCorrection: id => call(() => amend(pages, held, reader, id, undoing)),
    remove,
    moveRun: (runId, pupilId) =>
      handle(
        runId,
        change(() => moveRun(pages, held, reader, runId, pupilId)),
      ),
    clear() {
      journals.clear();
      held.clear();
      return calls.clear();
    },

    has: id => call(() => reader.has(id)),
    read: id => call(() => reader.record(id)),
    overview: id => call(() => reader.overview(id)),
    inspect: id => call(() => reader.inspect(id)),
    turns: (id, from, count) => call(() => reader.turns(id, Math.max(0, from), from + count)),
    points: (id, startT, endT) => call(() => reader.points(id, startT, endT)),
    descent: ref => call(() => reader.descent(ref)),
    newest: count => query(() => newest(pages, held, count)),
    history: count =>
      settled(
        async () => [(await newestDays(pages, count)).at(-1) ?? Infinity, Infinity],
        async () => lists.history(await newestDays(pages, count + 1), count),
      ),
    day: day => settled([day, day], () => lists.day(day)),
    lastScored: untilT => query(() => lastScored(pages, untilT)),
    days: (first, last) => settled([first, last], () => days(pages, first, last)),
    // A day's hemisphere may follow that of any other.
    seasons: () => settled(ALL_DAYS, () => seasons(pages, hemisphere)),
    season: of => settled(ALL_DAYS, () => season(pages, of, hemisphere)),
    countedOn: day => query(() => countedOn(pages, held, day)),

    piste: ref => pistes.piste(ref),
    namePiste: (ref, name) => pistes.name(ref, name),
    pisteNames: id => pistes.namesIn(id),
    labelsOf: record => query(() => labelsOf(pages, record)),
    restoreLabels: (record, labels) => query(() => restoreLabels(pages, record, labels)),

    pupils: () => swept(() => listPupils(pages, held)),
    pupil: id => swept(() => pupilFile(pages, held, id)),
    savePupil: pupil => swept(() => savePupil(pages, pupil)),
    async removePupil(id) {
      for (const runId of await query(() => runIdsOf(pages, held, id))) await remove(runId);
      await query(() => dropPupil(pages, id));
    },
    learnerOf: id => call(() => learnerOf(pages, id)),
    saveLearner: (id, learner) => swept(() => saveLearner(pages, id, learner)),

    beginSession: start => swept(() => beginSession(pages, start)),
    endSession: id => change(() => withCatalog(pages, () => endSession(pages, id))),
    saveSession: session => swept(() => saveSession(pages, session)),
    session: id => swept(() => readLesson(pages, held, id)),

    saveAlert: alert =>
      call(() => (alert ? writeSpared(store, ALERT_KEY, alert) : eraseSpared(store, ALERT_KEY))),
    alert: () => call(() => readSpared<AlertState>(store, ALERT_KEY)),
  };
}
