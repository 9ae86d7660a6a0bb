import { gzipSync } from 'node:zlib';

import { dayIn, foundIn, outcomesOf, reasonOf } from '~test/readFiles';
import { bytesOf, sampleRun } from '~test/runFiles';
import {
  FIT,
  fitOf,
  gpxOf,
  locationsCsv,
  skiedFixes,
  skiTracksFiles,
  slopesFiles,
  tcxOf,
  WRITERS,
  zipOf,
} from '~test/trackFiles';

import { MAX_JSON_BYTES, MAX_TRACK_BYTES, MB } from './limits';
import { readAny } from './readAny';

const FIXES = skiedFixes(300);
const GPX = gpxOf(FIXES);
const PHOTO = Buffer.from([0xff, 0xd8, 0xff, 0xe0, ...Buffer.alloc(3000, 'photo')]);
const text = Buffer.from;

describe.each([
  ['GPX', { speed: false, pressure: false, title: '', utcOffsetMin: null }],
  ['TCX', { speed: true, pressure: false, title: '', utcOffsetMin: null }],
  ['FIT', { speed: true, pressure: true, title: '', utcOffsetMin: 60 }],
  ['Slopes', { speed: true, pressure: false, title: 'Keystone', utcOffsetMin: -420 }],
  ['Ski Tracks', { speed: true, pressure: true, title: 'Day 15 - 2025/2026', utcOffsetMin: -240 }],
])('%s', (name, { speed, pressure, ...about }) => {
  const file = WRITERS[name](FIXES);

  test('gives the samples in their units', async () => {
    const { fixes, pressures, ...rest } = await dayIn(file);
    expect(rest).toEqual(about);
    expect(fixes).toMatchObject(
      FIXES.map(({ t, lat, lon, altM, speedMs }) => ({
        t,
        lat: expect.closeTo(lat, 5),
        lon: expect.closeTo(lon, 5),
        altM: expect.closeTo(altM, 0),
        speedMs: speed ? expect.closeTo(speedMs, 1) : null,
      })),
    );
    expect(pressures.filter(({ hPa }) => hPa > 600 && hPa < 1000)).toHaveLength(pressure ? 300 : 0);
  });

  test.each([
    ['gzipped', gzipSync],
    [
      'gzipped in two parts',
      bytes =>
        Buffer.concat([bytes.subarray(0, 2001), bytes.subarray(2001)].map(part => gzipSync(part))),
    ],
    ['in a zip, under any name', bytes => zipOf({ 'a.jpg': PHOTO, 'b.txt': bytes })],
    ['gzipped in a zip in a zip', bytes => zipOf({ inner: zipOf({ day: gzipSync(bytes) }, 0) })],
  ])('is the same %s', async (_, pack) => {
    expect(await dayIn(pack(file))).toEqual(await dayIn(file));
  });
});

describe('a ski app’s day', () => {
  test('is found in a folder, and without the file that names it', async () => {
    const zip = zipOf({
      monday: slopesFiles(FIXES),
      tuesday: { ...skiTracksFiles(FIXES), 'Track.xml': text('<track'), 'photo.jpg': PHOTO },
      wednesday: { 'GPS.csv': locationsCsv(FIXES), 'Metadata.xml': text(''), 'also.gpx': GPX },
    });
    expect(await outcomesOf(zip)).toEqual({
      monday: 1,
      tuesday: 1,
      wednesday: 1,
      'wednesday/also.gpx': 1,
    });
  });

  test('loses the values that the receiver disowns', async () => {
    const rows = text(locationsCsv(FIXES)).toString().split('\n');
    rows[1] = rows[1].replace(/,4,6$/, ',-1,6');
    rows[2] = rows[2].replace(/[\d.]+,4,6$/, '-1,0,-1');
    const { fixes } = await dayIn(zipOf({ 'RawGPS.csv': text(rows.join('\r\n')) }));
    expect(fixes[1]).toMatchObject({
      t: FIXES[2].t,
      altM: null,
      speedMs: null,
      accuracyM: null,
      bearingDeg: null,
    });
  });
});

