import pLimit from 'p-limit';

import type { AlertState } from '~/lib/alert/state';
import type { KeyValueStore } from '~/lib/ports/keyValueStore';

import { Pages } from './catalog/pages';
import { days, lastScored, newest } from './catalog/queries';
import { withCatalog } from './catalog/rebuild';
import { checkpoint, recover, remove, save, setFallOutcome } from './changes';
import { snapshotOf } from './checkpoints';
import { clearStore, finishClearing } from './clear';
import { ALERT_KEY } from './keys';
import { migrate, MIGRATIONS, stateFormat } from './migrations';
import { readOverview, readRecord, readSummary, readTurns } from './runs';
import { readSession, saveSession } from './sessions';
import type { Archive } from './types';
import { erase, ifDamaged, read, write } from './values';

export function createArchive(store: KeyValueStore, migrations = MIGRATIONS): Archive {
  const pages = new Pages(store);
  const oneAtATime = pLimit(1);
  /** `null` until the store is known to be in the current format. */
  let format: { stated: boolean } | null = null;

  const call = <T>(job: (current: { stated: boolean }) => Promise<T>) =>
    oneAtATime(async () => {
      if (!format) {
        await finishClearing(store);
        format = { stated: await migrate(store, migrations) };
      }
      const result = await job(format);
      await pages.flush();
      return result;
    });

  const query = <T>(job: () => Promise<T>) => call(() => withCatalog(pages, job));

  /** A call that may put the first record into an empty store. */
  const add = (job: () => Promise<void>) =>
    call(async current => {
      if (!current.stated) await stateFormat(store, migrations);
      current.stated = true;
      await job();
    });

  return {
    open: () => call(() => recover(pages)),

    checkpoint(record, settled) {
      const snapshot = snapshotOf(record, settled);
      return add(() => checkpoint(pages, snapshot));
    },
    save: record => add(() => save(pages, record)),
    setFallOutcome: (runId, fallId, outcome) =>
      call(() => setFallOutcome(pages, runId, fallId, outcome)),
    remove: id => call(() => remove(pages, id)),
    clear: () =>
      oneAtATime(() => {
        format = null;
        pages.forget();
        return clearStore(store);
      }),

    has: id => call(async () => (await readSummary(store, id)) !== null),
    read: id => call(() => readRecord(store, id)),
    overview: id => call(() => readOverview(store, id)),
    turns: (id, from, count) => call(() => readTurns(store, id, from, count)),
    newest: count => query(() => newest(pages, count)),
    lastScored: () => query(() => lastScored(pages)),
    days: firstDay => query(() => days(pages, firstDay)),
    countedOn: day => query(async () => (await pages.day(day)).counted.length),

    saveSession: session => add(() => saveSession(pages, session)),
    session: id => call(() => readSession(pages, id)),

    saveAlert: alert =>
      alert ? add(() => write(store, ALERT_KEY, alert)) : call(() => erase(store, [ALERT_KEY])),
    alert: () => call(() => ifDamaged(read<AlertState>(store, ALERT_KEY), null)),
  };
}
