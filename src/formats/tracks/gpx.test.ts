import { dayIn, daysIn, foundIn, reasonOf } from '~test/readFiles';

import { CHUNK_BYTES } from '../content';
import { MAX_TRACK_BYTES, MB } from '../limits';

const START = Date.UTC(2026, 0, 10, 8);
const timeOf = i => new Date(START + i * 1000).toISOString();
const point = i =>
  `<trkpt lat="${47 + i / 1024}" lon="11.5"><ele>${2000 - i}</ele><time>${timeOf(i)}</time></trkpt>\n`;
const points = (from, to) => Array.from({ length: to - from }, (_, i) => point(from + i)).join('');
const track = body => `<trk><name>Sölden &amp; Méribel</name><trkseg>\n${body}</trkseg></trk>`;
const gpx = body =>
  `<?xml version="1.0"?>\n<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">${body}</gpx>\n`;
const PLAIN = gpx(track(points(0, 10)));

const expected = Array.from({ length: 10 }, (_, i) => ({
  t: START + i * 1000,
  lat: 47 + i / 1024,
  lon: 11.5,
  altM: 2000 - i,
  speedMs: null,
  accuracyM: null,
  bearingDeg: null,
}));
const DAY = { fixes: expected, pressures: [], title: 'Sölden & Méribel', utcOffsetMin: null };
const utf16 = Buffer.from(`\uFEFF${PLAIN}`, 'utf16le');
const inEachPoint = markup => PLAIN.replaceAll('<ele>', `${markup}<ele>`);
const stray = '<ele>1</ele><time>2020-01-01T00:00:00Z</time>';

