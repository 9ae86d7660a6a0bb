import type { Voice } from '~/lib/ports/speaker';
import type { Language } from '~/model/settings';

// Where the platform does not say whether a voice is offline, Google's engine tells by its name.
const NETWORK_NAME = /network/i;
const LOCAL_NAME = /-local$/i;
/** iOS lists its robotic and joke voices among the plain ones. */
const NOVELTY_NAME = /^com\.apple\.(eloquence|speech\.synthesis)\./;

function speaks(voice: Voice, language: Language): boolean {
  return voice.language.toLowerCase().split(/[-_]/)[0] === language;
}

function isOffline(voice: Voice): boolean {
  return voice.offline ?? !NETWORK_NAME.test(voice.id);
}

/** The best voice of this language that needs no network, or `null`. */
export function offlineVoice(voices: readonly Voice[], language: Language): Voice | null {
  const usable = voices.filter(voice => speaks(voice, language) && isOffline(voice));
  const plain = usable.filter(voice => !NOVELTY_NAME.test(voice.id));
  return (
    plain.find(voice => voice.offline ?? LOCAL_NAME.test(voice.id)) ?? plain[0] ?? usable[0] ?? null
  );
}
