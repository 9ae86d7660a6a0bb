import type { Alarm } from '~/lib/ports/alarm';
import { Recorder } from '~/lib/recorder/recorder';
import type { RunPlan } from '~/lib/recorder/types';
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

function isEmpty({ run }: RunRecord): boolean {
  return run.turnCount + run.fallCount + run.movingS + run.verticalM === 0;
}

/**
 * Runs the app's recorder over samples: Start at the first, Stop at the last, and Start again after
 * an auto-stop. There is no daily limit, and nobody answers an alert. Gives discarded runs too.
 */
export async function replay(
  samples: Iterable<Sample>,
  { indoorDropM, bpm }: ReplayOptions = {},
): Promise<RunRecord[]> {
  const feed = new ReplayFeed(samples);
  const plan = planFor(indoorDropM);
  const records: RunRecord[] = [];
  let restarted = false;
  const recorder = new Recorder({
    feed,
    // Nothing here outlives a kill, and checkpoints would take half the time of a long day.
    archive: { ...createArchive(createMemoryStore()), async checkpoint() {} },
    alarm: SILENT,
    tempo: fixedTempo(bpm ?? null),
    isPro: () => true,
    utcOffsetMin: deviceOffsetMin,
    onState() {},
    onTurn() {},
    onEvent(event) {
      // Start is pressed again at once, so as to miss nothing. If the break goes on, that is no run.
      if (event.type === 'runClosed' && !(restarted && isEmpty(event.record))) {
        records.push(event.record);
      }
    },
  });

  await recorder.launch();
  await recorder.start(plan);
  while (!feed.ended) {
    feed.step();
    // Lets the tempo and the writes go on between ticks, as they do on a phone.
    await Promise.resolve();
    if (recorder.state.status === 'recording') continue;
    await recorder.flushed();
    restarted = true;
    await recorder.start(plan);
  }
  await recorder.stop();
  await recorder.flushed();
  // An unanswered alert would keep the recorder watching.
  await recorder.reset();
  return records;
}
