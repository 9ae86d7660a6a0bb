import { i18n } from '~/lib/i18n';

import { createCoachText } from './coachText';
import { createFormat } from './format';

const text = createCoachText(i18n.getFixedT('en'), createFormat('en', 'metric'), 'en');
const skid = (value, target) => ({ fault: 'skidding', target, showing: { value }, descents: 1 });
const after = (reviewed, newFocus) =>
  text.debrief({ score: 70, change: null, reviewed: { ...reviewed, progress: 'met' }, newFocus });

test('a target that was passed only narrowly is to be passed again, and not aimed for', () => {
  expect(text.standing(skid(0.4, 0.46))).toBe('Carving 40%; aim for 46% or more');
  expect(text.standing(skid(0.48, 0.46))).toBe('Carving 48%; do that once more');
});

test('a focus that goes on after its target was met gets a new target, and is not called new', () => {
  expect(after(skid(0.51, 0.46), skid(0.51, 0.66))[1]).toBe('Now aim for 66% or more.');
  const other = { ...skid(0.6, 0.4), fault: 'zShaped' };
  expect(after(skid(0.51, 0.46), other)[1]).toBe('New focus: Round turns.');
});