describe('an archive of many sports', () => {
  const RUN = fitOf(FIXES, { sport: FIT.running });

  test('leaves out what says that it is something else, and passes over what is no track', async () => {
    const uploads = zipOf({
      'ski.fit': fitOf(FIXES),
      'run.fit': RUN,
      'steps.fit': fitOf(FIXES, { type: FIT.monitoring }),
    });
    const zip = zipOf({
      'uploads.zip': uploads,
      'ride.tcx.gz': gzipSync(tcxOf(FIXES, { sport: 'Biking' })),
      'hike.gpx': gpxOf(FIXES, { type: 'hiking' }),
      'untyped.gpx': GPX,
      'xc.skiz': zipOf(skiTracksFiles(FIXES, { activity: 'cross_country' })),
      'photo.jpg': PHOTO,
      'sleep.json': text('{"points":[1]}'),
      'export.xml': text('<!DOCTYPE HealthData [<!ELEMENT a (b)>]><HealthData/>'),
      '__MACOSX/._hike.gpx': text('\0\x05\x16\x07'),
      'run-20260110-0900.json': bytesOf(sampleRun(), 'json'),
    });
    expect(await outcomesOf(zip)).toEqual({
      'uploads.zip/ski.fit': 1,
      'uploads.zip/run.fit': 'otherSport',
      'ride.tcx.gz': 'otherSport',
      'hike.gpx': 'otherSport',
      'untyped.gpx': 1,
      'xc.skiz': 'otherSport',
      'run-20260110-0900.json': 'backup',
    });
  });

  test('goes by Strava’s list where it has one', async () => {
    const list = [
      'Aktivitäts-ID,Datum,Name,Art,Beschreibung,Dateiname',
      `1,"10.01.2026, 08:00","Powder,\0\tat last",Ski Alpin,"${'deep\n'.repeat(9000)}",activities/1.fit.gz`,
      '2,"11.01.2026, 08:00",Morning,Lauf,,activities/2.gpx',
    ];
    const found = await foundIn(
      zipOf({
        activities: { '1.fit.gz': gzipSync(RUN), '2.gpx': GPX },
        'activities.csv': text(list.join('\n')),
      }),
    );
    expect(found).toMatchObject([
      { days: [{ title: 'Powder, at last' }] },
      { error: { reason: 'otherSport' } },
    ]);
  });

  test('is not what a single activity makes, zipped or not', async () => {
    expect(await reasonOf(RUN)).toBe(1);
    expect(await outcomesOf(zipOf({ 'a.fit': RUN, 'b.jpg': PHOTO }))).toEqual({ 'a.fit': 1 });
  });
});

/** The zip with a field of its first entry's directory record changed. */
function misstated(zip, offset, value, bytes = 4) {
  const copy = Buffer.from(zip);
  copy.writeUIntLE(value, copy.indexOf('PK\x01\x02') + offset, bytes);
  return copy;
}

describe('a bad entry is named, and the next is still read', () => {
  const withNext = (name, bytes, level) => zipOf({ [name]: bytes, 'next.gpx': GPX }, level);
  const altered = Buffer.from(withNext('a.gpx', GPX, 0));
  altered.write('9', altered.indexOf('<ele>') + 6);
  const badGzip = gzipSync(GPX);
  badGzip[badGzip.length - 6] ^= 1;
  const nested = depth => (depth === 0 ? GPX : gzipSync(nested(depth - 1)));
  const spaces = Buffer.from('<gpx>'.padEnd(20 * MB));

  test.each([
    ['cut short', withNext('a.gpx', GPX.subarray(0, 9000)), 'cutShort'],
    ['gzipped and cut short', withNext('a.gpx', gzipSync(GPX).subarray(0, 2000)), 'cutShort'],
    ['not what its name says', withNext('a.gpx', text('Not found')), 'notGpx'],
    ['changed, as only its CRC shows', altered, 'damaged'],
    ['changed, as only its gzip CRC shows', withNext('a.gpx', badGzip), 'damaged'],
    ['larger than it says', misstated(withNext('a.gpx', GPX), 24, 1000), 'damaged'],
    ['lying over the next', misstated(withNext('a.gpx', GPX), 20, 5000), 'damaged'],
    ['encrypted', misstated(withNext('a.gpx', GPX), 8, 1, 2), 'locked'],
    ['over the limit', misstated(withNext('a.gpx', GPX), 24, MAX_TRACK_BYTES + 1), 'tooLarge'],
    ['nested without end', withNext('a.gpx', nested(4)), 'runaway'],
    ['a bomb', withNext('a.gpx', spaces), 'runaway'],
  ])('%s', async (_, zip, reason) => {
    expect(await outcomesOf(zip)).toEqual({ 'a.gpx': reason, 'next.gpx': 1 });
  });
});

