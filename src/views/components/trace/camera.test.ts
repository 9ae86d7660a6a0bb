import * as fc from 'fast-check';

import { fit, groundAround, groundAt, moved, spotOf } from './camera';

const BOX = { width: 300, height: 200 };
const HOME = fit(
  [
    { east: 0, north: 0 },
    { east: 3000, north: 1000 },
  ],
  BOX,
  10,
);
const anySpot = fc.tuple(fc.integer({ min: 0, max: 300 }), fc.integer({ min: 0, max: 200 }));

test.each([10, 179.995])('a square on the ground is a square on screen, at longitude %s', lon => {
  // At 60° north a degree of longitude is half as long as one of latitude.
  const places = [
    { lat: 60, lon },
    { lat: 60.01, lon: ((lon + 180.02) % 360) - 180 },
  ];
  const corners = places.map(groundAround(places[0]));
  const camera = fit(corners, BOX, 10);
  const [[left, bottom], [right, top]] = corners.map(corner => spotOf(corner, camera, BOX));
  expect(right - left).toBeCloseTo(180, 0);
  expect(bottom - top).toBeCloseTo(180, 0);
});

test('a pinch keeps the ground under the fingers', () => {
  fc.assert(
    fc.property(anySpot, fc.integer({ min: 1, max: 40 }), (from, factor) => {
      const camera = moved(HOME, { from, factor }, HOME, BOX);
      const [x, y] = spotOf(groundAt(from, HOME, BOX), camera, BOX);
      expect(camera.scale).toBeCloseTo(HOME.scale * factor);
      expect([x - from[0], y - from[1]].map(Math.abs)).toEqual([
        expect.closeTo(0),
        expect.closeTo(0),
      ]);
    }),
  );
});

test('no series of moves leaves what was first shown', () => {
  const move = fc.record({ from: anySpot, to: anySpot, factor: fc.constantFrom(0.1, 1, 3, 1000) });
  fc.assert(
    fc.property(fc.array(move), moves => {
      const camera = moves.reduce((last, how) => moved(last, how, HOME, BOX), HOME);
      const corners = [
        [0, 0],
        [300, 200],
      ];
      const [[left, top], [right, bottom]] = corners.map(corner =>
        spotOf(groundAt(corner, camera, BOX), HOME, BOX),
      );
      expect(Math.min(left, top, 300 - right, 200 - bottom)).toBeGreaterThan(-1e-6);
      expect(200 / camera.scale).toBeGreaterThanOrEqual(30);
    }),
  );
});
