/** A stored value is missing, or is not what was written. */
export class DamagedRecordError extends Error {
  override readonly name = 'DamagedRecordError';

  constructor(readonly key: string) {
    super(`The stored record ${key} is missing or damaged.`);
  }
}

/** A later release has written the store. It is left as it is. */
export class NewerFormatError extends Error {
  override readonly name = 'NewerFormatError';

  constructor(readonly format: number) {
    super(`The stored runs are in format ${format}, which needs a newer version of the app.`);
  }
}
