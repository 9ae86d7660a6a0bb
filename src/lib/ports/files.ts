import type { Source } from '~/formats/content';

/** A temporary file on its way to the share sheet. */
export interface OutgoingFile {
  /** Throws when the disk is full. */
  append(chunk: string | Uint8Array): void;
  share(): Promise<void>;
  discard(): void;
}

export interface PickedFile {
  name: string;
  /** May have to copy the file first. */
  open(): Promise<Source>;
  /** Removes the app's copy, never the original. */
  discard(): void;
}

export interface Files {
  canShare(): Promise<boolean>;
  create(name: string, mimeType: string): OutgoingFile;
  /** None when the user cancels. */
  pick(): Promise<PickedFile[]>;
  /** Removes every exported file, and the copies of those to import. */
  clearTemporary(): void;
}
