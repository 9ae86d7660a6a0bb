import { entriesOf } from './entries';

const run = (id, time, utcOffsetMin, sessionId = null) => ({
  id,
  startedAt: Date.parse(time),
  utcOffsetMin,
  sessionId,
});

test('runs lie under the local day on which they were skied, and a session heads its runs', () => {
  const entries = entriesOf([
    run('evening in Colorado', '2027-02-14T01:00Z', -420),
    run('morning in Japan', '2027-02-14T00:00Z', 540),
    run('second', '2027-02-13T11:00Z', 60, 'lesson'),
    run('first', '2027-02-13T10:00Z', 60, 'lesson'),
  ]);
  expect(entries.map(entry => entry.run?.id ?? entry.type)).toEqual([
    'day',
    'morning in Japan',
    'day',
    'evening in Colorado',
    'session',
    'second',
    'first',
  ]);
});
