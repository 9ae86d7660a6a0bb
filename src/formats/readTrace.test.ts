import * as fc from 'fast-check';
import { gzipSync } from 'node:zlib';

import { simulate } from '~/sim/simulate';
import { CHUNK_BYTES, sourceOf } from './content';
import { readTrace, TraceError } from './readTrace';

const SAMPLES = JSON.parse(
  JSON.stringify([
    ...simulate({ acts: [{ kind: 'ski', seconds: 1 }], rates: { accel: 4, gyro: 4 } }),
  ]),
);
const LINES = SAMPLES.map(sample => JSON.stringify(sample));
const TEXT = `${LINES.join('\n')}\n`;
const read = async file => [...(await readTrace(sourceOf(Buffer.from(file))))];

describe('a trace', () => {
  test.each([
    ['plain', Buffer.from(TEXT)],
    ['without a last newline', Buffer.from(TEXT.trim())],
    ['with a BOM and CRLF', Buffer.from(`\uFEFF${LINES.join('\r\n')}`)],
    ['with blank lines and indents', Buffer.from(`\n \n${LINES.join(' \n\n\t')}\n\n`)],
    ['in UTF-16', Buffer.from(`\uFEFF${TEXT}`, 'utf16le')],
    ['gzipped', gzipSync(TEXT)],
    ['gzipped in parts', Buffer.concat([gzipSync(TEXT.slice(0, 99)), gzipSync(TEXT.slice(99))])],
  ])('reads %s', async (_, bytes) => {
    expect(await read(bytes)).toEqual(SAMPLES);
  });

  test('reads a .gz of many slices', async () => {
    const long = [...simulate({ acts: [{ kind: 'ski', seconds: 60 }] })];
    const packed = gzipSync(long.map(sample => JSON.stringify(sample)).join('\n'));
    expect(packed.length).toBeGreaterThan(2 ** 18);
    expect(JSON.stringify(await read(packed))).toBe(JSON.stringify(long));
  });

  test('is put in time order, in whole milliseconds', async () => {
    expect(await read('["baro",2000.4,900]\n["fix",1000,47,11,null,null,null,null]')).toEqual([
      ['fix', 1000, 47, 11, null, null, null, null],
      ['baro', 2000, 900],
    ]);
  });

  test('knows the earliest sample of each stream', async () => {
    const trace = await readTrace(sourceOf(Buffer.from('["baro",9,901]\n["baro",8,900]')));
    expect(trace.firsts).toEqual({ baro: ['baro', 8, 900] });
  });

  test('loses only the samples whose reading is unknown', async () => {
    const unknown = '["baro",1,null]\n["accel",1,0,0,null]\n["fix",1,47,null,1,1,1,1]\n';
    expect(await read(unknown + TEXT)).toEqual(SAMPLES);
  });
});

describe('a bad trace', () => {
  test.each([
    ['t,x,y,z', 'expected one JSON array, not "t,x,y,z"'],
    ['["accel",1,0,0', 'expected one JSON array'],
    ['{"accel":1}', 'expected one JSON array'],
    ['["magnet",1,0,0,1]', 'the stream must be accel, gyro, baro or fix, not "magnet"'],
    ['["constructor",1]', 'the stream must be'],
    ['["gyro",1,0,0]', 'gyro takes t, x, y, z, but 3 values follow'],
    ['["baro",null,900]', 't must be a time in epoch milliseconds, not null'],
    ['["baro",1799487000000000,900]', 't must be a time in epoch milliseconds'],
    ['["baro",1,"900"]', 'hPa must be a number or null, not "900"'],
    ['["accel",1,0,1e999,0]', 'y must be a number or null, not Infinity'],
  ])('names the line of %s', async (line, cause) => {
    await expect(read(`${LINES[0]}\r\n\r\n${line}\n`)).rejects.toThrow(
      `Unreadable trace: line 3: ${cause}`,
    );
  });

  test('counts a CRLF that two chunks share as one line end', async () => {
    await expect(read(`${' '.repeat(CHUNK_BYTES - 1)}\r\noops`)).rejects.toThrow('line 2:');
  });

  test('says when it is empty, or timed in seconds', async () => {
    await expect(read(' \n')).rejects.toThrow('it has no samples');
    const inSeconds = SAMPLES.map(([stream, t, ...rest]) => [stream, t / 1000, ...rest]);
    await expect(read(inSeconds.map(row => JSON.stringify(row)).join('\n'))).rejects.toThrow(
      'in seconds',
    );
  });

  test('is refused when its .gz is cut anywhere', async () => {
    const packed = gzipSync(TEXT);
    for (let length = 2; length < packed.length; length++) {
      await expect(read(packed.subarray(0, length))).rejects.toThrow('damaged or cut short');
    }
  });

  test('is refused at once when it is a bomb, or beyond the limit', async () => {
    await expect(read(gzipSync(Buffer.alloc(2 ** 24, ' ')))).rejects.toThrow('unpacks to far more');
    const huge = { size: 2 ** 28 + 1, read: async (_, count) => Buffer.alloc(count, ' ') };
    await expect(readTrace(huge)).rejects.toThrow('larger than 256 MB');
  });
});

describe('2,000 mutations', () => {
  const edit = fc.tuple(fc.nat(), fc.nat(3), fc.uint8Array({ maxLength: 3 }));
  const token = fc.constantFrom('null', ',', '"', '[', ']', '-', 'e999', '\n', '.', '7', '{}');
  const tokenEdit = fc.tuple(fc.nat(), fc.nat(20), token.map(Buffer.from));

  /** Gives `check` the samples of each mutant that is not refused with a `TraceError`. */
  async function mutate(original, edits, check) {
    let refused = 0;
    await fc.assert(
      fc.asyncProperty(fc.array(edits, { minLength: 1, maxLength: 3 }), async changes => {
        const bytes = changes.reduce((file, [place, removed, added]) => {
          const at = place % file.length;
          return Buffer.concat([file.subarray(0, at), added, file.subarray(at + removed)]);
        }, original);
        let samples;
        try {
          samples = await read(bytes);
        } catch (error) {
          refused++;
          return error instanceof TraceError;
        }
        check(samples);
      }),
      { numRuns: 1000 },
    );
    expect(refused).toBeGreaterThan(0);
    expect(refused).toBeLessThan(1000);
  }

  test('of the text give a clear error or well-formed samples', async () => {
    const lengths = { accel: 5, gyro: 5, baro: 3, fix: 8 };
    const wellFormed = sample =>
      sample.length === lengths[sample[0]] &&
      Number.isInteger(sample[1]) &&
      sample.slice(2).every(value => value === null || Number.isFinite(value));
    await mutate(Buffer.from(TEXT), fc.oneof(edit, tokenEdit), samples => {
      expect(samples.every(wellFormed)).toBe(true);
    });
  });

  test('of the .gz give a clear error or the very same samples', async () => {
    await mutate(gzipSync(TEXT), edit, samples => expect(samples).toEqual(SAMPLES));
  });
});
