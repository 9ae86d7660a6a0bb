// Exports through the command line, and reads the files back with tools that are not ours.
// Needs xmllint and gpsbabel (Debian: libxml2-utils, gpsbabel). Where GPX_SCHEMAS names a folder with
// gpx11.xsd and TrackPointExtensionv2.xsd, it also validates the GPX against them.
import { parse } from 'csv-parse/sync';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';

/** TopoGrafix's and Garmin's schemas, which are not ours to include. */
const SCHEMAS = resolve(process.env.GPX_SCHEMAS ?? '../shared/gpx-schema');
const START_T = Date.UTC(2026, 0, 10, 8, 0, 0, 250);

const folder = mkdtempSync(join(tmpdir(), 'ski-readback-'));
const run = (program, ...args) => execFileSync(program, args, { encoding: 'utf8' });

function write(name, text) {
  writeFileSync(join(folder, name), text);
  return join(folder, name);
}

/** Three minutes in the south-west of the globe, with a minute without fixes and a fall at the end. */
function trace() {
  const lines = [];
  for (let ms = 0; ms <= 180_000; ms += 20) {
    const t = START_T + ms;
    const skiedS = Math.min(ms / 1000, 160);
    const skiing = skiedS < 160;
    const swing = skiing ? Math.sin(skiedS * 1.5) : 0;
    const g = ms >= 160_000 && ms < 160_060 ? 5 : 1 + 0.3 * Math.abs(swing);
    lines.push(['accel', t, 0, 0, g], ['gyro', t, 0, 0, swing]);
    if (ms % 1000 === 0 && (skiedS < 50 || skiedS > 110)) {
      const place = [-33.35 - skiedS * 9e-5, -70.25 + swing * 1e-5, 3400 - skiedS * 2.1];
      lines.push(['fix', t, ...place, skiing ? 10.25 : 0, 5, 180]);
    }
  }
  return write('run.trace.jsonl', lines.map(line => JSON.stringify(line)).join('\n'));
}

function checkSchema(gpxFile) {
  if (!existsSync(SCHEMAS)) {
    run('xmllint', '--noout', '--nonet', gpxFile);
    return 'well-formed (no schemas found: set GPX_SCHEMAS)';
  }
  const imports = [
    ['http://www.topografix.com/GPX/1/1', 'gpx11.xsd'],
    ['http://www.garmin.com/xmlschemas/TrackPointExtension/v2', 'TrackPointExtensionv2.xsd'],
  ].map(
    ([namespace, file]) =>
      `<import namespace="${namespace}" schemaLocation="${pathToFileURL(join(SCHEMAS, file))}"/>`,
  );
  const both = `<schema xmlns="http://www.w3.org/2001/XMLSchema">${imports.join('')}</schema>`;
  run('xmllint', '--noout', '--nonet', '--quiet', '--schema', write('both.xsd', both), gpxFile);
  return 'valid';
}

const number = cell => (cell ? Number(cell.replace(',', '.')) : null);

/** What GPSBabel finds: `-t` for track points, `-w` for waypoints. */
function babel(gpxFile, kind) {
  const csv = run('gpsbabel', kind, '-i', 'gpx', '-f', gpxFile, '-o', 'unicsv,utc=0', '-F', '-');
  return parse(csv, { columns: true }).map(row => ({
    t: new Date(`${row.Date.replaceAll('/', '-')}T${row.Time}Z`).toISOString(),
    lat: number(row.Latitude),
    lon: number(row.Longitude),
    altM: number(row.Altitude),
  }));
}

function xpath(gpxFile, element, wrap = path => path) {
  return run('xmllint', '--xpath', wrap(`//*[local-name()='${element}']`), gpxFile).trim();
}

function checkGpx(gpxFile, { points, falls, segments }) {
  const verdict = checkSchema(gpxFile);
  const placed = points.filter(point => point.lat !== null);
  assert.deepEqual(
    babel(gpxFile, '-t'),
    placed.map(({ t, lat, lon, altM }) => ({ t, lat, lon, altM })),
  );
  assert.deepEqual(
    babel(gpxFile, '-w').map(({ t }) => t),
    falls.map(({ t }) => t),
  );
  assert.deepEqual(
    xpath(gpxFile, 'speed', path => `${path}/text()`)
      .split('\n')
      .map(Number),
    placed.map(point => point.speedMs).filter(speed => speed !== null),
  );
  assert.equal(
    xpath(gpxFile, 'trkseg', path => `count(${path})`),
    '2',
  );
  assert.deepEqual(
    xpath(gpxFile, 'segment', path => `${path}/@kind`).split(/\s+/),
    segments.map(({ kind }) => `kind="${kind}"`),
  );
  console.log(`  gpx: ${verdict}; GPSBabel reads the same ${placed.length} points`);
}

function checkCsv(format, text, delimiter, { points, segments }) {
  const placeOf = t => {
    const segment = segments.find(({ endT }) => t <= endT);
    return [segment.kind, segment.number ?? null];
  };
  assert.deepEqual(
    parse(text, { columns: true, bom: true, delimiter }).map(row => [
      row.time_utc,
      ...[row.latitude_deg, row.longitude_deg, row.altitude_m, row.speed_m_s].map(number),
      row.segment,
      number(row.descent),
    ]),
    points.map(({ t, lat, lon, altM, speedMs }) => [t, lat, lon, altM, speedMs, ...placeOf(t)]),
  );
  console.log(`  ${format}: csv-parse reads the same ${points.length} points`);
}

/** Checks every export of `source` against its JSON. */
function readBack(name, source) {
  console.log(name);
  const exported = format =>
    run('npm', 'run', '-s', 'cli', '--', 'export', '--format', format, source);
  const expected = JSON.parse(exported('json')).run;
  assert.ok(expected.points.length > 100, 'The run has lost its points.');
  const gpxFile = write(`${name}.gpx`, exported('gpx'));
  checkGpx(gpxFile, expected);
  checkCsv('csv', exported('csv'), ',', expected);
  checkCsv('csv-excel', exported('csv-excel'), ';', expected);
  return { gpxFile, falls: expected.falls };
}

try {
  const { gpxFile, falls } = readBack('recorded', trace());
  assert.equal(falls.length, 1, 'The run has lost its fall.');
  // The other way: a file that GPSBabel wrote, as GPX 1.0, goes through the import.
  const theirs = join(folder, 'gpsbabel.gpx');
  run('gpsbabel', '-i', 'gpx', '-f', gpxFile, '-o', 'gpx,gpxver=1.0', '-F', theirs);
  readBack('imported', theirs);
} finally {
  rmSync(folder, { recursive: true });
}
