import * as fc from 'fast-check';
import { FallTrace, LYING, START_T, tilted, UPRIGHT } from '~test/fallTrace';
import { noise } from '~test/route';

const moving = (hz?: number) => new FallTrace(hz).move(6);

describe('a peak above 4 g and then 2 s of stillness', () => {
  test('alerts with the time and size of the peak, after 2 s and no sooner', () => {
    const trace = moving().hit(5).still(1.99);
    expect(trace.falls).toEqual([]);
    expect(trace.still(0.01).falls).toEqual([{ t: START_T + 6010, peakG: 5 }]);
  });

  test('alerts at any rate, in any postures, whenever after Start, if it settles in 0.5 s', () => {
    const direction = fc
      .tuple(fc.integer({ min: 0, max: 180 }), fc.integer({ min: 0, max: 359 }))
      .map(degrees => degrees.map(deg => (deg * Math.PI) / 180))
      .map(([a, b]) => [Math.sin(a) * Math.cos(b), Math.sin(a) * Math.sin(b), Math.cos(a)]);
    const cases = fc.record({
      hz: fc.constantFrom(10, 25, 50, 100, 119, 200),
      before: direction,
      after: direction,
      leadMs: fc.integer({ min: 0, max: 3000 }),
      settleMs: fc.integer({ min: 0, max: 480 }),
      g: fc.double({ min: 4.01, max: 30, noNaN: true }),
    });
    fc.assert(
      fc.property(cases, ({ hz, before, after, leadMs, settleMs, g }) => {
        const trace = new FallTrace(hz).still(leadMs / 1000, before).hit(g);
        trace.move(Math.floor((settleMs * hz) / 1000) / hz).still(2.1, after);
        expect(trace.falls).toHaveLength(1);
      }),
      { numRuns: 300 },
    );
  });

  test('allows breathing, shivering and a badly calibrated sensor', () => {
    const breathing = s => [0.9 + 0.05 * Math.sin(2 * s), 0.1 * Math.sin(2 * Math.PI * 10 * s), 0];
    expect(moving().hit(5).play(2.5, breathing).falls).toHaveLength(1);
  });

  test.each([4.5, 3.3])('counts the half second from a later bounce of %d g', bounceG => {
    const { falls } = moving().hit(7).move(1).hit(bounceG).move(0.3).still(2.1);
    expect(falls).toEqual([{ t: START_T + 6010, peakG: 7 }]);
  });

  test('alerts although the motion looks like stowing the phone', () => {
    expect(new FallTrace().still(2, [0, 0, 1]).hit(4.5).still(2.1, [0, 1, 0]).falls).toHaveLength(
      1,
    );
  });

  test.each([
    ['the peak is 3.9 g', () => moving().hit(3.9).still(20)],
    ['the stillness starts after 0.6 s', () => moving().hit(5).move(0.6).still(20)],
    ['the stillness lasts 1.7 s', () => moving().hit(5).still(1.7).move(20)],
    ['the steady reading is weightlessness', () => moving().hit(5).weigh(3, 0).move(20)],
  ])('in the same posture, is no fall when %s', (_, play) => {
    expect(play().falls).toEqual([]);
  });
});

