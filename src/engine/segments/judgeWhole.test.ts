import * as fc from 'fast-check';

import { wholeCourse } from '~/engine/run/wholeCourse';
import { pointsFromFixes } from '~/engine/track/fromFixes';
import { descent, flat, lift, route, stand, T0 } from '~test/route';
import { Segmenter } from './segmenter';

const ACTS = [
  [descent(15), stand(12), descent(8, 5), stand(8)],
  [stand(10), lift(60), stand(8), lift(30)],
  [flat(20, 1.3), stand(10)],
  [flat(15, 4, 90), stand(25)],
];

test('a track of thousands of pieces is divided in batches as it would be at once', () => {
  const days = fc.array(fc.constantFrom(...ACTS), { minLength: 600, maxLength: 700 });
  fc.assert(
    fc.property(fc.noShrink(fc.noBias(days)), acts => {
      const points = pointsFromFixes(route(acts.flat()));
      const options = { startT: T0, indoor: false, points, turns: [], carriedAt: () => null };
      const atOnce = new Segmenter(options);
      atOnce.read(Infinity, true);
      atOnce.finish(points.at(-1).t);
      expect(wholeCourse(T0, points, []).segmenter.parts).toEqual(atOnce.parts);
    }),
    { numRuns: 5 },
  );
});
