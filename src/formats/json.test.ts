import { toJsonSchema } from '@valibot/to-json-schema';
import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import * as fc from 'fast-check';
import { strToU8 } from 'fflate';
import { readFileSync, writeFileSync } from 'node:fs';
import { validate as isUuid } from 'uuid';

import { anyRunFile, bytesOf, lesson, refusal, sampleRun, textOf } from '~test/runFiles';

import { runToJson } from './json';
import { RunFileSchema, SHARED_SCHEMAS } from './jsonSchema';
import { readRunJson } from './readJson';

const SCHEMA_FILE = 'docs/run.schema.json';
const schema = toJsonSchema(RunFileSchema, { typeMode: 'input', definitions: SHARED_SCHEMAS });
if (process.env.WRITE_SCHEMA) writeFileSync(SCHEMA_FILE, JSON.stringify(schema, null, 2));
const published = JSON.parse(readFileSync(SCHEMA_FILE, 'utf8'));
const validate = addFormats(new Ajv()).compile(published);

/** The export of a sample run, after `change` has been at it. */
function edited(change) {
  const session = lesson('Lena');
  const json = JSON.parse(textOf(sampleRun(0, 30, { sessionId: session.id }), 'json', session));
  change(json);
  return json;
}
const read = json => readRunJson(strToU8(JSON.stringify(json)));

test('the published schema is the one that restoring checks; WRITE_SCHEMA=1 renews it', () => {
  expect(published).toEqual(schema);
});

test('any run comes back exactly', () => {
  fc.assert(
    fc.property(anyRunFile, file => {
      expect(readRunJson(bytesOf(file.record, 'json', file.session))).toEqual(file);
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
  const bytes = Buffer.from(`\uFEFF${JSON.stringify(json, null, '\t')}`, 'utf16le');
  expect(readRunJson(bytes)).toEqual(read(edited(() => {})));
});

test.each([
  ['run.score', ({ run }) => (run.score = 101)],
  ['run.id', ({ run }) => (run.id = '../settings')],
  ['run.state', ({ run }) => (run.state = 'recording')],
  ['run.points.3.lat', ({ run }) => (run.points[3].lat = 91)],
  ['run.turns.0.side', ({ run }) => delete run.turns[0].side],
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
  ['run.sessionId', ({ run }) => (run.sessionId = null)],
])('restoring refuses an impossible %s', (field, change) => {
  expect(() => read(edited(change))).toThrow(`(${field})`);
});

test('other causes are told apart', () => {
  expect(refusal(() => read(edited(json => (json.version = 2))))).toBe('newerVersion');
  expect(refusal(() => readRunJson(bytesOf(sampleRun(), 'json').slice(0, 900)))).toBe('cutShort');
  const trailingComma = JSON.stringify(
    edited(() => {}),
    null,
    2,
  ).replace(']', ',]');
  expect(refusal(() => readRunJson(strToU8(trailingComma)))).toBe('damaged');
  const tooShort = ({ run }) => Object.assign(run, { state: 'discarded', falls: [], fallCount: 0 });
  expect(refusal(() => read(edited(tooShort)))).toBe('noRuns');
  expect(read({ type: 'FeatureCollection' })).toBeNull();
});
