// A column of numbers as text. Each value is scaled to a whole number, and its difference from the
// one before is written five bits a character, low bits first, as in an encoded polyline.

/** Characters 40 to 71 end a number; 95 to 126 go on. JSON escapes none of them. */
const LAST = 40;
const MORE = 95;
const BASE = 32;
const UNKNOWN = 0;
/** Beyond this the differences would no longer be exact. No measured value comes near it. */
const MAX_SCALED = 2 ** 50;

/** Keeps `decimals` places. NaN, infinite and absurdly large values become unknown. */
export function pack(values: readonly (number | null)[], decimals: number): string {
  const { round } = Math;
  const scale = 10 ** decimals;
  const chars: number[] = [];
  let length = 0;
  let previous = 0;
  for (let i = 0, n = values.length; i < n; i++) {
    const scaled = round((values[i] ?? NaN) * scale);
    let code = UNKNOWN;
    if (scaled >= -MAX_SCALED && scaled <= MAX_SCALED) {
      const step = scaled - previous;
      code = step < 0 ? -2 * step : 2 * step + 1;
      previous = scaled;
    }
    while (code >= BASE) {
      const low = code % BASE;
      chars[length++] = MORE + low;
      code = (code - low) / BASE;
    }
    chars[length++] = LAST + code;
  }
  return String.fromCharCode(...chars);
}

export function unpack(text: string, decimals: number): (number | null)[] {
  const scale = 10 ** decimals;
  const values: (number | null)[] = [];
  let scaled = 0;
  let code = 0;
  let weight = 1;
  for (let i = 0, n = text.length; i < n; i++) {
    const char = text.charCodeAt(i);
    if (char >= MORE) {
      code += (char - MORE) * weight;
      weight *= BASE;
      continue;
    }
    code += (char - LAST) * weight;
    if (code !== UNKNOWN) scaled += code % 2 === 0 ? -code / 2 : (code - 1) / 2;
    values.push(code === UNKNOWN ? null : scaled / scale);
    code = 0;
    weight = 1;
  }
  return values;
}
