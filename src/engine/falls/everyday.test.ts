import { FallTrace, LYING, UPRIGHT } from '~test/fallTrace';
import { lie, lift, recording, rig, samplesOf, ski, stand, T0, walk } from '~test/recorderRig';

const FLAT = [0, 0, 1];
const READ = [0, 0.6, 0.8];

describe('a phone that ends flat', () => {
  const unasked = () => Object.assign(new FallTrace(), { unasked: true }).move(6);

  test('after a hard click alerts only in a watch that was asked for', () => {
    expect(new FallTrace().move(6).hit(4.2).still(20, FLAT).falls).toHaveLength(1);
    expect(unasked().hit(4.2).still(20, FLAT).falls).toEqual([]);
    expect(unasked().hit(12).still(20, [0, 0, -1]).falls).toEqual([]);
  });

  test('and is soon picked up and held raises no alert', () => {
    expect(unasked().hit(5).still(3, FLAT).move(1).still(9, READ).falls).toEqual([]);
  });

  test.each([
    ['a body landed with it', () => unasked().land(4.2, 2.2).still(3, FLAT)],
    ['it is not level', () => unasked().hit(4.2).still(3, [0, 0.26, 0.97])],
    ['a body stirs it', () => unasked().hit(4.2).move(3, FLAT, { g: 0.04, hz: 1 })],
  ])('alerts in any watch when %s', (_, play) => {
    expect(play().falls).toHaveLength(1);
  });
});

describe('stowing the phone', () => {
  test.each([
    ['flat', 'head up', FLAT, [0, 1, 0]],
    ['tipped', 'head down', READ, [0, -1, 0]],
  ])('from %s to %s raises no alert', (_, __, held, pocketed) => {
    const trace = new FallTrace().still(3, held).weigh(0.1, 3.7).move(2, pocketed).hit(3.2);
    expect(trace.move(0.7).still(10).falls).toEqual([]);
  });

  test('is a fall when the phone came down with its owner', () => {
    const trace = new FallTrace().still(3, READ).weigh(0.3, 0.4).weigh(0.1, 3.7);
    expect(trace.still(5, [0, -1, 0]).falls).toHaveLength(1);
  });
});

describe('going back to an earlier posture', () => {
  const rise = trace => trace.land(2.5).move(1, UPRIGHT).still(10).falls;

  test('is no fall within seconds, as from a seat', () => {
    const seated = seconds => new FallTrace().still(3).move(1).still(seconds, LYING);
    expect(rise(seated(6))).toEqual([]);
    expect(rise(seated(15))).toHaveLength(1);
  });

  test('is no second fall within a minute of one', () => {
    const fallen = seconds => new FallTrace().move(6).hit(5).still(seconds, LYING);
    expect(rise(fallen(40))).toHaveLength(1);
    expect(rise(fallen(70))).toHaveLength(2);
  });
});

describe('a soft landing', () => {
  const sit = seconds => ({ kind: 'sit', seconds, peakG: 2.7, landingMps: 1.7 });
  const slump = [{ kind: 'fall', peakG: 2.7, landingMps: 1.7 }, lie(14)];

  async function alerts(r, acts, script = {}) {
    let count = 0;
    r.recorder.on('fall', () => count++);
    await r.act(acts, script);
    return count;
  }

  test.each([
    ['after a walk and a long wait', [walk(30), stand(90), sit(14)]],
    ['after a few steps', [walk(10), stand(3), sit(14)]],
    ['on a chair that was skied up to', [ski(8), stand(8), sit(1), lift(30, 30)]],
  ])('is a seat %s', async (_, acts) => {
    expect(await alerts(await recording(), acts)).toBe(0);
  });

  test.each([
    ['in a halt on the slope', [ski(8), stand(20), ...slump]],
    ['in the first turn after a walk', [walk(30), stand(5), ski(1), ...slump]],
    ['straight out of a walk', [walk(30), ...slump]],
    ['when nothing is known', [stand(10), ...slump]],
  ])('is a fall %s', async (_, acts) => {
    expect(await alerts(await recording(), acts)).toBe(1);
  });

  test('is a fall in a halt on the slope even when the phone ends flat', async () => {
    const phone = { yawDeg: 0, pitchDeg: 0, rollDeg: -90 };
    expect(await alerts(await recording(), [ski(8), stand(20), ...slump], { phone })).toBe(1);
  });

  test('at 15 g is a fall when the phone ends flat, in a watch that began by itself', async () => {
    const r = await recording();
    r.recorder.spareBattery();
    const phone = { yawDeg: 0, pitchDeg: 0, rollDeg: -90 };
    const crash = [ski(4), { kind: 'fall', peakG: 15, landingMps: 1.5 }, lie(14)];
    expect(await alerts(r, crash, { phone })).toBe(1);
  });

  test('is a fall once a receiver that showed travel has come to rest', async () => {
    const travel = [stand(10), { kind: 'straight', seconds: 8, speedMs: 5 }, stand(6)];
    const samples = [
      ...samplesOf([stand(10), ...slump], { rates: { fix: 0 } }),
      ...samplesOf(travel, { rates: { accel: 0, gyro: 0, baro: 0 } }),
    ].sort((a, b) => a[1] - b[1]);
    const r = await recording();
    const alertTs = [];
    r.recorder.on('fall', () => alertTs.push(r.feed.t));
    await r.play(samples);
    expect(alertTs).toHaveLength(1);
    expect(alertTs[0]).toBeGreaterThan(T0 + 18_000);
  });

  test('is a chair by the barometer alone', async () => {
    const acts = [ski(8), stand(8), sit(1), lift(30, 30)];
    expect(await alerts(await recording(), acts, { rates: { fix: 0 } })).toBe(0);
    const fallen = [ski(8), stand(8), ...slump];
    expect(await alerts(await recording(), fallen, { rates: { fix: 0 } })).toBe(1);
  });

  test('is a chair that was skied up to in a plain watch too, and a fall if it stays', async () => {
    const r = rig();
    await r.launch();
    await r.recorder.watch();
    expect(await alerts(r, [ski(8), stand(8), sit(1), lift(30, 30)])).toBe(0);
    expect(await alerts(r, [ski(8), stand(8), ...slump])).toBe(1);
  });

  test('is a seat after a walk in a plain watch too, where a full fall alerts', async () => {
    const r = rig();
    await r.launch();
    await r.recorder.watch();
    expect(await alerts(r, [walk(30), stand(10), sit(14)])).toBe(0);
    expect(await alerts(r, [walk(30), stand(10), { kind: 'fall', peakG: 2.7 }, lie(6)])).toBe(1);
  });
});
