import { assemble } from '~/lib/assemble';
import { fixedTempo } from '~/lib/rhythm/tempoSources';
import { createArchive } from '~/lib/storage/archive';
import { createMemoryStore } from '~/lib/storage/memoryStore';
import { SCENARIOS } from '~/sim/scenarios';
import { deviceOffsetMin, SECOND_MS } from '~/util/time';
import { pickedFile } from '~test/transferRig';
import { replay } from './replay';
import { createSimulator } from './simulatorControl';

const PRESENT = Date.UTC(2027, 1, 2, 10);
const PAST = Date.UTC(2024, 0, 15, 9);
const OUTDOORS = { facility: null, sessionId: null };
const HALL = { code: 'HALL-80', name: null, dropM: 80, country: null };

const wait = seconds => jest.advanceTimersByTimeAsync(seconds * SECOND_MS);
const asTrace = samples => samples.map(sample => JSON.stringify(sample)).join('\n');
const withoutIds = records => JSON.parse(JSON.stringify(records).replace(/"id":"[^"]+",/g, ''));

/** The browser's wiring, with a picker that gives `text`. */
function browser(text = '', bpm = null) {
  const { simulator, feed } = createSimulator(async () => pickedFile('day.trace.jsonl', text));
  const store = createMemoryStore();
  const archive = createArchive(store);
  const { recorder, alerts, display } = assemble({
    store,
    feed,
    archive,
    alarm: { begin() {}, pulse() {}, end() {} },
    tempo: fixedTempo(bpm),
    isPro: () => true,
    utcOffsetMin: deviceOffsetMin,
  });
  const live = {};
  display.on('changed', state => {
    Object.assign(live, state);
    simulator.holdRealTime(state.alert !== null);
  });
  return { simulator, feed, archive, recorder, alerts, live, shown: simulator.store.getState };
}

beforeEach(() => jest.useFakeTimers({ now: PRESENT, doNotFake: ['nextTick', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

describe('a scenario', () => {
  test('starts at the present and follows wall time at its rate', async () => {
    const { simulator, feed, recorder, live } = browser();
    simulator.choose('steadySpeed');
    await recorder.start(OUTDOORS);
    await wait(5);
    expect(feed.now()).toBe(PRESENT + 5 * SECOND_MS);
    simulator.setRate(20);
    await wait(3);
    expect(live.elapsedS).toBe(65);
    expect(live.speedMs).toBeCloseTo(10, 1);
  });

  test('never starts before the last one stopped', async () => {
    const { simulator, recorder } = browser();
    simulator.setRate(100);
    await recorder.start(OUTDOORS);
    await wait(1);
    const [first] = await recorder.stop();
    await recorder.start(OUTDOORS);
    await wait(1);
    const [second] = await recorder.stop();
    expect(second.run.startedAt).toBeGreaterThanOrEqual(first.run.endedAt);
    expect(second.run.turnCount).toBe(30);
  });

  test('leaves the skier standing and watched, until auto-stop', async () => {
    const { simulator, archive, recorder, live } = browser();
    simulator.setRate(100);
    await recorder.start(OUTDOORS);
    await wait(2);
    expect(live).toMatchObject({ fallWatch: 'on', speedMs: 0, totals: { turnCount: 30 } });
    await wait(6);
    expect(live).toMatchObject({ status: 'waiting', fallWatch: 'on' });
    const [replayed] = await replay(SCENARIOS.carver(PRESENT));
    const [run] = (await archive.newest(9)).runs;
    expect(run.distanceM / replayed.run.distanceM).toBeCloseTo(1, 1);
    expect(run.score).toBe(replayed.run.score);
  });

  test('is of laps indoors, until one is chosen', async () => {
    const { simulator, recorder, shown } = browser();
    await recorder.start({ facility: HALL, sessionId: null });
    expect(shown().scenario).toBe('indoorLaps');
    await recorder.stop();
    simulator.choose('indoorDescent');
    await recorder.start({ facility: HALL, sessionId: null });
    expect(shown().scenario).toBe('indoorDescent');
  });

  test('chosen while watching is what the next Start records', async () => {
    const { simulator, recorder, live } = browser();
    await recorder.watch();
    await wait(1);
    simulator.choose('eightTurns');
    await recorder.start(OUTDOORS);
    await wait(30);
    expect(live.totals.turnCount).toBe(8);
  });

  test('has no fixes while location is denied', async () => {
    const { simulator, recorder, live } = browser();
    simulator.setLocationDenied(true);
    await recorder.start(OUTDOORS);
    await wait(15);
    expect(live).toMatchObject({ feed: { location: 'denied' }, speedMs: null });
    simulator.setLocationDenied(false);
    await wait(10);
    expect(live.feed.location).toBe('precise');
    expect(live.speedMs).toBeGreaterThan(5);
  });
});

describe('a loaded trace', () => {
  const carver = [...SCENARIOS.carver(PAST)].filter(([, t]) => t < PAST + 50_130);
  const fallen = [...SCENARIOS.fall(PAST)].filter(([, t]) => t < PAST + 25_000);

  test.each([
    ['just after its end', carver, 1, 51],
    ['two minutes late', carver, 100, 1.7],
    ['after its alert has run out', fallen, 100, 60],
  ])('gives the run of the command line when stopped %s', async (_, samples, rate, seconds) => {
    const { simulator, recorder, shown } = browser(asTrace(samples), 104);
    await simulator.loadFile();
    simulator.setRate(rate);
    await recorder.start(OUTDOORS);
    await wait(seconds);
    expect(shown()).toMatchObject({ scenario: 'file', fileName: 'day.trace.jsonl' });
    const records = await recorder.stop();
    expect(records[0].run.startedAt).toBe(PAST);
    expect(withoutIds(records)).toEqual(withoutIds(await replay(samples, { bpm: 104 })));
  });

  test('leaves the clock at the present, and sets the status by its streams', async () => {
    const { simulator, feed, recorder, live } = browser(asTrace([['baro', PAST, 900]]));
    await simulator.loadFile();
    await recorder.start(OUTDOORS);
    expect(live.feed).toMatchObject({ location: 'off', gyroscope: false });
    await recorder.stop();
    expect(feed.now()).toBe(PRESENT);
  });

  test('that cannot be read changes nothing', async () => {
    const { simulator, shown } = browser('<gpx/>');
    await expect(simulator.loadFile()).rejects.toThrow('Unreadable trace: line 1');
    expect(shown().scenario).toBe('carver');
  });
});

describe('an injected fall', () => {
  test('counts down in real time, and the skier goes on once it is answered', async () => {
    const { simulator, archive, recorder, alerts, live } = browser();
    await recorder.start(OUTDOORS);
    await wait(1);
    simulator.setRate(1000);
    simulator.injectFall();
    await wait(28);
    expect(live).toMatchObject({ alert: { stage: 'countdown' }, totals: { turnCount: 0 } });
    await wait(30);
    expect(live).toMatchObject({ alert: { stage: 'unanswered' }, totals: { turnCount: 0 } });
    alerts.answer('ok');
    await wait(0.2);
    const [{ run }] = await recorder.stop();
    expect((await archive.read(run.id)).falls).toMatchObject([{ outcome: 'ok' }]);
    expect(run.turnCount).toBe(30);
  });

  test('alerts after a trace without motion sensors has ended, at its last position', async () => {
    const { simulator, recorder, live } = browser(
      asTrace([['fix', PAST, 45.5, 6.5, null, 0, 5, null]]),
    );
    await simulator.loadFile();
    await recorder.start(OUTDOORS);
    await wait(20);
    simulator.injectFall();
    await wait(8);
    expect(live.alert.position).toMatchObject({ lat: 45.5, lon: 6.5, altM: null });
  });

  test('alerts while only watching, and again after an answer', async () => {
    const { simulator, recorder, alerts, live } = browser();
    await recorder.watch();
    for (let i = 0; i < 2; i++) {
      await wait(12);
      simulator.injectFall();
      await wait(8);
      expect(live.alert.stage).toBe('countdown');
      alerts.answer('ok');
    }
  });

  test('is not needed to keep the skier still during a test of the alert', async () => {
    const { alerts, live } = browser();
    await alerts.test();
    await wait(45);
    expect(live.alert.stage).toBe('unanswered');
  });
});
