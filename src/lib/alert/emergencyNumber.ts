import NUMBERING_PLANS from '../../../assets/numberingPlans.json';

export const DEFAULT_EMERGENCY_NUMBER = '112';

/** `regions` are those in which a phone is offered the number at first launch. */
export const USUAL_EMERGENCY_NUMBERS = [
  { id: 'europe', number: DEFAULT_EMERGENCY_NUMBER, regions: [] },
  { id: 'austria', number: '140', regions: ['AT'] },
  { id: 'switzerland', number: '1414', regions: ['CH', 'LI'] },
  { id: 'britain', number: '999', regions: ['GB'] },
  { id: 'northAmerica', number: '911', regions: ['US', 'CA', 'MX', 'AR'] },
  { id: 'chile', number: '131', regions: ['CL'] },
  { id: 'japan', number: '119', regions: ['JP', 'KR'] },
  { id: 'china', number: '120', regions: ['CN'] },
  { id: 'australia', number: '000', regions: ['AU'] },
  { id: 'newZealand', number: '111', regions: ['NZ'] },
] as const;

export type UsualNumber = (typeof USUAL_EMERGENCY_NUMBERS)[number];

/** The number of a region that has another than the default. */
export function regionalNumber(region: string | null): UsualNumber | undefined {
  return USUAL_EMERGENCY_NUMBERS.find(({ regions }) => regions.some(code => code === region));
}

/** The invisible direction marks around a number that is copied from Contacts. */
const MARKS = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
/** No numbering plan lists short numbers: France's 15, Spain's 061, Australia's 000, Europe's 116117. */
const SHORT = /^([1-9]\d{1,4}|0[1-9]\d?|000|116\d{3})$/;
/** Such as `144/1414`, which in a small country could pass for one long number. */
const TWO_SHORT = /^(000|[1-9]\d{1,3})\D+\d{2,4}$/;
const SPELLED_OUT = /^\d(\s+\d)+$/;
/** Fewer could be two short numbers run together. */
const LEAST_NATIONAL_DIGITS = 7;
/** A skier abroad may type the piste patrol's number as it stands on the map. */
const ALPINE = { regions: ['AT', 'CH', 'DE', 'FR', 'IT'], firstDigit: /^[03]/ };
const ABROAD = /^\(?(\+|00)/;

/** A country's calling code, what it dials before its own numbers, and how long they are. */
interface Plan {
  code: string;
  trunk: string;
  lengths: number[];
}

const PLANS: Record<string, Plan> = NUMBERING_PLANS;

/** Whether digits are a whole number as a country dials it: with its trunk zero. */
function isWhole(digits: string, { trunk, lengths }: Plan): boolean {
  return digits.startsWith(trunk) && lengths.includes(digits.length - trunk.length);
}

/** `digits` begin with a calling code. A trunk zero after it is not dialled from abroad. */
function fromAbroad(digits: string): string | null {
  for (const { code, trunk, lengths } of Object.values(PLANS)) {
    if (!digits.startsWith(code)) continue;
    const rest = digits.slice(code.length);
    const own = trunk.startsWith('0') && rest.startsWith(trunk) ? rest.slice(trunk.length) : rest;
    if (lengths.includes(own.length) && !(trunk && own.startsWith('0'))) return `+${code}${own}`;
  }
  return null;
}

/** The number as a dialler takes it, or `null` when the text is not one phone number. */
export function parseEmergencyNumber(typed: string, region: string | null): string | null {
  const text = typed.replace(MARKS, '').trim();
  const digits = text.replace(/\D/g, '');
  if (SHORT.test(digits) && (text === digits || SPELLED_OUT.test(text))) return digits;
  const number = text.replace(ABROAD, '');
  if (TWO_SHORT.test(text) || /[^\d\s\u2010-\u2015()./-]/.test(number)) return null;
  if (number !== text) return fromAbroad(number.replace(/\D/g, ''));
  if (digits.length < LEAST_NATIONAL_DIGITS || digits.startsWith('00')) return null;
  const regions = [region ?? '', ...(ALPINE.firstDigit.test(digits) ? ALPINE.regions : [])];
  return regions.some(code => PLANS[code] && isWhole(digits, PLANS[code])) ? digits : null;
}
