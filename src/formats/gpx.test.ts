import * as fc from 'fast-check';
import { XMLParser } from 'fast-xml-parser';

import { hasPosition } from '~/model/run';
import { anyLabel, anyRunFile, bytesOf, lesson, sampleRun, textOf } from '~test/runFiles';

import { contentOf, peek, sourceOf } from './content';
import { readXmlTrack } from './tracks/xmlTrack';

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseTagValue: false,
  trimValues: false,
  htmlEntities: true,
  isArray: name => ['wpt', 'trkseg', 'trkpt', 'ski:segment'].includes(name),
});
const gpxOf = (record, session = null) => parser.parse(textOf(record, 'gpx', session), true).gpx;

test('a point has its time in UTC and its speed in TrackPointExtension v2', () => {
  const gpx = gpxOf(sampleRun());
  expect(gpx).toMatchObject({
    version: '1.1',
    xmlns: 'http://www.topografix.com/GPX/1/1',
    'xmlns:gpxtpx': 'http://www.garmin.com/xmlschemas/TrackPointExtension/v2',
    trk: { name: 'Ski run 2026-01-10 09:00', type: 'skiing' },
  });
  expect(gpx.trk.trkseg[0].trkpt[1]).toEqual({
    lat: '47.099927',
    lon: '10.200084',
    ele: '2598.4',
    time: '2026-01-10T08:00:01.037Z',
    extensions: { 'gpxtpx:TrackPointExtension': { 'gpxtpx:speed': '11.68' } },
  });
});

test('a gap or a stretch without positions starts a new trkseg, and none is empty', () => {
  const record = sampleRun(0, 12);
  for (const i of [0, 7, 8, 11]) Object.assign(record.points[i], { lat: null, lon: null });
  for (const i of [1, 4]) record.points[i].afterGap = true;
  expect(gpxOf(record).trk.trkseg.map(({ trkpt }) => trkpt.length)).toEqual([3, 3, 2]);
});

test('a fall is a waypoint, at the nearest point when it has no position of its own', () => {
  const record = sampleRun();
  record.falls.push({ ...record.falls[0], t: record.points[9].t + 10, lat: null, lon: null });
  const { lat, lon } = record.points[9];
  expect(gpxOf(record).wpt).toMatchObject([
    { lat: '47.1', lon: '10.2', time: '2026-01-10T08:00:05.000Z', desc: 'Peak 5.1 g, outcome ok' },
    { lat: String(lat), lon: String(lon), name: 'Fall' },
  ]);
});

test('the track lists its segments, and of a descent the figures that were measured', () => {
  const record = sampleRun(0, 700);
  Object.assign(record.segments[2], {
    measured: { speed: false, vertical: true, turns: false },
    score: null,
  });
  const at = minutes => `2026-01-10T08:${minutes}.000Z`;
  expect(gpxOf(record).trk.extensions['ski:segment']).toEqual([
    {
      kind: 'descent',
      number: '1',
      startT: at('00:00'),
      endT: at('05:00'),
      distanceM: '917',
      verticalM: '206',
      maxSpeedMs: '16.4',
      avgSpeedMs: '10.2',
      movingS: '88',
      turnCount: '100',
      score: '70',
    },
    { kind: 'lift', startT: at('05:00'), endT: at('10:00') },
    { kind: 'descent', number: '2', startT: at('10:00'), endT: at('11:40'), verticalM: '206' },
  ]);
});

test('numbers are written as the schema wants them', () => {
  const record = sampleRun();
  Object.assign(record.points[0], { lat: 0.000001, lon: 180 });
  Object.assign(record.falls[0], { lat: 1e-9, lon: 179.9999999 });
  const gpx = gpxOf(record);
  expect(gpx.trk.trkseg[0].trkpt[0]).toMatchObject({ lat: '0.000001', lon: '-180' });
  expect(gpx.wpt[0]).toMatchObject({ lat: '0', lon: '-180' });
});

test.each(['=1+1', '<b>&', 'Zoë ⛷🎿', ']]> &amp;'])('the label %j stays text', label => {
  expect(gpxOf(sampleRun(), lesson(label)).trk.name).toBe(`Ski run 2026-01-10 09:00, ${label}`);
});

test('no label puts markup or a forbidden character into the file', () => {
  fc.assert(
    fc.property(anyLabel, label => {
      const text = textOf(sampleRun(0, 1), 'gpx', lesson(label));
      expect(text.isWellFormed()).toBe(true);
      expect(text).not.toMatch(/[\0-\x08\x0b-\x1f\ufffe\uffff]/);
      expect(typeof parser.parse(text, true).gpx.trk.name).toBe('string');
    }),
  );
});

test('importing an export gives its times, positions and elevations back', async () => {
  await fc.assert(
    fc.asyncProperty(anyRunFile, async ({ record, session }) => {
      const placed = record.points.filter(hasPosition);
      fc.pre(placed.length >= 10);
      const content = await peek(contentOf(sourceOf(bytesOf(record, 'gpx', session))));
      expect((await readXmlTrack(content, false, async () => {})).fixes).toMatchObject(
        placed.map(({ t, lat, lon, altM }) => ({ t, lat, lon: lon === 180 ? -180 : lon, altM })),
      );
    }),
  );
});
