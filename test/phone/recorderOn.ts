import type { LiveState } from '~/lib/recorder/types';
import { boot } from './boot';
import type { PhoneOptions } from './fakePhone';

/** The real recorder and archive over the real adapters, on a fake phone. */
export async function recorderOn(options: PhoneOptions) {
  const { phone, outputs } = boot(options);
  const { createArchive } = jest.requireActual('~/lib/storage/archive');
  const { Recorder } = jest.requireActual('~/lib/recorder/recorder');
  const archive = createArchive(jest.requireActual('~/lib/device/storage').keyValueStore);
  const alertStages: string[] = [];
  const recorder = new Recorder({
    feed: jest.requireActual('~/lib/device/feed').feed,
    alarm: jest.requireActual('~/lib/device/alarm').alarm,
    archive,
    tempo: { currentTempo: async () => null },
    isPro: () => true,
    utcOffsetMin: () => 0,
    onState({ alert }: LiveState) {
      if (alert && alert.stage !== alertStages.at(-1)) alertStages.push(alert.stage);
    },
    onEvent() {},
    onTurn() {},
  });
  await recorder.launch();
  await recorder.start({ facility: null, sessionId: null });
  return { phone, outputs, recorder, archive, alertStages };
}
