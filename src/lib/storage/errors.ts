/** A stored value is missing, or is not what was written. */
export class DamagedRecordError extends Error {
  override readonly name = 'DamagedRecordError';

  constructor(key: string, options?: ErrorOptions) {
    super(`The stored record ${key} is missing or damaged.`, options);
  }
}

/** A later release has written the store. It is left as it is. */
export class NewerFormatError extends Error {
  override readonly name = 'NewerFormatError';

  constructor(format: number) {
    super(`The stored runs are in format ${format}, which needs a newer version of the app.`);
  }
}
