import * as fc from 'fast-check';

import { STYLES } from '~/model/run';
import { TECHNIQUES } from '~/sim/skiing';
import { resultOf, turnsOf } from '~test/skiedTurns';
import { ScoreCard } from './scoreCard';
import { styleOf } from './style';

const TURNS = Object.fromEntries(STYLES.map(style => [style, turnsOf(TECHNIQUES[style])]));

test.each(STYLES)('names %s turns', style => {
  expect(styleOf(TURNS[style])).toBe(style);
});

test('names nothing without turns', () => {
  expect(styleOf([])).toBeNull();
});

test('a mix takes the style of most of its turns, not one between', () => {
  expect(styleOf([...TURNS.snowplough.slice(0, 15), ...TURNS.carved])).toBe('carved');
  expect(styleOf([...TURNS.snowplough, ...TURNS.carved.slice(0, 15)])).toBe('snowplough');
});

test('descents added together have the style of all their turns', () => {
  const descent = fc.subarray(Object.values(TURNS).flat());
  const cardOf = turns => {
    const card = new ScoreCard(false);
    turns.forEach(turn => card.add(turn));
    return card;
  };
  fc.assert(
    fc.property(descent, descent, (a, b) => {
      expect(cardOf(a).plus(cardOf(b)).scoring().style).toBe(styleOf([...a, ...b]));
      expect(resultOf(a).style).toBe(styleOf(a));
    }),
  );
});
