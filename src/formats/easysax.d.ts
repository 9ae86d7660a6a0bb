declare module 'easysax' {
  interface Handlers {
    /** `attributes` gives `true` for an element without any. */
    startNode(name: string, attributes: () => Record<string, string | undefined> | true): void;
    endNode(): void;
    textNode(text: string): void;
    cdata(text: string): void;
    comment(): void;
    /** A declaration, such as the doctype. */
    attention(text: string): void;
    error(): void;
  }

  export default class EasySax {
    constructor(options: { entityDecode(text: string): string; on: Handlers });
    write(text: string): void;
    /** Reports an error if the document is unfinished. */
    end(): void;
  }
}
