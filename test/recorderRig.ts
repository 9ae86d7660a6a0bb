import { assemble } from '~/lib/assemble';
import { createArchive } from '~/lib/storage/archive';
import { createMemoryStore } from '~/lib/storage/memoryStore';
import { deliver } from '~/model/sample';
import { simulate } from '~/sim/simulate';

export const T0 = Date.UTC(2027, 0, 9, 9, 30);
export const OUTDOOR = { facility: null, sessionId: null };
export const LESSON = { facility: null, sessionId: '5e551000-0000-4000-8000-000000000000' };
export const INDOOR = {
  facility: { code: 'HALL80', name: null, dropM: 80, country: null },
  sessionId: null,
};

export const stand = seconds => ({ kind: 'stand', seconds });
export const ski = (turns, more = {}) => ({ kind: 'ski', turns, ...more });
export const lift = (seconds, riseM, more = {}) => ({ kind: 'lift', seconds, riseM, ...more });
export const FALL = [
  { kind: 'straight', seconds: 3, speedMs: 1.5 },
  { kind: 'fall', peakG: 5 },
  { kind: 'lie', seconds: 8 },
];
export const walk = (seconds, more = {}) => ({ kind: 'walk', seconds, ...more });
export const drive = (seconds, speedMs, more = {}) => ({
  kind: 'drive',
  seconds,
  speedMs,
  ...more,
});
export const lie = seconds => ({ kind: 'lie', seconds });

/** Timers are frozen, as on a locked Android phone, unless a test advances them. */
export function freezeTimers() {
  beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] }));
  afterEach(() => jest.useRealTimers());
}

/** Lets every pending promise run. */
export const settle = () => new Promise(resolve => setImmediate(resolve));

/** A promise that stays pending until `open` is called. */
export function gate() {
  let open;
  const passed = new Promise(resolve => (open = resolve));
  return { passed, open };
}

class ManualFeed {
  listener = null;
  indoor = null;
  calls = [];
  restarts = 0;
  beforeStart = async () => {};
  status = {
    location: 'precise',
    accelerometer: true,
    gyroscope: true,
    barometer: true,
    accelRangeG: null,
    survivesLock: true,
    locationAsKeepAlive: false,
  };

  constructor(public t) {}

  now = () => this.t;
  probe = async () => this.status;

  async start(listener, { indoor }) {
    this.calls.push('start');
    await this.beforeStart();
    Object.assign(this, { listener, indoor });
    return this.status;
  }

  async setIndoor(indoor) {
    this.indoor = indoor;
    return this.status;
  }

  restartMotion = async () => void this.restarts++;

  async stop() {
    this.calls.push('stop');
    this.listener = null;
  }
}

/** A recorder over the real archive, with a feed that the test drives by hand. */
export function rig({
  values = new Map(),
  t = T0,
  pro = false,
  offsetMin = 60,
  tempo,
  archive: wrap,
} = {}) {
  const feed = new ManualFeed(t);
  const memory = createMemoryStore(values);
  const store = { ...memory };
  for (const write of ['setItem', 'removeItem', 'multiRemove']) {
    store[write] = async (...args) => {
      await self.beforeWrite(write, ...args);
      return memory[write](...args);
    };
  }
  const real = createArchive(store);
  const archive = { ...real, ...wrap?.(real) };
  const alarm = { sounding: false, pulses: 0 };
  const [states, events, turns] = [[], [], []];
  const crew = assemble({
    feed,
    store,
    archive,
    alarm: {
      begin: () => (alarm.sounding = true),
      pulse: () => alarm.pulses++,
      end: () => (alarm.sounding = false),
    },
    tempo: { currentTempo: tempo ?? (async () => null) },
    isPro: () => self.pro,
    utcOffsetMin: () => offsetMin,
  });
  const { recorder, keeper, display } = crew;
  display.on('changed', state => states.push(state));
  recorder.on('turn', turn => turns.push({ ...turn, heardT: feed.t }));
  recorder.on('notice', type => events.push({ type }));
  keeper.on('tried', record => events.push({ type: 'runClosed', record }));
  keeper.on('stored', () => events.push({ type: 'stored' }));

  async function tick(to) {
    feed.t = to;
    feed.listener?.tick(to);
    await settle();
  }

  const self = {
    feed,
    archive,
    values,
    alarm,
    ...crew,
    get state() {
      return display.state;
    },
    states,
    events,
    turns,
    pro,
    beforeWrite: async () => {},
    /** Delivers samples in the order given, with a tick each second. */
    async play(samples) {
      let tickT = feed.t + 1000;
      for (const sample of samples) {
        for (; sample[1] >= tickT; tickT += 1000) await tick(tickT);
        if (sample[1] > feed.t) feed.t = sample[1];
        if (feed.listener && !(feed.indoor && sample[0] === 'fix')) deliver(sample, feed.listener);
      }
      await tick(feed.t);
    },
    /** Simulates acts from now on, at rates that keep tests quick. */
    act: (acts, script = {}) => self.play(samplesOf(acts, { startT: feed.t + 1, ...script })),
    /** Ticks without samples. */
    async wait(seconds, stepS = 1) {
      for (let s = 0; s < seconds; s += stepS) await tick(feed.t + stepS * 1000);
    },
    fillDisk: () => (self.beforeWrite = () => Promise.reject(new Error('disk full'))),
    freeDisk: () => (self.beforeWrite = async () => {}),
    eventTypes: () => events.map(({ type }) => type).filter(type => type !== 'stored'),
    /** Every stored run, oldest first. */
    async stored() {
      await keeper.tried();
      const { runs } = await real.newest(Infinity);
      return Promise.all(runs.reverse().map(run => real.read(run.id)));
    },
    /** Another launch over what has been stored so far. */
    relaunch: (options = {}) => rig({ values: new Map(values), t: feed.t + 5000, pro, ...options }),
  };
  return self;
}

export function samplesOf(acts, { rates, ...script } = {}) {
  return [...simulate({ acts, startT: T0, rates: { accel: 50, gyro: 25, ...rates }, ...script })];
}

/** A launched rig that is recording. */
export async function recording(plan = OUTDOOR, options = {}) {
  const r = rig(options);
  await r.launch();
  await r.recorder.start(plan);
  return r;
}
