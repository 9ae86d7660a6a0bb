import * as fc from 'fast-check';
import { FallTrace, LYING, START_T, UPRIGHT } from '~test/fallTrace';

const moving = () => new FallTrace().move(6);

describe('a gap in the samples', () => {
  test('is not stillness', () => {
    expect(moving().hit(5).gap(3).still(5).falls).toEqual([]);
    expect(moving().hit(5).still(1).gap(0.6).still(1).move(5).falls).toEqual([]);
    expect(moving().hit(5).still(0.5, LYING).gap(60).falls).toEqual([]);
  });

  test('does not hide a fall whose stillness is seen after it', () => {
    const trace = moving().hit(5).gap(3).still(1.5, LYING);
    expect(trace.falls).toEqual([]);
    expect(trace.still(1).falls).toHaveLength(1);
  });

  test('is not made by a few dropped samples', () => {
    expect(moving().hit(5).still(1).gap(0.2).still(1).falls).toHaveLength(1);
  });
});

describe("the alarm's vibration", () => {
  test('is not movement, though the same shaking from elsewhere is', () => {
    expect(moving().hit(5).buzz(1).still(0.5).buzz(1).falls).toHaveLength(1);
    expect(moving().hit(5).move(2.5, UPRIGHT, { g: 0.6, hz: 173 }).falls).toEqual([]);
  });

  test('adds nothing to a knock', () => {
    const trace = moving();
    trace.detector.ignoreVibration(trace.t, trace.t + 1000);
    expect(trace.land(2.6).still(9, LYING).falls).toEqual([]);
    expect(moving().land(2.6).still(9, LYING).falls).toHaveLength(1);
  });

  test('does not hide a hard impact', () => {
    const trace = new FallTrace(200).move(3).hit(2).still(3);
    trace.detector.ignoreVibration(trace.t, trace.t + 9000);
    expect(trace.still(1).hit(4.1).still(2.1).falls).toHaveLength(1);
  });
});

describe('one fall gives one alert', () => {
  test('however it bounces, and however long the skier lies, stirs and is buzzed', () => {
    const trace = moving().hit(6).move(0.4, LYING).hit(5).move(0.3).still(3);
    for (let i = 0; i < 20; i++) trace.buzz(1).still(4).move(1).still(4);
    expect(trace.falls).toHaveLength(1);
  });

  test('and a later fall gives another', () => {
    const trace = moving().hit(6).still(3, LYING).move(12, UPRIGHT).land(3.5).still(5, LYING);
    expect(
      trace
        .hit(5)
        .still(3)
        .falls.map(fall => +fall.peakG.toFixed(1)),
    ).toEqual([6, 3.5, 5]);
  });
});

describe('broken samples', () => {
  test('in the middle of a fall do not hide it', () => {
    const trace = moving().hit(5).still(1);
    for (const bad of [NaN, Infinity, -Infinity, 1e300]) {
      trace.input.accel(trace.t, bad, 0, 0);
      trace.input.gyro(trace.t, 0, bad, 0);
    }
    for (const t of [NaN, Infinity, -Infinity, 0]) trace.input.accel(t, 0, 0, 9);
    expect(trace.still(1.1).falls).toEqual([{ t: START_T + 6010, peakG: 5 }]);
  });

  test('of any kind give sane falls, and leave the detector working', () => {
    const value = fc.oneof(fc.double(), fc.double({ min: -8, max: 8 }));
    const time = fc.oneof(fc.double(), fc.integer({ min: START_T, max: START_T + 9000 }));
    const sample = fc.tuple(fc.constantFrom('accel', 'gyro'), time, value, value, value);
    fc.assert(
      fc.property(fc.array(sample, { maxLength: 200, size: 'max' }), samples => {
        const trace = moving();
        for (const [kind, ...values] of samples) trace.input[kind](...values);
        const { falls } = trace.move(8).hit(50).still(3, LYING);
        expect(falls.at(-1).peakG).toBe(50);
        expect(falls.every(f => Number.isFinite(f.t + f.peakG))).toBe(true);
      }),
    );
  });
});

describe('the watch', () => {
  const watch = (trace, rangeG = null) => trace.detector.watch(trace.t, rangeG);

  test('starts, and is on within a second', () => {
    const trace = new FallTrace();
    expect(watch(trace)).toBe('starting');
    expect(watch(trace.still(1))).toBe('on');
  });

  test.each([
    [1, 'tooSlow'],
    [5, 'tooSlow'],
    [10, 'tooSlow'],
    [20, 'tooSlow'],
    [25, 'on'],
    [200, 'on'],
  ])('at %d Hz is %s', (hz, state) => {
    expect(watch(new FallTrace(hz).still(10))).toBe(state);
  });

  test.each([
    [2, 'rangeTooSmall'],
    [39.2 / 9.80665, 'on'],
    [16, 'on'],
  ])('with a range of %d g is %s', (rangeG, state) => {
    expect(watch(moving(), rangeG)).toBe(state);
  });

  test('tells of a sensor that never starts, or stops, and of its return', () => {
    const silent = new FallTrace();
    expect([watch(silent), watch(silent.gap(4))]).toEqual(['starting', 'noSensor']);
    const trace = moving();
    expect(watch(trace.gap(1))).toBe('on');
    expect(watch(trace.gap(3))).toBe('noSensor');
    expect(watch(trace.still(0.3))).toBe('on');
  });
});
