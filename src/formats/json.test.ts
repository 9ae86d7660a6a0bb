import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import * as fc from 'fast-check';
import { strFromU8, strToU8 } from 'fflate';
import { readFileSync, writeFileSync } from 'node:fs';
import { validate as isUuid } from 'uuid';

import { undoing, withCorrection } from '~/engine/run/correct';
import { atOnce } from '~/engine/steps';
import { expectUpgraded, FILES, RECORDS } from '~test/firstRelease';
import { publishedSchema } from '~test/publishedSchema';
import {
  anyLabel,
  anyRunFile,
  bytesOf,
  idOf,
  lesson,
  refusal,
  runToJson,
  sampleRun,
  textOf,
} from '~test/runFiles';
import { skiDay } from '~test/winters';

import { NO_LABELS } from './labels';
import { readRunJson } from './readJson';

const SCHEMA_FILE = 'docs/run.schema.json';
const schema = publishedSchema();
if (process.env.WRITE_SCHEMA) writeFileSync(SCHEMA_FILE, JSON.stringify(schema, null, 2));
const published = JSON.parse(readFileSync(SCHEMA_FILE, 'utf8'));
const validate = addFormats(new Ajv()).compile(published);

/** The export of a sample run, after `change` has been at it. */
function edited(change) {
  const session = lesson('Lena');
  const json = JSON.parse(textOf(sampleRun(0, 700, { sessionId: session.id }), 'json', session));
  change(json);
  return json;
}
const read = json => readRunJson(strToU8(JSON.stringify(json)));

const LINE = { lat: 47.1, lon: -10.2, way: [3, -40, 12, -90] };
const anyText = fc.oneof(anyLabel, fc.constant('"},{"a":[1]}}'));
const anyLabels = fc.record({
  day: fc.record({ name: anyText, note: anyText }),
  pistes: fc.array(fc.record({ name: anyText, line: fc.constant(LINE) }), { maxLength: 3 }),
});

test('the published schema is the one that restoring checks; WRITE_SCHEMA=1 renews it', () => {
  expect(published).toEqual(schema);
});

test('any run comes back exactly', () => {
  fc.assert(
    fc.property(anyRunFile, anyLabels, (file, labels) => {
      const bytes = bytesOf(file.record, 'json', file.session, labels);
      expect(readRunJson(bytes)).toEqual({ ...file, labels });
    }),
  );
});

test('any export meets the published schema, and holds the run of the command line', () => {
  fc.assert(
    fc.property(anyRunFile, ({ record, session }) => {
      const json = JSON.parse(textOf(record, 'json', session));
      validate(json);
      expect(validate.errors).toBeNull();
      expect(json.run).toEqual(runToJson(record));
    }),
  );
});

test('points, turns and falls name their run, and times are ISO', () => {
  const { id, startedAt, points, turns, falls } = runToJson(sampleRun());
  expect(startedAt).toBe('2026-01-10T08:00:00.000Z');
  expect(points[1]).toMatchObject({ runId: id, t: '2026-01-10T08:00:01.037Z' });
  expect(turns[1]).toMatchObject({ runId: id, index: 1, endT: '2026-01-10T08:00:03.900Z' });
  expect(falls[0]).toMatchObject({ runId: id, t: '2026-01-10T08:00:05.000Z' });
});

test('descents are numbered from 1, and a turn names the one that holds its middle', () => {
  const record = sampleRun(0, 700);
  const around = (s, beforeMs) => {
    const startT = record.run.startedAt + s * 1000 - beforeMs;
    return { ...record.turns[0], startT, endT: startT + 2000 };
  };
  record.turns = [around(300, 1000), around(300, 999), around(600, 1001), around(600, 999)];
  const { segments, turns } = runToJson(record);
  expect(segments.map(({ kind, number }) => [kind, number])).toEqual([
    ['descent', 1],
    ['lift', undefined],
    ['descent', 2],
  ]);
  expect(segments[1]).toMatchObject({
    startT: '2026-01-10T08:05:00.000Z',
    endT: '2026-01-10T08:10:00.000Z',
  });
  expect(turns.map(turn => turn.descent)).toEqual([1, null, null, 2]);
});

