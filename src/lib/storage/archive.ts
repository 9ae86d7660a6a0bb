import pLimit from 'p-limit';

import type { AlertState } from '~/lib/alert/state';
import type { KeyValueStore } from '~/lib/ports/keyValueStore';

import { Pages } from './catalog/pages';
import { countedOn, days, lastScored, newest } from './catalog/queries';
import { withCatalog } from './catalog/rebuild';
import { answerFalls, checkNumbers, checkpoint, dropCheckpoint, save } from './changes';
import { clearStore, finishClearing } from './clear';
import { NewerFormatError } from './errors';
import { FormatGuard } from './format';
import { findHead } from './heads';
import { Held } from './held';
import { Journal } from './journal';
import { ALERT_KEY } from './keys';
import { Reader } from './reader';
import { recover } from './recovery';
import { readSession, saveSession } from './sessions';
import type { Archive } from './types';
import { erase, readOrNull, write } from './values';

export function createArchive(unguarded: KeyValueStore): Archive {
  const format = new FormatGuard(unguarded);
  const { store } = format;
  const pages = new Pages(store);
  const held = new Held(pages);
  const reader = new Reader(pages, held);
  const oneAtATime = pLimit(1);
  /** The recordings under way, as of the latest call made rather than the latest carried out. */
  const journals = new Map<string, Journal>();

  const call = <T>(job: () => Promise<T>) =>
    oneAtATime(async () => {
      if (!format.checked) {
        await finishClearing(unguarded);
        await format.check();
      }
      const result = await job();
      await pages.flush();
      return result;
    });

  const query = <T>(job: () => Promise<T>) => call(() => withCatalog(pages, job));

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
    remove: id => ending(id, () => held.remove(id)),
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
    newest: count => query(() => newest(pages, held, count)),
    lastScored: () => query(() => lastScored(pages)),
    days: firstDay => query(() => days(pages, firstDay)),
    countedOn: day => query(() => countedOn(pages, held, day)),

    saveSession: session => call(() => saveSession(pages, session)),
    session: id => call(() => readSession(pages, held, id)),

    saveAlert: alert =>
      call(() => (alert ? write(store, ALERT_KEY, alert) : erase(store, [ALERT_KEY]))),
    alert: () => call(() => readOrNull<AlertState>(store, ALERT_KEY)),
  };
}
