/** A temporary file on its way to the share sheet. */
export interface OutgoingFile {
  /** Throws when the disk is full. */
  append(chunk: string | Uint8Array): void;
  share(): Promise<void>;
  discard(): void;
}

export interface PickedFile {
  size: number;
  /** The first `count` bytes, or all. */
  bytes(count?: number): Promise<Uint8Array>;
  /** Removes the picker's copy. */
  discard(): void;
}

export interface Files {
  canShare(): Promise<boolean>;
  create(name: string, mimeType: string): OutgoingFile;
  /** `null` when the user cancels. */
  pick(): Promise<PickedFile | null>;
  /** Removes every exported and picked file. */
  clearTemporary(): void;
}
