export const LANGUAGES = ['en', 'de', 'fr', 'it'] as const;
export const UNITS = ['metric', 'imperial'] as const;
export const VERBOSITIES = ['off', 'key', 'detailed'] as const;

export type Language = (typeof LANGUAGES)[number];
export type Units = (typeof UNITS)[number];
export type Verbosity = (typeof VERBOSITIES)[number];

export interface Settings {
  language: Language;
  units: Units;
  verbosity: Verbosity;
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
}
