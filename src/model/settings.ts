export const LANGUAGES = ['en', 'de', 'fr', 'it'] as const;
export const UNITS = ['metric', 'imperial'] as const;
export const VERBOSITIES = ['off', 'key', 'detailed'] as const;

export const TEXT_SCALES = [0.9, 1, 1.15, 1.3, 1.5];

/** Each in its own language, so that anyone can find theirs. */
export const LANGUAGE_NAMES = { en: 'English', de: 'Deutsch', fr: 'Français', it: 'Italiano' };

export type Language = (typeof LANGUAGES)[number];
export type Units = (typeof UNITS)[number];
export type Verbosity = (typeof VERBOSITIES)[number];

export interface Settings {
  language: Language;
  units: Units;
  verbosity: Verbosity;
  /** The coach speaks the debrief, and no tip on the slope. */
  liftsOnly: boolean;
  muted: boolean;
  emergencyNumber: string;
  musicLinkEnabled: boolean;
  /** The tempo that the skier tapped or typed. */
  musicBpm: number | null;
  proUnlocked: boolean;
  proReceiptId: string | null;
  /** The store has been opened before, so it may be asked for a purchase that finished later. */
  purchaseAttempted: boolean;
  /** Multiplies the system's text size. */
  textScale: number;
  onboarded: boolean;
  /** The hall chosen last. */
  facilityCode: string;
  /** The instructor session that Home offers to go on with. */
  openSessionId: string | null;
  /** The raw samples of the next run are to be kept as a trace file. */
  keepNextTrace: boolean;
}