test('a file of many chunks has one line a row', () => {
  const record = sampleRun(0, 1300);
  const { points, turns, falls, segments } = record;
  const text = textOf(record, 'json');
  expect(text.match(/^{"(runId|id|kind)".*}[,\]]/gm)).toHaveLength(
    [points, turns, falls, segments].flat().length,
  );
  expect(JSON.parse(text).run).toEqual(runToJson(record));
});

test.each(Object.keys(FILES))('the version 1 file %s restores unchanged, with segments', name => {
  const { record, session } = readRunJson(FILES[name]);
  expectUpgraded(record, RECORDS[name]);
  expect(readRunJson(bytesOf(record, 'json', session))).toEqual({
    record,
    session,
    labels: NO_LABELS,
  });

  const before = JSON.parse(strFromU8(FILES[name]));
  const after = JSON.parse(textOf(record, 'json', session));
  const guessed = name === 'imported' && { edgeAngleDeg: null, quality: null };
  const turns = before.run.turns.map(turn => ({ ...turn, ...guessed }));
  expect(after).toMatchObject({ ...before, version: 2, run: { ...before.run, turns } });
  for (const list of ['points', 'turns']) {
    const fields = Object.keys(before.run[list][0] ?? {});
    expect(Object.keys(after.run[list][0] ?? {}).slice(0, fields.length)).toEqual(fields);
  }
});

test('any version 1 file restores unchanged, as a run that can be backed up again', () => {
  fc.assert(
    fc.property(anyRunFile, ({ record, session }) => {
      const { measured, scoreVersion, style, descentCount, ...run } = record.run;
      const turns = record.turns.map(turn => ({ ...turn, measures: null }));
      const file = read({ ...JSON.parse(textOf(record, 'json', session)), version: 1 });
      expectUpgraded(file.record, { run, points: record.points, turns, falls: record.falls });
      expect(readRunJson(bytesOf(file.record, 'json', session))).toEqual(file);
    }),
    { numRuns: 500 },
  );
});

test('a version 1 file is checked like any other', () => {
  const json = JSON.parse(strFromU8(FILES.withLift));
  json.run.turns.pop();
  expect(() => read(json)).toThrow('(run.turnCount)');
  json.run.points[2].lat = 91;
  expect(() => read(json)).toThrow('(run.points.2.lat)');
});

test('a turn has a valid uuid of its own, the same in every export', () => {
  fc.assert(
    fc.property(fc.uuid({ version: 4 }), id => {
      const idsOf = seconds => runToJson(sampleRun(0, seconds, { id })).turns.map(turn => turn.id);
      const ids = idsOf(40);
      expect(ids.every(isUuid)).toBe(true);
      expect(new Set([id, ...ids]).size).toBe(21);
      expect(idsOf(20)).toEqual(ids.slice(0, 10));
    }),
  );
});

test('a file that a script reformatted, respelt and gave new fields still restores', () => {
  const json = edited(({ run }) => (run.points[0].heartRate = run.weather = 1));
  json.run.startedAt = '2026-01-10T13:30:00+05:30';
  json.run.points[0].t = json.run.points[0].t.replace('T', ' ').replace('Z', '+0000');
  const bytes = Buffer.from(`\uFEFF${JSON.stringify(json, null, '\t')}`, 'utf16le');
  expect(readRunJson(bytes)).toEqual(read(edited(() => {})));
});

test.each([
  ['run.score', ({ run }) => (run.score = 101)],
  ['run.id', ({ run }) => (run.id = '../settings')],
  ['run.state', ({ run }) => (run.state = 'recording')],
  ['run.points.3.lat', ({ run }) => (run.points[3].lat = 91)],
  ['run.turns.0.side', ({ run }) => delete run.turns[0].side],
  ['run.turns.1.measures.arcDeg', ({ run }) => (run.turns[1].measures.arcDeg = null)],
  ['run.segments.1.kind', ({ run }) => (run.segments[1].kind = 'boat')],
  ['run.segments.2.score', ({ run }) => delete run.segments[2].score],
  ['run.measured', ({ run }) => delete run.measured],
  ['run.falls.0.t', ({ run }) => (run.falls[0].t = '2026-01-10 08:00')],
])('both the schema and restoring refuse a wrong %s', (field, change) => {
  expect(validate(edited(change))).toBe(false);
  expect(() => read(edited(change))).toThrow(`Restore failed: the file is damaged (${field})`);
});

