import type { Speaker, Voice } from '~/lib/ports/speaker';
import type { Language } from '~/model/settings';
import { SECOND_MS } from '~/util/time';
import { offlineVoice } from './offlineVoice';

// The platform may never report the end of an utterance, so each has a deadline. Speech runs at
// about 15 characters a second; these allow for a slow voice and an engine that has to start.
const START_UP_MS = 3 * SECOND_MS;
const MS_PER_CHARACTER = 100;

/** Speaks one thing at a time, and only with an offline voice of the chosen language. */
export class Narrator {
  private language: Language | null = null;
  private voices: readonly Voice[] = [];
  private utterance: { fromT: number; toT: number; notice: string | null } | null = null;

  constructor(
    private readonly speaker: Speaker,
    private readonly now: () => number,
  ) {}

  /**
   * Switches at once, and resolves to whether the language has an offline voice.
   * Call it again to look again, as after the user has installed one.
   */
  async useLanguage(language: Language): Promise<boolean> {
    if (language !== this.language) this.silence();
    this.language = language;
    this.voices = await this.speaker.voices();
    return offlineVoice(this.voices, language) !== null;
  }

  /** A tip is dropped while something else plays, as it would come too late. An `urgent` notice interrupts, and begins with any notice that it cuts short. */
  say(text: string, { urgent } = { urgent: false }): void {
    const voice = this.language && offlineVoice(this.voices, this.language);
    const now = this.now();
    if (!voice || (!urgent && this.isSpeaking(now))) return;
    if (this.isSpeaking(now) && this.utterance?.notice) text = `${this.utterance.notice} ${text}`;
    this.silence();
    const toT = now + START_UP_MS + text.length * MS_PER_CHARACTER;
    const utterance = { fromT: now, toT, notice: urgent ? text : null };
    this.utterance = utterance;
    this.speaker.speak(text, voice, () => {
      if (this.utterance === utterance) this.utterance = null;
    });
  }

  silence(): void {
    if (!this.utterance) return;
    this.utterance = null;
    this.speaker.stop();
  }

  private isSpeaking(now: number): boolean {
    return this.utterance !== null && now >= this.utterance.fromT && now < this.utterance.toT;
  }
}
