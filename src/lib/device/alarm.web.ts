import { Asset } from 'expo-asset';

import type { Alarm, Urgency } from '~/lib/ports/alarm';
import { attempt } from './attempt';
import { TONES } from './tones';

const load = (urgency: Urgency) => new Audio(Asset.fromModule(TONES[urgency]).uri);

// Loaded with the page, which may be offline by the time of a fall.
const players = [load(0), load(1), load(2)] as const;

export const alarm: Alarm = {
  begin() {},
  pulse(urgency) {
    players[urgency].currentTime = 0;
    // A browser refuses sound until the page has been touched.
    void attempt(() => players[urgency].play());
  },
  end() {
    for (const player of players) player.pause();
  },
};
