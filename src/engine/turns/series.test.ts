import { Series } from './series';

/** Whether each of these turns, given as [start in seconds, what else differs], is taken as on skis. */
function verdicts(...turns) {
  const passed = [];
  const series = new Series(shape => passed.push(shape.onSkis));
  for (const [s, changes] of turns) {
    series.add({
      startT: s * 1000,
      endT: s * 1000 + 2000,
      onSkis: true,
      beyondDoubt: false,
      ...changes,
    });
  }
  series.tick(1e6);
  return passed;
}

test('three linked turns count, and so does each that follows', () => {
  expect(verdicts([0], [2], [4], [11])).toEqual([true, true, true, true]);
});

test('one or two swings on their own are left for the track to vouch for', () => {
  expect(verdicts([0], [2], [20], [22], [24], [40])).toEqual([
    false,
    false,
    true,
    true,
    true,
    false,
  ]);
});

test('a turn beyond doubt counts alone, and bears out the one before it', () => {
  expect(verdicts([0], [2, { beyondDoubt: true }])).toEqual([true, true]);
});

test('a swing that is not skiing breaks a series that is still unproven', () => {
  expect(verdicts([0], [2], [4, { onSkis: false }], [6], [8])).toEqual(Array(5).fill(false));
});
