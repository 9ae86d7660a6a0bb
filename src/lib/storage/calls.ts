import pLimit from 'p-limit';

import type { KeyValueStore } from '~/lib/ports/keyValueStore';

import type { Pages } from './catalog/pages';
import { type DaySpan, settleNext } from './catalog/pending';
import { withCatalog } from './catalog/rebuild';
import { clearStore, finishClearing } from './clear';
import type { FormatGuard } from './format';
import { Pacer } from './pace';
import type { Reader } from './runs/reader';

/** The archive's queue. A long job is many calls, so that a checkpoint waits for one at most. */
export class Calls {
  private readonly oneAtATime = pLimit(1);

  constructor(
    private readonly unguarded: KeyValueStore,
    private readonly format: FormatGuard,
    private readonly pages: Pages,
    private readonly reader: Reader,
  ) {}

  call = <T>(job: () => Promise<T>): Promise<T> =>
    this.oneAtATime(async () => {
      const { format, pages } = this;
      if (!format.checked) {
        await finishClearing(this.unguarded);
        await format.check();
      }
      pages.beginCall();
      const result = await job();
      await pages.flush();
      return result;
    });

  /** A call that reads the catalog. */
  query = <T>(job: () => Promise<T>): Promise<T> => this.call(() => withCatalog(this.pages, job));

  /** A query that needs no run of `span` to be pending. Each that is takes a call of its own first. */
  settled = async <T>(span: DaySpan | (() => Promise<DaySpan>), job: () => Promise<T>) => {
    const done = new Set<string>();
    const pacer = new Pacer();
    for (;;) {
      const outcome = await this.query(async () => {
        const within = typeof span === 'function' ? await span() : span;
        const more = await settleNext(this.pages, this.reader, within, done);
        return more ? null : { answer: await job() };
      });
      if (outcome) return outcome.answer;
      await pacer.rest();
    }
  };

  clear(): Promise<void> {
    return this.oneAtATime(() => {
      this.format.forget();
      this.pages.forget();
      return clearStore(this.unguarded);
    });
  }
}
