// `JSON.parse` cannot pause, and nearly all of a run's file is three lists of small objects. So those
// are parsed a few rows at a time as the text comes in, and the rest of it at the end.
import { MAX_TOKEN_CHARS } from './limits';

export const LONG_LISTS = ['points', 'turns', 'segments'] as const;

/** Within a string its quotes would be escaped. */
const LIST_START = new RegExp(`"(?:${LONG_LISTS.join('|')})"\\s{0,20}:\\s{0,20}\\[`);
const LIST_START_CHARS = 64;
const NEXT_ROW = /^\s*,\s*\{/;
/** Brackets within rows, each of which costs a parse that fails. No export has any. */
const MAX_FALSE_ENDS = 2000;

/** `undefined` for anything but JSON. */
function parsed(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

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
  private falseEnds = 0;

  write(text: string): void {
    this.pending += text;
    while (this.rows ? this.takeRows(this.rows) : this.takeOutline());
    const kept = this.outline.length + this.pending.length;
    this.isOverrun = kept > MAX_TOKEN_CHARS || this.falseEnds > MAX_FALSE_ENDS;
  }

  /** The document with stand-ins for its long lists, or `undefined` if it is not JSON. */
  end(): unknown {
    this.outline += this.pending;
    return this.rows ? undefined : parsed(this.outline);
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
    const { pending } = this;
    for (let end; (end = pending.indexOf(']', this.searched)) >= 0; this.searched = end + 1) {
      if (this.take(rows, end, end + 1)) {
        this.rows = null;
        return true;
      }
      if (++this.falseEnds > MAX_FALSE_ENDS) return false;
    }
    this.searched = pending.length;
    for (let end = pending.length; end > 0 && (end = pending.lastIndexOf('}', end - 1)) >= 0;) {
      const comma = NEXT_ROW.exec(pending.slice(end + 1, end + LIST_START_CHARS));
      if (!comma) continue;
      if (this.take(rows, end + 1, end + comma[0].length) || ++this.falseEnds > MAX_FALSE_ENDS)
        break;
    }
    return false;
  }

  private take(rows: unknown[], end: number, next: number): boolean {
    const batch = parsed(`[${this.pending.slice(0, end)}]`) as unknown[] | undefined;
    if (!batch) return false;
    for (let i = 0; i < batch.length; i++) rows.push(batch[i]);
    this.pending = this.pending.slice(next);
    this.searched = this.falseEnds = 0;
    return true;
  }
}
