import * as fc from 'fast-check';
import { getCountries, getExampleNumber, parsePhoneNumberFromString } from 'libphonenumber-js';
import examples from 'libphonenumber-js/mobile/examples';

import {
  DEFAULT_EMERGENCY_NUMBER,
  parseEmergencyNumber,
  regionalNumber,
  USUAL_EMERGENCY_NUMBERS,
} from './emergencyNumber';

test('offers the usual numbers, 112 by default', () => {
  expect(DEFAULT_EMERGENCY_NUMBER).toBe('112');
  for (const { number } of USUAL_EMERGENCY_NUMBERS) {
    expect(parseEmergencyNumber(number, null)).toBe(number);
  }
});

test.each([
  ['US', '911'],
  ['CH', '1414'],
  ['AU', '000'],
  ['FR', undefined],
  [null, undefined],
])('the region %s is offered %s', (region, number) => {
  expect(regionalNumber(region)?.number).toBe(number);
});

test('a number without its country must be whole in the phone’s region, or in the Alps', () => {
  expect(parseEmergencyNumber('(970) 555-0100', 'US')).toBe('9705550100');
  expect(parseEmergencyNumber('0512 123456', 'US')).toBe('0512123456');
  expect(parseEmergencyNumber('555-0100', 'US')).toBeNull();
  expect(parseEmergencyNumber('0512 123456', 'ZZ')).toBe('0512123456');
});

test('no two usual numbers typed together pass for one', () => {
  const numbers = USUAL_EMERGENCY_NUMBERS.map(({ number }) => number);
  const pairs = numbers.flatMap(a => numbers.flatMap(b => [...'/ -,'].map(gap => a + gap + b)));
  for (const region of [null, 'DE', 'AT', 'US', 'NO', 'AD', 'SE', 'IS', 'LU']) {
    expect(pairs.filter(pair => parseEmergencyNumber(pair, region))).toEqual([]);
  }
});

test.each([
  [' 1 1 2 ', '112'],
  ['15', '15'],
  ['000', '000'],
  ['+41 333 333 333', '+41333333333'],
  ['+43 (0) 512 / 12 34-56', '+43512123456'],
  ['0043 (0512) 123456', '+43512123456'],
  ['(+43) (0)512 123456', '+43512123456'],
  ['+43 0512 123456', '+43512123456'],
  ['(0512) 123456', '0512123456'],
  ['+1 (970) 555-0100', '+19705550100'],
  ['+39 0471 123456', '+390471123456'],
  ['+39 (0471) 123456', '+390471123456'],
  ['04.50.12.34.56', '0450123456'],
  ['\u202a+33\u00a04\u201150 12 34 56\u202c', '+33450123456'],
])('accepts %j as %s', (typed, number) => {
  expect(parseEmergencyNumber(typed, 'AT')).toBe(number);
});

test.each([
  '',
  ' ',
  '1',
  '00',
  '0',
  '112/140',
  '112140',
  '+43 5',
  '+43 512 123456 ext. 7',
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
  expect(parseEmergencyNumber(typed, 'AT')).toBeNull();
});

test('gives only digits and a leading plus, which parse to themselves', () => {
  const typed = fc.string({ unit: fc.constantFrom(...'00112345 +()-./#;') });
  fc.assert(
    fc.property(typed, text => {
      const number = parseEmergencyNumber(text, 'AT');
      fc.pre(number !== null);
      expect(number).toMatch(/^\+?\d+$/);
      expect(parseEmergencyNumber(number, 'AT')).toBe(number);
    }),
  );
});

test('reads every country’s example as libphonenumber does, from abroad and at home', () => {
  const misread = getCountries().filter(region => {
    const example = getExampleNumber(region, examples);
    const digits = example.formatNational().replace(/\D/g, '');
    return (
      parseEmergencyNumber(example.formatInternational(), 'AT') !== example.number ||
      (digits.length >= 7 && parseEmergencyNumber(digits, region) !== digits)
    );
  });
  expect(misread).toEqual([]);
});

test('accepts from abroad whatever libphonenumber holds valid, and dials the same', () => {
  const code = fc.constantFrom(1, 33, 34, 39, 41, 43, 44, 46, 47, 49, 56, 61, 64, 81, 82, 421);
  fc.assert(
    fc.property(code, fc.stringMatching(/^0?[2-9][0-9]{6,9}$/), (country, rest) => {
      const parsed = parsePhoneNumberFromString(`+${country} ${rest}`);
      fc.pre(parsed?.isValid());
      expect(parseEmergencyNumber(`+${country} ${rest}`, null)).toBe(parsed.number);
    }),
    { numRuns: 500 },
  );
});
