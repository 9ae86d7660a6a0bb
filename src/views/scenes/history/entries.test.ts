import { DAY_MS } from '~/util/time';

import { entriesOf } from './entries';

const day = (date, ...runs) => ({ day: Date.parse(date) / DAY_MS, runs });
const run = (id, sessionId = null) => ({ id, sessionId, facilityId: null });
const DAYS = [
  day('2027-03-01', run('alone')),
  day('2027-02-28', run('own'), run('second', 'lesson'), run('first', 'lesson')),
  day('2027-02-01', run('folded')),
];
const listed = binned =>
  entriesOf(DAYS, other => other !== DAYS[2].day, binned).map(entry => entry.run?.id ?? entry.type);

test('days lie under their months, an open day lists its runs, and a lesson heads its own', () => {
  expect(listed([]).join(' ')).toBe('month day alone month day own session second first day');
});

test('a run in the bin is gone at once, and with the last of them its day and month', () => {
  expect(listed(['alone', 'second']).join(' ')).toBe('month day own session first day');
});

test('the laps in a hall are one entry, but a lesson’s there are its own', () => {
  const lap = (id, facilityId, sessionId) => ({ ...run(id, sessionId), facilityId });
  const runs = [lap('d', 'A'), lap('c', 'B'), lap('pupil', 'A', 'lesson'), lap('b', 'A'), run('a')];
  const entries = entriesOf([day('2027-03-01', ...runs)], () => true, []).slice(2);
  expect(
    entries.map(entry => entry.runs?.map(({ id }) => id) ?? entry.run?.id ?? entry.type),
  ).toEqual([['d', 'b'], ['c'], 'session', 'pupil', 'a']);
});
