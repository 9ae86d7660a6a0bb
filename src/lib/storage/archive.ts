import pLimit from 'p-limit';

import type { AlertState } from '~/lib/alert/state';
import type { KeyValueStore } from '~/lib/ports/keyValueStore';
import type { Hemisphere } from '~/model/day';

import { Pages } from './catalog/pages';
import { ALL_DAYS, type DaySpan, settleNext } from './catalog/pending';
import { days, season, seasons } from './catalog/progress';
import { countedOn, lastScored, newest, newestDays } from './catalog/queries';
import { withCatalog } from './catalog/rebuild';
import { answerFalls, checkNumbers, checkpoint, dropCheckpoint, save } from './changes';
import { clearStore, finishClearing } from './clear';
import { DayLists } from './dayLists';
import { NewerFormatError } from './errors';
import { FormatGuard } from './format';
import { findHead } from './heads';
import { Held } from './held';
import { Journal } from './journal';
import { ALERT_KEY } from './keys';
import { writeNote } from './notes';
import { pacer } from './pace';
import { Reader } from './reader';
import { recover } from './recovery';
import { removeRun } from './removal';
import { readSession, saveSession } from './sessions';
import type { Archive } from './types';
import { erase, readOrNull, write } from './values';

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
  const oneAtATime = pLimit(1);
  /** The recordings under way, as of the latest call made rather than the latest carried out. */
  const journals = new Map<string, Journal>();

  const call = <T>(job: () => Promise<T>) =>
    oneAtATime(async () => {
      if (!format.checked) {
        await finishClearing(unguarded);
        await format.check();
      }
      pages.beginCall();
      const result = await job();
      await pages.flush();
      return result;
    });

  const query = <T>(job: () => Promise<T>) => call(() => withCatalog(pages, job));

  /** A query that needs no run of `span` to be pending. Each that is takes a call of its own first. */
  async function settled<T>(span: DaySpan | (() => Promise<DaySpan>), job: () => Promise<T>) {
    const done = new Set<string>();
    const pause = pacer();
    for (;;) {
      const outcome = await query(async () => {
        const within = typeof span === 'function' ? await span() : span;
        return (await settleNext(pages, reader, within, done)) ? null : { answer: await job() };
      });
      if (outcome) return outcome.answer;
      await pause();
    }
  }

  function ending(id: string, job: () => Promise<void>): Promise<void> {
    journals.delete(id);
    return call(job);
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
      return call(() => recover(pages, held, live));
    },
    tidy: () => settled(ALL_DAYS, async () => {}),

    async checkpoint(record) {
      const { id } = record.run;
      checkNumbers(record.run);
      const journal = journals.get(id) ?? new Journal(store, id);
      journals.set(id, journal);
      journal.follow(record);
      return call(() => checkpoint(pages, journal));
    },
    dropCheckpoint: id => ending(id, () => dropCheckpoint(pages, id)),
    save: record => ending(record.run.id, () => save(pages, record)),
    hold: record => held.add(record),
    saveHeld: id => ending(id, () => held.save(id)),
    isHeld: id => held.get(id) !== undefined,
    setFallOutcome: (runId, fallId, outcome) =>
      call(() => {
        const outcomeOf = (id: string) => (id === fallId ? outcome : undefined);
        held.answer(runId, outcomeOf);
        return answerFalls(pages, runId, outcomeOf);
      }),
    setDayNote: (day, note) => call(() => writeNote(store, day, note)),
    remove: id => ending(id, () => removeRun(pages, held, id)),
    clear() {
      journals.clear();
      held.clear();
      return oneAtATime(() => {
        format.forget();
        pages.forget();
        return clearStore(unguarded);
      });
    },

    has: id => call(async () => Boolean(held.get(id) ?? (await findHead(store, id)))),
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

    saveSession: session => call(() => saveSession(pages, session)),
    session: id => call(() => readSession(pages, held, id)),

    saveAlert: alert =>
      call(() => (alert ? write(store, ALERT_KEY, alert) : erase(store, [ALERT_KEY]))),
    alert: () => call(() => readOrNull<AlertState>(store, ALERT_KEY)),
  };
}
