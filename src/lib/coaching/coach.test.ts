import { FAULT_NAMES } from '~/engine/score/habits';
import { LANGUAGES } from '~/model/settings';
import { simulate } from '~/sim/simulate';
import { TECHNIQUES } from '~/sim/skiing';
import { turnsIn, turnsOf } from '~test/skiedTurns';

import bundled from '../../../assets/tips.json';
import { Coach, PRAISE } from './coach';
import { nextFocus, tipsFor } from './tips';

function heard(turns, options = {}) {
  const coach = new Coach(() => ({ verbosity: 'detailed', pro: true, indoor: false, ...options }));
  return turns.map(turn => coach.hear(turn)).filter(Boolean);
}
const triggers = (...args) => heard(...args).map(tip => tip.trigger);

const SKIERS = {
  lowEdge: [TECHNIQUES.snowplough],
  skidding: [TECHNIQUES.skidded],
  behindBeat: [{ turnS: 1.3 }, {}, 120],
  aheadOfBeat: [{ turnS: 1.2 }, {}, 40],
};

test.each(FAULT_NAMES)('a skier with the fault %s hears its tip, and no other', fault => {
  const turns = turnsOf(...(SKIERS[fault] ?? [{ faults: [fault] }]));
  expect(new Set(triggers(turns))).toEqual(new Set([fault]));
});

test.each([1, 2, 3])('a clean skier hears nothing (seed %d)', seed => {
  expect(heard(turnsOf({ turns: 60 }, { seed }))).toEqual([]);
});

test('praise comes when the fault goes', () => {
  const acts = [
    { kind: 'ski', turns: 10, faults: ['weakLeft'] },
    { kind: 'ski', turns: 20 },
  ];
  expect(triggers(turnsIn(simulate({ acts })))).toEqual(['weakLeft', 'betterSymmetry']);
});

test('verbosity sets how often, and no tip comes twice running', () => {
  const turns = turnsOf({ turns: 120, faults: ['zShaped'] });
  const [off, key, detailed] = ['off', 'key', 'detailed'].map(verbosity =>
    heard(turns, { verbosity }),
  );
  expect(off).toEqual([]);
  expect(key.length).toBeGreaterThan(1);
  expect(detailed.length).toBeGreaterThan(2 * key.length);
  expect(detailed.filter((tip, i) => tip === detailed[i - 1])).toEqual([]);
});

test('advanced tips are Pro, on the slope and in the summary', () => {
  expect(heard(turnsOf({ faults: ['lateEdging'] }), { pro: false })).toEqual([]);
  const run = { score: 60, workOn: ['lateEdging', 'weakLeft'] };
  expect([true, false].map(pro => nextFocus(run, pro).trigger)).toEqual(['lateEdging', 'weakLeft']);
});

test('every scored run has a next step, and no other run', () => {
  expect(nextFocus({ score: 95, workOn: [] }, false).trigger).toBe('nextStep');
  expect(nextFocus({ score: null, workOn: [] }, true)).toBeNull();
});

test('every trigger has a tip, short and worded in each language', () => {
  const used = [...FAULT_NAMES, ...Object.values(PRAISE), 'nextStep'];
  expect(used.filter(trigger => tipsFor(trigger, true).length === 0)).toEqual([]);
  expect(new Set(bundled.map(tip => tip.id)).size).toBeGreaterThanOrEqual(30);
  for (const { trigger, text } of bundled) {
    expect(used).toContain(trigger);
    expect(new Set(LANGUAGES.map(language => text[language])).size).toBe(4);
    for (const language of LANGUAGES) expect(text[language].length).toBeLessThan(110);
  }
});