test.each(
  Object.entries({
    'as it is': PLAIN,
    'with a byte order mark and CRLF': `\uFEFF${PLAIN.replaceAll('\n', '\r\n')}`,
    'in UTF-16 LE': utf16,
    'in UTF-16 BE': Buffer.from(utf16).swap16(),
    'in Latin-1': Buffer.from(PLAIN.replace('?>', ' encoding="ISO-8859-1"?>'), 'latin1'),
    'after blank lines': `\n\n ${PLAIN}`,
    'with no declaration': PLAIN.replace(/.*\n/, ''),
    'with a doctype and a style sheet': PLAIN.replace(
      '<gpx',
      '<?xml-stylesheet href="a"?><!DOCTYPE gpx><gpx',
    ),
    'with speeds of no defined unit': inEachPoint(
      '<speed>22</speed><extensions><speed>22</speed></extensions>',
    ),
    'with decimal commas': PLAIN.replace(/(l\w\w="\d+)\./g, '$1,').replaceAll(
      '</ele>',
      ',000</ele>',
    ),
    'with thousands set off': PLAIN.replace(/<ele>(\d)/g, '<ele>$1,'),
    'with its title in CDATA': PLAIN.replace(/Sölden &amp; (\S+?)</, '<![CDATA[Sölden &]]>\n $1<'),
    'with its title in the metadata': PLAIN.replace(
      /<trk>(<name>.*<\/name>)/,
      '<metadata>$1</metadata><trk>',
    ),
    'with a picture embedded': PLAIN.replace(
      '<trkseg>',
      `<desc>${'A'.repeat(2 * MB)}</desc><trkseg>`,
    ),
    'with megabytes of spaces': PLAIN.replace('2000', `${' '.repeat(2 * MB)}2000`),
    'with dates as a spreadsheet leaves them': PLAIN.replaceAll('2026-01-10T', '10.01.2026 '),
    'with its altitude in geoidheight': PLAIN.replaceAll('ele>', 'geoidheight>'),
    'with a true geoidheight': inEachPoint('<geoidheight>48.1</geoidheight>'),
    'with one point dated 1970': gpx(track(point(0).replace('2026', '1970') + points(0, 10))),
    'after ten points from a clock not yet set': gpx(
      track(points(0, 10).replaceAll('2026', '1980') + points(0, 10)),
    ),
    'with prefixes': PLAIN.replace(/<(\/?)(\w)/g, '<$1ns0:$2'),
    'with single quotes and loose spacing': PLAIN.replaceAll('lat=', '\n\tlat = ').replaceAll(
      '"',
      "'",
    ),
    'with values on lines of their own': PLAIN.replace(/<(ele|time)>([^<]*)/g, '<$1>\n $2\n'),
    'with CDATA': PLAIN.replace(/<(ele|time)>([^<]*)/g, '<$1> <![CDATA[ $2 ]]> '),
    'with a point in a comment': gpx(track(`<!-- ${point(20)} -->${points(0, 10)}`)),
    'with repeated elements': PLAIN.replaceAll('</trkpt>', `${stray}</trkpt>`),
    'with empty elements first': inEachPoint('<ele/><ele></ele><time> </time>'),
    'with look-alikes in extensions': inEachPoint(
      `<extensions>${stray}</extensions><x:a>${stray}</x:a>`,
    ),
    'in several tracks, out of order': gpx(track(points(6, 10)) + track('') + track(points(0, 6))),
    'out of order, with untimed and repeated points': gpx(
      track(
        `${points(5, 10)}<trkpt lat="1" lon="1"/>${points(0, 5)}${point(7).replace('11.5', '12')}`,
      ),
    ),
    'with repeated times': gpx(track(points(0, 10) + points(0, 10).replaceAll('11.5', '12'))),
    'with untimed points': gpx(
      track(`${points(0, 10)}<trkpt lat="1" lon="1"/><extensions>${stray}</extensions>`),
    ),
    'with points that have no place': gpx(
      track(
        points(0, 10) +
          ['200', '', 'NaN', 'east'].map((lon, i) => point(20 + i).replace('11.5', lon)).join(''),
      ),
    ),
    'with waypoints and a route': gpx(
      point(20).replaceAll('trkpt', 'wpt') +
        track(points(0, 10)) +
        `<rte>${point(21).replaceAll('trkpt', 'rtept')}</rte>`,
    ),
    'with no zone': PLAIN.replaceAll('Z<', '<'),
    'with a zone of +00:00': PLAIN.replaceAll('Z<', '+00:00<'),
  }),
)('a track is read %s', async (_, file) => {
  expect(await dayIn(file)).toEqual(DAY);
});

test('it makes no difference where a chunk ends', async () => {
  const file = PLAIN.replace('<trkseg>', '<x a="1 > 0"/><!-- <b> --><y><![CDATA[<]]></y><trkseg>');
  const start = file.indexOf('<trk>');
  for (let at = start; at < start + 260; at++) {
    const padded = file.replace('<trk>', `${' '.repeat(CHUNK_BYTES - at)}<trk>`);
    expect(await dayIn(padded)).toEqual(DAY);
  }
});

test('times with an offset say where the run was skied', async () => {
  const file = PLAIN.replaceAll('T08', 'T01').replaceAll('Z<', '-07:00<');
  expect(await dayIn(file)).toEqual({ ...DAY, utcOffsetMin: -420 });
});

test.each([
  ['GPX 1.0', inEachPoint('<speed>22</speed>').replace('1.1', '1.0')],
  [
    'Garmin’s extension',
    inEachPoint(
      '<extensions><g:TrackPointExtension><g:speed>22</g:speed></g:TrackPointExtension></extensions>',
    ),
  ],
])('the speed of %s is read', async (_, file) => {
  expect((await dayIn(file)).fixes).toEqual(expected.map(fix => ({ ...fix, speedMs: 22 })));
});

test.each([
  '',
  '<ele>high</ele>',
  '<ele>1e25</ele>',
  '<ele>0</ele>',
  '<ele>-32768</ele>',
  '<geoidheight>48.1</geoidheight>',
])('the elevation %j is unknown', async ele => {
  const { fixes } = await dayIn(PLAIN.replace(/<ele>.*<\/ele>/g, ele));
  expect(fixes).toEqual(expected.map(fix => ({ ...fix, altM: null })));
});

describe('several days', () => {
  const on = (date, title) =>
    track(points(0, 10).replaceAll('2026-01-10T08', date)).replace(/Sölden.*?</, `${title}<`);
  const summaryOf = async file =>
    (await daysIn(file)).map(({ fixes, title }) => [
      new Date(fixes[0].t).toISOString().slice(0, 13),
      fixes.length,
      title,
    ]);

  test('are cut at gaps of over 8 hours, and each has its own track’s title', async () => {
    const file = gpx(
      `<metadata><name>Trip</name></metadata>${on('2026-01-11T08', 'Lift')}${on('2026-01-11T16', 'Run')}` +
        on('2026-01-10T08', '&#127935; =1+1 &lt;b&gt;'),
    );
    expect(await summaryOf(file)).toEqual([
      ['2026-01-10T08', 10, '🎿 =1+1 <b>'],
      ['2026-01-11T08', 20, 'Trip'],
    ]);
  });

  test.each([
    ['12/01/2026 08', '13/01/2026 08'],
    ['01/12/2026 08', '01/13/2026 08'],
  ])('from %s to %s show which number is the day', async (first, second) => {
    expect(await summaryOf(gpx(on(first, 'a') + on(second, 'b')))).toEqual([
      ['2026-01-12T08', 10, 'a'],
      ['2026-01-13T08', 10, 'b'],
    ]);
  });
});

const laughs = '<!DOCTYPE gpx [<!ENTITY a "ha"><!ENTITY b "&a;&a;&a;">]>';

test.each([
  ['an empty file', '', 'empty'],
  ['text', 'time,lat,lon\n', 'notGpx'],
  ['a picture', [0xff, 0xd8, 0xff, 0xe0, 0x3c], 'notGpx'],
  ['other XML', '<?xml version="1.0"?><kml><gpx/></kml>', 'notGpx'],
  ['a web page', '<!doctype html><html><p>Not found', 'notGpx'],
  ['other JSON', '{"type":"FeatureCollection"}', 'notGpx'],
  ['a lost closing tag', PLAIN.replace('</trkseg>', ''), 'damaged'],
  ['a comment left open', PLAIN.replace('</trkseg>', '<!--</trkseg>'), 'damaged'],
  ['a route', gpx('<rte><rtept lat="1" lon="1"/></rte>'), 'noTimes'],
  ['a track without times', PLAIN.replace(/<time>.*<\/time>/g, ''), 'noTimes'],
  ['a track with placeholders for times', PLAIN.replaceAll('2026', '0001'), 'noTimes'],
  ['times in words', PLAIN.replaceAll('2026-01-10T', 'Saturday '), 'badTimes'],
  ['dates either way round', PLAIN.replaceAll('2026-01-10T', '10/01/2026 '), 'ambiguousDate'],
  ['points at 0,0', PLAIN.replace(/(lat|lon)="[^"]*/g, '$1="0'), 'noPlaces'],
  ['points without coordinates', PLAIN.replace(/ (lat|lon)="[^"]*"/g, ''), 'noPlaces'],
  ['coordinates on a grid', PLAIN.replaceAll('11.5', '651230'), 'badPlaces'],
  ['a point a day', PLAIN.replace(/10T08:00:0(\d)/g, '1$1T08:00:00'), 'onlyStrays'],
  ['nine points', gpx(track(points(0, 9))), 'tooFewPoints'],
  ['one time, often', gpx(track(point(0).repeat(20))), 'tooFewPoints'],
  ['no points', '<gpx/>', 'tooFewPoints'],
  ['deep nesting', gpx('<a>'.repeat(100_000)), 'runaway'],
  ['deep nesting in a point', inEachPoint(`<extensions>${'<a>'.repeat(50)}`), 'runaway'],
  ['entities', PLAIN.replace('<gpx', `${laughs}<gpx`), 'runaway'],
  ['a tag without end', `<gpx ${'a="1" '.repeat(MB / 4)}`, 'runaway'],
  ['over 50 MB', PLAIN.padEnd(MAX_TRACK_BYTES + 1), 'tooLarge'],
])('%s is refused with its cause', async (_, file, reason) => {
  expect(await foundIn(file)).toMatchObject([{ error: { kind: 'gpx', reason } }]);
});

test('a refusal quotes the value', async () => {
  await expect(dayIn(PLAIN.replaceAll('2026-01-10T', '10/01/2026 '))).rejects.toThrow(
    /^Unreadable GPX: its dates do not show .*\(10\/01\/2026 08:00:00.000Z\)$/,
  );
});

test('a file cut anywhere is cut short, even with ten whole points before the cut', async () => {
  const file = gpx(track(points(0, 12))).trimEnd();
  const reasons = new Set();
  for (let length = file.indexOf(' version="1.1"'); length < file.length; length++) {
    reasons.add(await reasonOf(file.slice(0, length)));
  }
  expect([...reasons]).toEqual(['cutShort']);
  await expect(dayIn(file.slice(0, 500))).rejects.toThrow('Unreadable GPX: the file is cut short');
});
