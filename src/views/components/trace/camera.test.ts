import { fitPlaces } from './projection';

test.each([10, 179.995])('a square on the ground is a square on screen, at longitude %s', lon => {
  // At 60° north a degree of longitude is half as long as one of latitude.
  const corners = [
    { lat: 60, lon },
    { lat: 60.01, lon: ((lon + 180.02) % 360) - 180 },
  ];
  const [[left, bottom], [right, top]] = corners.map(fitPlaces(corners, 300, 200, 10));
  expect(right - left).toBeCloseTo(180, 0);
  expect(bottom - top).toBeCloseTo(180, 0);
});