test('a bomb of many small archives ends the whole file at once', async () => {
  const copies = bytes =>
    zipOf(Object.fromEntries(Array.from({ length: 60 }, (_, i) => [`${i}.zip`, bytes])));
  const bomb = copies(copies(gzipSync('<gpx>'.padEnd(MB))));
  const found = await foundIn(bomb);
  expect(found.at(-1)).toMatchObject({ path: '', error: { reason: 'runaway' } });
  expect(found.length).toBeLessThan(20);
});

test.each([
  ['Unreadable GPX: this archive holds no track', zipOf({ 'a.jpg': PHOTO })],
  ['Unreadable GPX: this archive holds no track', zipOf({})],
  ['Unreadable file: the file is cut short', zipOf({ 'a.gpx': GPX }).subarray(0, -30)],
  ['Unreadable file: the file is damaged', misstated(zipOf({ 'a.gpx': GPX }), 28, 999, 2)],
  [
    'Restore failed: the file is cut short',
    zipOf({ 'run-20260110-0900.json': GPX }).subarray(0, -30),
  ],
  [
    'Unreadable file: it is a route',
    text(text(tcxOf(FIXES)).toString().replaceAll('Activity', 'Course')),
  ],
])('%s', async (message, file) => {
  await expect(dayIn(file)).rejects.toThrow(message);
});

test('ZIP64 is read', async () => {
  const zip = Buffer.from(zipOf({ 'a.gpx': GPX }));
  const [directoryAt, endAt] = [zip.indexOf('PK\x01\x02'), zip.indexOf('PK\x05\x06')];
  const u64 = (...values) => Buffer.from(BigUint64Array.from(values, BigInt).buffer);
  const record = Buffer.from(zip.subarray(directoryAt, endAt));
  const extra = Buffer.concat([text([1, 0, 24, 0]), u64(GPX.length, record.readUInt32LE(20), 0)]);
  record.fill(0xff, 20, 28).fill(0xff, 42, 46).writeUInt16LE(extra.length, 30);
  const size = record.length + extra.length;
  const wide = Buffer.concat([
    ...[zip.subarray(0, directoryAt), record, extra],
    ...[text('PK\x06\x06'), u64(44), Buffer.alloc(12), u64(1, 1, size, directoryAt)],
    ...[text('PK\x06\x07\0\0\0\0'), u64(directoryAt + size), text([1, 0, 0, 0])],
    Buffer.from(zip.subarray(endAt)).fill(0xff, 8, 20),
  ]);
  expect(await outcomesOf(wide)).toEqual({ 'a.gpx': 1 });
});

describe('nothing is read whole', () => {
  /** What is found in a file that claims `size`, and the most bytes asked for at once and in all. */
  async function watched(bytes, size = bytes.length) {
    const asked = { most: 0, all: 0, found: [] };
    async function read(at, count) {
      Object.assign(asked, { most: Math.max(asked.most, count), all: asked.all + count });
      return bytes.subarray(at, at + count);
    }
    for await (const found of readAny({ size, read }, async () => {})) asked.found.push(found);
    return asked;
  }
  const video = Buffer.alloc(10 * MB, 'video');

  test('a photo or video is passed over by its first bytes', async () => {
    const { found, all } = await watched(zipOf({ 'a.mp4': video, 'b.gpx': GPX }, 0));
    expect(found).toMatchObject([{ path: 'b.gpx' }]);
    expect(all).toBeLessThan(MB / 4);
  });

  test('a large zip in a zip is gone through twice at most', async () => {
    const inner = zipOf({ 'a.gpx': GPX, 'b.mp4': video, 'c.gpx': GPX }, 0);
    const { found, most, all } = await watched(zipOf({ inner }, 0));
    expect(found).toMatchObject(
      ['a', 'c'].map(name => ({ path: `inner/${name}.gpx`, days: [{}] })),
    );
    expect([most < MB / 8, all < 2.1 * inner.length]).toEqual([true, true]);
  });

  test.each([
    ['GPX', GPX, MAX_TRACK_BYTES],
    ['FIT', fitOf(skiedFixes(2000)), MAX_TRACK_BYTES],
    ['JSON', bytesOf(sampleRun(0, 300), 'json'), MAX_JSON_BYTES],
  ])('a %s file over its limit is refused by its first bytes', async (_, bytes, limit) => {
    const { found, all } = await watched(bytes, limit + 1);
    expect(found).toMatchObject([{ error: { reason: 'tooLarge' } }]);
    expect(all).toBeLessThan(MB / 8);
  });
});
