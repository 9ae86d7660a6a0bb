import type { Simulator } from '~/lib/replay/simulatorControl';

/** A phone has real sensors, and none of the simulator is bundled for it. */
export const simulator: Simulator | null = null;
