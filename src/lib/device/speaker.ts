import * as Speech from 'expo-speech';
import { Linking, Platform } from 'react-native';

import type { Speaker } from '~/lib/ports/speaker';
import { SECOND_MS } from '~/util/time';
import { attempt } from './attempt';
import { audioSession } from './audioSession';
import { lockedRecording } from './lockedRecording';
import { Sound } from './sound';
import { CHIME } from './tones';
import VOICE_INSTALLERS from './voiceInstallers.json';

/** Longer than anything that the app says. */
const LONGEST_SPEECH_MS = 30 * SECOND_MS;
/** Longer than most turns, so that the music does not come and go with each. */
const CHIME_HOLD_MS = 4 * SECOND_MS;

async function openInstaller(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  for (const action of VOICE_INSTALLERS) {
    if (await attempt(() => Linking.sendIntent(action))) return true;
  }
  return false;
}

/** On Android, expo-speech ducks no music, hides which voices are offline, and dies with the activity. */
const fromModule = (native: NonNullable<typeof lockedRecording>): Speaker => ({
  voices: () => native.voices().catch(() => []),
  speak: (text, voice, onDone) => void attempt(() => native.speak(text, voice.id)).then(onDone),
  stop: () => void attempt(() => native.stopSpeaking()),
  chime: () => void attempt(() => native.playChime('chime.wav')),
  openInstaller,
});

function fromExpo(): Speaker {
  /** Stands for the utterance under way, and gives the music back if iOS never reports its end. */
  let current: ReturnType<typeof setTimeout> | undefined;

  const chime = new Sound(CHIME);
  let chiming: ReturnType<typeof setTimeout> | undefined;

  function release(): void {
    clearTimeout(current);
    current = undefined;
    audioSession.release('speech');
  }

  return {
    async voices() {
      const voices = await Speech.getAvailableVoicesAsync().catch(() => []);
      // iOS lists only the voices that are installed.
      return voices.map(({ identifier, language }) => ({
        id: identifier,
        language,
        offline: null,
      }));
    },
    speak(text, voice, onDone) {
      clearTimeout(current);
      const utterance = (current = setTimeout(release, LONGEST_SPEECH_MS));
      const end = () => {
        if (current === utterance) release();
        onDone();
      };
      // Android reads "de-AT" as an unknown language, and falls back to the phone's own.
      const options = { voice: voice.id, language: voice.language.split(/[-_]/)[0] };
      void attempt(async () => {
        await audioSession.hold('speech');
        if (current !== utterance) return;
        Speech.speak(text, { ...options, onDone: end, onStopped: end, onError: end });
      });
    },
    stop() {
      void attempt(() => Speech.stop());
      release();
    },
    chime() {
      clearTimeout(chiming);
      chiming = setTimeout(() => audioSession.release('chime'), CHIME_HOLD_MS);
      void attempt(() => audioSession.hold('chime').then(() => chime.play(() => true)));
    },
    openInstaller,
  };
}

export const speaker: Speaker = lockedRecording ? fromModule(lockedRecording) : fromExpo();
