import type { Vitals } from '~/lib/ports/vitals';

/** The page itself shows every alert, and its sensors are simulated. */
export const vitals: Vitals = {
  battery: async () => null,
  setup: async () => ({
    mediaVolume: null,
    notifications: true,
    systemAlarmRefused: false,
    batterySaver: false,
  }),
};
