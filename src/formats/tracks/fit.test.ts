import * as fc from 'fast-check';
import FitParser, { FitEncoder } from 'fit-file-parser';

import { dayIn, daysIn, reasonOf } from '~test/readFiles';
import { FIT, fitOf, fitTime, later, MORNING_T, semicircles, skiedFixes } from '~test/trackFiles';

const FIXES = skiedFixes(600);
const FILE = fitOf(FIXES);

function fileOf(messages) {
  const header = Buffer.from([12, 0x20, 0, 0, 0, 0, 0, 0, ...Buffer.from('.FIT')]);
  header.writeUInt32LE(messages.length, 4);
  const file = Buffer.from([...header, ...messages, 0, 0]);
  file.writeUInt16LE(FitEncoder.calculateCRC(file.subarray(0, -2)), file.length - 2);
  return file;
}

function int32(value, bigEndian) {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32LE(value >>> 0);
  return [...(bigEndian ? bytes.reverse() : bytes)];
}

test('it makes no difference that a file is read in pieces', async () => {
  // Records with a time of their own or a compressed one, and events, which are passed over.
  const kinds = fc.constantFrom('record', 'compressed', 'compressed', 'event', 'redefined');
  const messages = fc.array(fc.tuple(kinds, fc.integer({ min: 1, max: 31 })), {
    minLength: 900,
    maxLength: 1500,
  });
  await fc.assert(
    fc.asyncProperty(fc.noBias(messages), async series => {
      const [time, place] = [
        [253, 4, 0x86],
        [0, 4, 0x85, 1, 4, 0x85],
      ];
      let [seconds, bigEndian] = [fitTime(MORNING_T), false];
      const bytes = [0x40 | 15, 0, 0, 20, 0, 3, ...time, ...place, 0x42, 0, 0, 21, 0, 1, ...time];
      // The compressed ones have a developer's field too.
      const define = () =>
        bytes.push(
          0x61,
          0,
          +bigEndian,
          ...(bigEndian ? [0, 20] : [20, 0]),
          2,
          ...place,
          1,
          0,
          2,
          0,
        );
      define();
      bytes.push(2, ...int32(seconds));
      for (const [i, [kind, step]] of series.entries()) {
        const at = order => [47 + i / 1e5, 11].flatMap(deg => int32(semicircles(deg), order));
        if (kind === 'redefined') define((bigEndian = !bigEndian));
        else if (kind === 'event') bytes.push(2, ...int32((seconds += 3 * step)));
        else if (kind === 'record') bytes.push(15, ...int32((seconds += step)), ...at(false));
        else bytes.push(0xa0 | ((seconds += step) & 31), ...at(bigEndian), 7, 7);
      }
      const file = fileOf(bytes);
      const { records } = await new FitParser({ force: false }).parseAsync(file);
      const { fixes } = await dayIn(file);
      expect(fixes.map(({ t, lat }) => [t, lat])).toEqual(
        records.map(r => [+r.timestamp, r.position_lat]),
      );
    }),
    { numRuns: 15 },
  );
});

test('files in a row are all read, and padding after them is not', async () => {
  const next = fitOf(later(FIXES, 24 * 3_600_000));
  const days = await daysIn(Buffer.concat([FILE, next, Buffer.alloc(40)]));
  expect(days.map(({ fixes }) => fixes.length)).toEqual([600, 600]);
});

test('a west and south position, an unknown one, and a field of the wrong size are read', async () => {
  const fields = [253, 4, 0x86, 0, 4, 0x85, 1, 4, 0x85, 2, 2, 0x84, 5, 1, 0x86, 9, 0, 2];
  const records = Array.from({ length: 12 }, (_, i) => {
    const [lat, lon] = i === 0 ? [0x7fffffff, 0x7fffffff] : [-33.3, -70.2].map(semicircles);
    const altitude = i === 1 ? [0xff, 0xff] : int32((3000 + i + 500) * 5).slice(0, 2);
    // With the reserved bit that some devices set.
    return [0x10, ...[fitTime(MORNING_T) + i, lat, lon].flatMap(n => int32(n)), ...altitude, 7];
  });
  const { fixes } = await dayIn(fileOf([0x40, 0, 0, 20, 0, 6, ...fields, ...records.flat()]));
  const place = { lat: expect.closeTo(-33.3, 6), lon: expect.closeTo(-70.2, 6) };
  expect(fixes.slice(0, 2)).toMatchObject([
    { t: MORNING_T + 1000, ...place, altM: null },
    { t: MORNING_T + 2000, ...place, altM: 3002 },
  ]);
});

const changed = (at, value) => FILE.with(at, value);

test.each([
  ['a course', fitOf(FIXES, { type: FIT.course }), 'noTimes'],
  ['a day of steps and heartbeats', fitOf(FIXES, { type: FIT.monitoring }), 'notActivity'],
  ['a changed digit', changed(5000, FILE[5000] ^ 1), 'damaged'],
  ['half a file', FILE.subarray(0, 7000), 'cutShort'],
  ['a file that was never closed', Uint8Array.from(FILE).fill(0, 4, 8), 'cutShort'],
  ['a message without its definition', fileOf([3, 0, 0]), 'damaged'],
])('%s is refused with its cause', async (_, file, reason) => {
  expect(await reasonOf(file)).toBe(reason);
});
