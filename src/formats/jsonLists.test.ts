import * as fc from 'fast-check';

import { JsonLists } from './jsonLists';

const awkward = fc.constantFrom('"points":[', '},{', ']', '\\', 'x');
const row = fc.dictionary(
  fc.constantFrom('t', 'points', 'measures'),
  fc.oneof(awkward, fc.jsonValue({ maxDepth: 2 })),
);
const rows = fc.array(row, { maxLength: 30 });

test('any document reads as JSON.parse reads it, however it is spaced and cut', () => {
  const document = fc.record({ note: awkward, points: rows, between: awkward, turns: rows });
  fc.assert(
    fc.property(document, fc.nat(3), fc.integer({ min: 1, max: 400 }), (json, indent, size) => {
      const text = JSON.stringify(json, null, indent);
      const lists = new JsonLists();
      for (let at = 0; at < text.length; at += size) lists.write(text.slice(at, at + size));
      const read = lists.end();
      const [points, turns] = [read.points, read.turns].map(value => lists.resolve(value));
      expect({ ...read, points, turns }).toEqual(JSON.parse(text));
    }),
    { numRuns: 500 },
  );
});

test('brackets without end are given up on', () => {
  const lists = new JsonLists();
  lists.write(`{"points":[{"a":"${']'.repeat(30_000)}`);
  expect(lists.isOverrun).toBe(true);
});
