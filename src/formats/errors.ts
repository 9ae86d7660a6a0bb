const CAUSES = {
  notGpx: 'this is not a GPX file',
  cutShort: 'the file is cut short',
  damaged: 'the file is damaged',
  noTimes: 'it is a route without times, not a recorded track',
  tooFewPoints: 'fewer than 10 track points have a position and a time of their own',
  tooLarge: 'the file is too large',
  runaway: 'the file has runaway nesting, entities or compression',
  zipWithoutBackup: 'this zip holds no JSON export; unpack it and choose one GPX file',
  newerVersion: 'it was made by a newer version of the app',
  cannotOpen: 'the file could not be opened',
  noPositions: 'the run has no positions, so it has no GPX; export it as CSV',
  noRuns: 'there are no runs',
  damagedRun: 'the stored run cannot be read',
  noShareSheet: 'the share sheet is not available',
  diskFull: 'there is not enough free space',
};

const TITLES = { gpx: 'Unreadable GPX', backup: 'Restore failed', export: 'Export failed' };

export type FileErrorKind = keyof typeof TITLES;
export type FileErrorReason = keyof typeof CAUSES;

/** Why a file could not be read or written. Screens translate `kind` and `reason`. */
export class FileError extends Error {
  constructor(
    readonly kind: FileErrorKind,
    readonly reason: FileErrorReason,
    /** The entry, field or limit at fault. Not translated. */
    readonly detail?: string,
  ) {
    super(`${TITLES[kind]}: ${CAUSES[reason]}${detail ? ` (${detail})` : ''}`);
    this.name = 'FileError';
  }
}
