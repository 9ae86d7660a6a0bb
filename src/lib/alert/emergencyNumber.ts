export const DEFAULT_EMERGENCY_NUMBER = '112';

export const USUAL_EMERGENCY_NUMBERS: readonly {
  id: 'europe' | 'austria' | 'switzerland' | 'northAmerica';
  number: string;
}[] = [
  { id: 'europe', number: DEFAULT_EMERGENCY_NUMBER },
  { id: 'austria', number: '140' },
  { id: 'switzerland', number: '1414' },
  { id: 'northAmerica', number: '911' },
];

/** Spaces, and the invisible direction marks around a number that is copied from Contacts. */
const BLANKS = /[\s\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
/** The zero in `+43 (0) 512…` or `+43 (0512)…` is not dialled from abroad, except to Italy, +39. */
const TRUNK_ZERO = /^(\(?(?:\+|00)(?!39)\d{1,3}\)?)\(0(\d*)\)/;
const BRACKETED = /\((\+?\d+)\)/g;
const SEPARATOR = /(\d)[-./\u2010-\u2015](?=\d)/g;
/** From France's two digits to the fifteen that an international number can have. */
const DIALABLE = /^(\d{2,15}|\+[1-9]\d{6,14})$/;

/** The number as a dialler takes it, or `null` when the text is no phone number. */
export function parseEmergencyNumber(typed: string): string | null {
  const number = typed
    .replace(BLANKS, '')
    .replace(TRUNK_ZERO, '$1$2')
    .replace(BRACKETED, '$1')
    .replace(SEPARATOR, '$1');
  return DIALABLE.test(number) ? number : null;
}
