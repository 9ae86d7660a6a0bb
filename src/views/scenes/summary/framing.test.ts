import { framedPlaces, framedTimes } from './framing';

const run = { startedAt: 0, endedAt: 3000 };
const segment = (kind, startT, endT) => ({ kind, startT, endT });
const DAY = [
  segment('walk', 0, 10),
  segment('lift', 10, 60),
  segment('descent', 60, 110),
  segment('vehicle', 110, 3000),
];

test('the chart ends soon after the skiing, unless a fall comes later or nothing was skied', () => {
  expect(framedTimes({ run, segments: DAY, falls: [] })).toEqual([0, 140]);
  expect(framedTimes({ run, segments: DAY, falls: [{ t: 2900 }] })).toEqual([0, 3000]);
  expect(framedTimes({ run, segments: [segment('vehicle', 0, 3000)], falls: [] })).toEqual([
    0, 3000,
  ]);
});

test('the trace is fitted to descents and lifts, or to everything when nothing was skied', () => {
  const framed = (...phases) =>
    framedPlaces(phases.map(phase => ({ phase }))).map(({ phase }) => phase);
  expect(framed('lift', 'skiing', 'vehicle', 'stopped', 'walk')).toEqual(['lift', 'skiing']);
  expect(framed('walk', 'lift', 'vehicle')).toEqual(['walk', 'lift', 'vehicle']);
});
