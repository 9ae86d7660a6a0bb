import type { KeyValueStore } from '~/lib/ports/keyValueStore';
import { type Duty, watchFrom } from '~/lib/recorder/duty';
import type { Recorder } from '~/lib/recorder/recorder';
import { erase, ifDamaged, read, write } from '~/lib/storage/values';
import { WriteQueue } from '~/lib/storage/writeQueue';
import { MINUTE_MS } from '~/util/time';

const KEY = 'ski/watch';
/** While recording, the end of the duty moves on with the clock. The stored one may lag this much. */
const LAG_MS = 10 * MINUTE_MS;

/** Keeps the recorder's duty for the next launch. It is apart from the archive, which may refuse all calls. */
export class DutyLog {
  private readonly queue = new WriteQueue(() => {});
  private saved: Duty | null = null;

  constructor(
    private readonly store: KeyValueStore,
    private readonly recorder: Recorder,
  ) {
    recorder.on('changed', ({ now, duty }) => {
      this.queue.tick(now);
      if (differs(duty, this.saved)) this.save(duty);
    });
  }

  /** What the last launch was doing when it ended. A damaged record says that it did something. */
  last(): Promise<Duty | null> {
    return ifDamaged(read<Duty>(this.store, KEY), watchFrom(this.recorder.now()));
  }

  /** Resolves once every write so far has been tried. */
  tried(): Promise<void> {
    return this.queue.tried();
  }

  private save(duty: Duty | null): void {
    const { store } = this;
    this.saved = duty;
    void this.queue.put(KEY, () => (duty ? write(store, KEY, duty) : erase(store, [KEY])));
  }
}

function differs(duty: Duty | null, saved: Duty | null): boolean {
  if (!duty || !saved) return duty !== saved;
  const moved = Math.abs(duty.untilT - saved.untilT) >= LAG_MS;
  return moved || duty.plan !== saved.plan || duty.watchAsked !== saved.watchAsked;
}
