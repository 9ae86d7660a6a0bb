import EasySax from 'easysax';

import { CHUNK_BYTES, type Content } from './content';
import { refuse } from './errors';
import { MAX_TOKEN_CHARS, MAX_TRACK_BYTES } from './limits';
import type { Step } from './step';
import { decodeText, readText } from './text';

/** Real files, with their extensions, nest about ten deep. */
const MAX_DEPTH = 32;
const MARKUP = /[<>"']/;
/** More than any value that is read. */
const TAIL_CHARS = 256;
const SINGLE_BYTE =
  /^\s*<\?xml[^>]*encoding\s*=\s*["'](iso-8859-(?:[1-9]|15)|windows-125[0-8])["']/i;
const REFERENCE = /&(?:#(\d{1,6}|x[\da-fA-F]{1,5})|(amp|lt|gt|quot|apos));/g;
const NAMED = { amp: '&', lt: '<', gt: '>', quot: '"', apos: "'" };

export type Attributes = Record<string, string | undefined>;

/** `path` holds the element's ancestors. All names come without their prefix. */
export interface XmlReader {
  open(name: string, path: readonly string[], attributes: () => Attributes): void;
  close(name: string, path: readonly string[], text: string): void;
}

/** In place of the library's own, which garbles emoji. */
function unescaped(text: string): string {
  if (!text.includes('&')) return text;
  return text.replace(REFERENCE, (_, number: string, name?: keyof typeof NAMED) =>
    name ? NAMED[name] : String.fromCodePoint(Number(`0${number}`)),
  );
}

/** Streams a document to `reader`. No tree is built, and no declared entity is ever expanded. */
export async function readXml(
  content: Content & { head: Uint8Array },
  reader: XmlReader,
  step: Step,
): Promise<void> {
  const path: string[] = [];
  let root = '';
  let text = '';
  /** What the parser has been given since it last finished anything. It keeps all of that. */
  let pendingChars = 0;
  let skipped = '';
  let tail = '';
  let ended = false;

  let current: () => Attributes | true;
  const attributes = () => {
    const found = current();
    return found === true ? {} : found;
  };
  const parser = new EasySax({
    entityDecode: unescaped,
    on: {
      startNode(tag, attributesOfTag) {
        const colon = tag.indexOf(':');
        const name = colon < 0 ? tag : tag.slice(colon + 1);
        root ||= name;
        current = attributesOfTag;
        reader.open(name, path, attributes);
        if (path.push(name) > MAX_DEPTH) refuse('runaway');
        text = '';
        pendingChars = 0;
      },
      endNode() {
        reader.close(path.pop()!, path, text);
        text = '';
      },
      textNode: part => void (text += part),
      cdata: part => void (text += part),
      comment: () => void (pendingChars = 0),
      attention(declaration) {
        if (declaration.includes('<!ENTITY')) refuse('runaway');
      },
      error: () => refuse(ended && !(root && tail.endsWith(`${root}>`)) ? 'cutShort' : 'damaged'),
    },
  });

  const encoding = SINGLE_BYTE.exec(decodeText(content.head))?.[1];
  await readText(content, { maxBytes: MAX_TRACK_BYTES, encoding }, step, chunk => {
    // Padding, or an embedded picture: only its ends are kept.
    if (pendingChars > 2 * CHUNK_BYTES && !MARKUP.test(chunk)) {
      skipped = chunk.slice(-TAIL_CHARS);
      return;
    }
    if ((pendingChars += chunk.length) > MAX_TOKEN_CHARS) refuse('runaway');
    parser.write(skipped + chunk);
    skipped = '';
    tail = (tail + chunk.slice(-TAIL_CHARS)).trimEnd().slice(-TAIL_CHARS);
  });
  ended = true;
  parser.end();
  if (!root) refuse('cutShort');
}
