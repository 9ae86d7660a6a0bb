import { boot } from './boot';
import type { PhoneOptions } from './fakePhone';

/** The real recorder and archive over the real adapters, on a fake phone. */
export async function recorderOn(options: PhoneOptions) {
  const { phone, outputs } = boot(options);
  const { createArchive } = jest.requireActual('~/lib/storage/archive');
  const store = jest.requireActual('~/lib/device/storage').keyValueStore;
  const archive = createArchive(store);
  const crew = jest.requireActual('~/lib/assemble').assemble({
    feed: jest.requireActual('~/lib/device/feed').feed,
    alarm: jest.requireActual('~/lib/device/alarm').alarm,
    store,
    archive,
    tempo: { currentTempo: async () => null },
    isPro: () => true,
    utcOffsetMin: () => 0,
  });
  const alertStages: string[] = [];
  crew.alerts.on('changed', alert => {
    if (alert && alert.stage !== alertStages.at(-1)) alertStages.push(alert.stage);
  });
  await crew.launch();
  await crew.recorder.start({ facility: null, sessionId: null });
  return { phone, outputs, archive, alertStages, ...crew };
}
