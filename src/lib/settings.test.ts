import * as fc from 'fast-check';

import { readSettings } from './settings';

const device = { languageCode: 'de', imperial: false };

test('the language comes from the device, or else is English', () => {
  expect(readSettings(undefined, device)).toMatchObject({ language: 'de', units: 'metric' });
  expect(readSettings(undefined, { languageCode: 'nb', imperial: true })).toMatchObject({
    language: 'en',
    units: 'imperial',
  });
});

test('one damaged setting does not reset the others', () => {
  const stored = { language: 'it', emergencyNumber: 140, proUnlocked: true };
  expect(readSettings(stored, device)).toMatchObject({
    language: 'it',
    emergencyNumber: '112',
    proUnlocked: true,
  });
});

test('anything else that was stored gives the defaults', () => {
  const defaults = readSettings({}, device);
  fc.assert(
    fc.property(fc.jsonValue(), junk => void expect(readSettings(junk, device)).toEqual(defaults)),
  );
});
