import { createFormat } from './format';

const plain = text => text.replace(/\s/g, ' ');

test('units follow the setting and digits the language', () => {
  const figures = format =>
    [format.speed(10), format.distance(640), format.distance(12345), format.height(1200)].map(
      plain,
    );
  expect(figures(createFormat('de', 'metric'))).toEqual(['36 km/h', '640 m', '12,3 km', '1.200 m']);
  expect(figures(createFormat('en', 'imperial'))).toEqual([
    '22 mph',
    '2,100 ft',
    '7.7 mi',
    '3,937 ft',
  ]);
});

test.each([null, NaN, Infinity])('%s reads as unknown', value => {
  const { number, speed, speedFigure, height, drop, distance, radius, signed } = createFormat(
    'fr',
    'metric',
  );
  for (const show of [number, speed, speedFigure, height, drop, distance, radius, signed])
    expect(show(value)).toBe('—');
});

test('times are the run’s own wall clock, wherever the phone is now', () => {
  const format = createFormat('it', 'metric');
  expect(format.clock(Date.parse('2027-02-13T23:30Z'), 540)).toMatch(/^0?8:30$/);
  expect([59.9, 61, 3600].map(format.duration)).toEqual(['0:59', '1:01', '1:00:00']);
  expect([3, 0, -4].map(format.signed)).toEqual(['+3', '0', '−4']);
});

test('a scale bar is the longest round length that fits, in the user’s units', () => {
  const lengths = (units, ...all) =>
    all.map(m => createFormat('en', units).roundLength(m).text.replace('\u00a0', ' '));
  expect(lengths('metric', 14, 99, 430, 1000, 7000)).toEqual([
    '10 m',
    '50 m',
    '200 m',
    '1 km',
    '5 km',
  ]);
  expect(lengths('imperial', 100, 1600, 4000)).toEqual(['200 ft', '5,000 ft', '2 mi']);
  expect(createFormat('en', 'imperial').roundLength(100).m).toBeCloseTo(60.96);
});
