/** Thousands set off by a comma, point, apostrophe or space, and then any decimals. */
const GROUPED = /^(-?\d{1,3})([,.'’\s])(\d{3})(?:(?!\2)[.,](\d+))?$/;

/**
 * `NaN` for anything but a number, the empty text included. In 1,234 the comma is a decimal one only
 * with `decimalComma`.
 */
export function numberOf(text: string | undefined, decimalComma: boolean): number {
  if (!text) return NaN;
  const value = +text;
  // Blanks alone also give 0.
  if (value || (value === 0 && text.trim())) return value;
  const plain = text.normalize('NFKC').trim().replace('\u2212', '-');
  const [, thousands, separator, units, decimals] = GROUPED.exec(plain) ?? [];
  const isGrouped = units && (decimals || (separator === ',' ? !decimalComma : separator !== '.'));
  return Number(
    isGrouped ? `${thousands}${units}.${decimals ?? 0}` : plain.replace(',', '.') || NaN,
  );
}