test.each([
  ['run.startedAt', ({ run }) => (run.startedAt = '2026-13-10T08:00:00.000Z')],
  ['run.endedAt', ({ run }) => (run.endedAt = '2020-01-10T08:00:00.000Z')],
  ['run.points', ({ run }) => run.points.reverse()],
  ['run.turns', ({ run }) => run.turns.reverse()],
  ['run.turnCount', ({ run }) => run.turns.pop()],
  ['run.fallCount', ({ run }) => run.falls.pop()],
  ['run.segments.0.startT', ({ run }) => run.segments.reverse()],
  ['run.segments.1.startT', ({ run }) => run.segments.splice(1, 1)],
  ['run.segments.1.endT', ({ run }) => (run.segments[1].endT = run.startedAt)],
  ['run.segments', ({ run }) => run.segments.pop()],
  ['run.descentCount', ({ run }) => run.descentCount++],
  ['run.distanceM', ({ run }) => run.segments[0].distanceM++],
  ['run.verticalM', ({ run }) => run.verticalM--],
  ['run.movingS', ({ run }) => (run.movingS += 0.001)],
  ['run.turnCount', ({ run }) => run.segments[2].turnCount++],
  ['run.sessionId', ({ run }) => (run.sessionId = null)],
])('restoring refuses an impossible %s', (field, change) => {
  expect(() => read(edited(change))).toThrow(`(${field})`);
});

describe('a corrected run', () => {
  const original = skiDay(idOf(1), [0, 1, 0]);
  const [, lift, second] = original.segments;
  const record = [
    { type: 'kind', kind: 'walk', startT: second.startT, endT: second.endT },
    { type: 'trim', startT: lift.startT, endT: original.run.endedAt },
  ].reduce(withCorrection, original);
  const labels = { ...NO_LABELS, pistes: [{ name: 'Red 7', line: LINE }] };
  const exported = () => JSON.parse(textOf(record, 'json', null, labels));

  test('is exported as corrected, and can be undone after a restore', () => {
    expect(validate(exported())).toBe(true);
    expect(exported().run).toEqual(runToJson(record));
    const restored = read(exported()).record;
    expect(restored).toEqual(record);
    expect(atOnce(undoing(atOnce(undoing(restored))))).toEqual(original);
  });

  test.each([
    ['corrected.original.id', ({ corrected }) => (corrected.original.id = idOf(2))],
    ['corrected.original.turnCount', ({ corrected }) => corrected.original.turns.pop()],
    ['corrected.original.holes', ({ corrected }) => (corrected.original.holes = [])],
    ['corrected.corrections', ({ corrected }) => corrected.corrections.pop()],
    [
      'corrected.corrections',
      ({ corrected }) => (corrected.corrections[0].endT = '2030-01-01T00:00:00Z'),
    ],
    ['labels.pupil.id', json => (json.labels.pupil = { id: idOf(7), name: '', notes: '' })],
    ['labels.day.name', json => (json.labels.day.name = 7)],
    ['labels.pistes.0.line.way', json => json.labels.pistes[0].line.way.pop()],
  ])('is refused with a wrong %s', (field, change) => {
    const json = exported();
    change(json);
    expect(() => read(json)).toThrow(`(${field})`);
  });
});

test('other causes are told apart', () => {
  expect(refusal(() => read(edited(json => (json.version = 3))))).toBe('newerVersion');
  expect(refusal(() => readRunJson(bytesOf(sampleRun(), 'json').slice(0, 900)))).toBe('cutShort');
  const trailingComma = JSON.stringify(
    edited(() => {}),
    null,
    2,
  ).replace(']', ',]');
  expect(refusal(() => readRunJson(strToU8(trailingComma)))).toBe('damaged');
  const lastComma = textOf(sampleRun(), 'json').replace(/}\n$/, ',}');
  expect(refusal(() => readRunJson(strToU8(lastComma)))).toBe('damaged');
  const tooShort = ({ run }) => Object.assign(run, { state: 'discarded', falls: [], fallCount: 0 });
  expect(refusal(() => read(edited(tooShort)))).toBe('noRuns');
  expect(read({ type: 'FeatureCollection' })).toBeNull();
});
