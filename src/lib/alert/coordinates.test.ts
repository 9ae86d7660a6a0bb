import * as fc from 'fast-check';
import { decimalDegrees, degreesMinutes } from './coordinates';

test.each([
  [47.269212, 11.404102, ['47.26921° N', '11.40410° E'], ['47° 16.153′ N', '11° 24.246′ E']],
  [-33.35, -70.05, ['33.35000° S', '70.05000° W'], ['33° 21.000′ S', '70° 03.000′ W']],
  [46.9999999, -0.5, ['47.00000° N', '0.50000° W'], ['47° 00.000′ N', '0° 30.000′ W']],
])('writes %d, %d both ways', (lat, lon, decimal, minutes) => {
  expect(decimalDegrees({ lat, lon })).toEqual(decimal);
  expect(degreesMinutes({ lat, lon })).toEqual(minutes);
});

test('degrees and minutes read back to within a metre', () => {
  fc.assert(
    fc.property(fc.double({ min: -180, max: 180, noNaN: true }), lon => {
      const [, text] = degreesMinutes({ lat: 0, lon });
      const [, degrees, minutes, side] = /^(\d+)° ([0-5]\d\.\d{3})′ ([EW])$/.exec(text);
      const read = (Number(degrees) + Number(minutes) / 60) * (side === 'W' ? -1 : 1);
      expect(Math.abs(read - lon) * 111_000).toBeLessThan(1);
    }),
  );
});
