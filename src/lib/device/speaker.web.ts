import { Asset } from 'expo-asset';

import type { Speaker } from '~/lib/ports/speaker';
import { SECOND_MS } from '~/util/time';
import { attempt } from './attempt';
import { CHIME } from './tones';

/** A browser without voices never says that its list is ready. */
const VOICES_TIMEOUT_MS = SECOND_MS;

/** The other voices send the text to a server. */
const localVoices = () => speechSynthesis.getVoices().filter(voice => voice.localService);

function voicesLoaded(): Promise<unknown> {
  return new Promise(resolve => {
    speechSynthesis.addEventListener('voiceschanged', resolve, { once: true });
    setTimeout(resolve, VOICES_TIMEOUT_MS);
  });
}

// Loaded with the page, which may be offline by the time of a drill.
const chime = new Audio(Asset.fromModule(CHIME).uri);

export const speaker: Speaker = {
  async voices() {
    if (localVoices().length === 0) await voicesLoaded();
    return localVoices().map(({ voiceURI, lang }) => ({
      id: voiceURI,
      language: lang,
      offline: true,
    }));
  },
  speak(text, { id, language }, onDone) {
    const voice = localVoices().find(({ voiceURI }) => voiceURI === id);
    if (!voice) return onDone();
    const utterance = new SpeechSynthesisUtterance(text);
    utterance.voice = voice;
    utterance.lang = language;
    utterance.onend = utterance.onerror = () => onDone();
    speechSynthesis.speak(utterance);
  },
  stop: () => speechSynthesis.cancel(),
  chime: () => void attempt(() => chime.play()),
  openInstaller: async () => false,
};
