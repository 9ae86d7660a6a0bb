import pLimit from 'p-limit';
import { AppState, Platform } from 'react-native';

import type { SensorFeed } from '~/lib/ports/sensorFeed';
import { attempt } from './attempt';
import { FeedSession, letSleep, probeStatus } from './feedSession';

/** A Stop that overtook a slow Start would leave the sensors on. */
const inTurn = pLimit(1);
let session: FeedSession | null = null;

const refresh = () => void attempt(() => inTurn(() => session?.refresh()));

AppState.addEventListener('change', state => state === 'active' && refresh());
// Location can be switched on from Android's shade, which takes only the focus.
if (Platform.OS === 'android') AppState.addEventListener('focus', refresh);

export const feed: SensorFeed = {
  probe: probeStatus,
  start: (listener, { indoor }) =>
    inTurn(() => (session ??= new FeedSession()).start(listener, indoor)),
  setIndoor: indoor => inTurn(() => session?.setIndoor(indoor) ?? probeStatus()),
  restartMotion: () => inTurn(async () => session?.startMotion()),
  stop() {
    session?.detach();
    return inTurn(async () => {
      await session?.stop();
      session = null;
      await letSleep();
    });
  },
  now: () => session?.clock.now() ?? Date.now(),
};
