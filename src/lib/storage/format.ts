// Format 2 reads every value of format 1, so a store moves on by changing its number alone. Runs
// are converted one at a time, as they are opened.
import type { KeyValueStore } from '~/lib/ports/keyValueStore';

import { NewerFormatError } from './errors';
import { FORMAT_KEY } from './keys';
import { ifDamaged, readText } from './values';

const FORMAT = 2;

/** Guards a store against a release that would misread it, this one or an earlier. */
export class FormatGuard {
  /** Names the format before the first write, so that an earlier release refuses what follows. */
  readonly store: KeyValueStore;
  private state: 'unchecked' | 'readable' | 'stated' = 'unchecked';

  constructor(private readonly inner: KeyValueStore) {
    this.store = {
      getItem: key => inner.getItem(key),
      setItem: async (key, value) => {
        if (this.state === 'readable') await this.stateFormat();
        return inner.setItem(key, value);
      },
      removeItem: key => inner.removeItem(key),
      multiRemove: keys => inner.multiRemove(keys),
      getAllKeys: () => inner.getAllKeys(),
    };
  }

  get checked(): boolean {
    return this.state !== 'unchecked';
  }

  async check(): Promise<void> {
    const text = await ifDamaged(readText(this.inner, FORMAT_KEY), undefined);
    // It may be a newer one, so it is not overwritten, and each call looks again.
    if (text === undefined) return;
    // A garbled number is written anew. One garbled into a higher number cannot be told from that.
    const format = text !== null && /^[1-9]\d*$/.test(text) ? Number(text) : 0;
    if (format > FORMAT) throw new NewerFormatError(format);
    this.state = format === FORMAT ? 'stated' : 'readable';
    // An empty store is left empty, and a full one can be read under its old number.
    if (text !== null && format < FORMAT) await this.stateFormat().catch(() => {});
  }

  forget(): void {
    this.state = 'unchecked';
  }

  private async stateFormat(): Promise<void> {
    await this.inner.setItem(FORMAT_KEY, String(FORMAT));
    this.state = 'stated';
  }
}
