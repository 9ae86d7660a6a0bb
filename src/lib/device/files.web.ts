import type { Files, PickedFile } from '~/lib/ports/files';

/** Kept until cleared, because the browser gives no sign that a download has ended. */
const downloadUrls: string[] = [];

function download(name: string, blob: Blob): void {
  const link = document.createElement('a');
  link.download = name;
  link.href = URL.createObjectURL(blob);
  downloadUrls.push(link.href);
  link.click();
}

function picked(file: File): PickedFile {
  const read = async (at: number, count: number) =>
    new Uint8Array(await file.slice(at, at + count).arrayBuffer());
  return { name: file.name, open: async () => ({ size: file.size, read }), discard() {} };
}

export const files: Files = {
  canShare: async () => true,
  create(name, mimeType) {
    const parts: BlobPart[] = [];
    return {
      // A copy, as the writer may reuse its buffer.
      append: chunk => void parts.push(typeof chunk === 'string' ? chunk : chunk.slice()),
      share: async () => download(name, new Blob(parts, { type: mimeType })),
      discard: () => void parts.splice(0),
    };
  },
  pick: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.multiple = input.hidden = true;
      input.onchange = input.oncancel = () => {
        input.remove();
        resolve(Array.from(input.files ?? [], picked));
      };
      // Safari sends no events to an input outside the page.
      document.body.append(input);
      input.click();
    }),
  clearTemporary() {
    for (const url of downloadUrls.splice(0)) URL.revokeObjectURL(url);
  },
};
