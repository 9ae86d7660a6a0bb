import { assemble } from '~/lib/assemble';
import type { Alarm } from '~/lib/ports/alarm';
import type { RunPlan } from '~/lib/recorder/duty';
import { fixedTempo } from '~/lib/rhythm/tempoSources';
import { createArchive } from '~/lib/storage/archive';
import { createMemoryStore } from '~/lib/storage/memoryStore';
import type { RunRecord } from '~/model/run';
import type { Sample } from '~/model/sample';
import { deviceOffsetMin } from '~/util/time';

import { ReplayFeed } from './replayFeed';

export interface ReplayOptions {
  /** Records indoors, in a hall with this drop. */
  indoorDropM?: number;
  bpm?: number;
}

const SILENT: Alarm = { begin() {}, pulse() {}, end() {} };

function planFor(dropM: number | undefined): RunPlan {
  if (dropM === undefined) return { facility: null, sessionId: null };
  return { facility: { code: `HALL-${dropM}`, name: null, dropM, country: null }, sessionId: null };
}

/**
 * Runs the app's recorder over samples: Start at the first and Stop at the last. There is no daily
 * limit, and nobody answers an alert. Gives discarded runs too.
 */
export async function replay(
  samples: Iterable<Sample>,
  { indoorDropM, bpm }: ReplayOptions = {},
): Promise<RunRecord[]> {
  const feed = new ReplayFeed(samples);
  const store = createMemoryStore();
  const { recorder, reset } = assemble({
    feed,
    store,
    archive: createArchive(store),
    alarm: SILENT,
    tempo: fixedTempo(bpm ?? null),
    isPro: () => true,
    utcOffsetMin: deviceOffsetMin,
  });
  const records = new Map<string, RunRecord>();
  recorder.on('runClosed', record => records.set(record.run.id, record));

  await recorder.start(planFor(indoorDropM));
  while (!feed.ended) {
    feed.step();
    // Lets the tempo and the writes go on between ticks, as they do on a phone.
    await Promise.resolve();
  }
  await recorder.stop();
  // An unanswered alert would keep the recorder watching.
  await reset();
  return [...records.values()];
}
