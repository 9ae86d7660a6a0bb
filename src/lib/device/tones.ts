import type { Urgency } from '~/lib/ports/alarm';

/** Made by scripts/make-sounds.mjs. The Android module packs the same files. */
export const TONES: Record<Urgency, number> = {
  0: require('../../../assets/sounds/alarm0.wav'),
  1: require('../../../assets/sounds/alarm1.wav'),
  2: require('../../../assets/sounds/alarm2.wav'),
};

export const CHIME: number = require('../../../assets/sounds/chime.wav');
