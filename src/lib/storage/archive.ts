import pLimit from 'p-limit';

import type { AlertState } from '~/lib/alert/state';
import type { KeyValueStore } from '~/lib/ports/keyValueStore';

import { Pages } from './catalog/pages';
import { days, lastScored, newest } from './catalog/queries';
import { withCatalog } from './catalog/rebuild';
import {
  checkNumbers,
  checkpoint,
  convert,
  dropCheckpoint,
  recover,
  remove,
  save,
  setFallOutcome,
} from './changes';
import { clearStore, finishClearing } from './clear';
import { FormatGuard } from './format';
import { type Head, readSummary } from './heads';
import { Journal } from './journal';
import { ALERT_KEY, headKey } from './keys';
import { overviewOf, readOverview, readRecord, readTurns } from './runs';
import { readSession, saveSession } from './sessions';
import type { Archive } from './types';
import { erase, ifDamaged, need, read, write } from './values';

export function createArchive(unguarded: KeyValueStore): Archive {
  const format = new FormatGuard(unguarded);
  const { store } = format;
  const pages = new Pages(store);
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

  const reading = <T>(id: string, job: (head: Head) => Promise<T>) =>
    call(async () => job(await need<Head>(store, headKey(id))));

  function ending(id: string, job: () => Promise<void>): Promise<void> {
    journals.delete(id);
    return call(job);
  }

  return {
    open() {
      const live = [...journals.keys()];
      return call(() => recover(pages, live));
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
    setFallOutcome: (runId, fallId, outcome) =>
      call(() => setFallOutcome(pages, runId, fallId, outcome)),
    remove: id => ending(id, () => remove(pages, id)),
    clear() {
      journals.clear();
      return oneAtATime(() => {
        format.forget();
        pages.forget();
        return clearStore(unguarded);
      });
    },

    has: id => call(async () => (await readSummary(store, id)) !== null),
    read: id =>
      reading(id, head =>
        head.segments === undefined ? convert(pages, head) : readRecord(store, head),
      ),
    overview: id =>
      reading(id, async head =>
        head.segments === undefined
          ? overviewOf(await convert(pages, head))
          : readOverview(store, head),
      ),
    turns: (id, from, count) => reading(id, head => readTurns(store, head, from, count)),
    newest: count => query(() => newest(pages, count)),
    lastScored: () => query(() => lastScored(pages)),
    days: firstDay => query(() => days(pages, firstDay)),
    countedOn: day => query(async () => (await pages.day(day)).counted.length),

    saveSession: session => call(() => saveSession(pages, session)),
    session: id => call(() => readSession(pages, id)),

    saveAlert: alert =>
      call(() => (alert ? write(store, ALERT_KEY, alert) : erase(store, [ALERT_KEY]))),
    alert: () => call(() => ifDamaged(read<AlertState>(store, ALERT_KEY), null)),
  };
}
