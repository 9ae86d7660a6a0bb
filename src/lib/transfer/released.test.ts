// Scripts and spreadsheets rely on what release 1.0 wrote. Its own zip is the measure.
import { parse } from 'csv-parse/sync';
import { strFromU8, unzipSync } from 'fflate';

import { BACKUP } from '~test/firstRelease';
import { transferRig } from '~test/transferRig';

const CSV_COLUMNS =
  'time_utc,time_local,elapsed_s,latitude_deg,longitude_deg,altitude_m,speed_m_s,pressure_hpa,' +
  'phase,turn_index,turn_side,turn_edge_angle_deg,turn_radius_m,turn_quality,pupil';

const textsIn = zip =>
  Object.fromEntries(Object.entries(unzipSync(zip)).map(([name, file]) => [name, strFromU8(file)]));
const then = textsIn(BACKUP);
const rig = transferRig();
beforeAll(() => rig.importBytes(BACKUP));

test('a run’s CSV begins with the released columns', async () => {
  const [first] = Object.values(textsIn(await rig.zipOfAll('csv')));
  expect(first.slice(0, CSV_COLUMNS.length + 1)).toBe(`${CSV_COLUMNS},`);
});

test('summary.csv has each released cell in its place, or leaves empty a 0 that was unknown', async () => {
  const now = parse(textsIn(await rig.zipOfAll('json'))['summary.csv']);
  const kept = parse(then['summary.csv']).map((row, i) =>
    row.map((cell, k) => (cell === '0' && now[i][k] === '' ? '' : cell)),
  );
  expect(now.map(row => row.slice(0, kept[0].length))).toEqual(kept);
});

test('the JSON files have their released names, and each released field in its order', async () => {
  const now = textsIn(await rig.zipOfAll('json'));
  const names = files => Object.keys(files).filter(name => /^[^/]*\.json$/.test(name));
  expect(names(now)).toEqual(names(then));

  function expectFields(released, json) {
    if (typeof released !== 'object' || released === null) return;
    if (Array.isArray(released)) return expectFields(released[0], json[0]);
    expect(Object.keys(json).filter(name => name in released)).toEqual(Object.keys(released));
    for (const name in released) expectFields(released[name], json[name]);
  }
  for (const name of names(then)) expectFields(JSON.parse(then[name]), JSON.parse(now[name]));
});
