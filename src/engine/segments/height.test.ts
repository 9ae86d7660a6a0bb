import * as fc from 'fast-check';

import { barometer, descent, lift, noise, pressureAt, record, route, stand } from '~test/route';
import { quickOrSoak } from '~test/soaking';

/** Three descents of 300 m, which start 20, 420 and 820 s in. */
const LAP = [stand(20), descent(120), stand(10), lift(250)];
const DAY = route([...LAP, ...LAP, ...LAP], { jitterM: 1.5 });
const noFixes = () => [];

function expectWhole({ figures, kinds }, share = 0.03) {
  expect(kinds).toBe('descent lift descent lift descent lift');
  expect(Math.abs(figures.verticalM - 900)).toBeLessThanOrEqual(share * 900);
}

/** A sound sensor, with its noise, that is off by `offM` metres. */
function sensor(offM = (_s: number) => 0) {
  const random = noise(5);
  const truth = route([...LAP, ...LAP, ...LAP]);
  return (_, s) => pressureAt(truth[s].altM + offM(s)) + 0.02 * random();
}

describe.each([
  ['with', undefined],
  ['without', noFixes],
])('%s fixes', (_, deliver) => {
  test('short spikes add no vertical and no lift', () => {
    const spikes = fc.record({
      everyS: fc.integer({ min: 12, max: 60 }),
      lastsS: fc.integer({ min: 1, max: 5 }),
      sizeM: fc.integer({ min: -200, max: 200 }),
    });
    fc.assert(
      fc.property(spikes, ({ everyS, lastsS, sizeM }) => {
        const pressure = sensor(s => (s > 5 && s % everyS < lastsS ? sizeM : 0));
        expectWhole(record(DAY, { deliver, pressure }), 0.05);
      }),
      { numRuns: quickOrSoak(6, 30) },
    );
  });

  test('a squeeze that fades adds none', () => {
    const pressure = sensor(s => [-40, -22, -10, -4][s % 25] ?? 0);
    expectWhole(record(DAY, { deliver, pressure }), 0.05);
  });

  test.each([4, 12])('a reading every %i s is enough', everyS => {
    const sound = sensor();
    expectWhole(
      record(DAY, { deliver, pressure: (fix, s) => (s % everyS ? null : sound(fix, s)) }),
      0.05,
    );
  });

  test.each([40, -40])('a tunnel that is %i m off in mid-descent changes nothing', offM => {
    expectWhole(record(DAY, { deliver, pressure: sensor(s => (s > 460 && s < 500 ? offM : 0)) }));
  });

  test('a cabin with its own pressure changes nothing', () => {
    expectWhole(record(DAY, { deliver, pressure: sensor(s => (s % 400 > 155 ? -35 : 0)) }));
  });

  test('half a minute in which every sensor is silent loses no height', () => {
    const silent = s => s > 460 && s < 490;
    const sound = sensor();
    expectWhole(
      record(DAY, {
        deliver: deliver ?? ((fix, s) => (silent(s) ? [] : [fix])),
        pressure: (fix, s) => (silent(s) ? null : sound(fix, s)),
      }),
    );
  });
});

describe('the satellites stand in for a barometer', () => {
  const random = noise(9);
  test.each([
    ['stuck', () => 0],
    ['stuck but for its noise', () => 0.02 * random()],
  ])('that is %s', (_, jitter) => {
    for (const [fromS, toS] of [
      [0, 1200],
      [80, 1200],
      [450, 900],
    ]) {
      const pressure = (fix, s) => barometer(s >= fromS && s <= toS ? DAY[fromS] : fix) + jitter();
      const truth = route([...LAP, ...LAP, ...LAP]);
      expectWhole(record(DAY, { pressure: (_fix, s) => pressure(truth[s], s) }), 0.05);
    }
  });

  test('that climbs while the skier descends', () => {
    const pressure = sensor(s => Math.max(0, Math.min(120, 3 * (s - 450))));
    expectWhole(record(DAY, { pressure }), 0.05);
  });
});

test.each([
  ['frozen', fix => ({ ...fix, altM: 2000 })],
  ['jumping', (fix, s) => ({ ...fix, altM: fix.altM + (s % 90 > 60 ? 60 : 0) })],
])('the barometer overrules an altitude that is %s', (_, spoil) => {
  expectWhole(record(DAY, { pressure: sensor(), deliver: (fix, s) => [spoil(fix, s)] }));
});

test.each([-25, 0, 15])('in air %i° from standard, the satellites set the scale', degrees => {
  const laps = [stand(20), lift(500), stand(20), descent(240), stand(20)];
  const [truth, fixes] = [0, 3].map(jitterM => route([...laps, ...laps], { jitterM }));
  // Pressure falls with height in inverse proportion to the temperature, here about 272 K.
  const pressure = (_, s) => pressureAt(2500 + ((truth[s].altM - 2500) * 272) / (272 + degrees));
  const { verticalM } = record(fixes, { pressure }).figures;
  expect(Math.abs(verticalM - 1200)).toBeLessThan(0.025 * 1200);
});

test.each([80, 120, 200, 300])('altitudes that lag leave the scale of %i m laps alone', dropM => {
  const lap = [stand(30), lift(dropM / 2, 2), stand(30), descent(dropM / 2.5)];
  const truth = route(Array(6).fill(lap).flat());
  const lagging = truth.map((fix, s) => ({ ...fix, altM: truth[Math.max(0, s - 2)].altM }));
  const pressure = (_, s) => pressureAt(truth[s].altM);
  const { verticalM } = record(lagging, { pressure }).figures;
  expect(Math.abs(verticalM / (6 * dropM) - 1)).toBeLessThan(0.01);
});
