import * as fc from 'fast-check';

import { ACCEL, BARO, BatchReader } from './sampleBatch';

function setUp() {
  const times = { accel: [], gyro: [], baro: [] };
  const sink = {
    accel: t => times.accel.push(t),
    gyro: t => times.gyro.push(t),
    baro: t => times.baro.push(t),
  };
  const reader = new BatchReader(1);
  return { times, read: (rows, now) => reader.read(rows, now, sink) };
}

const accelAt = (...times) => times.flatMap(ms => [ACCEL, ms, 0, 0, 1]);

test('a sample that is repeated or overtaken is dropped', () => {
  const { times, read } = setUp();
  read(accelAt(10, 30, 20, 30, 40), 5040);
  expect(times.accel).toEqual([5010, 5030, 5040]);
});

test('a backlog after a stall keeps its own times', () => {
  const { times, read } = setUp();
  read(accelAt(0), 5000);
  for (let second = 1; second <= 4; second++) read(accelAt(second * 1000), 9000 + second);
  read(accelAt(5000), 10_000);
  expect(times.accel).toEqual([5000, 6000, 7000, 8000, 9000, 10_000]);
});

test('a barometer that counts from another moment does not move the other sensors', () => {
  const { times, read } = setUp();
  read([...accelAt(100), BARO, 8e11, 800, 0, 0], 5000);
  expect(times).toMatchObject({ accel: [5000], baro: [5000] });
});

test('whatever the stamps, times rise, stay in the past, and recover', () => {
  const row = fc.tuple(fc.integer({ min: 0, max: 2 }), fc.double());
  fc.assert(
    fc.property(fc.array(fc.array(row)), batches => {
      const { times, read } = setUp();
      let now = 1e12;
      const rowsOf = batch => batch.flatMap(([stream, ms]) => [stream, ms, 0, 0, 1]);
      for (const batch of batches) read(rowsOf(batch), (now += 100));
      for (let ms = 0; ms < 2000; ms += 100) read(accelAt(ms), (now += 100));
      for (const stream of Object.values(times)) {
        expect(stream.every((t, i) => t <= now && t > (stream[i - 1] ?? -Infinity))).toBe(true);
      }
      expect(now - times.accel.at(-1)).toBeLessThan(1000);
    }),
  );
});
