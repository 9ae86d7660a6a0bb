import * as fc from 'fast-check';
import {
  DEFAULT_EMERGENCY_NUMBER,
  parseEmergencyNumber,
  USUAL_EMERGENCY_NUMBERS,
} from './emergencyNumber';

test('offers the usual numbers, 112 by default', () => {
  expect(DEFAULT_EMERGENCY_NUMBER).toBe('112');
  const offered = USUAL_EMERGENCY_NUMBERS.map(({ number }) => parseEmergencyNumber(number));
  expect(offered).toEqual(['112', '140', '1414', '911']);
});

test.each([
  [' 1 1 2 ', '112'],
  ['15', '15'],
  ['000', '000'],
  ['+41 333 333 333', '+41333333333'],
  ['+43 (0) 512 / 12 34-56', '+43512123456'],
  ['0043 (0512) 123456', '0043512123456'],
  ['(+43) (0)512 123456', '+43512123456'],
  ['(0512) 123456', '0512123456'],
  ['+1 (970) 555-0100', '+19705550100'],
  ['+39 0471 123456', '+390471123456'],
  ['+39 (0471) 123456', '+390471123456'],
  ['04.50.12.34.56', '0450123456'],
  ['\u202a+33\u00a04\u201150 12 34 56\u202c', '+33450123456'],
])('accepts %j as %s', (typed, number) => {
  expect(parseEmergencyNumber(typed)).toBe(number);
});

test.each([
  '',
  ' ',
  '1',
  '+',
  '()',
  '+112',
  '-112',
  '11+2',
  '(112',
  '112)',
  'SOS',
  '112a',
  '1e3',
  '*#06#',
  '112,1',
  'tel:112',
  '1'.repeat(16),
])('refuses %j', typed => {
  expect(parseEmergencyNumber(typed)).toBeNull();
});

test('gives only digits and a leading plus, which parse to themselves', () => {
  const typed = fc.string({ unit: fc.constantFrom(...'00112345 +()-./#;') });
  fc.assert(
    fc.property(typed, text => {
      const number = parseEmergencyNumber(text);
      fc.pre(number !== null);
      expect(number).toMatch(/^\+?\d+$/);
      expect(parseEmergencyNumber(number)).toBe(number);
    }),
  );
});