describe('stillness up to 10 s after an impact', () => {
  test.each([2.6, 3.2, 6])('of %d g alerts in another posture', g => {
    expect(moving().land(g).move(10, LYING).still(5).falls).toMatchObject([
      { peakG: expect.closeTo(g) },
    ]);
  });

  test('alerts in the same posture after a tumble that only the accelerometer saw', () => {
    const trace = moving().hit(5);
    expect(trace.play(3, s => tilted(360 * s)).still(2.1).falls).toHaveLength(1);
  });

  test.each([
    ['alerts after a tumble', [0, 6, 0], 1],
    ['does not alert after a spin on skis', [6, 0, 0], 0],
  ])('%s that only the gyroscope saw', (_, spin, count) => {
    const trace = moving().hit(5);
    trace.spin = spin;
    trace.move(2).spin = [0, 0, 0];
    expect(trace.still(5).falls).toHaveLength(count);
  });

  test('needs a clearer change of posture and a longer stillness after a softer impact', () => {
    const falls = (g, deg, stillS) =>
      moving().land(g).move(0.7, tilted(deg)).still(stillS).move(5).falls.length;
    expect([falls(4.5, 35, 2.2), falls(4.5, 25, 9)]).toEqual([1, 0]);
    expect([falls(3.5, 55, 4.2), falls(3.5, 55, 3), falls(3.5, 45, 9)]).toEqual([1, 0, 0]);
  });

  test('alerts for a softer impact only when it stopped a body', () => {
    const falls = (g, mps) => new FallTrace().still(6).land(g, mps).still(5, LYING).falls.length;
    expect([falls(1.9, 1.3), falls(1.9, 0.7), falls(1.7, 2)]).toEqual([1, 0, 0]);
    expect(new FallTrace().still(6).hit(3.5).still(5, LYING).falls).toEqual([]);
  });
});

describe.each([2.6, 6])('stillness long after an impact of %d g', g => {
  const random = noise();
  const slide = (trace, seconds) =>
    trace.still(0, LYING).play(seconds, () => LYING.map(v => v + 0.2 * random()));

  test('alerts after a slide of up to a minute', () => {
    for (const seconds of [11, 30, 59]) {
      expect(slide(moving().land(g), seconds).still(4.2).falls).toMatchObject([
        { peakG: expect.closeTo(g) },
      ]);
    }
    expect(slide(moving().land(g), 62).still(9).falls).toEqual([]);
  });

  test('does not after a pause, steps or a time upright', () => {
    const paused = slide(moving().land(g).move(9, LYING, { g: 0.13, hz: 0.7 }), 20);
    const walked = moving().land(g).move(30, LYING, { hz: 2 });
    const righted = slide(slide(moving().land(g), 5).move(6, UPRIGHT), 20);
    for (const trace of [paused, walked, righted]) expect(trace.still(9).falls).toEqual([]);
  });
});

describe('no alert', () => {
  test('for a smooth glide after a hard landing', () => {
    const glide = { g: 0.13, hz: 2 };
    expect(moving().hit(6).move(15, UPRIGHT, glide).falls).toEqual([]);
  });

  test('for a skier who stops after a hard landing, stands, and then sits down', () => {
    expect(moving().hit(6).move(3).still(2).move(1, LYING).still(9).falls).toEqual([]);
  });

  test('for a bump, and lying down well after it', () => {
    expect(moving().land(3.5).move(5).move(1, LYING).still(9).falls).toEqual([]);
  });
});

describe('with the posture that is usual on skis', () => {
  const random = noise();
  const shaken = (trace, seconds, up) =>
    trace.still(0, up).play(seconds, () => up.map(v => v + 0.2 * random()));
  const skiing = () => shaken(new FallTrace(), 120, UPRIGHT);
  const TUCKED = tilted(70);

  test.each([
    [12, 6],
    [12, 25],
    [30, 25],
    [45, 50],
  ])('a tuck of %i s, a compression, and a halt %i s after rising is no fall', (tuckS, runOutS) => {
    const tucked = shaken(skiing(), tuckS, TUCKED).land(2.6);
    expect(shaken(tucked, runOutS, UPRIGHT).still(9).falls).toEqual([]);
  });

  test('getting up from the snow with a jolt, gliding on and kneeling down is no fall', () => {
    const gliding = shaken(skiing().still(20, LYING).land(2.6), 25, UPRIGHT);
    expect(gliding.move(1, tilted(-60)).still(9).falls).toEqual([]);
  });

  test('a slide out of a tuck is a fall', () => {
    const tucked = shaken(skiing(), 30, TUCKED).land(2.6);
    expect(shaken(tucked, 25, tilted(-90)).still(9).falls).toHaveLength(1);
  });

  test('a faint is a fall although the phone has lain that way before, in a hand or a tuck', () => {
    const standing = shaken(skiing(), 40, LYING).still(20, UPRIGHT);
    expect(standing.land(3, 3).still(9, LYING).falls).toHaveLength(1);
  });
});
