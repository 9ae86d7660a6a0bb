import { figuresOf, setbacks } from './accuracyReport.cjs';

const report = (f1, error, more = '') => `turns
  ok    changes, F1 within 0.5 s                                   ${f1}  >= 0.91
days
  SHORT distance, mean error %                                       ${error}  <= 3
${more}1 short: distance, mean error % ${error}
`;
const reached = { 'turns: changes, F1 within 0.5 s': 0.93, 'days: distance, mean error %': 4 };

test('reads each figure, named with its area', () => {
  expect(figuresOf(report(0.93, 4))).toEqual(reached);
});

test('passes what is as good as it was, or better', () => {
  expect(setbacks(report(0.93, 4), reached)).toEqual([]);
  expect(setbacks(report(0.95, 3.5), reached)).toEqual([]);
});

test('fails a fall in either direction, also one that still meets its target', () => {
  expect(setbacks(report(0.92, 4.1), reached)).toEqual([
    'turns: changes, F1 within 0.5 s is 0.92, and was 0.93.',
    'days: distance, mean error % is 4.1, and was 4.',
  ]);
});

test('fails a figure that is no number or is gone, and a new one that is short', () => {
  expect(setbacks(report(NaN, 4), reached)).toHaveLength(1);
  expect(setbacks('', reached)).toHaveLength(2);
  expect(setbacks(report(0.93, 4, '  SHORT vertical       9  <= 2\n'), reached)).toEqual([
    'days: vertical is 9, short of its target.',
  ]);
});
