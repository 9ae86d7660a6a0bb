// The settings are stored twice, so that one bad record or one failed read costs none of them.
import pLimit from 'p-limit';

import type { KeyValueStore } from '~/lib/ports/keyValueStore';
import { soundSettings } from '~/lib/settings';
import { read, write } from '~/lib/storage/values';
import type { Settings } from '~/model/settings';

/** Plain JSON, and all that release 1.0 has. */
const PLAIN_KEY = 'ski/settings';
/** With a checksum, and written first, so it overrules the other. */
const CHECKED_KEY = 'ski/settings.checked';

/** `null` when there is none, and `undefined` when it cannot be read at the second try either. */
function readCopy(reading: () => Promise<object | null>): Promise<object | null | undefined> {
  return reading()
    .catch(reading)
    .catch(() => undefined);
}

async function readPlain(store: KeyValueStore): Promise<object | null> {
  const text = await store.getItem(PLAIN_KEY);
  if (text === null) return null;
  const { state } = JSON.parse(text) as { state: unknown };
  if (!state || typeof state !== 'object') throw new TypeError('The settings have no state');
  return state;
}

/** Those of the plain copy, as far as it can be read. */
export async function readPlainSettings(store: KeyValueStore): Promise<Partial<Settings>> {
  return soundSettings((await readCopy(() => readPlain(store))) ?? {});
}

const sizeOf = (fields: object) => Object.keys(fields).length;

export class SettingsFile {
  private stored: Partial<Settings> = {};
  private chosen: Partial<Settings> = {};
  /** All that was stored has been read. Until then no default is written, as it might replace a choice. */
  private whole = false;
  private readonly inTurn = pLimit(1);

  constructor(
    private readonly store: KeyValueStore,
    private readonly defaults: () => Settings,
  ) {}

  get settings(): Settings {
    return { ...this.defaults(), ...this.stored, ...this.chosen };
  }

  /** Reads afresh, and mends one copy from the other. False when settings are missing that the skier has not been told of. */
  load(): Promise<boolean> {
    return this.inTurn(async () => {
      this.stored = this.chosen = {};
      const { plain, checked } = await this.readBoth();
      const alike = JSON.stringify(plain) === JSON.stringify(checked);
      if (this.whole && !alike) await this.writeBoth().catch(() => {});
      return this.whole || Boolean(checked);
    });
  }

  /** Takes effect at once. What could not be read is tried again, which may change other settings. */
  save(change: Partial<Settings>): Promise<void> {
    this.chosen = { ...this.chosen, ...change };
    return this.inTurn(async () => {
      if (!this.whole) await this.readBoth();
      await this.writeBoth();
    });
  }

  private async readBoth() {
    const plain = await readCopy(() => readPlain(this.store));
    const checked = await readCopy(() => read<object>(this.store, CHECKED_KEY));
    const fromPlain = soundSettings(plain ?? {});
    this.stored = { ...this.stored, ...fromPlain, ...soundSettings(checked ?? {}) };
    // The plain copy is only ever written whole, though by a release that may have had fewer fields.
    const plainWhole = plain
      ? sizeOf(fromPlain) === sizeOf(plain)
      : plain === null && checked !== undefined;
    this.whole = plainWhole || sizeOf(this.stored) === sizeOf(this.settings);
    return { plain, checked };
  }

  private async writeBoth(): Promise<void> {
    const { settings, store } = this;
    if (!this.whole) return write(store, CHECKED_KEY, { ...this.stored, ...this.chosen });
    await write(store, CHECKED_KEY, settings);
    await store.setItem(PLAIN_KEY, JSON.stringify({ state: settings, version: 1 }));
  }
}
