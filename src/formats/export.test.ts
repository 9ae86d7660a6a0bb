import { refusal, sampleRun, withoutPositions } from '~test/runFiles';

import { exportRun, hasPositions } from './export';

test.each([
  ['csv', 'run-20260110-0900.csv', 'text/csv'],
  ['csv-excel', 'run-20260110-0900.csv', 'text/csv'],
  ['gpx', 'run-20260110-0900.gpx', 'application/gpx+xml'],
  ['json', 'run-20260110-0900.json', 'application/json'],
])('%s is named by the local start time', (format, name, mimeType) => {
  expect(exportRun(sampleRun(), null, format)).toMatchObject({ name, mimeType });
});

test('the name follows the offset where the run was skied, across midnight', () => {
  const { name } = exportRun(sampleRun(0, 30, { utcOffsetMin: -570 }), null, 'csv');
  expect(name).toBe('run-20260109-2230.csv');
});

test('a run without positions has no GPX, and says so before any file is made', () => {
  const record = withoutPositions(sampleRun());
  expect(hasPositions(record.points)).toBe(false);
  expect(refusal(() => exportRun(record, null, 'gpx'))).toBe('noPositions');
});

test.each(['csv', 'gpx', 'json'])('a long run leaves as small chunks of %s', format => {
  const sizes = [...exportRun(sampleRun(0, 5000), null, format).chunks].map(chunk => chunk.length);
  expect(Math.max(...sizes)).toBeLessThan(140_000);
});
