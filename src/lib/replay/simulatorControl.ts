import { createStore } from 'zustand/vanilla';

import { readTrace } from '~/formats/readTrace';
import type { PickedFile } from '~/lib/ports/files';
import type { SensorFeed } from '~/lib/ports/sensorFeed';
import { type ScenarioName, SCENARIOS } from '~/sim/scenarios';
import { clamp } from '~/util/math';

import { type Programme, SimulatedFeed } from './simulatedFeed';

const MAX_RATE = 1000;

interface SimulatorState {
  scenario: ScenarioName | 'file';
  fileName: string | null;
  rate: number;
  locationDenied: boolean;
}

export type Simulator = ReturnType<typeof createSimulator>['simulator'];

/** The browser's feed, and the controls of the panel that steers it. */
export function createSimulator(pick: () => Promise<PickedFile | undefined>) {
  const store = createStore<SimulatorState>(() => ({
    scenario: 'carver',
    fileName: null,
    rate: 1,
    locationDenied: false,
  }));
  let chosen: Programme | null = null;

  const feed = new SimulatedFeed(indoor => {
    if (chosen) return chosen;
    const scenario = indoor ? 'indoorLaps' : 'carver';
    store.setState({ scenario });
    return { scenario: SCENARIOS[scenario] };
  });

  function play(programme: Programme, shown: Pick<SimulatorState, 'scenario' | 'fileName'>): void {
    chosen = programme;
    store.setState(shown);
    feed.changeProgramme();
  }

  const simulator = {
    store,
    choose(scenario: ScenarioName): void {
      play({ scenario: SCENARIOS[scenario] }, { scenario, fileName: null });
    },
    /** Opens a picker. Rejects when the file is no trace, and then changes nothing. */
    async loadFile(): Promise<void> {
      const file = await pick();
      if (!file) return;
      const trace = await readTrace(await file.open());
      play({ trace }, { scenario: 'file', fileName: file.name });
    },
    setRate(rate: number): void {
      feed.rate = clamp(rate || 1, 1, MAX_RATE);
      store.setState({ rate: feed.rate });
    },
    setLocationDenied(locationDenied: boolean): void {
      store.setState({ locationDenied });
      feed.denyLocation(locationDenied);
    },
    /** For a Start while watching or waiting: the feed is on already, so it cannot tell. */
    playFromStart: () => feed.changeProgramme(),
    /** Does nothing while the feed is off. */
    injectFall: () => feed.injectFall(),
    holdRealTime: (held: boolean) => feed.holdRealTime(held),
  };
  return { simulator, feed: feed as SensorFeed };
}
