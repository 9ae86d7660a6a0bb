/** How a CSV file spells its cells. */
export interface CsvDialect {
  /** What the file starts with. */
  mark: string;
  separator: string;
  /** Respells the decimal points in a stretch of cells that holds only numbers. */
  decimals(numbers: string): string;
}

export const LINE_END = '\r\n';

export const RFC_4180: CsvDialect = { mark: '', separator: ',', decimals: numbers => numbers };

/** Excel where the decimal sign is a comma. Without the byte order mark it misreads accents. */
export const EXCEL: CsvDialect = {
  mark: '\uFEFF',
  separator: ';',
  decimals: numbers => numbers.replaceAll('.', ','),
};

const READ_AS_FORMULA = /^\s*[=+\-@＝＋－＠]|^[\t\r]/;
const READ_AS_NUMBER_OR_DATE = /^[\d\s.,:/%-]+$/;
const NEEDS_QUOTES = /[",;\t\r\n]/;

/** A cell that a spreadsheet shows as text, whatever was typed. */
export function textCell(text: string | null): string {
  if (text === null) return '';
  const inert = READ_AS_FORMULA.test(text) || READ_AS_NUMBER_OR_DATE.test(text) ? `'${text}` : text;
  return NEEDS_QUOTES.test(inert) ? `"${inert.replaceAll('"', '""')}"` : inert;
}

export function headerLine(names: readonly string[], dialect: CsvDialect): string {
  return dialect.mark + names.join(dialect.separator) + LINE_END;
}
