import { parse } from 'csv-parse/sync';
import * as fc from 'fast-check';

import { anyLabel, anyRunFile, lesson, sampleRun, textOf, withoutPositions } from '~test/runFiles';

const DIALECTS = { csv: { delimiter: ',' }, 'csv-excel': { delimiter: ';', bom: true } };
const rowsOf = (record, format, session = null) =>
  parse(textOf(record, format, session), { columns: true, ...DIALECTS[format] });

test('CSV is RFC 4180, with units in the headers', () => {
  expect(textOf(sampleRun(0, 2), 'csv')).toBe(
    'time_utc,time_local,elapsed_s,latitude_deg,longitude_deg,altitude_m,speed_m_s,pressure_hpa,' +
      'phase,turn_index,turn_side,turn_edge_angle_deg,turn_radius_m,turn_quality,pupil,segment,descent\r\n' +
      '2026-01-10T08:00:00.020Z,2026-01-10 09:00:00,0.02,47.1,10.2,2600,10,740,skiing,0,right,30,19,50,,descent,1\r\n' +
      '2026-01-10T08:00:01.037Z,2026-01-10 09:00:01,1.037,47.099927,10.200084,2598.4,11.68,740.26,skiing,0,right,30,19,50,,descent,1\r\n',
  );
});

test('CSV for Excel has a byte order mark, semicolons and decimal commas in numbers only', () => {
  const [header, row] = textOf(sampleRun(0, 2), 'csv-excel', lesson('J. Ö.')).split('\r\n');
  expect(header).toMatch(/^\uFEFFtime_utc;time_local;/);
  expect(row).toBe(
    '2026-01-10T08:00:00.020Z;2026-01-10 09:00:00;0,02;47,1;10,2;2600;10;740;skiing;0;right;30;19;50;J. Ö.;descent;1',
  );
});

test('a run without positions still has a row a point', () => {
  const rows = rowsOf(withoutPositions(sampleRun()), 'csv');
  expect(rows).toHaveLength(30);
  expect(rows[0]).toMatchObject({ latitude_deg: '', longitude_deg: '', pressure_hpa: '740' });
});

test('a point on a boundary belongs to the earlier segment, and the first to the first', () => {
  const record = sampleRun(0, 700);
  const { startedAt } = record.run;
  record.points = [0, 300_000, 300_001, 600_000, 600_001].map(ms => ({
    ...record.points[0],
    t: startedAt + ms,
  }));
  expect(rowsOf(record, 'csv').map(row => `${row.segment} ${row.descent}`)).toEqual([
    'descent 1',
    'descent 1',
    'lift ',
    'lift ',
    'descent 2',
  ]);
});

test.each(Object.keys(DIALECTS))('a CSV library reads every value of %s back', format => {
  const number = cell => (cell === '' ? null : Number(cell.replace(',', '.')));
  const check = ({ record, session }) => {
    const { run, segments, points, turns } = record;
    const expected = points.map(({ t, lat, lon, altM, speedMs, pressureHpa, phase }) => {
      const index = turns.findLastIndex(turn => turn.startT <= t && t <= turn.endT);
      const { side = '', edgeAngleDeg = null, radiusM = null, quality = null } = turns[index] ?? {};
      const local = Math.floor(t / 1000) * 1000 + run.utcOffsetMin * 60_000;
      const numbers = [(t - run.startedAt) / 1000, lat, lon, altM, speedMs, pressureHpa];
      const turn = [index < 0 ? null : index, edgeAngleDeg, radiusM, quality];
      const at = segments.findIndex(({ endT }) => t <= endT);
      const { kind } = segments[at];
      const descents = segments.slice(0, at + 1).filter(segment => segment.kind === 'descent');
      const descent = kind === 'descent' ? descents.length : null;
      return [t, local, phase, side, kind, ...numbers, ...turn, descent];
    });
    const read = rowsOf(record, format, session).map(row => {
      const { time_utc, time_local, phase, turn_side, pupil, segment, ...numbers } = row;
      const times = [time_utc, `${time_local.replace(' ', 'T')}Z`].map(Date.parse);
      return [...times, phase, turn_side, segment, ...Object.values(numbers).map(number)];
    });
    expect(read).toEqual(expected);
  };
  fc.assert(fc.property(anyRunFile, check));
});

test.each([
  ['=1+1', "'=1+1"],
  [' @SUM(A1)', "' @SUM(A1)"],
  ['-Lena', "'-Lena"],
  ['007', "'007"],
  ['1/2', "'1/2"],
  ['<b>&', '<b>&'],
  ['Class 3B; "blue",\nMonday', 'Class 3B; "blue",\nMonday'],
])('the label %j stays text', (label, cell) => {
  for (const format of Object.keys(DIALECTS)) {
    expect(rowsOf(sampleRun(0, 2), format, lesson(label))[1].pupil).toBe(cell);
  }
});

test('no label starts a formula or leaves its cell', () => {
  fc.assert(
    fc.property(anyLabel, fc.constantFrom(...Object.keys(DIALECTS)), (label, format) => {
      const [{ pupil }] = rowsOf(sampleRun(0, 1), format, lesson(label));
      expect(pupil).not.toMatch(/^\s*[=+\-@]/);
      expect([label.toWellFormed(), `'${label.toWellFormed()}`]).toContain(pupil);
    }),
  );
});
