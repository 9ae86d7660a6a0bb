// `JSON.parse` cannot pause, and nearly all of a run's file is three lists of small objects. So those
// are parsed a few rows at a time as the text comes in, and the rest of it at the end.
import { MAX_POINTS, MAX_TOKEN_CHARS, MB } from './limits';
import { jsonOrUndefined } from './text';

export const LONG_LISTS = ['points', 'turns', 'segments'] as const;

/** Within a string its quotes would be escaped. */
const LIST_START = new RegExp(`"(?:${LONG_LISTS.join('|')})"\\s{0,20}:\\s{0,20}\\[`);
const LIST_START_CHARS = 64;
const NEXT_ROW = /^\s*,\s*\{/;
/** A bracket within a row costs a parse that fails, and the failure as much as this many characters. */
const FAILURE_CHARS = 2000;
const MAX_WASTED_CHARS = 6 * MB;
/** Of a corrected run and its original, with their turns. */
const MAX_ROWS = 3 * MAX_POINTS;

export class JsonLists {
  /** Too much has come that is neither rows nor a run's summary. */
  isOverrun = false;

  /** The text with a stand-in for each list. */
  private outline = '';
  private readonly lists: unknown[][] = [];
  /** The list that is open. */
  private rows: unknown[] | null = null;
  private pending = '';
  /** How far `pending` has been searched for the list's end. */
  private searched = 0;
  private wastedChars = 0;
  private rowCount = 0;

  write(text: string): void {
    this.pending += text;
    while (this.rows ? this.takeRows(this.rows) : this.takeOutline());
    const kept = this.outline.length + this.pending.length;
    this.isOverrun =
      kept > MAX_TOKEN_CHARS || this.wastedChars > MAX_WASTED_CHARS || this.rowCount > MAX_ROWS;
  }

  /** The document with stand-ins for its long lists, or `undefined` if it is not JSON. */
  end(): unknown {
    if (this.rows || this.isOverrun) return undefined;
    return jsonOrUndefined((this.outline += this.pending));
  }

  /** After `end`, of a text that ends in `tail`: whether all that it opened is closed. */
  isClosed(tail: string): boolean {
    // Rows end in a brace too.
    if (this.rows) return /[\]}]\s*}\s*$/.test(tail);
    if (this.isOverrun) return /}\s*$/.test(tail);
    const bare = this.outline.replace(/"(?:[^"\\]|\\.)*("|\\?$)/g, '');
    return bare.split(/[[{]/).length <= bare.split(/[\]}]/).length;
  }

  /** The list that a value stands in for, or else the value. */
  resolve(value: unknown): unknown {
    return this.lists[(value as { list?: number } | null)?.list ?? -1] ?? value;
  }

  /** Whether a list has begun. */
  private takeOutline(): boolean {
    const { pending } = this;
    const start = LIST_START.exec(pending);
    const end = start ? start.index + start[0].length - 1 : pending.length - LIST_START_CHARS;
    this.outline += pending.slice(0, Math.max(0, end));
    this.pending = pending.slice(start ? end + 1 : Math.max(0, end));
    if (!start) return false;
    this.rows = [];
    this.outline += `{"list":${this.lists.push(this.rows) - 1}}`;
    return true;
  }

  /** Whether the list has ended. Only text that ends with a whole row can parse. */
  private takeRows(rows: unknown[]): boolean {
    const { pending, searched } = this;
    this.searched = pending.length;
    for (let end = pending.indexOf(']', searched); end >= 0; end = pending.indexOf(']', end + 1)) {
      if (this.take(rows, end, end + 1)) {
        this.rows = null;
        return true;
      }
    }
    const first = Math.max(0, searched - LIST_START_CHARS);
    for (let end = pending.length; (end = pending.lastIndexOf('}', end - 1)) > first;) {
      const comma = NEXT_ROW.exec(pending.slice(end + 1, end + LIST_START_CHARS));
      if (comma && this.take(rows, end + 1, end + comma[0].length)) break;
    }
    return false;
  }

  private take(rows: unknown[], end: number, next: number): boolean {
    if (this.wastedChars > MAX_WASTED_CHARS) return false;
    const batch = jsonOrUndefined(`[${this.pending.slice(0, end)}]`) as unknown[] | undefined;
    if (!batch) {
      this.wastedChars += end + FAILURE_CHARS;
      return false;
    }
    for (let i = 0; i < batch.length; i++) rows.push(batch[i]);
    this.rowCount += batch.length;
    this.pending = this.pending.slice(next);
    this.searched = this.wastedChars = 0;
    return true;
  }
}
