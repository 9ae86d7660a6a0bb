import { createAudioPlayer, type AudioPlayer } from 'expo-audio';
import { Vibration } from 'react-native';

import type { Alarm, Urgency } from '~/lib/ports/alarm';
import { attempt } from './attempt';
import { audioSession } from './audioSession';
import { lockedRecording } from './lockedRecording';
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
  const players: Partial<Record<Urgency, AudioPlayer>> = {};
  /** `null` while no alarm is on. */
  let session: Promise<void> | null = null;

  async function play(urgency: Urgency): Promise<void> {
    await session;
    players[urgency] ??= createAudioPlayer(TONES[urgency], { keepAudioSessionActive: true });
    const player = players[urgency];
    // expo-audio halves it when a call or Siri interrupts, and may never put it back.
    player.volume = 1;
    if (player.currentTime > 0) await player.seekTo(0);
    // This also takes the session back after a phone call or the loss of earbuds.
    if (session) player.play();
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
      for (const player of Object.values(players)) void attempt(() => player.pause());
      audioSession.release('alarm');
    },
  };
}

export const alarm: Alarm = lockedRecording ? fromModule(lockedRecording) : fromExpo();
