/** The one trace file that the app keeps, out of backups, until it is removed or replaced. */
export interface TraceFile {
  /** `null` when there is none. */
  describe(): { name: string; bytes: number } | null;
  /** In place of any other. It and `append` throw when storage is short, and then write nothing. */
  begin(name: string): void;
  append(bytes: Uint8Array): void;
  share(): Promise<void>;
  remove(): void;
}
