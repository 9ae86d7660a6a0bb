const CAUSES = {
  notGpx: 'this is not a GPX, TCX, FIT, Slopes or Ski Tracks file',
  empty: 'the file is empty',
  cutShort: 'the file is cut short',
  damaged: 'the file is damaged',
  noTimes: 'it is a route without times, not a recorded track',
  badTimes: 'its times are written in a way that cannot be read',
  ambiguousDate: 'its dates do not show which number is the day; write them as 2020-01-31',
  noPlaces: 'its points have no position, or lie at 0,0',
  badPlaces: 'its coordinates are not degrees of latitude and longitude',
  tooFewPoints: 'fewer than 10 track points have a position and a time of their own',
  onlyStrays: 'its points lie so far apart in time that no day has 10 of them',
  notActivity: 'it is not the recording of an activity',
  otherSport: 'it says that it is another sport',
  tooLarge: 'the file is too large',
  runaway: 'the file has runaway nesting, entities or compression',
  emptyArchive: 'this archive holds no track and no JSON export',
  locked: 'it is encrypted, or packed in an unusual way; unpack it first',
  newerVersion: 'it was made by a newer version of the app',
  coachLost: 'what the coach had learned is damaged; the rest of the file was restored',
  cannotOpen: 'the file could not be opened',
  noPositions: 'the run has no positions, so it has no GPX; export it as CSV',
  noRuns: 'there are no runs',
  damagedRun: 'the stored run cannot be read',
  noShareSheet: 'the share sheet is not available',
  diskFull: 'there is not enough free space',
};

const TITLES = {
  gpx: 'Unreadable GPX',
  file: 'Unreadable file',
  backup: 'Restore failed',
  export: 'Export failed',
};

export type FileErrorKind = keyof typeof TITLES;
export type FileErrorReason = keyof typeof CAUSES;

/** Why a file could not be read or written. Screens translate `kind` and `reason`. */
export class FileError extends Error {
  constructor(
    readonly kind: FileErrorKind,
    readonly reason: FileErrorReason,
    /** The field, value or limit at fault. Not translated. */
    readonly detail?: string,
  ) {
    super(`${TITLES[kind]}: ${CAUSES[reason]}${detail ? ` (${detail})` : ''}`);
    this.name = 'FileError';
  }
}

/** For code that does not know what kind of file it is reading. */
export function refuse(reason: FileErrorReason, detail?: string): never {
  throw new FileError('file', reason, detail);
}
