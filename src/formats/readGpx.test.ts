import { refusal } from '~test/runFiles';

import { MAX_GPX_BYTES } from './limits';
import { readGpx } from './readGpx';

const START = Date.UTC(2026, 0, 10, 8);
const timeOf = i => new Date(START + i * 1000).toISOString();
const point = i =>
  `<trkpt lat="${47 + i / 1024}" lon="11.5"><ele>${2000 - i}</ele><time>${timeOf(i)}</time></trkpt>\n`;
const points = (from, to) => Array.from({ length: to - from }, (_, i) => point(from + i)).join('');
const track = body => `<trk><name>Sölden &amp; Méribel</name><trkseg>\n${body}</trkseg></trk>`;
const gpx = body =>
  `<?xml version="1.0"?>\n<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">${body}</gpx>\n`;
const PLAIN = gpx(track(points(0, 10)));

const read = file => readGpx(Buffer.from(file));
const expected = Array.from({ length: 10 }, (_, i) => ({
  t: START + i * 1000,
  lat: 47 + i / 1024,
  lon: 11.5,
  altM: 2000 - i,
  speedMs: null,
  accuracyM: null,
  bearingDeg: null,
}));
const utf16 = Buffer.from(`\uFEFF${PLAIN}`, 'utf16le');
const inEachPoint = markup => PLAIN.replaceAll('<ele>', `${markup}<ele>`);
const stray = '<ele>1</ele><time>2020-01-01T00:00:00Z</time>';

test.each(
  Object.entries({
    'as it is': PLAIN,
    'with a byte order mark and CRLF': `\uFEFF${PLAIN.replaceAll('\n', '\r\n')}`,
    'in UTF-16 LE': utf16,
    'in UTF-16 BE': Buffer.from(utf16).swap16(),
    'in Latin-1': Buffer.from(PLAIN, 'latin1'),
    'after blank lines': `\n\n ${PLAIN}`,
    'with no declaration': PLAIN.replace(/.*\n/, ''),
    'with a doctype and a style sheet': PLAIN.replace(
      '<gpx',
      '<?xml-stylesheet href="a"?><!DOCTYPE gpx><gpx',
    ),
    'as GPX 1.0, with speeds': inEachPoint('<speed>22</speed>').replace('1.1', '1.0'),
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
          ['200', '', 'NaN', '11,5'].map((lon, i) => point(20 + i).replace('11.5', lon)).join(''),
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
)('a track is read %s', (_, file) => {
  expect(read(file)).toEqual({ fixes: expected, utcOffsetMin: null });
});

test('times with an offset say where the run was skied', () => {
  const file = PLAIN.replaceAll('T08', 'T01').replaceAll('Z<', '-07:00<');
  expect(read(file)).toEqual({ fixes: expected, utcOffsetMin: -420 });
});

test.each(['', '<ele>high</ele>', '<ele>1e25</ele>'])('the elevation %j is unknown', ele => {
  const { fixes } = read(PLAIN.replace(/<ele>.*<\/ele>/g, ele));
  expect(fixes).toEqual(expected.map(fix => ({ ...fix, altM: null })));
});

const laughs = '<!DOCTYPE gpx [<!ENTITY a "ha"><!ENTITY b "&a;&a;&a;">]>';

test.each([
  ['an empty file', '', 'notGpx'],
  ['text', 'time,lat,lon\n', 'notGpx'],
  ['a picture', [0xff, 0xd8, 0xff, 0xe0, 0x3c], 'notGpx'],
  ['other XML', '<?xml version="1.0"?><kml><gpx/></kml>', 'notGpx'],
  ['a web page', '<!doctype html><html><p>Not found', 'notGpx'],
  ['a lost closing tag', PLAIN.replace('</trkseg>', ''), 'damaged'],
  ['a route', gpx('<rte><rtept lat="1" lon="1"/></rte>'), 'noTimes'],
  ['a track without times', PLAIN.replace(/<time>.*<\/time>/g, ''), 'noTimes'],
  ['nine points', gpx(track(points(0, 9))), 'tooFewPoints'],
  ['one time, often', gpx(track(point(0).repeat(20))), 'tooFewPoints'],
  ['no points', '<gpx/>', 'tooFewPoints'],
  ['deep nesting', gpx('<a>'.repeat(100_000)), 'runaway'],
  ['deep nesting in a point', inEachPoint(`<extensions>${'<a>'.repeat(50)}`), 'runaway'],
  ['entities', PLAIN.replace('<gpx', `${laughs}<gpx`), 'runaway'],
  ['over 50 MB', new Uint8Array(MAX_GPX_BYTES + 1), 'tooLarge'],
])('%s is refused with its cause', (_, file, reason) => {
  expect(refusal(() => read(file))).toBe(reason);
});

test('a file cut anywhere is cut short, even with ten whole points before the cut', () => {
  const file = gpx(track(points(0, 12))).trimEnd();
  const reasons = new Set();
  for (let length = file.indexOf(' version="1.1"'); length < file.length; length++) {
    reasons.add(refusal(() => read(file.slice(0, length))));
  }
  expect([...reasons]).toEqual(['cutShort']);
  expect(() => read(file.slice(0, 500))).toThrow('Unreadable GPX: the file is cut short');
});
