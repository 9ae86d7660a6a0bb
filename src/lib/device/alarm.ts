import { Vibration } from 'react-native';

import type { Alarm, Urgency } from '~/lib/ports/alarm';
import { attempt } from './attempt';
import { audioSession } from './audioSession';
import { lockedRecording } from './lockedRecording';
import { Sound } from './sound';
import { TONES } from './tones';

const VIBRATION_MS: Record<Urgency, number> = { 0: 250, 1: 450, 2: 600 };

/** On Android's alarm stream, which silent mode and the media volume do not touch. */
const fromModule = (native: NonNullable<typeof lockedRecording>): Alarm => ({
  begin: () => void attempt(() => native.beginAlarm()),
  pulse(urgency) {
    void attempt(() => native.vibrate(VIBRATION_MS[urgency]));
    void attempt(() => native.playTone(`alarm${urgency}.wav`));
  },
  end: () => void attempt(() => native.endAlarm()),
});

function fromExpo(): Alarm {
  const tones = [new Sound(TONES[0]), new Sound(TONES[1]), new Sound(TONES[2])] as const;
  /** `null` while no alarm is on. */
  let session: Promise<void> | null = null;

  async function play(urgency: Urgency): Promise<void> {
    await session;
    await tones[urgency].play(() => session !== null);
  }

  return {
    begin() {
      session = audioSession.hold('alarm');
    },
    pulse(urgency) {
      // Unlike expo-haptics, this works on a locked iPhone.
      void attempt(() => Vibration.vibrate(VIBRATION_MS[urgency]));
      void attempt(() => play(urgency));
    },
    end() {
      session = null;
      for (const tone of tones) void attempt(() => tone.pause());
      audioSession.release('alarm');
    },
  };
}

export const alarm: Alarm = lockedRecording ? fromModule(lockedRecording) : fromExpo();
